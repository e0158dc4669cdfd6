import { SHADOW_REACH } from '../../paint/brush';
import type { Area } from '../annotation';
import { around, centerOf, keptInside, toPoint, toRect } from '../rect';
import { started, withBox, type ShapeDefinition } from './definition';

const RADIUS = 17;

export const badge: ShapeDefinition<Area> = {
    label: 'Badge',
    handles: 'none',
    styles: ['color'],
    create(start, ground) {
        const disc = around(toPoint(start.to, ground.picture), RADIUS * ground.unit);
        return withBox({ ...started(start), kind: 'badge' }, keptInside(disc, ground.view), ground);
    },
    boxOf: (shape, { picture, unit }) => around(centerOf(toRect(shape, picture)), RADIUS * unit),
    reach: () => SHADOW_REACH,
    distance(_, point, box) {
        const center = centerOf(box);
        return Math.hypot(point.x - center.x, point.y - center.y) - box.width / 2;
    },
    draw({ color }, { brush, box, number }) {
        brush.raisedNumber(number, centerOf(box), box.width / 2, color);
    },
};
