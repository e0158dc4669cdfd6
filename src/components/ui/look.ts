import { createContext, use } from 'react';
import { useColorScheme } from 'react-native';
import { create, type TailwindFn } from 'twrnc';
import { PALETTES, type Palette } from '@/constants/palette';
import { COLUMN_WIDTH } from '@/constants/type';

export interface Look {
    /** Tailwind classes, with the palette's names as colours: `bg-page`, `text-muted`. */
    tw: TailwindFn;
    colors: Palette;
    dark: boolean;
}

function lookFor(scheme: keyof typeof PALETTES): Look {
    const colors = PALETTES[scheme];
    const extend = { colors: { ...colors }, maxWidth: { column: `${COLUMN_WIDTH}px` } };
    return { tw: create({ theme: { extend } }), colors, dark: scheme === 'dark' };
}

const LIGHT = lookFor('light');
export const DARK = lookFor('dark');

/** True inside the capture and preview screens, which are black in either setting. */
export const AlwaysDark = createContext(false);

export function useLook(): Look {
    const scheme = useColorScheme();
    return use(AlwaysDark) || scheme === 'dark' ? DARK : LIGHT;
}
