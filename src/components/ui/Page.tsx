import type { Href } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useLeave } from '@/hooks/useLeave';
import { IconButton } from './IconButton';
import { useLook } from './look';
import { TopBar } from './TopBar';

interface Props {
    title: string;
    /** Adds Back, which goes here when there is no earlier screen. */
    parent?: Href;
    /** Takes the place of Back. */
    leading?: ReactNode;
    actions?: ReactNode;
    /** Pinned at the foot: the main action. */
    footer?: ReactNode;
    /** Scrolls the content and keeps a focused field above the keyboard. Lists scroll themselves. */
    scrolls?: boolean;
    children: ReactNode;
}

/** A screen in the device's light or dark look, in a centred column. */
export function Page({
    title,
    parent,
    leading,
    actions,
    footer,
    scrolls = false,
    children,
}: Props): ReactNode {
    const { tw } = useLook();
    const leave = useLeave(parent ?? '/');
    const back = parent && (
        <IconButton label="Back" icon="chevron-back" size={26} onPress={leave} />
    );
    return (
        <SafeAreaView role="main" style={tw`flex-1 items-center bg-page`}>
            <View style={tw`w-full max-w-column flex-1`}>
                <TopBar title={title} leading={leading ?? back} actions={actions} />
                {scrolls ? (
                    <KeyboardAwareScrollView
                        bottomOffset={24}
                        keyboardShouldPersistTaps="handled"
                        contentContainerStyle={tw`grow pb-6`}>
                        {children}
                    </KeyboardAwareScrollView>
                ) : (
                    <View style={tw`flex-1`}>{children}</View>
                )}
                {footer ? <View style={tw`gap-2 px-4 pb-4 pt-3`}>{footer}</View> : null}
            </View>
        </SafeAreaView>
    );
}
