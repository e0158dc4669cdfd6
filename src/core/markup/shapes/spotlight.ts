import { CLIP, rounded, type Brush } from '../../paint/brush';
import { WHITE } from '../../paint/colors';
import type { Area } from '../annotation';
import type { Rect } from '../rect';
import { distanceToEdge, started, type ShapeDefinition } from './definition';

const CORNER = 10;
const RIM = 1.5;

/** The shade is one for all of a step's spotlights, and lies under its other shapes. */
export function dimAround(lit: readonly Rect[], brush: Brush, view: Rect): void {
    if (lit.length === 0) return;
    brush.apart(() => {
        for (const box of lit) {
            brush.canvas.clipRRect(rounded(box, CORNER * brush.unit), CLIP.outside, true);
        }
        brush.canvas.drawRect(view, brush.fill('#000000', 0.58));
        // The rim shows the light on a dark screen too. The clip keeps it out of other spotlights.
        const rim = brush.stroke(WHITE, 2 * RIM * brush.unit, 0.85);
        for (const box of lit) brush.canvas.drawRRect(rounded(box, CORNER * brush.unit), rim);
    });
}

export const spotlight: ShapeDefinition<Area> = {
    label: 'Spotlight',
    handles: 'box',
    styles: [],
    create: (start) => ({ ...started(start), kind: 'spotlight' }),
    reach: () => RIM,
    distance: distanceToEdge,
    draw: () => undefined,
};
