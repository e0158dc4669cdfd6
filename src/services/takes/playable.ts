import type { Input, InputAudioTrack } from 'mediabunny';
import { clamp } from '@/core/geometry';
import type { MediaPath, Recording } from '@/core/guide/model';
import { isStorageFull } from '@/core/problem';
import { BOX_HEADER_BYTES, boxAtStart } from '@/core/recording/boxes';
import { narrationTrack, usableLength } from '@/core/recording/rules';
import { pause, stopIfCancelled, type WorkOptions } from '@/core/work';
import { files } from '@/lib/files';
import { pictureTrack, withMedia } from '@/lib/video/media';
import { probeVideo } from '@/lib/video/probe';
import { startRewrite } from '@/lib/video/rewrite';
import { newMediaPath } from '../mediaPaths';

export type Playable = Pick<Recording, 'localUri' | 'durationMs' | 'hasAudio' | 'width' | 'height'>;

interface Options extends WorkOptions {
    readonly keepSound: boolean;
}

// A fragmented file shows a fragment within its first few boxes.
const BOXES_READ = 8;
const REPORT_EVERY_MS = 100;

/** Phones cannot seek in a fragmented MP4, and a WebM may have neither duration nor index. */
async function isPlainMp4(path: MediaPath): Promise<boolean> {
    const file = await files.openToRead(path);
    const types: string[] = [];
    try {
        for (let at = 0; at < file.size && types.length < BOXES_READ;) {
            const box = boxAtStart(await file.read(at, Math.min(at + BOX_HEADER_BYTES, file.size)));
            if (!box) break;
            types.push(box.type);
            at += box.size;
        }
    } finally {
        file.close();
    }
    return types.includes('moov') && !types.includes('moof');
}

async function narrationOf(media: Input): Promise<InputAudioTrack | null> {
    const tracks = await media.getAudioTracks();
    if (tracks.length < 2) return tracks[0] ?? null;
    const stats = await Promise.all(tracks.map((track) => track.computePacketStats()));
    return tracks[narrationTrack(stats.map(({ averageBitrate }) => averageBitrate))] ?? null;
}

export function rewritten(path: MediaPath, lengthMs: number, options: Options): Promise<MediaPath> {
    return withMedia(path, async (media) => {
        const sound = options.keepSound ? await narrationOf(media) : null;
        const tracks = { picture: await pictureTrack(media), sound };
        const rewrite = await startRewrite(tracks, newMediaPath);
        try {
            let reportedAt = Date.now();
            await rewrite.append(tracks, async (timeMs) => {
                // A phone reads and writes without waiting, which would leave the screen frozen.
                if (Date.now() - reportedAt > REPORT_EVERY_MS) {
                    options.onProgress?.(clamp(timeMs / lengthMs, 0, 1));
                    await pause(0);
                    reportedAt = Date.now();
                }
                stopIfCancelled(options.signal);
                // Frames are stored out of order, so some that are needed lie just past the end.
                return timeMs < lengthMs + 1000;
            });
            await rewrite.finish();
            return rewrite.path;
        } catch (error) {
            await rewrite.abandon();
            throw error;
        }
    });
}

/**
 * Checks a captured or imported file, and rewrites it unless every player can seek in it and will
 * pick its narration. The file at `path` is left for the caller to release.
 */
export async function makePlayable(
    path: MediaPath,
    options: Options,
): Promise<{ playable: Playable; wasLonger: boolean }> {
    const facts = await probeVideo(path);
    const durationMs = usableLength(facts.durationMs);
    const hasAudio = facts.hasAudio && options.keepSound;
    const soundIsRight = facts.audioTrackCount === Number(hasAudio);
    let localUri = path;
    if (!soundIsRight || !(await isPlainMp4(path))) {
        try {
            localUri = await rewritten(path, durationMs, options);
        } catch (error) {
            // With no room for a copy, a file that is slow to seek in is better than none.
            if (!(soundIsRight && isStorageFull(error))) throw error;
        }
    }
    const { width, height } = facts;
    return {
        playable: { localUri, durationMs, hasAudio, width, height },
        wasLonger: facts.durationMs > durationMs,
    };
}
