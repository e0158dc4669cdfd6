import type { SkPaint } from '@shopify/react-native-skia';
import { KEYLINE, rounded } from '../../paint/brush';
import type { Outline } from '../annotation';
import { centerOf, distanceToRect, type Point, type Rect } from '../rect';
import { started, type Drawing, type ShapeDefinition } from './definition';

// A fill tints what it marks. One that hid it would pass for a redaction without being one.
const FILL_OPACITY = 0.28;

function outlineShape(
    kind: Outline['kind'],
    label: string,
    signedDistance: (point: Point, box: Rect) => number,
    trace: (drawing: Drawing, paint: SkPaint) => void,
): ShapeDefinition<Outline> {
    return {
        label,
        handles: 'box',
        styles: ['color', 'strokeWidth', 'filled'],
        create: (start) => ({ ...started(start), kind, filled: start.style.filled }),
        reach: ({ strokeWidth }) => strokeWidth / 2 + KEYLINE,
        distance({ filled, strokeWidth }, point, box, { unit }) {
            const distance = signedDistance(point, box);
            return (filled ? distance : Math.abs(distance)) - (strokeWidth * unit) / 2;
        },
        draw({ color, strokeWidth, filled }, drawing) {
            const { brush } = drawing;
            if (filled) trace(drawing, brush.fill(color, FILL_OPACITY));
            brush.outline(color, strokeWidth * brush.unit, (paint) => trace(drawing, paint));
        },
    };
}

// Each pass moves the guess along the curve towards the nearest point. Three are plenty.
function distanceToEllipse(point: Point, box: Rect): number {
    const center = centerOf(box);
    const a = box.width / 2;
    const b = box.height / 2;
    if (Math.min(a, b) < 1) return distanceToRect(point, box);
    const x = Math.abs(point.x - center.x);
    const y = Math.abs(point.y - center.y);
    let cos = Math.SQRT1_2;
    let sin = Math.SQRT1_2;
    for (let pass = 0; pass < 3; pass++) {
        const curveX = ((a * a - b * b) * cos ** 3) / a;
        const curveY = ((b * b - a * a) * sin ** 3) / b;
        const share =
            Math.hypot(a * cos - curveX, b * sin - curveY) /
            (Math.hypot(x - curveX, y - curveY) || 1);
        const angle = Math.atan2(
            Math.max(0, (curveY + (y - curveY) * share) / b),
            Math.max(0, (curveX + (x - curveX) * share) / a),
        );
        cos = Math.cos(angle);
        sin = Math.sin(angle);
    }
    return Math.hypot(x - a * cos, y - b * sin) * Math.sign(Math.hypot(x / a, y / b) - 1);
}

export const rect = outlineShape('rect', 'Rectangle', distanceToRect, ({ brush, box }, paint) =>
    brush.canvas.drawRRect(rounded(box, 6 * brush.unit), paint),
);

export const ellipse = outlineShape(
    'ellipse',
    'Ellipse',
    distanceToEllipse,
    ({ brush, box }, paint) => brush.canvas.drawOval(box, paint),
);
