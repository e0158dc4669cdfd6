import { readFileSync } from 'node:fs';

const SYSTEM_FONTS: [RegExp, string][] = [
    [
        /\p{sc=Arabic}/u,
        '@expo-google-fonts/noto-sans-arabic/500Medium/NotoSansArabic_500Medium.ttf',
    ],
    [
        /\p{sc=Hebrew}/u,
        '@expo-google-fonts/noto-sans-hebrew/500Medium/NotoSansHebrew_500Medium.ttf',
    ],
    [
        /\p{Extended_Pictographic}/u,
        '@fontsource/noto-color-emoji/files/noto-color-emoji-emoji-400-normal.woff2',
    ],
    [/\p{sc=Han}/u, '@expo-google-fonts/noto-sans-sc/500Medium/NotoSansSC_500Medium.ttf'],
];

export const fontData = (skia, path: string) =>
    skia.Data.fromBytes(new Uint8Array(readFileSync(path)));

/** On a phone Skia falls back to the system's fonts. CanvasKit has none, so Noto stands in. */
export function withSystemFonts(skia) {
    const make = skia.ParagraphBuilder.Make.bind(skia.ParagraphBuilder);
    const registered = new Set<string>();
    skia.ParagraphBuilder.Make = (paragraphStyle, provider) => {
        const builder = make(paragraphStyle, provider);
        const pushStyle = builder.pushStyle.bind(builder);
        const addText = builder.addText.bind(builder);
        let style;
        builder.pushStyle = (pushed) => pushStyle((style = pushed));
        builder.addText = (text: string) => {
            const files = SYSTEM_FONTS.filter(([script]) => script.test(text)).map(
                ([, file]) => file,
            );
            for (const file of files.filter((file) => !registered.has(file))) {
                const data = fontData(skia, require.resolve(file));
                provider.registerFont(skia.Typeface.MakeFreeTypeFaceFromData(data), file);
                registered.add(file);
            }
            pushStyle({ ...style, fontFamilies: [...style.fontFamilies, ...files] });
            addText(text);
            return builder.pop();
        };
        return builder;
    };
    return skia;
}
