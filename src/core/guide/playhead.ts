import { clamp } from '../geometry';

export interface FrameTimes {
    frameAt(timeMs: number): Promise<number>;
    frameAfter(timeMs: number): Promise<number | null>;
}

export type Direction = -1 | 1;

// Recorders write no frames while the screen is still. A frame that lasts longer is such a stretch.
const LONGEST_FRAME_MS = 100;

/** The time that names the picture on screen: its frame's, or the same time in a still stretch. */
export async function markTime(frames: FrameTimes, timeMs: number): Promise<number> {
    const frameMs = await frames.frameAt(timeMs);
    return timeMs - frameMs < LONGEST_FRAME_MS ? frameMs : timeMs;
}

/** The frame before or after the one on screen. At either end of the take it stays. */
export async function neighbourFrame(
    frames: FrameTimes,
    timeMs: number,
    direction: Direction,
    durationMs: number,
): Promise<number> {
    if (direction < 0) return frames.frameAt((await frames.frameAt(timeMs)) - 1);
    const nextMs = await frames.frameAfter(timeMs);
    return nextMs !== null && nextMs < durationMs ? nextMs : timeMs;
}

/** Moves a trim edge by a frame, but only a little in a still stretch, where speech goes on. */
export async function nudgedEdge(
    frames: FrameTimes,
    timeMs: number,
    direction: Direction,
    durationMs: number,
): Promise<number> {
    const frameMs = await (direction < 0 ? frames.frameAt(timeMs - 1) : frames.frameAfter(timeMs));
    const distance = frameMs === null ? 0 : (frameMs - timeMs) * direction;
    const step = distance > 0 ? Math.min(distance, LONGEST_FRAME_MS) : LONGEST_FRAME_MS;
    return clamp(timeMs + step * direction, 0, durationMs);
}
