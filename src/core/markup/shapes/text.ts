import { rounded, SHADOW_REACH } from '../../paint/brush';
import { plateColors } from '../../paint/colors';
import type { TextBlock } from '../../paint/typesetter';
import type { TextBox } from '../annotation';
import { distanceToRect, keptInside, pixelsKept, rightOf, toRect, type Rect } from '../rect';
import { started, withBox, type Ground, type ShapeDefinition } from './definition';

/** Where a text box's parts lie, in the picture's pixels. An input can be laid over it. */
export interface TextLayout {
    /** As wide as the author made it, and as high as its lines. */
    readonly box: Rect;
    /** Hugs the longest line. */
    readonly plate: Rect;
    readonly block: TextBlock;
    readonly paddingX: number;
    readonly paddingY: number;
}

// A tap starts a box this wide, as a share of what the crop keeps.
const FIRST_WIDTH = 0.7;

export function layOutText(shape: TextBox, { picture, unit, type }: Ground): TextLayout {
    const size = shape.textSize * unit;
    const paddingX = size * 0.55;
    const paddingY = size * 0.3;
    const stored = toRect(shape, picture);
    const width = Math.max(stored.width, 1.5 * size + 2 * paddingX);
    const color = shape.plate ? plateColors(shape.color).ink : shape.color;
    const block = type.measure({ text: shape.text, size, maxWidth: width - 2 * paddingX, color });
    const height = block.height + 2 * paddingY;
    const box = keptInside({ ...stored, width, height }, pixelsKept(null, picture));
    const plateWidth = block.width + 2 * paddingX;
    const x = block.rightToLeft ? rightOf(box) - plateWidth : box.x;
    return { box, plate: { ...box, x, width: plateWidth }, block, paddingX, paddingY };
}

export const text: ShapeDefinition<TextBox> = {
    label: 'Text',
    handles: 'width',
    styles: ['color', 'textSize', 'plate'],
    create(start, ground) {
        const { textSize, plate } = start.style;
        const shape: TextBox = { ...started(start), kind: 'text', text: '', textSize, plate };
        const w = shape.w || (FIRST_WIDTH * ground.view.width) / ground.picture.width;
        const { box } = layOutText({ ...shape, w }, ground);
        return withBox(shape, keptInside(box, ground.view), ground);
    },
    boxOf: (shape, ground) => layOutText(shape, ground).box,
    reach: () => SHADOW_REACH,
    distance: (shape, point, _, ground) => distanceToRect(point, layOutText(shape, ground).plate),
    draw(shape, { brush, ground }) {
        const { plate, block, paddingX, paddingY } = layOutText(shape, ground);
        if (shape.plate && shape.text) {
            const radius = block.size * 0.45;
            brush.shadow(plate, radius);
            brush.canvas.drawRRect(rounded(plate, radius), brush.keyline(shape.color, 0));
            brush.canvas.drawRRect(
                rounded(plate, radius),
                brush.fill(plateColors(shape.color).fill),
            );
        }
        brush.text(block, plate.x + paddingX, plate.y + paddingY);
    },
};
