import { heightOf, widthOf, type PixelBox } from '../../shades';
import type { Probe } from './probe';

/** How far compression moves a flat colour. */
const SAME_FILL = 3;
/** The share of each side that the fill must reach. Rounded corners take the rest. */
const STRAIGHT_SIDE = 0.45;

interface Flood extends PixelBox {
    readonly filled: Uint8Array;
}

/** A button, field, chip or card: a patch of one colour, of a control's size, around the tap. */
export function fitEnclosure(probe: Probe): PixelBox | null {
    const { picture, fingertip, ground, x, y } = probe;
    const filled = new Uint8Array(picture.values.length);
    // The fingertip can also cover the inside of a letter, or the page beside the control.
    for (let row = fingertip.top; row < fingertip.bottom; row++) {
        for (let column = fingertip.left; column < fingertip.right; column++) {
            const seed = row * picture.width + column;
            if (filled[seed] || Math.abs(picture.values[seed]! - ground) > SAME_FILL) continue;
            const patch = flood(probe, seed, filled);
            const holdsTap =
                x >= patch.left && x < patch.right && y >= patch.top && y < patch.bottom;
            if (holdsTap && isControl(patch, probe)) return patch;
        }
    }
    return null;
}

/** Fills run by run, and no further from the tap than a control can reach. */
function flood({ picture, ground, y, tallest }: Probe, seed: number, filled: Uint8Array): Flood {
    const { width, height, values } = picture;
    const low = ground - SAME_FILL;
    const high = ground + SAME_FILL;
    const isOpen = (at: number): boolean =>
        !filled[at] && values[at]! >= low && values[at]! <= high;
    const patch = { left: width, top: height, right: 0, bottom: 0, filled };
    const pending = [seed];
    for (let at = pending.pop(); at !== undefined; at = pending.pop()) {
        if (filled[at]) continue;
        const row = Math.floor(at / width);
        const start = row * width;
        let from = at;
        let to = at + 1;
        while (from > start && isOpen(from - 1)) from--;
        while (to < start + width && isOpen(to)) to++;
        filled.fill(1, from, to);
        patch.left = Math.min(patch.left, from - start);
        patch.right = Math.max(patch.right, to - start);
        patch.top = Math.min(patch.top, row);
        patch.bottom = Math.max(patch.bottom, row + 1);
        for (const step of [-1, 1]) {
            if (row + step < 0 || row + step >= height || Math.abs(row - y) > tallest) continue;
            let inRun = false;
            for (let next = from + step * width; next < to + step * width; next++) {
                const open = isOpen(next);
                if (open && !inRun) pending.push(next);
                inRun = open;
            }
        }
    }
    return patch;
}

function isControl(patch: Flood, { picture, shortest, tallest }: Probe): boolean {
    const width = widthOf(patch);
    const height = heightOf(patch);
    if (height < shortest || height > tallest || width < height * 0.7) return false;
    const inset = Math.max(1, Math.round(height / 10));
    const reaches = (row: number): boolean => {
        let count = 0;
        for (let x = patch.left; x < patch.right; x++)
            count += patch.filled[row * picture.width + x]!;
        return count >= width * STRAIGHT_SIDE;
    };
    return reaches(patch.top + inset) && reaches(patch.bottom - 1 - inset);
}
