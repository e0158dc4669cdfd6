import { CLIP, rounded, SHADOW_REACH } from '../../paint/brush';
import { WHITE } from '../../paint/colors';
import type { Area } from '../annotation';
import { centerOf } from '../rect';
import { distanceToSolid, started, type ShapeDefinition } from './definition';

const ZOOM = 2;

/** A lens over its own middle: round when its box is square, and a capsule otherwise. */
export const magnifier: ShapeDefinition<Area> = {
    label: 'Magnifier',
    handles: 'box',
    styles: ['color', 'strokeWidth'],
    create: (start) => ({ ...started(start), kind: 'magnifier' }),
    reach: ({ strokeWidth }) => strokeWidth / 2 + SHADOW_REACH,
    distance: distanceToSolid,
    draw({ color, strokeWidth }, { brush, box, drawPicture }) {
        const { canvas } = brush;
        const lens = rounded(box, Infinity);
        const center = centerOf(box);
        brush.shadow(box, Infinity);
        brush.apart(() => {
            canvas.clipRRect(lens, CLIP.inside, true);
            canvas.drawRect(box, brush.fill(WHITE));
            canvas.translate(center.x, center.y);
            canvas.scale(ZOOM, ZOOM);
            canvas.translate(-center.x, -center.y);
            drawPicture();
        });
        brush.outline(color, strokeWidth * brush.unit, (paint) => canvas.drawRRect(lens, paint));
    },
};
