import { around, bottomOf, centerOf, keptInside, rightOf, type Point, type Rect } from './rect';
import type { Ground } from './shapes/definition';

/** In units. */
export const MARKER_RADIUS = 12.5;

// Rings of places around a crowded corner: enough for several hundred tooltips on one spot.
const MOST_RINGS = 16;

function* placesNear(area: Rect, spacing: number): Generator<Point> {
    yield area;
    yield { x: rightOf(area), y: area.y };
    yield { x: area.x, y: bottomOf(area) };
    yield { x: rightOf(area), y: bottomOf(area) };
    for (let ring = 1; ring <= MOST_RINGS; ring++) {
        for (let seat = 0; seat < 6 * ring; seat++) {
            const angle = (seat * Math.PI) / (3 * ring);
            const radius = ring * spacing * 1.01;
            yield { x: area.x + radius * Math.cos(angle), y: area.y + radius * Math.sin(angle) };
        }
    }
}

/** Returns a function that seats each marker by its area, clear of those seated before. */
export function markerSeating({ unit, view }: Ground): (area: Rect) => Point {
    const radius = MARKER_RADIUS * unit;
    const spacing = 2 * radius;
    const cells = new Map<number, Point[]>();
    const cellOf = (x: number, y: number): number =>
        Math.floor(x / spacing) * 65_536 + Math.floor(y / spacing);
    const inView = (point: Point): Point => centerOf(keptInside(around(point, radius), view));

    function isFree({ x, y }: Point): boolean {
        const near = (other: Point): boolean => Math.hypot(other.x - x, other.y - y) < spacing;
        for (let dx = -spacing; dx <= spacing; dx += spacing) {
            for (let dy = -spacing; dy <= spacing; dy += spacing) {
                if (cells.get(cellOf(x + dx, y + dy))?.some(near)) return false;
            }
        }
        return true;
    }

    return (area) => {
        for (const place of placesNear(area, spacing)) {
            const seat = inView(place);
            if (!isFree(seat)) continue;
            const cell = cellOf(seat.x, seat.y);
            cells.set(cell, [...(cells.get(cell) ?? []), seat]);
            return seat;
        }
        return inView(area);
    };
}
