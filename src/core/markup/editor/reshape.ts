import { clamp, type UnitBox, type UnitPoint } from '../../geometry';
import type { Annotation, Stroke } from '../annotation';
import { spanned } from '../shapes/definition';

export function pointWithin(area: UnitBox, { x, y }: UnitPoint): UnitPoint {
    return { x: clamp(x, area.x, area.x + area.w), y: clamp(y, area.y, area.y + area.h) };
}

/** Sheds the rounding that could take a box past the picture's edge. */
export function boxInRange(box: UnitBox): UnitBox {
    const [x, y] = [clamp(box.x, 0, 1), clamp(box.y, 0, 1)];
    return { x, y, w: clamp(box.w, 0, 1 - x), h: clamp(box.h, 0, 1 - y) };
}

/** As much of `shift` as keeps `box` in `area`, or no further out than it is. */
export function shiftWithin(area: UnitBox, box: UnitBox, shift: UnitPoint): UnitPoint {
    const limit = (by: number, before: number, after: number): number =>
        clamp(by, Math.min(0, before), Math.max(0, after));
    return {
        x: limit(shift.x, area.x - box.x, area.x + area.w - box.x - box.w),
        y: limit(shift.y, area.y - box.y, area.y + area.h - box.y - box.h),
    };
}

export function shifted(box: UnitBox, by: UnitPoint): UnitBox {
    return boxInRange({ x: box.x + by.x, y: box.y + by.y, w: box.w, h: box.h });
}

export function withPoints(stroke: Stroke, drawn: readonly UnitPoint[]): Stroke {
    const points = drawn.map(({ x, y }) => ({ x: clamp(x, 0, 1), y: clamp(y, 0, 1) }));
    const xs = points.map(({ x }) => x);
    const ys = points.map(({ y }) => y);
    const first = { x: Math.min(...xs), y: Math.min(...ys) };
    const last = { x: Math.max(...xs), y: Math.max(...ys) };
    return { ...stroke, ...boxInRange(spanned(first, last)), points };
}

/** Moves and stretches a shape into `box`. */
export function inBox(shape: Annotation, box: UnitBox): Annotation {
    if (!('points' in shape)) return { ...shape, ...boxInRange(box) };
    const points = shape.points.map(({ x, y }) => ({
        x: box.x + (shape.w ? (x - shape.x) / shape.w : 0.5) * box.w,
        y: box.y + (shape.h ? (y - shape.y) / shape.h : 0.5) * box.h,
    }));
    return withPoints(shape, points);
}

export function movedBy(shape: Annotation, shift: UnitPoint, area: UnitBox): Annotation {
    const by = shiftWithin(area, shape, shift);
    return by.x === 0 && by.y === 0 ? shape : inBox(shape, shifted(shape, by));
}

/** Which edges a handle holds: -1 for left or top, 1 for right or bottom, 0 for neither. */
export interface Grip {
    readonly across: -1 | 0 | 1;
    readonly down: -1 | 0 | 1;
}

export function gripPoint({ x, y, w, h }: UnitBox, { across, down }: Grip): UnitPoint {
    return { x: x + (w * (across + 1)) / 2, y: y + (h * (down + 1)) / 2 };
}

/** Drags a box's gripped edges to `to`. They stop short of the opposite edges by `least`. */
export function stretched(box: UnitBox, grip: Grip, to: UnitPoint, least: UnitPoint): UnitBox {
    const [right, bottom] = [box.x + box.w, box.y + box.h];
    const first = {
        x: grip.across < 0 ? clamp(to.x, 0, Math.max(0, right - least.x)) : box.x,
        y: grip.down < 0 ? clamp(to.y, 0, Math.max(0, bottom - least.y)) : box.y,
    };
    const last = {
        x: grip.across > 0 ? Math.max(to.x, box.x + least.x) : right,
        y: grip.down > 0 ? Math.max(to.y, box.y + least.y) : bottom,
    };
    return boxInRange(spanned(first, last));
}
