import type { Area } from '../annotation';
import { pixelsTouched } from '../rect';
import { distanceToSolid, started, type ShapeDefinition } from './definition';

// Slate shows on a light screen and on a black one.
export const COVER_COLOR = '#343A46';

export const redact: ShapeDefinition<Area> = {
    label: 'Redaction',
    handles: 'box',
    styles: ['color'],
    create: (start) => ({ ...started(start), kind: 'redact', color: COVER_COLOR }),
    reach: () => 1,
    distance: distanceToSolid,
    draw({ color }, { brush, box }) {
        brush.canvas.drawRect(pixelsTouched(box), brush.fill(color));
    },
};
