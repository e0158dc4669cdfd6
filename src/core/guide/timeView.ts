import { clamp } from '../geometry';

/** The stretch of a take that its timeline shows. */
export interface TimeView {
    readonly fromMs: number;
    readonly spanMs: number;
}

// At the closest, a frame is two points wide on a phone.
const ZOOMED_SPANS_MS = [30_000, 5000];
const LEAST_ZOOM = 1.5;
const EDGE_FRACTION = 0.06;

export const fractionAt = (view: TimeView, timeMs: number): number =>
    (timeMs - view.fromMs) / view.spanMs;

/** The time under a finger. Where a point is many frames wide, it is a whole tenth of a second. */
export function timeAt({ fromMs, spanMs }: TimeView, fraction: number): number {
    if (fraction >= 1) return fromMs + spanMs;
    const grain = spanMs > 15_000 ? 100 : 10;
    return clamp(Math.round((fromMs + fraction * spanMs) / grain) * grain, fromMs, fromMs + spanMs);
}

function around(timeMs: number, spanMs: number, durationMs: number): TimeView {
    return { fromMs: clamp(Math.round(timeMs - spanMs / 2), 0, durationMs - spanMs), spanMs };
}

export const closerSpan = (view: TimeView): number | undefined =>
    ZOOMED_SPANS_MS.find((spanMs) => spanMs * LEAST_ZOOM <= view.spanMs);

/** One level closer to a time, or after the closest the whole take again. */
export function nextZoom(view: TimeView, timeMs: number, durationMs: number): TimeView {
    return around(timeMs, closerSpan(view) ?? durationMs, durationMs);
}

/** The same view while a time is well inside it, or else one centred on that time. */
export function following(view: TimeView, timeMs: number, durationMs: number): TimeView {
    if (Math.abs(fractionAt(view, timeMs) - 0.5) <= 0.5 - EDGE_FRACTION) return view;
    const centred = around(timeMs, view.spanMs, durationMs);
    return centred.fromMs === view.fromMs ? view : centred;
}
