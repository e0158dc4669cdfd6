import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Glyph, type GlyphName } from './Glyph';
import { useLook } from './look';
import { Words, type Tone } from './Words';

interface Props {
    label: string;
    icon?: GlyphName;
    tone?: Tone;
}

/** A small status pill. */
export function Tag({ label, icon, tone = 'muted' }: Props): ReactNode {
    const { tw } = useLook();
    return (
        <View style={tw`flex-row items-center gap-1 rounded-full bg-fill px-2 py-0.5`}>
            {icon && <Glyph name={icon} size={12} tone={tone} />}
            <Words variant="tag" tone={tone}>
                {label}
            </Words>
        </View>
    );
}
