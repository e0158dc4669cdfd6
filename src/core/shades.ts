import type { Pixels, Size, UnitBox } from './geometry';

/** A picture in greys: one byte a pixel, in rows from the top. */
export interface Shades extends Size {
    readonly values: Uint8Array;
}

/** Whole pixels. `right` and `bottom` are just outside. */
export interface PixelBox {
    readonly left: number;
    readonly top: number;
    readonly right: number;
    readonly bottom: number;
}

export const widthOf = (box: PixelBox): number => box.right - box.left;
export const heightOf = (box: PixelBox): number => box.bottom - box.top;
export const areaOf = (box: PixelBox): number => widthOf(box) * heightOf(box);

export function toShades({ width, height, rgba }: Pixels): Shades {
    const count = width * height;
    const values = new Uint8Array(count);
    for (let to = 0, from = 0; to < count; to++, from += 4) {
        values[to] = (rgba[from]! * 5 + rgba[from + 1]! * 9 + rgba[from + 2]! * 2) >> 4;
    }
    return { width, height, values };
}

/** The box moved outward by `x` and `y` pixels, as far as the picture allows. */
export function grown(box: PixelBox, x: number, y: number, picture: Size): PixelBox {
    return {
        left: Math.max(0, box.left - x),
        top: Math.max(0, box.top - y),
        right: Math.min(picture.width, box.right + x),
        bottom: Math.min(picture.height, box.bottom + y),
    };
}

export function joined(a: PixelBox, b: PixelBox): PixelBox {
    return {
        left: Math.min(a.left, b.left),
        top: Math.min(a.top, b.top),
        right: Math.max(a.right, b.right),
        bottom: Math.max(a.bottom, b.bottom),
    };
}

export function sharedArea(a: PixelBox, b: PixelBox): number {
    const width = Math.min(a.right, b.right) - Math.max(a.left, b.left);
    const height = Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top);
    return Math.max(0, width) * Math.max(0, height);
}

export function toUnitBox(box: PixelBox, { width, height }: Size): UnitBox {
    return {
        x: box.left / width,
        y: box.top / height,
        w: widthOf(box) / width,
        h: heightOf(box) / height,
    };
}

/** The shade that fills most of the box: its background, where it holds text or an icon. */
export function commonShade({ width, values }: Shades, box: PixelBox): number {
    const counts = new Uint32Array(258);
    for (let y = box.top; y < box.bottom; y++) {
        for (let at = y * width + box.left, end = y * width + box.right; at < end; at++) {
            counts[values[at]! + 1]!++;
        }
    }
    // Neighbours count too, since compression spreads a flat colour over a few values.
    const support = (shade: number): number =>
        counts[shade]! + 2 * counts[shade + 1]! + counts[shade + 2]!;
    let best = 0;
    for (let shade = 1; shade < 256; shade++) if (support(shade) > support(best)) best = shade;
    return best;
}
