import { grown, heightOf, widthOf, type PixelBox } from '../../shades';
import type { Probe } from './probe';

const INK_CONTRAST = 24;
/** The widest space between words, as a share of the line's height. */
const WORD_GAP = 0.7;

/** A line of text or an icon: the ink nearest the tap, and the ink that runs on from it. */
export function fitTextLine(probe: Probe): PixelBox | null {
    const { picture, ground, tallest, shortest } = probe;
    const { width, height, values } = picture;
    const isInk = (x: number, y: number): boolean =>
        Math.abs(values[y * width + x]! - ground) > INK_CONTRAST;
    const seed = nearestInk(probe, isInk);
    if (!seed) return null;

    const line = { left: seed.x, right: seed.x + 1, top: seed.y, bottom: seed.y + 1 };
    const rowHasInk = (y: number): boolean => {
        if (y < 0 || y >= height) return false;
        for (let x = line.left; x < line.right; x++) if (isInk(x, y)) return true;
        return false;
    };
    /** How far the next ink lies beyond `edge`, or 0 when the line ends there. */
    const stepFrom = (edge: number, direction: number): number => {
        const size = Math.max(heightOf(line), shortest * 0.6);
        for (let step = 1; step <= size * WORD_GAP + 1; step++) {
            const x = edge + step * direction;
            if (x < 0 || x >= width) return 0;
            let top = line.top;
            while (top < line.bottom && !isInk(x, top)) top++;
            if (top === line.bottom) continue;
            // A border or a picture beside the text is much taller than its letters.
            let bottom = top;
            while (top > 0 && isInk(x, top - 1)) top--;
            while (bottom < height && isInk(x, bottom)) bottom++;
            return step > 1 && bottom - top > size * 1.7 ? 0 : step;
        }
        return 0;
    };

    for (let growing = true; growing;) {
        const up = Number(rowHasInk(line.top - 1));
        const down = Number(rowHasInk(line.bottom));
        line.top -= up;
        line.bottom += down;
        if (heightOf(line) > tallest) return null;
        if (up || down) continue;
        const leftward = stepFrom(line.left, -1);
        const rightward = stepFrom(line.right - 1, 1);
        line.left -= leftward;
        line.right += rightward;
        growing = leftward + rightward > 0;
    }
    if (Math.min(heightOf(line), widthOf(line)) < shortest / 4) return null;
    const margin = Math.max(1, Math.round(Math.min(heightOf(line), shortest) * 0.25));
    return grown(line, Math.round(margin * 1.5), margin, picture);
}

function nearestInk(
    { fingertip, x, y }: Probe,
    isInk: (x: number, y: number) => boolean,
): { x: number; y: number } | null {
    let nearest = null;
    let least = Infinity;
    for (let row = fingertip.top; row < fingertip.bottom; row++) {
        for (let column = fingertip.left; column < fingertip.right; column++) {
            // Lines are long and close together, so a miss sideways is the likelier one.
            const distance = (column - x) ** 2 + (2 * (row - y)) ** 2;
            if (distance >= least || !isInk(column, row)) continue;
            least = distance;
            nearest = { x: column, y: row };
        }
    }
    return nearest;
}
