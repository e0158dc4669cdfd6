import { clamp, type UnitBox } from '../geometry';
import { SHORTEST_CLIP_MS, type TimeWindow } from './trim';

/** A marked frame, which becomes an image step. */
export interface FramePick {
    readonly timeMs: number;
    /** Where the author tapped next, when a suggestion found it. */
    readonly tapArea: UnitBox | null;
}

/** A window, which becomes a video step. */
export interface ClipPick extends TimeWindow {
    readonly id: number;
    readonly caption: string;
    readonly muted: boolean;
}

export type TakePick = FramePick | ClipPick;

/** What the author has chosen from a take and not yet made into steps. */
export interface Picks {
    readonly frames: readonly FramePick[];
    readonly clips: readonly ClipPick[];
}

/** A frame that stands for a screen shown from `fromMs` to `toMs`. */
export interface SuggestedFrame extends FramePick {
    readonly fromMs: number;
    readonly toMs: number;
}

export const NO_PICKS: Picks = { frames: [], clips: [] };

const NEW_CLIP_MS = 5000;

export const isClip = (pick: TakePick): pick is ClipPick => 'startMs' in pick;
export const startOf = (pick: TakePick): number => (isClip(pick) ? pick.startMs : pick.timeMs);

/** The order of the steps. A frame comes before a clip that starts on it. */
export function inTimeOrder({ frames, clips }: Picks): TakePick[] {
    return [...frames, ...clips].sort(
        (a, b) => startOf(a) - startOf(b) || Number(isClip(a)) - Number(isClip(b)),
    );
}

export function markAt(picks: Picks, timeMs: number): FramePick | undefined {
    return picks.frames.find((frame) => frame.timeMs === timeMs);
}

export function withMark(picks: Picks, timeMs: number, tapArea: UnitBox | null = null): Picks {
    if (markAt(picks, timeMs)) return picks;
    return { ...picks, frames: [...picks.frames, { timeMs, tapArea }] };
}

export function without(picks: Picks, pick: TakePick): Picks {
    return isClip(pick)
        ? { ...picks, clips: picks.clips.filter(({ id }) => id !== pick.id) }
        : { ...picks, frames: picks.frames.filter(({ timeMs }) => timeMs !== pick.timeMs) };
}

const shows = ({ fromMs, toMs }: SuggestedFrame, timeMs: number): boolean =>
    timeMs >= fromMs && timeMs <= toMs;

/** A mark that leaves its screen loses its tap area. It never lands on another mark. */
export function withMarkMoved(
    picks: Picks,
    mark: FramePick,
    timeMs: number,
    suggestions: readonly SuggestedFrame[],
): Picks {
    if (markAt(picks, timeMs)) return picks;
    const left = suggestions.some((screen) => shows(screen, mark.timeMs) && !shows(screen, timeMs));
    return withMark(without(picks, mark), timeMs, left ? null : mark.tapArea);
}

/** The suggestions for screens that have no mark yet. */
export function unmarked<Suggestion extends SuggestedFrame>(
    picks: Picks,
    suggestions: readonly Suggestion[],
): Suggestion[] {
    return suggestions.filter(
        (suggestion) => !picks.frames.some(({ timeMs }) => shows(suggestion, timeMs)),
    );
}

export function withSuggestions(picks: Picks, suggestions: readonly SuggestedFrame[]): Picks {
    return unmarked(picks, suggestions).reduce(
        (marked, { timeMs, tapArea }) => withMark(marked, timeMs, tapArea),
        picks,
    );
}

export const nextClipId = (picks: Picks): number =>
    Math.max(-1, ...picks.clips.map(({ id }) => id)) + 1;

/** Adds the clip, or replaces the one with its id. */
export function withClip(picks: Picks, clip: ClipPick): Picks {
    return { ...picks, clips: [...without(picks, clip).clips, clip] };
}

/** The first piece keeps the clip's id and caption. */
export function withPieces(picks: Picks, clip: ClipPick, pieces: readonly TimeWindow[]): Picks {
    return pieces.reduce(
        (cut, piece, index) =>
            withClip(cut, {
                ...clip,
                ...piece,
                ...(index > 0 && { id: nextClipId(cut), caption: '' }),
            }),
        picks,
    );
}

/** A few seconds from the playhead, or from the end of the clips that the playhead is in. */
export function nextClipWindow(picks: Picks, playheadMs: number, durationMs: number): TimeWindow {
    const freeMs = [...picks.clips]
        .sort((a, b) => a.startMs - b.startMs)
        .reduce((at, clip) => (clip.startMs <= at ? Math.max(at, clip.endMs) : at), playheadMs);
    const latestMs = durationMs - SHORTEST_CLIP_MS;
    const startMs = clamp(freeMs <= latestMs ? freeMs : playheadMs, 0, latestMs);
    return { startMs, endMs: Math.min(startMs + NEW_CLIP_MS, durationMs) };
}
