import type { Annotation, AnnotationKind } from '@/core/markup/annotation';
import { groundOf } from '@/core/markup/scene';
import { refitted, SHAPES } from '@/core/markup/shapes';
import type { PaintKit } from '@/core/paint/brush';
import { createTypesetter } from '@/core/paint/typesetter';
import { rasterize } from '@/lib/rasterize/index.web';
import { fontData, withSystemFonts } from '../fakes/native/systemFonts';

const { JsiSkApi } = require('@shopify/react-native-skia/lib/commonjs/skia/web');

const skia = withSystemFonts(JsiSkApi(globalThis.CanvasKit));
const provider = skia.TypefaceFontProvider.Make();
const inter = require.resolve('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf');
provider.registerFont(skia.Typeface.MakeFreeTypeFaceFromData(fontData(skia, inter)), 'Inter');

/** Real Skia and Inter, for tests of the core. */
export const kit: PaintKit = {
    skia,
    type: createTypesetter(skia, {
        provider,
        version: 1,
        families: (use) => (use === 'emoji' ? [] : ['Inter']),
    }),
    rasterize,
};

export const PHONE = { width: 360, height: 800 };

export const STYLE = {
    color: '#E5222E',
    strokeWidth: 4,
    filled: false,
    textSize: 20,
    plate: true,
    tooltipPlacement: 'bottom',
} as const;

let made = 0;

/** An annotation as a drag from `x, y` across `w, h` makes it. Each is later than the last. */
export function mark(
    kind: AnnotationKind,
    [x, y, w, h]: number[],
    changes = {},
    picture = PHONE,
): Annotation {
    const ground = groundOf(kit.type, picture, null);
    const start = {
        id: `mark-${++made}`,
        order: made,
        from: { x, y },
        to: { x: x + w, y: y + h },
        style: STYLE,
    };
    return refitted({ ...SHAPES[kind].create(start, ground), ...changes }, ground);
}
