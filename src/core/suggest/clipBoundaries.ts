import { SHORTEST_CLIP_MS, type TimeWindow } from '../guide/trim';
import type { Suggestion } from './suggestSteps';

interface Sound {
    readonly stepMs: number;
    readonly levels: ArrayLike<number>;
}

/** How far a cut may move to find a pause. */
const REACH_MS = 1500;
/** Gaps between words are shorter than this. */
const SHORTEST_PAUSE_MS = 200;

/** One clip for each screen, end to end. A cut moves to the nearest pause in the speech. */
export function clipBoundaries(
    suggestions: readonly Pick<Suggestion, 'fromMs' | 'toMs'>[],
    sound: Sound | null,
    durationMs: number,
): TimeWindow[] {
    const first = suggestions[0];
    const last = suggestions[suggestions.length - 1];
    if (!first || !last) return [];
    const finishMs = Math.min(last.toMs, durationMs);
    const pauses = sound ? pausesIn(sound) : [];
    const clips: TimeWindow[] = [];
    let startMs = first.fromMs;
    for (const { fromMs } of suggestions.slice(1)) {
        const fits = (cutMs: number): boolean =>
            cutMs - startMs >= SHORTEST_CLIP_MS && finishMs - cutMs >= SHORTEST_CLIP_MS;
        const inPauses = pauses
            .map((pause) => Math.min(Math.max(fromMs, pause.startMs), pause.endMs))
            .filter((cutMs) => Math.abs(cutMs - fromMs) <= REACH_MS)
            .sort((a, b) => Math.abs(a - fromMs) - Math.abs(b - fromMs));
        const endMs = [...inPauses, fromMs].find(fits);
        if (endMs === undefined) continue;
        clips.push({ startMs, endMs });
        startMs = endMs;
    }
    return finishMs - startMs >= SHORTEST_CLIP_MS
        ? [...clips, { startMs, endMs: finishMs }]
        : clips;
}

/** The times at which a cut is at least half a pause away from any speech. */
function pausesIn({ stepMs, levels }: Sound): TimeWindow[] {
    const sorted = Float32Array.from(levels).sort();
    const room = sorted[Math.floor(sorted.length * 0.02)] ?? 0;
    const voice = sorted[Math.floor(sorted.length * 0.95)] ?? 0;
    const quiet = room + (voice - room) * 0.12;
    const pauses: TimeWindow[] = [];
    let since = 0;
    for (let step = 0; step <= levels.length; step++) {
        if (step < levels.length && levels[step]! <= quiet) continue;
        const startMs = Math.round(since * stepMs + SHORTEST_PAUSE_MS / 2);
        const endMs = Math.round(step * stepMs - SHORTEST_PAUSE_MS / 2);
        if (startMs <= endMs) pauses.push({ startMs, endMs });
        since = step + 1;
    }
    return pauses;
}
