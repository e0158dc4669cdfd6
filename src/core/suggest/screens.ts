import { heightOf, widthOf, type PixelBox, type Shades } from '../shades';
import { boundsOf, touches } from './difference';
import { compare, isControlSized, longSideOf, type Moment } from './moments';
import type { Rest } from './rests';
import { findTap, pressMark } from './tap';

/** One step: a screen, the frame that shows it best, and the control that was used to leave it. */
export interface Screen {
    readonly startMs: number;
    readonly endMs: number;
    readonly shown: Moment;
    readonly tap: PixelBox | null;
}

interface Draft {
    readonly startMs: number;
    readonly shown: Moment;
    /** Its latest rest, which is the one that the author left. */
    readonly rest: Rest;
    readonly typed: PixelBox | null;
    readonly tap: PixelBox | null;
    /** Only a control or the keyboard changed on the way here. */
    readonly focus: PixelBox | 'keyboard' | null;
}

/** Coming back to a screen after this long is a step of its own. */
const DETOUR_MS = 1500;

/** Joins rests that show the same screen, and drops those in the middle of typing. */
export async function* findScreens(rests: AsyncIterable<Rest>): AsyncGenerator<Screen> {
    // The draft before the current one waits, in case the current one proves to be half-typed.
    let waiting: Draft | null = null;
    let current: Draft | null = null;
    for await (const rest of rests) {
        const typed = rest.approach.find((moment) => moment.typed)?.typed ?? null;
        const fresh: Draft = {
            startMs: rest.startMs,
            shown: clearest(rest),
            rest,
            typed,
            tap: null,
            focus: null,
        };
        if (!current) {
            current = fresh;
            continue;
        }
        const before: Shades = current.rest.moments[current.rest.moments.length - 1]!.picture;
        const picture = rest.moments[0]!.picture;
        const change = compare(before, picture);
        const moved = rest.approach.flatMap((moment) => moment.change.marks);
        const marks = change.marks.filter((mark) => moved.some((other) => touches(mark, other, 1)));
        const place = boundsOf(marks);
        const keyboard = isKeyboard(change.tints, picture);

        if (typed && (resumesTyping(rest) || isFocusOn(current, typed, picture))) {
            current = { ...fresh, focus: current.focus };
        } else if (!place && !change.sweeping && rest.startMs - current.rest.endMs < DETOUR_MS) {
            current = { ...current, rest };
        } else if (current.typed && keyboard && !typed) {
            current = { ...current, rest, shown: fresh.shown, typed: null };
        } else if (place && !typed && isToast(place, picture) && !pressMark(current.rest, rest)) {
            current = { ...current, rest };
        } else {
            if (waiting) yield finished(waiting);
            waiting = { ...current, tap: findTap(current.rest, current.shown.picture, rest) };
            const small = place !== null && isControlSized(place, picture);
            current = { ...fresh, focus: keyboard ? 'keyboard' : small ? place : null };
        }
    }
    if (waiting) yield finished(waiting);
    if (current) yield finished(current);
}

function finished({ startMs, rest, shown, tap }: Draft): Screen {
    return { startMs, endMs: rest.endMs, shown, tap };
}

/** The first thing drawn after the last rest carried on a line, so that rest was a pause in typing. */
function resumesTyping({ approach }: Rest): boolean {
    const typing = approach.findIndex((moment) => moment.typed);
    const line = approach[typing]!.typed!;
    const onLine = (box: PixelBox): boolean => box.top < line.bottom && line.top < box.bottom;
    return !approach.slice(0, typing).some(({ change }) => change.marks.some(onLine));
}

/** An empty field that has just been tapped is no step, since the typed text follows. */
function isFocusOn({ focus, typed }: Draft, text: PixelBox, picture: Shades): boolean {
    if (typed || !focus) return false;
    return focus === 'keyboard' || touches(focus, text, longSideOf(picture) * 0.01);
}

function isKeyboard(tints: readonly PixelBox[], picture: Shades): boolean {
    const { width, height } = picture;
    const large = boundsOf(tints.filter((tint) => tint.bottom > height * 0.55));
    const rest = tints.filter((tint) => tint.bottom <= height * 0.55);
    return (
        large !== null &&
        rest.length <= 4 &&
        rest.every((tint) => isControlSized(tint, picture)) &&
        large.top > height * 0.35 &&
        large.bottom > height * 0.9 &&
        heightOf(large) > height * 0.22 &&
        widthOf(large) > width * 0.9
    );
}

function isToast(place: PixelBox, { width, height }: Shades): boolean {
    const atEdge = place.bottom < height * 0.17 || place.top > height * 0.78;
    const isBanner = widthOf(place) > heightOf(place) * 2.2 && widthOf(place) > width * 0.12;
    return atEdge && isBanner && heightOf(place) < height * 0.15;
}

/** A frame soon after the screen has settled, before the pointer or a finger comes to leave it. */
function clearest({ moments, startMs, endMs }: Rest): Moment {
    const aimMs = startMs + Math.min((endMs - startMs) * 0.4, 900);
    const away = (moment: Moment): number =>
        Math.max(moment.startMs - aimMs, aimMs - moment.endMs, 0) -
        Math.min(moment.endMs - moment.startMs, 600);
    return moments.reduce((best, moment) => (away(moment) < away(best) ? moment : best));
}
