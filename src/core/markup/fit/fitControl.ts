import { clamp, type Pixels, type UnitBox, type UnitPoint } from '../../geometry';
import {
    commonShade,
    heightOf,
    widthOf,
    grown,
    toShades,
    toUnitBox,
    type PixelBox,
    type Shades,
} from '../../shades';
import { fitEnclosure } from './enclosure';
import type { Probe } from './probe';
import { fitRow } from './row';
import { fitTextLine } from './textLine';

/** The long side to read a picture at: hairlines survive, and a phone fits it in a moment. */
export const FIT_LONG_SIDE = 960;

/** What a tap on a control's label means. A redaction is after the words, the rest the control. */
export type FitTarget = 'control' | 'text';

/** The button, row, field or line of text under a tap, or null where the picture is blank. */
export function fitControl(
    pixels: Pixels,
    tap: UnitPoint,
    target: FitTarget = 'control',
): UnitBox | null {
    const x = clamp(Math.floor(tap.x * pixels.width), 0, pixels.width - 1);
    const y = clamp(Math.floor(tap.y * pixels.height), 0, pixels.height - 1);
    const box = fitInShades(toShades(pixels), x, y, target);
    return box && toUnitBox(box, pixels);
}

export function fitInShades(
    picture: Shades,
    x: number,
    y: number,
    target: FitTarget,
): PixelBox | null {
    const probe = probeAt(picture, x, y);
    const line = fitTextLine(probe);
    if (line && target === 'text') return line;
    const whole = fitEnclosure(probe) ?? fitRow(probe);
    return whole && (!line || isLabelOf(line, whole)) ? whole : line;
}

/** A label leads its control or is centred in it. Other ink is one item of a bar or a panel. */
function isLabelOf(line: PixelBox, whole: PixelBox): boolean {
    if (widthOf(whole) < widthOf(line) * 2.5) return true;
    if (heightOf(whole) > heightOf(line) * 5.5 || widthOf(line) < heightOf(line) * 1.5)
        return false;
    const before = line.left - whole.left;
    return (
        before <= heightOf(whole) * 1.5 ||
        Math.abs(before - (whole.right - line.right)) <= heightOf(line)
    );
}

function probeAt(picture: Shades, x: number, y: number): Probe {
    const longSide = Math.max(picture.width, picture.height);
    const reach = Math.max(2, Math.round(longSide * 0.01));
    const pixel = { left: x, top: y, right: x + 1, bottom: y + 1 };
    const fingertip = grown(pixel, Math.round(reach * 1.5), reach, picture);
    return {
        picture,
        x,
        y,
        fingertip,
        ground: commonShade(picture, fingertip),
        shortest: Math.max(4, longSide * 0.014),
        tallest: Math.round(longSide * 0.115),
    };
}
