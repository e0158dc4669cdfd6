import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { loadData, Skia, type SkTypeface } from '@shopify/react-native-skia';
import type { FontShelf, TextWeight } from '@/core/paint/typesetter';
import { Problem } from '@/core/problem';
import { EMOJI_FAMILY, FALLBACK_FONTS } from './fallbacks';
import type { FallbackFont, FontFile } from './types';

/** React Native's own text knows these by the same names. */
export const MAIN_FONTS: Readonly<Record<TextWeight, FontFile>> = {
    regular: { family: 'Inter_400Regular', source: Inter_400Regular },
    bold: { family: 'Inter_600SemiBold', source: Inter_600SemiBold },
};

const provider = Skia.TypefaceFontProvider.Make();
const requests = new Map<FontFile, Promise<SkTypeface>>();
const loaded = new Set<FontFile>();

export const fontShelf: FontShelf = {
    provider,
    get version() {
        return loaded.size;
    },
    families(use) {
        if (use === 'emoji') return [EMOJI_FAMILY];
        const fallbacks = FALLBACK_FONTS.filter((font) => loaded.has(font));
        return [MAIN_FONTS[use], ...fallbacks].map(({ family }) => family);
    },
};

async function register(font: FontFile): Promise<SkTypeface> {
    const typeface = await loadData(font.source, (data) =>
        Skia.Typeface.MakeFreeTypeFaceFromData(data),
    ).catch(() => null);
    if (!typeface) {
        requests.delete(font);
        throw new Problem(
            `The font ${font.family} could not be loaded. Go online once and try again.`,
        );
    }
    provider.registerFont(typeface, font.family);
    loaded.add(font);
    return typeface;
}

function load(font: FontFile): Promise<SkTypeface> {
    const request = requests.get(font) ?? register(font);
    requests.set(font, request);
    return request;
}

const EMOJI_SELECTOR = '\uFE0F';

/** Loads what Skia needs to draw `texts`, and returns the fallback fonts among that. */
export async function loadFonts(texts: readonly string[]): Promise<FallbackFont[]> {
    const [inter] = await Promise.all([load(MAIN_FONTS.bold), load(MAIN_FONTS.regular)]);
    const lacks = (typeface: SkTypeface, character: string): boolean =>
        !typeface.getGlyphIDs(character)[0];
    let missing = [...new Set(texts.join(''))].filter(
        (character) => character > '~' && (character === EMOJI_SELECTOR || lacks(inter, character)),
    );
    const needed: FallbackFont[] = [];
    for (const font of FALLBACK_FONTS) {
        if (!missing.some((character) => font.covers.test(character))) continue;
        const typeface = await load(font);
        missing = missing.filter((character) => lacks(typeface, character));
        needed.push(font);
    }
    return needed;
}
