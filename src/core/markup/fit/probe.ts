import type { PixelBox, Shades } from '../../shades';

/** A tap on a picture, with what the fitters need to know of its surroundings. */
export interface Probe {
    readonly picture: Shades;
    readonly x: number;
    readonly y: number;
    /** The pixels under the fingertip. */
    readonly fingertip: PixelBox;
    /** The shade behind whatever was tapped. */
    readonly ground: number;
    /** The heights between which a box can be a control. */
    readonly shortest: number;
    readonly tallest: number;
}
