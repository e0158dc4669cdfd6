import { KEYLINE } from '../../paint/brush';
import type { Stroke } from '../annotation';
import type { Point } from '../rect';
import type { ShapeDefinition } from './definition';
import { pointsOf, strokeShape } from './strokes';

const headLength = (strokeWidth: number): number => 9 + 3 * strokeWidth;
const HEAD_SPREAD = 0.48;
// On a short arrow the head shrinks to this share of the length, so that a shaft remains.
const MOST_HEAD = 0.55;

/** One outline for shaft and head, which swells from the tail and has its tip at `to`. */
function arrowOutline(from: Point, to: Point, width: number, head: number, inset: number): Point[] {
    const angle = Math.atan2(to.y - from.y, to.x - from.x);
    const tip = Math.hypot(to.x - from.x, to.y - from.y) - inset;
    const side: Point[] = [
        { x: inset, y: width * 0.1 },
        { x: tip - head * 0.84, y: width * 0.45 },
        { x: tip - head, y: head * HEAD_SPREAD },
    ];
    const mirrored = side.map(({ x, y }) => ({ x, y: -y })).reverse();
    return [...side, { x: tip, y: 0 }, ...mirrored].map(({ x, y }) => ({
        x: from.x + x * Math.cos(angle) - y * Math.sin(angle),
        y: from.y + x * Math.sin(angle) + y * Math.cos(angle),
    }));
}

export const arrow: ShapeDefinition<Stroke> = {
    ...strokeShape('arrow', 'Arrow', ({ strokeWidth }) => 2 * strokeWidth),
    reach: ({ strokeWidth }) => headLength(strokeWidth) * HEAD_SPREAD + strokeWidth + KEYLINE,
    draw(shape, { brush, ground }) {
        const [from, to] = pointsOf(shape, ground.picture);
        if (!from || !to) return;
        const fullHead = headLength(shape.strokeWidth) * brush.unit;
        const head = Math.min(fullHead, Math.hypot(to.x - from.x, to.y - from.y) * MOST_HEAD);
        if (head === 0) return;
        const width = (shape.strokeWidth * brush.unit * head) / fullHead;
        // Stroking the outline rounds its corners.
        const rounding = width / 2;
        brush.path(
            (path) => path.addPoly(arrowOutline(from, to, width, head, rounding / 2), true),
            (draw) => {
                brush.outline(shape.color, rounding, draw);
                draw(brush.fill(shape.color));
            },
        );
    },
};
