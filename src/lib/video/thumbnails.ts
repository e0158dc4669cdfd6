import type { MediaPath } from '@/core/guide/model';
import { openFrames, type Frames } from './frames';

type Receive = (address: string) => void;

export interface Thumbnails {
    /**
     * Asks for a picture of any frame from `fromMs` to `toMs`, which are equal for an exact one.
     * The function returned withdraws the request.
     */
    request(fromMs: number, toMs: number, receive: Receive): () => void;
}

interface Request {
    readonly fromMs: number;
    readonly toMs: number;
    readonly receive: Receive;
}

const LONG_SIDE = 160;

/** Decodes only what is still asked for, key frames first, and each picture once. */
function thumbnailsOf(frames: Frames): Thumbnails {
    const waiting = new Set<Request>();
    const made = new Map<number, string>();
    let working = false;

    function answer(request: Request, address: string | undefined): void {
        if (address && waiting.delete(request)) request.receive(address);
    }

    async function serve(requests: readonly Request[]): Promise<void> {
        const wanted = new Map<number, Request[]>();
        for (const request of requests) {
            const keyMs = await frames.keyFrameAt(request.toMs);
            const firstMs = await frames.frameAt(request.fromMs);
            const frameMs = Math.max(keyMs, firstMs);
            if (frameMs === keyMs && !made.has(keyMs) && waiting.has(request)) {
                made.set(keyMs, await frames.keyFrameThumbnail(keyMs, LONG_SIDE));
            }
            answer(request, made.get(frameMs));
            if (waiting.has(request))
                wanted.set(frameMs, [...(wanted.get(frameMs) ?? []), request]);
        }
        const timesMs = [...wanted.keys()].sort((a, b) => a - b);
        for await (const address of frames.thumbnails([...timesMs], LONG_SIDE)) {
            const frameMs = timesMs.shift() as number;
            made.set(frameMs, address);
            wanted.get(frameMs)?.forEach((request) => answer(request, address));
            if (!requests.some((request) => waiting.has(request))) return;
        }
    }

    async function work(): Promise<void> {
        while (waiting.size > 0) {
            const requests = [...waiting];
            // A tile with no picture is harmless, and the preview reports a broken file.
            await serve(requests).catch(() => undefined);
            requests.forEach((request) => waiting.delete(request));
        }
        working = false;
    }

    return {
        request(fromMs, toMs, receive) {
            const request = { fromMs, toMs, receive };
            waiting.add(request);
            // Waiting a turn gathers all that one render asks for into one pass of the decoder.
            if (!working) setTimeout(work);
            working = true;
            return () => void waiting.delete(request);
        },
    };
}

export type BrowsedFrames = Frames & Thumbnails;

export async function browseFrames(path: MediaPath): Promise<BrowsedFrames> {
    const frames = await openFrames(path);
    return { ...frames, ...thumbnailsOf(frames) };
}
