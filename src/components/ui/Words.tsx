import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';
import { TYPE } from '@/constants/type';
import { useLook } from './look';

export type Tone = 'ink' | 'muted' | 'accent' | 'danger' | 'white';

interface Props extends TextProps {
    variant?: keyof typeof TYPE;
    tone?: Tone;
}

export function useToneColor(tone: Tone): string {
    const { colors } = useLook();
    return tone === 'white' ? '#FFFFFF' : colors[tone];
}

export function Words({ variant = 'body', tone = 'ink', style, ...text }: Props): ReactNode {
    const color = useToneColor(tone);
    return <Text maxFontSizeMultiplier={2} style={[TYPE[variant], { color }, style]} {...text} />;
}
