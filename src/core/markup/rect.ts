import { clamp, fitInside, type Size, type UnitBox, type UnitPoint } from '../geometry';

/** A place in the picture's own pixels. */
export interface Point {
    readonly x: number;
    readonly y: number;
}

/** An area in the picture's own pixels. Skia takes it as it is. */
export interface Rect extends Point, Size {}

export function toPoint({ x, y }: UnitPoint, picture: Size): Point {
    return { x: x * picture.width, y: y * picture.height };
}

export function toRect(box: UnitBox, picture: Size): Rect {
    return {
        ...toPoint(box, picture),
        width: box.w * picture.width,
        height: box.h * picture.height,
    };
}

export function toUnitBox({ x, y, width, height }: Rect, picture: Size): UnitBox {
    const left = clamp(x / picture.width, 0, 1);
    const top = clamp(y / picture.height, 0, 1);
    return {
        x: left,
        y: top,
        w: Math.min(width / picture.width, 1 - left),
        h: Math.min(height / picture.height, 1 - top),
    };
}

export const rightOf = (rect: Rect): number => rect.x + rect.width;
export const bottomOf = (rect: Rect): number => rect.y + rect.height;

export function centerOf(rect: Rect): Point {
    return { x: rect.x + rect.width / 2, y: rect.y + rect.height / 2 };
}

export function between(left: number, top: number, right: number, bottom: number): Rect {
    return { x: left, y: top, width: right - left, height: bottom - top };
}

export function around({ x, y }: Point, radius: number): Rect {
    return { x: x - radius, y: y - radius, width: 2 * radius, height: 2 * radius };
}

export function grown(rect: Rect, by: number): Rect {
    return between(rect.x - by, rect.y - by, rightOf(rect) + by, bottomOf(rect) + by);
}

export function joined(one: Rect, other: Rect): Rect {
    return between(
        Math.min(one.x, other.x),
        Math.min(one.y, other.y),
        Math.max(rightOf(one), rightOf(other)),
        Math.max(bottomOf(one), bottomOf(other)),
    );
}

/** What two areas share. Its width or height is negative when they are apart. */
export function shared(one: Rect, other: Rect): Rect {
    return between(
        Math.max(one.x, other.x),
        Math.max(one.y, other.y),
        Math.min(rightOf(one), rightOf(other)),
        Math.min(bottomOf(one), bottomOf(other)),
    );
}

export function overlaps(one: Rect, other: Rect): boolean {
    return (
        one.x < other.x + other.width &&
        other.x < one.x + one.width &&
        one.y < other.y + other.height &&
        other.y < one.y + one.height
    );
}

// Absorbs the rounding of a trip through 0–1 coordinates.
const SLACK = 1e-6;

export function encloses(outer: Rect, inner: Rect): boolean {
    return (
        inner.x >= outer.x - SLACK &&
        inner.y >= outer.y - SLACK &&
        rightOf(inner) <= rightOf(outer) + SLACK &&
        bottomOf(inner) <= bottomOf(outer) + SLACK
    );
}

/** Slides `rect` into `room`. One that is too large keeps its top left corner in view. */
export function keptInside(rect: Rect, room: Rect): Rect {
    return {
        ...rect,
        x: Math.max(room.x, Math.min(rect.x, rightOf(room) - rect.width)),
        y: Math.max(room.y, Math.min(rect.y, bottomOf(room) - rect.height)),
    };
}

/** The largest area of `content`'s shape in the middle of `room`. */
export function centeredIn(content: Size, room: Size): Rect {
    const size = fitInside(content, room);
    return { x: (room.width - size.width) / 2, y: (room.height - size.height) / 2, ...size };
}

/** Every pixel that `rect` touches. */
export function pixelsTouched(rect: Rect): Rect {
    return between(
        Math.floor(rect.x + SLACK),
        Math.floor(rect.y + SLACK),
        Math.ceil(rightOf(rect) - SLACK),
        Math.ceil(bottomOf(rect) - SLACK),
    );
}

/** The pixels that a crop keeps: those wholly inside it, and never none. */
export function pixelsKept(crop: UnitBox | null, picture: Size): Rect {
    const whole = { x: 0, y: 0, width: picture.width, height: picture.height };
    if (!crop) return whole;
    const rect = toRect(crop, picture);
    const x = Math.abs(Math.ceil(rect.x - SLACK));
    const y = Math.abs(Math.ceil(rect.y - SLACK));
    const width = Math.max(1, Math.floor(rightOf(rect) + SLACK) - x);
    const height = Math.max(1, Math.floor(bottomOf(rect) + SLACK) - y);
    return keptInside({ x, y, width, height }, whole);
}

/** How far `point` is from the outline of `rect`: negative inside it. */
export function distanceToRect(point: Point, rect: Rect): number {
    const dx = Math.max(rect.x - point.x, point.x - rightOf(rect));
    const dy = Math.max(rect.y - point.y, point.y - bottomOf(rect));
    return dx > 0 && dy > 0 ? Math.hypot(dx, dy) : Math.max(dx, dy);
}

export function distanceToSegment(point: Point, from: Point, to: Point): number {
    const dx = to.x - from.x;
    const dy = to.y - from.y;
    const along = ((point.x - from.x) * dx + (point.y - from.y) * dy) / (dx * dx + dy * dy || 1);
    const share = clamp(along, 0, 1);
    return Math.hypot(point.x - from.x - share * dx, point.y - from.y - share * dy);
}
