import { ImageFormat, Skia, type SkCanvas } from '@shopify/react-native-skia';
import { Asset } from 'expo-asset';
import { lineLeft, type Item, type TextItem, type Wrap } from '@/core/export/items';
import type { FrameContent } from '@/core/export/movieFrame';
import type { Size } from '@/core/geometry';
import type { MarkedStep } from '@/core/guide/model';
import { grown } from '@/core/markup/rect';
import { notesOf } from '@/core/markup/scene';
import { withBrush } from '@/core/paint/brush';
import { isRightToLeft, type TextBlock } from '@/core/paint/typesetter';
import type { TextShaper } from '@/lib/print/types';
import { rasterize } from '@/lib/rasterize';
import { loadFonts, MAIN_FONTS } from '@/lib/typefaces';
import { layOutStep, paintKit } from '../painting';

// 288 dots an inch.
const PIXELS_PER_POINT = 4;

const weightOf = (bold: boolean): 'bold' | 'regular' => (bold ? 'bold' : 'regular');

export const wrap: Wrap = (text, { size, bold }, maxWidth) => ({
    lines: paintKit.type.lines({ text, size, maxWidth, weight: weightOf(bold), color: '#000000' }),
    rightToLeft: isRightToLeft(text),
});

/** What a layout needs to know of a step. It loads the fonts that `wrap` then uses. */
export async function contentOf(step: MarkedStep): Promise<FrameContent> {
    await loadFonts([step.caption]);
    const scene = await layOutStep(step);
    return { caption: step.caption, notes: notesOf(scene), picture: scene.view };
}

function measure({ text, size, width, color, bold, align }: TextItem): TextBlock {
    const centered = align === 'center';
    return paintKit.type.measure({
        text,
        size,
        maxWidth: width,
        color,
        weight: weightOf(bold),
        centered,
    });
}

export function paintToBytes(
    size: Size,
    format: 'png' | 'jpeg',
    draw: (canvas: SkCanvas) => void,
): Uint8Array {
    const image = rasterize(size, draw);
    try {
        return image.encodeToBytes(format === 'png' ? ImageFormat.PNG : ImageFormat.JPEG, 92);
    } finally {
        image.dispose();
    }
}

export function drawItems(canvas: SkCanvas, items: readonly Item[]): void {
    withBrush(paintKit, canvas, 1, (brush) => {
        for (const item of items) {
            if (item.kind === 'plate') {
                canvas.drawRRect(
                    Skia.RRectXY(item, item.radius, item.radius),
                    brush.fill(item.color),
                );
            } else if (item.kind === 'text') {
                const block = measure(item);
                paintKit.type.draw(canvas, block, lineLeft(item, block.width), item.y);
            }
        }
    });
}

export const textShaper: TextShaper = {
    async fontFile(bold) {
        const response = await fetch(Asset.fromModule(MAIN_FONTS[weightOf(bold)].source).uri);
        return new Uint8Array(await response.arrayBuffer());
    },

    shape(item) {
        const block = measure(item);
        const x = lineLeft(item, block.width);
        // Stacked marks reach beyond their line.
        const place = grown(
            { x, y: item.y, width: block.width, height: block.height },
            item.size / 3,
        );
        const size = {
            width: Math.ceil(place.width * PIXELS_PER_POINT),
            height: Math.ceil(place.height * PIXELS_PER_POINT),
        };
        const png = paintToBytes(size, 'png', (canvas) => {
            canvas.scale(size.width / place.width, size.height / place.height);
            canvas.translate(-place.x, -place.y);
            drawItems(canvas, [item]);
        });
        const characters = paintKit.type
            .characters(block)
            .map((box) => ({ ...box, x: x + box.x, y: item.y + box.y }));
        return { png, place, characters };
    },
};
