import { clamp, type Size } from '../geometry';
import type { TooltipPlacement } from './annotation';
import { bottomOf, rightOf, type Point, type Rect } from './rect';

/** A place for a bubble. */
export interface Spot {
    readonly rect: Rect;
    /** Where the tail leaves the bubble, and the place that it points at. */
    readonly root: Point;
    readonly target: Point;
}

export interface SpotSearch {
    readonly size: Size;
    readonly area: Rect;
    readonly room: Rect;
    readonly gap: number;
    /** The least distance from a corner of the bubble to its tail. */
    readonly shoulder: number;
    /** Tries the area's far end first, where a row or a field has least to hide. */
    readonly atEnd: boolean;
}

const flippedPoint = ({ x, y }: Point): Point => ({ x: y, y: x });
const flippedSize = ({ width, height }: Size): Size => ({ width: height, height: width });
const flipped = (rect: Rect): Rect => ({ ...flippedPoint(rect), ...flippedSize(rect) });

function spotsAcross(above: boolean, search: SpotSearch): Spot[] {
    const { size, area, room, gap } = search;
    const y = above ? area.y - gap - size.height : bottomOf(area) + gap;
    if (y < room.y || y + size.height > bottomOf(room) || size.width > room.width) return [];
    const shoulder = Math.min(search.shoulder, size.width / 2);
    const inset = Math.min(area.width / 2, shoulder);
    const centered = area.x + (area.width - size.width) / 2;
    const ends = [rightOf(area) - inset + shoulder - size.width, area.x + inset - shoulder];
    const overhanging = [rightOf(area) - inset - shoulder, area.x + inset + shoulder - size.width];
    const lefts = [...(search.atEnd ? [...ends, centered] : [centered, ...ends]), ...overhanging];
    const inRoom = lefts.map((left) => clamp(left, room.x, rightOf(room) - size.width));
    return [...new Set(inRoom)].map((x) => {
        const facing = (Math.max(x, area.x) + Math.min(x + size.width, rightOf(area))) / 2;
        const rootX = clamp(facing, x + shoulder, x + size.width - shoulder);
        return {
            rect: { ...size, x, y },
            root: { x: rootX, y: above ? y + size.height : y },
            target: { x: clamp(rootX, area.x, rightOf(area)), y: above ? area.y : bottomOf(area) },
        };
    });
}

/** The places on one side of an area from which a tail meets it, the best first. */
export function spotsOn(side: TooltipPlacement, search: SpotSearch): Spot[] {
    if (side === 'top' || side === 'bottom') return spotsAcross(side === 'top', search);
    const turned = {
        ...search,
        size: flippedSize(search.size),
        area: flipped(search.area),
        room: flipped(search.room),
        atEnd: false,
    };
    return spotsAcross(side === 'left', turned).map(({ rect, root, target }) => ({
        rect: flipped(rect),
        root: flippedPoint(root),
        target: flippedPoint(target),
    }));
}
