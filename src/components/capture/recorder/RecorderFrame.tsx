import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { DARK } from '@/components/ui/look';
import { Tap } from '@/components/ui/Tap';
import { Words } from '@/components/ui/Words';

const { tw } = DARK;

/** The middle scrolls when it must, and the controls stay at the foot. */
export function RecorderFrame(props: { controls: ReactNode; children: ReactNode }): ReactNode {
    return (
        <View style={tw`w-full max-w-md flex-1 self-center`}>
            <ScrollView contentContainerStyle={tw`grow justify-center gap-4 px-5 py-2`}>
                {props.children}
            </ScrollView>
            <View style={tw`min-h-32 flex-row items-center justify-around px-2 pb-3`}>
                {props.controls}
            </View>
        </View>
    );
}

interface ControlProps {
    label: string;
    /** Shown under it, where the name is too long. */
    caption?: string;
    disabled?: boolean;
    onPress: () => unknown;
    children: ReactNode;
}

export function Control({ caption, children, ...tap }: ControlProps): ReactNode {
    return (
        <Tap style={tw`flex-1 items-center gap-1.5`} {...tap}>
            <View style={tw`h-17 items-center justify-center`}>{children}</View>
            <Words variant="tag" maxFontSizeMultiplier={1.4} style={tw`text-center`}>
                {caption ?? tap.label}
            </Words>
        </Tap>
    );
}

export function RecordRing({ recording = false }: { recording?: boolean }): ReactNode {
    const core = recording ? 'h-7 w-7 rounded-md' : 'h-13 w-13 rounded-full';
    return (
        <View style={tw`h-17 w-17 items-center justify-center rounded-full border-4 border-white`}>
            <View style={tw`bg-accent ${core}`} />
        </View>
    );
}
