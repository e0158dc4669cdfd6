export interface Size {
    readonly width: number;
    readonly height: number;
}

/** A place on a picture, from 0 to 1 along each side. */
export interface UnitPoint {
    readonly x: number;
    readonly y: number;
}

/** An area of a picture, from 0 to 1 along each side. */
export interface UnitBox extends UnitPoint {
    readonly w: number;
    readonly h: number;
}

/** Four bytes a pixel, in rows from the top. */
export interface Pixels extends Size {
    readonly rgba: Uint8Array | Uint8ClampedArray;
}

export const WHOLE_PICTURE: UnitBox = { x: 0, y: 0, w: 1, h: 1 };

export function clamp(value: number, low: number, high: number): number {
    return Math.min(Math.max(value, low), high);
}

/** The largest size of `content`'s shape that fits in `room`. */
export function fitInside(content: Size, room: Size): Size {
    const scale = Math.min(room.width / content.width, room.height / content.height);
    return { width: content.width * scale, height: content.height * scale };
}
