import type { Recording } from './model';

/** A stretch of a recording. The end is the first moment left out. */
export interface TimeWindow {
    readonly startMs: number;
    readonly endMs: number;
}

export const SHORTEST_CLIP_MS = 1000;

/** Why a trim cannot be saved, or null when it can. */
export function trimFault({ startMs, endMs }: TimeWindow, durationMs: number): string | null {
    if (!(endMs - startMs >= SHORTEST_CLIP_MS)) return 'Minimum 1 second';
    return startMs < 0 || endMs > durationMs ? 'The trim lies outside the recording' : null;
}

export type Edge = keyof TimeWindow;

/** Moves one edge. It pushes the other ahead of it, so the two never cross. */
export function withEdgeAt(window: TimeWindow, edge: Edge, timeMs: number): TimeWindow {
    return edge === 'startMs'
        ? { startMs: timeMs, endMs: Math.max(window.endMs, timeMs) }
        : { startMs: Math.min(window.startMs, timeMs), endMs: timeMs };
}

/** The time whose frame shows what an edge keeps. */
export function timeShownFor(window: TimeWindow, edge: Edge): number {
    return edge === 'startMs' ? window.startMs : Math.max(0, window.endMs - 1);
}

/** Cuts a window at rising times, passing over any cut that would leave too short a piece. */
export function cutAt(window: TimeWindow, timesMs: readonly number[]): TimeWindow[] {
    const pieces: TimeWindow[] = [];
    let { startMs } = window;
    for (const endMs of timesMs) {
        if (Math.min(endMs - startMs, window.endMs - endMs) < SHORTEST_CLIP_MS) continue;
        pieces.push({ startMs, endMs });
        startMs = endMs;
    }
    return [...pieces, { startMs, endMs: window.endMs }];
}

/**
 * Cuts a window where one screen gives way to the next. What comes before the first screen or
 * after the last is dropped only where it is known to be the switch out of or back into this app.
 */
export function screenPieces(
    window: TimeWindow,
    screens: readonly TimeWindow[],
    { awayFromMs, awayToMs }: Pick<Recording, 'awayFromMs' | 'awayToMs'>,
): TimeWindow[] {
    const firstMs = awayFromMs === null ? undefined : screens[0]?.startMs;
    const lastMs = awayToMs === null ? undefined : screens[screens.length - 1]?.endMs;
    const kept = {
        startMs: Math.max(window.startMs, firstMs ?? 0),
        endMs: Math.min(window.endMs, lastMs ?? Infinity),
    };
    return cutAt(
        kept,
        screens.slice(1).map(({ startMs }) => startMs),
    );
}
