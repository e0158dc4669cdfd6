import { commonShade, heightOf, type PixelBox, type Shades } from '../../shades';
import type { Probe } from './probe';

/** A hairline is faint once the picture has been scaled down. */
const RULE_CONTRAST = 3;
const INK_CONTRAST = 28;

interface Rule {
    readonly y: number;
    readonly left: number;
    readonly right: number;
}

/** A list row: the band between the dividers above and below the tap. */
export function fitRow(probe: Probe): PixelBox | null {
    const above = nearestRule(probe, -1);
    const below = nearestRule(probe, 1);
    if (!above || !below) return null;
    const band = {
        left: Math.min(above.left, below.left),
        right: Math.max(above.right, below.right),
        top: above.y,
        bottom: below.y + 1,
    };
    const height = heightOf(band);
    if (height < probe.shortest * 1.3 || height > probe.tallest) return null;
    const shared = Math.min(above.right, below.right) - Math.max(above.left, below.left);
    if (shared < (band.right - band.left) * 0.6 || shared < height * 2) return null;
    if (!holdsInk(probe.picture, band)) return null;
    // Dividers often start after the row's icon and stop short of its end.
    return { ...band, left: sideOf(probe, band, -1), right: sideOf(probe, band, 1) };
}

function nearestRule({ picture, x, y, tallest }: Probe, direction: 1 | -1): Rule | null {
    const shortestRule = Math.max(picture.width, picture.height) * 0.11;
    // A tap on the row's icon is beside the divider, not under it.
    const inward = x + Math.sign(picture.width / 2 - x) * Math.round(tallest / 2);
    for (let distance = 1; distance <= tallest; distance++) {
        const row = y + distance * direction;
        if (row < 2 || row >= picture.height - 2) return null;
        for (const column of [x, inward]) {
            const rule = edgeThrough(picture, column, row, direction);
            if (rule.right - rule.left >= shortestRule) return rule;
        }
    }
    return null;
}

/** The unbroken stretch through a pixel along which the shade steps by about the same amount. */
function edgeThrough({ width, values }: Shades, x: number, y: number, direction: number): Rule {
    const stepAt = (column: number): number =>
        values[y * width + column]! - values[(y - 2 * direction) * width + column]!;
    const step = x < 0 || x >= width ? 0 : stepAt(x);
    if (Math.abs(step) < RULE_CONTRAST) return { y, left: x, right: x };
    const continues = (column: number): boolean => {
        const ratio = stepAt(column) / step;
        return ratio > 0.45 && ratio < 2.2;
    };
    let left = x;
    let right = x + 1;
    while (left > 0 && continues(left - 1)) left--;
    while (right < width && continues(right)) right++;
    return { y, left, right };
}

function holdsInk(picture: Shades, band: PixelBox): boolean {
    const ground = commonShade(picture, band);
    const margin = Math.ceil(heightOf(band) / 4);
    for (let y = band.top + margin; y < band.bottom - margin; y++) {
        for (let x = band.left + 2; x < band.right - 2; x++) {
            if (Math.abs(picture.values[y * picture.width + x]! - ground) > INK_CONTRAST)
                return true;
        }
    }
    return false;
}

/** Follows the row's top margin outward to the list's side, if that is near. */
function sideOf({ picture }: Probe, band: PixelBox, direction: 1 | -1): number {
    const end = direction < 0 ? band.left : band.right;
    const reach = heightOf(band) * 1.6;
    const margin = (band.top + Math.max(2, Math.round(heightOf(band) / 10))) * picture.width;
    const start = end - direction * 3;
    const ground = picture.values[margin + start]!;
    for (let x = start; Math.abs(x - end) <= reach; x += direction) {
        const isSide =
            x < 0 || x >= picture.width || Math.abs(picture.values[margin + x]! - ground) > 6;
        if (isSide) return direction < 0 ? Math.min(end, x + 1) : Math.max(end, x);
    }
    return end;
}
