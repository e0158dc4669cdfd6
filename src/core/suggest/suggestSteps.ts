import { fitInside, type Pixels, type Size, type UnitBox } from '../geometry';
import type { TimeWindow } from '../guide/trim';
import { toShades, toUnitBox } from '../shades';
import { stopIfCancelled, type WorkOptions } from '../work';
import { MomentReader, type Moment } from './moments';
import { planLooks, type Packet } from './plan';
import { findRests } from './rests';
import { findScreens } from './screens';

export interface Suggestion {
    /** A clean frame of the screen, which was up from `fromMs` to `toMs`. */
    readonly timeMs: number;
    readonly fromMs: number;
    readonly toMs: number;
    /** The control that the author used next, where the recording shows it. */
    readonly tapArea: UnitBox | null;
}

export interface FrameSource extends Size {
    /** Every frame, in the order shown. */
    packets(): Promise<readonly Packet[]>;
    /** The frame on screen at each of these rising times. */
    pixels(timesMs: readonly number[], longSide: number): AsyncIterable<Pixels>;
}

export interface TakeTimes {
    readonly durationMs: number;
    /** When the author left this app and came back, where it is in the picture. */
    readonly awayFromMs?: number | null;
    readonly awayToMs?: number | null;
}

/** Wide pictures are mostly desktops, whose text is smaller. */
const FRAME_ROOM: Size = { width: 480, height: 320 };
const SWITCH_OUT_MS = 500;
const SWITCH_BACK_MS = 1000;
/** A shorter stay next to a switch between apps is the launcher or the list of recent apps. */
const PASSING_THROUGH_MS = 900;

/** Yields one suggestion for each screen that the author rested on, as the take is read. */
export async function* suggestSteps(
    source: FrameSource,
    { durationMs, awayFromMs = null, awayToMs = null }: TakeTimes,
    options: WorkOptions = {},
): AsyncGenerator<Suggestion> {
    const range = {
        startMs: awayFromMs === null ? 0 : awayFromMs + SWITCH_OUT_MS,
        endMs: Math.min(durationMs, awayToMs === null ? Infinity : awayToMs - SWITCH_BACK_MS),
    };
    const screens = findScreens(findRests(readMoments(source, range, options)));
    for await (const { startMs, endMs, shown, tap } of screens) {
        const besideSwitch =
            (awayFromMs !== null && startMs < range.startMs + PASSING_THROUGH_MS) ||
            (awayToMs !== null && endMs > range.endMs - PASSING_THROUGH_MS);
        if (besideSwitch && endMs - startMs < PASSING_THROUGH_MS) continue;
        yield {
            timeMs: Math.floor((shown.startMs + shown.endMs) / 2),
            fromMs: startMs,
            toMs: endMs,
            tapArea: tap && toUnitBox(tap, shown.picture),
        };
    }
}

async function* readMoments(
    source: FrameSource,
    range: TimeWindow,
    { signal, onProgress }: WorkOptions,
): AsyncGenerator<Moment> {
    const looks = planLooks(await source.packets(), range);
    if (looks.length === 0) return;
    const { width, height } = fitInside(source, FRAME_ROOM);
    // The end of a still stretch is the sharpest: an encoder refines the picture while it waits.
    const times = looks.map(({ endMs }) => endMs - 1);
    const reader = new MomentReader();
    let read = 0;
    for await (const pixels of source.pixels(times, Math.round(Math.max(width, height)))) {
        stopIfCancelled(signal);
        yield reader.read(looks[read++]!, toShades(pixels));
        onProgress?.(read / looks.length);
    }
}
