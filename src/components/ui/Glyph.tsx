import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { useToneColor, type Tone } from './Words';

export type GlyphName = keyof typeof Ionicons.glyphMap;

interface Props {
    name: GlyphName;
    size?: number;
    tone?: Tone;
    color?: string;
}

/** An icon. The control around it carries the name. */
export function Glyph({ name, size = 24, tone = 'ink', color }: Props): ReactNode {
    const toneColor = useToneColor(tone);
    return <Ionicons aria-hidden name={name} size={size} color={color ?? toneColor} />;
}
