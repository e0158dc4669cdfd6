import type { TimeWindow } from '../guide/trim';
import { heightOf, widthOf, type PixelBox, type Shades } from '../shades';
import { boundsOf, touches } from './difference';
import { longSideOf, shareOf, type Moment } from './moments';

/** A stretch in which nothing happened but a pointer, a caret or a looping animation. */
export interface Rest extends TimeWindow {
    readonly moments: readonly Moment[];
    /** The frames between the rest before and this one, ending with this one's first. */
    readonly approach: readonly Moment[];
    /** What kept moving throughout. */
    readonly loops: readonly PixelBox[];
}

const SHORTEST_REST_MS = 430;
const SHORTEST_SEEN_STILL_MS = 230;
/** A place that keeps changing for this long, or for a whole screen's life, is an animation. */
const LOOP_MS = 1300;
const LOOP_PAUSE_MS = 280;
const LOOK_AROUND = 6;
/** Only the ends of a long stretch are kept, so that memory does not grow with the take. */
const MOST_KEPT = 16;

export async function* findRests(moments: AsyncIterable<Moment>): AsyncGenerator<Rest> {
    let still: Moment[] = [];
    let approach: Moment[] = [];
    let loops: PixelBox[] = [];

    function* close(next: Moment | null): Generator<Rest> {
        const first = still[0];
        const last = still[still.length - 1];
        if (!first || !last) return;
        const seenMs = last.endMs - first.startMs;
        const unseenMs =
            first.startMs -
            (approach[approach.length - 1]?.endMs ?? first.startMs) +
            ((next?.startMs ?? last.endMs) - last.endMs);
        const rested =
            seenMs >= SHORTEST_SEEN_STILL_MS && seenMs + unseenMs / 2 >= SHORTEST_REST_MS;
        if (rested && !isLoading(last.picture, loops)) {
            const window = { startMs: first.startMs, endMs: last.endMs };
            yield { ...window, moments: still, approach: [...approach, first], loops };
            approach = [];
        } else still.forEach((moment) => keep(approach, moment));
        still = [];
        loops = [];
    }

    for await (const [around, index] of withNeighbours(moments)) {
        const moment = around[index]!;
        const { sweeping, marks, tints } = moment.change;
        const looping = sweeping ? [] : tints.filter((tint) => isLooping(tint, around, index));
        const drawn = marks.filter((mark) => !looping.some((loop) => touches(loop, mark, 0)));
        if (sweeping || moment.typed || (drawn.length > 0 && !moment.pointer)) yield* close(moment);
        else if (!moment.pointer && marks.length > 0) looping.forEach((loop) => keep(loops, loop));
        keep(still, moment);
    }
    yield* close(null);
}

function keep<Item>(items: Item[], item: Item): void {
    if (items.push(item) > MOST_KEPT) items.splice(MOST_KEPT / 2, 1);
}

async function* withNeighbours(moments: AsyncIterable<Moment>): AsyncGenerator<[Moment[], number]> {
    const around: Moment[] = [];
    let index = 0;
    for await (const moment of moments) {
        if (around.push(moment) - index <= LOOK_AROUND) continue;
        yield [around, index];
        if (index < LOOK_AROUND) index++;
        else around.shift();
    }
    for (; index < around.length; index++) yield [around, index];
}

/** Follows a changing place backward and forward in time, to see how long it goes on changing. */
function isLooping(place: PixelBox, around: readonly Moment[], index: number): boolean {
    const margin = longSideOf(around[index]!.picture) * 0.03;
    const follow = (direction: 1 | -1): { timeMs: number; wholeScreen: boolean } => {
        let box = place;
        let last = index;
        for (let at = index + direction; ; at += direction) {
            const moment = around[at];
            const timeMs = direction > 0 ? around[last]!.startMs : (around[last - 1]?.endMs ?? 0);
            const between = around[direction > 0 ? at - 1 : at];
            const paused = between !== undefined && between.endMs - between.startMs > LOOP_PAUSE_MS;
            if (paused || moment?.typed) return { timeMs, wholeScreen: false };
            if (!moment || moment.change.sweeping)
                return {
                    timeMs,
                    wholeScreen:
                        Math.abs(at - last) === 1 ||
                        Math.abs(around[at - direction]!.startMs - around[last]!.startMs) <
                            LOOP_PAUSE_MS,
                };
            const next = boundsOf(moment.change.tints.filter((tint) => touches(tint, box, margin)));
            if (next) [box, last] = [next, at];
            else if (Math.abs(moment.startMs - around[last]!.startMs) > LOOP_PAUSE_MS)
                return { timeMs, wholeScreen: false };
        }
    };
    const [back, forth] = [follow(-1), follow(1)];
    return (back.wholeScreen && forth.wholeScreen) || forth.timeMs - back.timeMs >= LOOP_MS;
}

/** A spinner in the middle of the screen, or a page with nothing on it yet. */
function isLoading(picture: Shades, loops: readonly PixelBox[]): boolean {
    const { width, height, values } = picture;
    const centred = loops.filter(
        (loop) =>
            Math.abs((loop.left + loop.right) / 2 - width / 2) < width * 0.08 &&
            shareOf(loop, picture) < 0.03,
    );
    const spinner = boundsOf(centred);
    const spins =
        spinner !== null &&
        centred.length >= Math.max(2, loops.length * 0.6) &&
        Math.abs(Math.log(widthOf(spinner) / heightOf(spinner))) < 0.5;
    let edges = 0;
    for (let y = Math.round(height * 0.16); y < height * 0.93; y += 2) {
        for (let at = y * width + 1, end = at + width - 1; at < end; at++) {
            if (Math.abs(values[at]! - values[at - 2 * width - 1]!) > 12) edges++;
        }
    }
    const detail = edges / (width * height * 0.385);
    return spins || detail === 0 || (spinner !== null && detail < 0.004);
}
