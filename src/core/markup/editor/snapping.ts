import type { Size, UnitBox, UnitPoint } from '../../geometry';

/** How near, in points, an edge comes before it snaps. */
const EDGE_REACH = 5;
const ANGLE_REACH = (4 * Math.PI) / 180;
const EIGHTH_TURN = Math.PI / 4;

/** The edges that a gesture is held to, as places on the picture. */
export interface Guides {
    readonly x: number | null;
    readonly y: number | null;
}

export const NO_GUIDES: Guides = { x: null, y: null };

export interface Snap {
    /** What to add so that the edges meet. */
    readonly shift: UnitPoint;
    readonly guides: Guides;
}

export type EdgeSnapper = (xs: readonly number[], ys: readonly number[]) => Snap;

function nearest(
    moving: readonly number[],
    edges: readonly number[],
    reach: number,
): { edge: number | null; shift: number } {
    let best = { edge: null as number | null, shift: 0 };
    let gap = reach;
    for (const from of moving) {
        for (const edge of edges) {
            if (Math.abs(edge - from) >= gap) continue;
            gap = Math.abs(edge - from);
            best = { edge, shift: edge - from };
        }
    }
    return best;
}

/** Snaps moving edges to those of `boxes`, on a picture shown at `size`. */
export function edgeSnapper(boxes: readonly UnitBox[], size: Size): EdgeSnapper {
    const uprights = boxes.flatMap(({ x, w }) => [x, x + w]);
    const levels = boxes.flatMap(({ y, h }) => [y, y + h]);
    return (xs, ys) => {
        const across = nearest(xs, uprights, EDGE_REACH / size.width);
        const down = nearest(ys, levels, EDGE_REACH / size.height);
        return {
            shift: { x: across.shift, y: down.shift },
            guides: { x: across.edge, y: down.edge },
        };
    };
}

/** The point near `to` that makes a multiple of 45 degrees with `from`, if there is one. */
export function snapAngle(from: UnitPoint, to: UnitPoint, size: Size): UnitPoint | null {
    const across = (to.x - from.x) * size.width;
    const down = (to.y - from.y) * size.height;
    const angle = Math.atan2(down, across);
    const snapped = Math.round(angle / EIGHTH_TURN) * EIGHTH_TURN;
    if (Math.abs(angle - snapped) > ANGLE_REACH) return null;
    const length = Math.hypot(across, down);
    return {
        x: from.x + (length * Math.cos(snapped)) / size.width,
        y: from.y + (length * Math.sin(snapped)) / size.height,
    };
}
