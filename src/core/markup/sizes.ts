import type { Size } from '../geometry';

export const STROKE_WIDTHS = [
    { name: 'Thin', value: 2 },
    { name: 'Medium', value: 4 },
    { name: 'Thick', value: 7 },
    { name: 'Heavy', value: 11 },
] as const;

export const TEXT_SIZES = [
    { name: 'Small', value: 14 },
    { name: 'Medium', value: 20 },
    { name: 'Large', value: 28 },
    { name: 'Huge', value: 40 },
] as const;

export const FIRST_STROKE_WIDTH: number = STROKE_WIDTHS[1].value;
export const FIRST_TEXT_SIZE: number = TEXT_SIZES[1].value;

// The side of a square as large as a typical phone's screen, in points.
const PHONE_SIDE = 570;

/** The picture's pixels in one unit of stroke width or text size: a point, on a phone's screen. */
export function unitOf({ width, height }: Size): number {
    return Math.sqrt(width * height) / PHONE_SIDE;
}
