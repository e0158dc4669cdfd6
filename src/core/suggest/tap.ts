import { fitInShades } from '../markup/fit/fitControl';
import {
    areaOf,
    grown,
    heightOf,
    sharedArea,
    widthOf,
    type PixelBox,
    type Shades,
} from '../shades';
import { boundsOf, touches, type Patch } from './difference';
import { compare, isControlSized, longSideOf, type Moment } from './moments';
import type { Rest } from './rests';

/** A press is this close to the change that it causes. */
const PRESS_MS = 700;

/** The control that was used to get from `rest` to `next`, or null when nothing shows which. */
export function findTap(rest: Rest, clean: Shades, next: Rest): PixelBox | null {
    if (hasScrolled(rest.moments[rest.moments.length - 1]!.picture, next.moments[0]!.picture))
        return null;
    const hasPointer = rest.moments.some(({ pointer }) => pointer);
    const sign = hasPointer
        ? pointerStop(rest, next)
        : (pressMark(rest, next) ?? localChange(rest, next));
    return sign && fitted(clean, sign);
}

function pointerStop(rest: Rest, next: Rest): PixelBox | null {
    const moves = [...rest.moments, ...next.approach.slice(0, 1)].filter(({ pointer }) => pointer);
    const last = moves[moves.length - 1];
    if (!last) return null;
    // A pointer that was last seen on its way says little about where it ended up.
    const after = rest.moments[rest.moments.indexOf(last) + 1];
    const stopped = last.endMs - last.startMs >= 90 || after?.change.marks.length === 0;
    if (!stopped || !last.pointer) return null;
    const { left, top } = last.pointer;
    const isBare = heightOf(last.pointer) * 1.2 >= widthOf(last.pointer);
    return isBare ? { left, top, right: left + 2, bottom: top + 2 } : last.pointer;
}

/** A touch mark or a pressed state: the first thing to change, in one place only. */
export function pressMark(rest: Rest, next: Rest): PixelBox | null {
    const late = rest.moments.slice(1).filter(({ startMs }) => startMs > rest.endMs - PRESS_MS);
    const onward = next.approach.findIndex(({ change }) => change.sweeping);
    const leaving = next.approach.slice(0, onward < 0 ? -1 : onward).slice(0, 2);
    const places = [...leaving, ...late.reverse()].map((moment) =>
        onePlace(moment.change.tints, moment, rest),
    );
    return places.find((place) => place !== null) ?? null;
}

function localChange(rest: Rest, next: Rest): PixelBox | null {
    const after = next.moments[0]!;
    const typed = next.approach.find((moment) => moment.typed)?.typed;
    const { marks } = compare(rest.moments[rest.moments.length - 1]!.picture, after.picture);
    const place = onePlace(marks, after, rest);
    return place && (typed || widthOf(place) < heightOf(place) * 3) ? place : null;
}

function onePlace(
    patches: readonly Patch[],
    { picture }: Moment,
    { loops }: Rest,
): PixelBox | null {
    const strongest = Math.max(0, ...patches.map(({ count }) => count));
    const margin = longSideOf(picture) * 0.03;
    // Compression noise and focus rings are thin or sparse; a press is a filled shape.
    const solid = patches.filter(
        (patch) =>
            patch.count >= Math.max(16, strongest / 12, areaOf(patch) * 0.3) && heightOf(patch) > 4,
    );
    const steady = solid.filter(
        (patch) => loops.filter((loop) => touches(loop, patch, margin)).length < 2,
    );
    const place = boundsOf(steady);
    return place && isControlSized(place, picture) && heightOf(place) > 3 ? place : null;
}

function fitted(clean: Shades, sign: PixelBox): PixelBox {
    const x = (sign.left + sign.right) >> 1;
    const y = (sign.top + sign.bottom) >> 1;
    const control = fitInShades(clean, x, y, 'control');
    // Small frames blur neighbours into one, so a box far larger than the sign is not trusted.
    const widest = Math.max(widthOf(sign) * 3, longSideOf(clean) * 0.1);
    const isSnug = control && widthOf(control) <= widest && isControlSized(control, clean);
    if (isSnug && sharedArea(control, sign) >= areaOf(sign) * 0.7) return control;
    const least = longSideOf(clean) * 0.035;
    const margin = (side: number): number => Math.max(0, Math.round((least - side) / 2));
    return grown(sign, margin(widthOf(sign)), margin(heightOf(sign)), clean);
}

/** A finger that drags leaves the same mark as one that taps, but the page then lies shifted. */
function hasScrolled(before: Shades, after: Shades): boolean {
    const [a, b] = [rowDetail(before), rowDetail(after)];
    const from = Math.round(a.length * 0.14);
    const to = Math.round(a.length * 0.9);
    const mismatch = (shift: number): number => {
        let apart = 0;
        let total = 1;
        for (let y = Math.max(from, from - shift); y < Math.min(to, to - shift); y++) {
            apart += Math.abs(a[y + shift]! - b[y]!);
            total += a[y + shift]! + b[y]!;
        }
        return total < a.length * 20 ? 1 : apart / total;
    };
    const unshifted = mismatch(0);
    for (let shift = 4; shift < a.length * 0.55; shift++) {
        if (Math.min(mismatch(shift), mismatch(-shift)) < Math.min(0.065, unshifted / 3))
            return true;
    }
    return false;
}

function rowDetail({ width, height, values }: Shades): Uint32Array {
    const detail = new Uint32Array(height);
    for (let y = 0; y < height; y++) {
        let sum = 0;
        for (let at = y * width + 1, end = at + width - 1; at < end; at++)
            sum += Math.abs(values[at]! - values[at - 1]!);
        detail[y] = sum;
    }
    return detail;
}
