import type { SkPaint } from '@shopify/react-native-skia';
import { KEYLINE, rounded, type Brush } from '../../paint/brush';
import { plateColors } from '../../paint/colors';
import type { Tooltip } from '../annotation';
import { BUBBLE, type Bubble } from '../bubbles';
import type { Point } from '../rect';
import { distanceToSolid, started, type ShapeDefinition } from './definition';

const RING = 2.5;

/** The highlighted area. Its bubble is placed by the scene, and painted over every shape. */
export const tooltip: ShapeDefinition<Tooltip> = {
    label: 'Tooltip',
    handles: 'box',
    styles: ['color', 'tooltipPlacement'],
    create: (start) => ({
        ...started(start),
        kind: 'tooltip',
        text: '',
        tooltipPlacement: start.style.tooltipPlacement,
    }),
    reach: () => RING / 2 + KEYLINE,
    distance: distanceToSolid,
    draw({ color }, { brush, box }) {
        const area = rounded(box, 8 * brush.unit);
        brush.canvas.drawRRect(area, brush.fill(color, 0.06));
        brush.outline(color, RING * brush.unit, (paint) => brush.canvas.drawRRect(area, paint));
    },
};

function tailOf({ root, target, unit }: Bubble): Point[] {
    const length = Math.hypot(target.x - root.x, target.y - root.y);
    const x = ((target.x - root.x) / length) * unit;
    const y = ((target.y - root.y) / length) * unit;
    const at = (ahead: number, aside: number): Point => ({
        x: root.x + x * ahead - y * aside,
        y: root.y + y * ahead + x * aside,
    });
    return [at(-1, -BUBBLE.tail - 1), at(BUBBLE.tail, 0), at(-1, BUBBLE.tail + 1)];
}

export function drawBubble({ color }: Tooltip, number: number, bubble: Bubble, brush: Brush): void {
    const { canvas } = brush;
    const { rect, root, target, block, disc, unit } = bubble;
    const { fill, ink } = plateColors(color);
    const body = rounded(rect, BUBBLE.corner * unit);
    const leader = (paint: SkPaint): void =>
        canvas.drawLine(root.x, root.y, target.x, target.y, paint);
    brush.shadow(rect, BUBBLE.corner * unit);
    brush.path(
        (path) => path.addPoly(tailOf(bubble), true),
        (drawTail) => {
            const keyline = brush.keyline(color, 0);
            drawTail(keyline);
            canvas.drawRRect(body, keyline);
            if (bubble.distant) leader(brush.stroke(fill, RING * unit));
            drawTail(brush.fill(fill));
            canvas.drawRRect(body, brush.fill(fill));
        },
    );
    if (disc) brush.numberDisc(number, disc, BUBBLE.disc * unit, ink, fill);
    brush.text(block, bubble.textAt.x, bubble.textAt.y);
}
