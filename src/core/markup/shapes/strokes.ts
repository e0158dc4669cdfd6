import type { SkPathBuilder } from '@shopify/react-native-skia';
import type { Size } from '../../geometry';
import { KEYLINE } from '../../paint/brush';
import type { Stroke } from '../annotation';
import { distanceToSegment, toPoint, type Point } from '../rect';
import { started, type ShapeDefinition } from './definition';

export const pointsOf = ({ points }: Stroke, picture: Size): Point[] =>
    points.map((point) => toPoint(point, picture));

/** Rounds off a finger's corners by curving through the middle of each segment. */
function traceSmoothly(points: readonly Point[], path: SkPathBuilder): void {
    points.forEach((point, index) => {
        const next = points[index + 1];
        if (index === 0) path.moveTo(point.x, point.y);
        if (!next) path.lineTo(point.x, point.y);
        else if (index > 0) {
            path.quadTo(point.x, point.y, (point.x + next.x) / 2, (point.y + next.y) / 2);
        }
    });
}

/** A line through its points, as wide as `widthOf` says in units. */
export function strokeShape(
    kind: Stroke['kind'],
    label: string,
    widthOf: (shape: Stroke) => number = ({ strokeWidth }) => strokeWidth,
): ShapeDefinition<Stroke> {
    return {
        label,
        handles: 'ends',
        styles: ['color', 'strokeWidth'],
        create: (start) => ({ ...started(start), kind, points: [start.from, start.to] }),
        reach: (shape) => widthOf(shape) / 2 + KEYLINE,
        distance(shape, point, _, { picture, unit }) {
            const nearest = pointsOf(shape, picture).reduce(
                (least, from, index, points) =>
                    Math.min(least, distanceToSegment(point, from, points[index + 1] ?? from)),
                Infinity,
            );
            return nearest - (widthOf(shape) * unit) / 2;
        },
        draw(shape, { brush, ground }) {
            brush.path(
                (path) => traceSmoothly(pointsOf(shape, ground.picture), path),
                (draw) => brush.outline(shape.color, widthOf(shape) * brush.unit, draw),
            );
        },
    };
}

export const line = strokeShape('line', 'Line');

export const pen: ShapeDefinition<Stroke> = { ...strokeShape('pen', 'Pen'), handles: 'box' };

// At the medium width it covers one line of a phone's body text.
const highlighterWidth = ({ strokeWidth }: Stroke): number => 10 + 3 * strokeWidth;

export const highlighter: ShapeDefinition<Stroke> = {
    ...strokeShape('highlighter', 'Highlighter', highlighterWidth),
    handles: 'box',
    draw(shape, { brush, ground }) {
        brush.path(
            (path) => traceSmoothly(pointsOf(shape, ground.picture), path),
            (draw) => draw(brush.stroke(shape.color, highlighterWidth(shape) * brush.unit, 0.36)),
        );
    },
};
