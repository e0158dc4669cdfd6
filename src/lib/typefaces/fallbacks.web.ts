import { NotoSansArabic_500Medium } from '@expo-google-fonts/noto-sans-arabic/500Medium';
import { NotoSansArmenian_500Medium } from '@expo-google-fonts/noto-sans-armenian/500Medium';
import { NotoSansBengali_500Medium } from '@expo-google-fonts/noto-sans-bengali/500Medium';
import { NotoSansDevanagari_500Medium } from '@expo-google-fonts/noto-sans-devanagari/500Medium';
import { NotoSansEthiopic_500Medium } from '@expo-google-fonts/noto-sans-ethiopic/500Medium';
import { NotoSansGeorgian_500Medium } from '@expo-google-fonts/noto-sans-georgian/500Medium';
import { NotoSansGujarati_500Medium } from '@expo-google-fonts/noto-sans-gujarati/500Medium';
import { NotoSansGurmukhi_500Medium } from '@expo-google-fonts/noto-sans-gurmukhi/500Medium';
import { NotoSansHebrew_500Medium } from '@expo-google-fonts/noto-sans-hebrew/500Medium';
import { NotoSansKannada_500Medium } from '@expo-google-fonts/noto-sans-kannada/500Medium';
import { NotoSansKhmer_500Medium } from '@expo-google-fonts/noto-sans-khmer/500Medium';
import { NotoSansKR_500Medium } from '@expo-google-fonts/noto-sans-kr/500Medium';
import { NotoSansLao_500Medium } from '@expo-google-fonts/noto-sans-lao/500Medium';
import { NotoSansMalayalam_500Medium } from '@expo-google-fonts/noto-sans-malayalam/500Medium';
import { NotoSansMyanmar_500Medium } from '@expo-google-fonts/noto-sans-myanmar/500Medium';
import { NotoSansOriya_500Medium } from '@expo-google-fonts/noto-sans-oriya/500Medium';
import { NotoSansSC_500Medium } from '@expo-google-fonts/noto-sans-sc/500Medium';
import { NotoSansSinhala_500Medium } from '@expo-google-fonts/noto-sans-sinhala/500Medium';
import { NotoSansTamil_500Medium } from '@expo-google-fonts/noto-sans-tamil/500Medium';
import { NotoSansTelugu_500Medium } from '@expo-google-fonts/noto-sans-telugu/500Medium';
import { NotoSansThai_500Medium } from '@expo-google-fonts/noto-sans-thai/500Medium';
import { NotoSansMath_400Regular } from '@expo-google-fonts/noto-sans-math/400Regular';
import { NotoSansSymbols2_400Regular } from '@expo-google-fonts/noto-sans-symbols-2/400Regular';
import NotoColorEmoji from '@fontsource/noto-color-emoji/files/noto-color-emoji-emoji-400-normal.woff2';
import type { FallbackFont, FontFile } from './types';

const noto = (name: string, covers: RegExp, source: FontFile['source']): FallbackFont => ({
    family: `Noto ${name}`,
    covers,
    source,
});

export const EMOJI_FAMILY = 'Noto Emoji';

/** Skia sees none of a browser's own fonts. Each import is only an address until it is needed. */
export const FALLBACK_FONTS: readonly FallbackFont[] = [
    noto('Arabic', /\p{scx=Arabic}/u, NotoSansArabic_500Medium),
    noto('Hebrew', /\p{scx=Hebrew}/u, NotoSansHebrew_500Medium),
    noto('Thai', /\p{scx=Thai}/u, NotoSansThai_500Medium),
    noto('Devanagari', /\p{scx=Devanagari}/u, NotoSansDevanagari_500Medium),
    noto('Bengali', /\p{scx=Bengali}/u, NotoSansBengali_500Medium),
    noto('Tamil', /\p{scx=Tamil}/u, NotoSansTamil_500Medium),
    noto('Telugu', /\p{scx=Telugu}/u, NotoSansTelugu_500Medium),
    noto('Gujarati', /\p{scx=Gujarati}/u, NotoSansGujarati_500Medium),
    noto('Gurmukhi', /\p{scx=Gurmukhi}/u, NotoSansGurmukhi_500Medium),
    noto('Kannada', /\p{scx=Kannada}/u, NotoSansKannada_500Medium),
    noto('Malayalam', /\p{scx=Malayalam}/u, NotoSansMalayalam_500Medium),
    noto('Oriya', /\p{scx=Oriya}/u, NotoSansOriya_500Medium),
    noto('Sinhala', /\p{scx=Sinhala}/u, NotoSansSinhala_500Medium),
    noto('Khmer', /\p{scx=Khmer}/u, NotoSansKhmer_500Medium),
    noto('Lao', /\p{scx=Lao}/u, NotoSansLao_500Medium),
    noto('Myanmar', /\p{scx=Myanmar}/u, NotoSansMyanmar_500Medium),
    noto('Ethiopic', /\p{scx=Ethiopic}/u, NotoSansEthiopic_500Medium),
    noto('Armenian', /\p{scx=Armenian}/u, NotoSansArmenian_500Medium),
    noto('Georgian', /\p{scx=Georgian}/u, NotoSansGeorgian_500Medium),
    noto('Emoji', /[\p{Extended_Pictographic}\p{Emoji_Presentation}\uFE0F\u20E3]/u, NotoColorEmoji),
    noto(
        'Han',
        /[\p{scx=Han}\u3000-\u312F\u3200-\u33FF\uFE10-\uFE6F\uFF00-\uFFEF]/u,
        NotoSansSC_500Medium,
    ),
    noto('Hangul', /\p{sc=Hangul}/u, NotoSansKR_500Medium),
    noto('Symbols', /\p{S}|\p{No}/u, NotoSansSymbols2_400Regular),
    noto('Math', /\p{S}|\p{Math}/u, NotoSansMath_400Regular),
];
