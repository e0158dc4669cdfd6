import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import type { TextStyle } from 'react-native';

export const FONT_FILES = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold };

const face = (
    fontFamily: keyof typeof FONT_FILES,
    fontSize: number,
    lineHeight: number,
): TextStyle => ({ fontFamily, fontSize, lineHeight });

export const TYPE = {
    display: { ...face('Inter_700Bold', 34, 40), letterSpacing: -0.8 },
    section: { ...face('Inter_700Bold', 24, 30), letterSpacing: -0.4 },
    header: { ...face('Inter_700Bold', 22, 28), letterSpacing: -0.3 },
    title: face('Inter_600SemiBold', 18, 24),
    strong: face('Inter_600SemiBold', 16, 22),
    body: face('Inter_400Regular', 16, 22),
    label: face('Inter_600SemiBold', 14, 20),
    secondary: face('Inter_400Regular', 14, 20),
    tag: face('Inter_600SemiBold', 12, 16),
    meta: face('Inter_400Regular', 12, 16),
} satisfies Record<string, TextStyle>;

/** List screens sit in a column of this width in a wide window. */
export const COLUMN_WIDTH = 640;
