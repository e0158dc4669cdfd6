import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { Glyph, type GlyphName } from './Glyph';
import { useLook } from './look';
import { Tap, type TapProps } from './Tap';
import { useToneColor, Words } from './Words';

const KINDS = {
    filled: { classes: 'bg-brand', tone: 'white' },
    soft: { classes: 'bg-fill', tone: 'ink' },
    outlined: { classes: 'border border-accent', tone: 'accent' },
    quiet: { classes: '', tone: 'accent' },
    danger: { classes: 'bg-red-700', tone: 'white' },
} as const;

const SIZES = { small: 'min-h-11 px-4', medium: 'min-h-13 px-6', large: 'min-h-14 px-6' };

interface Props extends Omit<TapProps, 'children'> {
    kind?: keyof typeof KINDS;
    size?: keyof typeof SIZES;
    icon?: GlyphName;
    /** A spinner takes the label's place, and the button keeps its width. */
    busy?: boolean;
}

export function PillButton({
    kind = 'filled',
    size = 'medium',
    icon,
    busy = false,
    style,
    onPress,
    ...tap
}: Props): ReactNode {
    const { tw } = useLook();
    const { classes, tone } = KINDS[kind];
    const color = useToneColor(tone);
    return (
        <Tap
            aria-busy={busy}
            onPress={() => busy || onPress()}
            style={[
                tw`flex-row items-center justify-center gap-2 rounded-full py-2 ${SIZES[size]} ${classes}`,
                style,
            ]}
            {...tap}>
            {icon && <Glyph name={icon} size={20} color={busy ? 'transparent' : color} />}
            <Words
                variant={size === 'small' ? 'label' : 'strong'}
                tone={tone}
                style={tw.style('shrink text-center', busy && 'opacity-0')}>
                {tap.label}
            </Words>
            {busy && <ActivityIndicator aria-hidden color={color} style={tw`absolute inset-0`} />}
        </Tap>
    );
}
