import type { Size } from '../geometry';
import { areaOf, heightOf, widthOf, type PixelBox, type Shades } from '../shades';
import { boundsOf, findPatches, touches, type Patch } from './difference';
import type { Look } from './plan';

/** A decoded frame, and how it differs from the one decoded before it. */
export interface Moment extends Look {
    readonly picture: Shades;
    readonly change: Change;
    /** Where the mouse pointer has just come to. */
    readonly pointer: PixelBox | null;
    /** The letters that have just been added to a line of text. */
    readonly typed: PixelBox | null;
}

export interface Change {
    /** Everything that differs, down to the tint of a pressed or hovered control. */
    readonly tints: readonly Patch[];
    /** What was drawn or erased. */
    readonly marks: readonly Patch[];
    /** Much of the screen differs. */
    readonly sweeping: boolean;
}

const TINT_CONTRAST = 11;
const MARK_CONTRAST = 36;
const SWEEPING_SHARE = 0.3;

export const longSideOf = ({ width, height }: Size): number => Math.max(width, height);
export const shareOf = (box: PixelBox, { width, height }: Size): number =>
    areaOf(box) / (width * height);

export function isControlSized(box: PixelBox, picture: Size): boolean {
    return heightOf(box) <= longSideOf(picture) * 0.1;
}

export function compare(before: Shades, after: Shades): Change {
    const matters = (patch: Patch): boolean =>
        !isStatusTick(patch, after) && !isCaret(patch, after);
    const tints = findPatches(before, after, TINT_CONTRAST).filter(matters);
    const bounds = boundsOf(tints);
    const marks = bounds ? findPatches(before, after, MARK_CONTRAST, bounds).filter(matters) : [];
    const share = tints.reduce((sum, tint) => sum + shareOf(tint, after), 0);
    return { tints, marks, sweeping: share > SWEEPING_SHARE };
}

function isStatusTick(patch: Patch, { width, height }: Size): boolean {
    // A wide picture is usually a desktop page, whose own buttons are up there at the right.
    const inBar =
        width > height
            ? patch.bottom <= height * 0.075 && patch.right < width * 0.2
            : patch.bottom <= height * 0.052;
    return inBar && widthOf(patch) < width * 0.4;
}

/** Also a scroll bar, which fades after a scroll. */
function isCaret(patch: Patch, { width }: Size): boolean {
    if (patch.left >= width * 0.97 && heightOf(patch) > widthOf(patch) * 4) return true;
    return widthOf(patch) <= 2 && heightOf(patch) > widthOf(patch);
}

/** Follows the pointer and the end of the typed text from one frame to the next. */
export class MomentReader {
    private last: Shades | null = null;
    private pointer: PixelBox | null = null;
    private pointerIsMoving = false;
    private isTyping = false;
    private recentLetters: readonly Patch[] = [];

    read(look: Look, picture: Shades): Moment {
        const before = this.last ?? picture;
        const change = compare(before, picture);
        this.last = picture;
        const fleeting = look.endMs - look.startMs < 100;
        this.pointerIsMoving ||= fleeting && !this.isTyping;
        const pointer = this.followPointer(change, before, picture);
        this.pointerIsMoving = pointer !== null && fleeting;
        if (pointer) [this.recentLetters, this.isTyping] = [[], false];
        return {
            ...look,
            picture,
            change,
            pointer,
            typed: pointer ? null : this.followTyping(change, picture),
        };
    }

    /** A move erases one small mark and draws another, and may light up what they lie on. */
    private followPointer(
        { marks, sweeping }: Change,
        before: Shades,
        after: Shades,
    ): PixelBox | null {
        if (sweeping || marks.length === 0 || marks.length > 5 || after.width < after.height)
            return null;
        if (!marks.every((mark) => heightOf(mark) <= after.height * 0.08)) return null;
        const side = longSideOf(after) * 0.022;
        const isSmall = (mark: Patch): boolean => widthOf(mark) <= side && heightOf(mark) <= side;
        const known = this.pointer;
        const left = known && marks.find((mark) => touches(mark, known, 2));
        const others = marks.filter((mark) => mark !== left);
        const small = others.filter(isSmall);
        const gain = (mark: Patch): number => contrastIn(after, mark) - contrastIn(before, mark);
        const best = (boxes: Patch[]): Patch => boxes.reduce((a, b) => (gain(b) > gain(a) ? b : a));

        let place: PixelBox | null = null;
        if (left && others.length === 0) place = this.pointerIsMoving ? left : null;
        else if (left && small.length > 0) place = best(small);
        else if (left && (this.pointerIsMoving || gain(left) < 0)) place = best(others);
        else if (marks.length > 1 && small.some((mark) => gain(mark) < -30))
            place = best([...marks]);
        this.pointer = place ?? known;
        return place;
    }

    private followTyping({ marks, tints, sweeping }: Change, picture: Shades): PixelBox | null {
        if (marks.length === 0) return null;
        // A touch mark is the size of a letter, but lies in a pressed control.
        const isPressed = (mark: Patch): boolean =>
            tints.some((tint) => touches(tint, mark, 0) && heightOf(tint) > heightOf(mark) * 1.9);
        const letters = marks.filter(
            (mark) => heightOf(mark) <= longSideOf(picture) * 0.056 && !isPressed(mark),
        );
        const alone = !sweeping && marks.length <= 3;
        // Search results change along with the text, but only once typing is under way.
        const earlier = alone || this.isTyping ? this.recentLetters : [];
        const typed = letters.find(
            (mark) =>
                (alone || widthOf(mark) < heightOf(mark) * 3) &&
                earlier.some((last) => continues(last, mark)),
        );
        // A key lights up between two letters, so the line is remembered until the screen moves on.
        if (typed) this.recentLetters = [typed];
        else this.recentLetters = alone ? [...letters, ...earlier].slice(0, 4) : [];
        this.isTyping = typed !== undefined;
        return typed ?? null;
    }
}

/** Whether `next` carries on the line of `last`, or follows a first letter that replaced a hint. */
function continues(last: Patch, next: Patch): boolean {
    const size = Math.max(heightOf(last), heightOf(next), 4);
    const shared = Math.min(last.bottom, next.bottom) - Math.max(last.top, next.top);
    if (shared < Math.min(heightOf(last), heightOf(next)) * 0.6 || widthOf(next) > size * 6)
        return false;
    const replacedHint = widthOf(last) > size * 3 && next.left <= last.left + size * 3;
    const advances = next.right > last.right + 1;
    return (
        next.left >= last.left - 1 &&
        next.left <= last.right + size * 2 &&
        (advances || replacedHint)
    );
}

function contrastIn({ width, values }: Shades, box: PixelBox): number {
    let darkest = 255;
    let lightest = 0;
    for (let y = box.top; y < box.bottom; y++) {
        for (let at = y * width + box.left, end = y * width + box.right; at < end; at++) {
            darkest = Math.min(darkest, values[at]!);
            lightest = Math.max(lightest, values[at]!);
        }
    }
    return lightest - darkest;
}
