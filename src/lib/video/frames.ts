import type { InputVideoTrack } from 'mediabunny';
import { fitInside, type Pixels, type Size } from '@/core/geometry';
import type { MediaPath } from '@/core/guide/model';
import { stopIfCancelled, type WorkOptions } from '@/core/work';
import { openDecoder } from './decoder';
import type { Decoder, FrameFile } from './decoder/types';
import { indexFrames, type FrameIndex } from './frameIndex';
import { openMedia, pictureTrack } from './media';

export { FRAME_EXTENSION } from './decoder/types';

/** A video's upright pictures. A time means the last frame at or before it. */
export interface Frames extends FrameIndex, Size {
    /** One picture for each time. Rising times are the quickest, and leaving early stops work. */
    pixels(timesMs: readonly number[], longSide: number): AsyncGenerator<Pixels>;
    /** Addresses of small pictures, good until `close`. */
    thumbnails(timesMs: readonly number[], longSide: number): AsyncGenerator<string>;
    /** The same for a time that `keyFrameAt` gave, which needs no other frame decoded. */
    keyFrameThumbnail(timeMs: number, longSide: number): Promise<string>;
    /** Writes full-size JPEGs and resolves to their size. Nothing is written after it settles. */
    save(frames: readonly FrameFile[], options?: WorkOptions): Promise<Size>;
    close(): void;
}

export async function uprightSize(track: InputVideoTrack): Promise<Size> {
    return { width: await track.getDisplayWidth(), height: await track.getDisplayHeight() };
}

function shrunk(size: Size, longSide: number): Size {
    const side = Math.min(longSide, Math.max(size.width, size.height));
    const { width, height } = fitInside(size, { width: side, height: side });
    return { width: Math.max(1, Math.round(width)), height: Math.max(1, Math.round(height)) };
}

/** Frames that are decoded from one key frame stay together, so that none is decoded twice. */
async function dealIntoLanes(
    index: FrameIndex,
    frames: readonly FrameFile[],
    laneCount: number,
): Promise<FrameFile[][]> {
    const lanes = Array.from({ length: laneCount }, (): FrameFile[] => []);
    let turn = 0;
    let lastKeyMs: number | undefined;
    for (const { timeMs, path } of [...frames].sort((a, b) => a.timeMs - b.timeMs)) {
        const keyMs = await index.keyFrameAt(timeMs);
        if (keyMs !== lastKeyMs) turn++;
        lastKeyMs = keyMs;
        lanes[turn % laneCount]?.push({ timeMs: await index.frameAt(timeMs), path });
    }
    return lanes.filter((lane) => lane.length > 0);
}

function framesOf(index: FrameIndex, decoder: Decoder, size: Size): Omit<Frames, 'close'> {
    // Android gives the closest frame, which after a still stretch is the next screen.
    const exact = (timesMs: readonly number[]): Promise<number[]> =>
        Promise.all(timesMs.map((timeMs) => index.frameAt(timeMs)));

    return {
        ...index,
        ...size,

        async *pixels(timesMs, longSide) {
            yield* decoder.pixels(await exact(timesMs), shrunk(size, longSide));
        },

        async *thumbnails(timesMs, longSide) {
            yield* decoder.thumbnails(await exact(timesMs), shrunk(size, longSide));
        },

        keyFrameThumbnail: (timeMs, longSide) =>
            decoder.keyFrameThumbnail(timeMs, shrunk(size, longSide)),

        async save(frames, { signal, onProgress } = {}) {
            const failures: unknown[] = [];
            let savedSize = size;
            let savedCount = 0;
            const saveLane = async (lane: FrameFile[]): Promise<void> => {
                for await (savedSize of decoder.save(lane)) {
                    stopIfCancelled(signal);
                    if (failures.length > 0) return;
                    onProgress?.(++savedCount / frames.length);
                }
            };
            const lanes = await dealIntoLanes(index, frames, decoder.lanes);
            await Promise.all(
                lanes.map((lane) => saveLane(lane).catch((error) => failures.push(error))),
            );
            if (failures.length > 0) throw failures[0];
            return savedSize;
        },
    };
}

export async function openFrames(path: MediaPath): Promise<Frames> {
    const media = await openMedia(path);
    try {
        const track = await pictureTrack(media);
        const size = await uprightSize(track);
        const decoder = openDecoder(path, track);
        const close = (): void => {
            decoder.close();
            media.dispose();
        };
        return { ...framesOf(indexFrames(track), decoder, size), close };
    } catch (error) {
        media.dispose();
        throw error;
    }
}

export async function withFrames<Result>(
    path: MediaPath,
    work: (frames: Frames) => Promise<Result>,
): Promise<Result> {
    const frames = await openFrames(path);
    try {
        return await work(frames);
    } finally {
        frames.close();
    }
}
