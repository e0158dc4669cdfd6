import { WHOLE_PICTURE, type Pixels, type UnitBox } from '../../geometry';

// As shares of the picture's long side, from the shortest status bar of a phone to the tallest.
const LEAST = 0.02;
const USUAL = 0.045;
const MOST = 0.075;
const INK_CONTRAST = 48;
/** Rounded corners and borders lie within this share of each side. */
const SIDE_MARGIN = 0.03;

function rowHasInk({ rgba, width }: Pixels, row: number): boolean {
    const margin = Math.ceil(width * SIDE_MARGIN);
    for (let x = margin; x < width - margin - 2; x++) {
        const green = (row * width + x) * 4 + 1;
        if (Math.abs((rgba[green] ?? 0) - (rgba[green + 8] ?? 0)) > INK_CONTRAST) return true;
    }
    return false;
}

/** The status bar's share of the height. Its clock and icons are centred in it. */
export function statusBarShare(pixels: Pixels): number {
    const longSide = Math.max(pixels.width, pixels.height);
    const rows = Math.min(pixels.height, MOST * longSide);
    let first = 0;
    while (first < rows && !rowHasInk(pixels, first)) first++;
    let past = first;
    while (past < rows && rowHasInk(pixels, past)) past++;
    const measured = first + past;
    const plausible = measured >= LEAST * longSide && measured <= rows;
    return Math.min(0.25, (plausible ? measured : USUAL * longSide) / pixels.height);
}

/** Lowers the crop's top edge to below the status bar. */
export function belowStatusBar(crop: UnitBox | null, pixels: Pixels): UnitBox | null {
    const { x, y, w, h } = crop ?? WHOLE_PICTURE;
    const top = statusBarShare(pixels);
    return top > y && top < y + h ? { x, y: top, w, h: y + h - top } : crop;
}
