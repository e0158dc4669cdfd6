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
