import type { InputVideoTrack } from 'mediabunny';
import { API_LIMITS } from '@/core/contract';
import { planCut, type CutPlan } from '@/core/export/cutPlan';
import type { TimeWindow } from '@/core/guide/trim';
import { Problem } from '@/core/problem';
import { uprightSize } from '../video/frames';
import { pictureTrack, withMedia } from '../video/media';
import { compress } from './compress';
import { copyFrames, packetsAround, type ListedPacket } from './packets';
import { BITS_PER_SECOND, type CutOptions, type CutPicture, type CutPictureTrack } from './types';

// A second and a half of movement. Beyond it, encoding the window again is less work than stills.
const MOST_STILLS = 45;

function isWorthCompressing(
    { copied, stillTimes }: CutPlan<ListedPacket>,
    { startMs, endMs }: TimeWindow,
): boolean {
    const bits = 8 * copied.reduce((sum, { header }) => sum + header.byteLength, 0);
    return (
        stillTimes.length > MOST_STILLS || bits > (2 * BITS_PER_SECOND * (endMs - startMs)) / 1000
    );
}

async function copy(
    track: InputVideoTrack,
    { copied, stillTimes }: CutPlan<ListedPacket>,
    { startMs }: TimeWindow,
    options: CutOptions,
): Promise<CutPicture> {
    if (stillTimes.length > API_LIMITS.stillsPerClip) {
        throw new Problem('This device could not cut the video. Keep the app open and try again.');
    }
    const video = copied[0] && {
        media: await copyFrames(track, copied, options),
        atMs: copied[0].timeMs - startMs,
    };
    return { video: video ?? null, stillTimes };
}

/** The compressor cannot trim, so it gets the least that holds the window, which stays on the phone. */
async function compressThenCopy(
    track: InputVideoTrack,
    packets: readonly ListedPacket[],
    window: TimeWindow,
    options: CutOptions,
): Promise<CutPicture> {
    const originMs = packets[0]!.timeMs;
    const playable = packets.filter(({ timeMs }) => timeMs >= originMs);
    const rough = await copyFrames(track, playable, options);
    const compressed = await compress(rough, await uprightSize(track), options);
    const shifted = { startMs: window.startMs - originMs, endMs: window.endMs - originMs };
    const { video, stillTimes } = await withMedia(compressed, async (media) => {
        const encoded = await pictureTrack(media);
        return copy(
            encoded,
            planCut(await packetsAround(encoded, shifted), shifted),
            shifted,
            options,
        );
    });
    return { video, stillTimes: stillTimes.map((timeMs) => timeMs + originMs) };
}

/** A phone has no encoder that can trim, so it copies packets from a key frame inside the window. */
export const cutPicture: CutPictureTrack = (source, window, options) =>
    withMedia(source, async (media) => {
        const track = await pictureTrack(media);
        const packets = await packetsAround(track, window);
        const plan = planCut(packets, window);
        return isWorthCompressing(plan, window)
            ? compressThenCopy(track, packets, window, options)
            : copy(track, plan, window, options);
    });
