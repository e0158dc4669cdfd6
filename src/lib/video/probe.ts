import { EncodedPacketSink, type Input, type InputVideoTrack, type VideoCodec } from 'mediabunny';
import type { Size } from '@/core/geometry';
import type { MediaPath } from '@/core/guide/model';
import { isStorageFull, Problem } from '@/core/problem';
import { openDecoder } from './decoder';
import { indexFrames } from './frameIndex';
import { uprightSize } from './frames';
import { cutOff, pictureTrack, withMedia } from './media';

/** The size is the upright one. */
export interface VideoFacts extends Size {
    /** To the end of the picture or the sound, whichever is later. */
    readonly durationMs: number;
    readonly hasAudio: boolean;
    readonly audioTrackCount: number;
    readonly codec: VideoCodec | null;
}

// A whole file may state a length that is a few frames more than it holds.
const MOST_MISSING_SECONDS = 1;
const TRIAL_SIZE = { width: 32, height: 32 };
const CODEC_NAMES: Partial<Record<VideoCodec, string>> = { avc: 'H.264', hevc: 'HEVC (H.265)' };

/** Only decoding a frame tells whether a phone can. */
async function checkDecodes(path: MediaPath, track: InputVideoTrack): Promise<void> {
    const firstMs = await indexFrames(track).frameAt(0);
    const decoder = openDecoder(path, track);
    const trial = decoder.pixels([firstMs], TRIAL_SIZE);
    try {
        await trial.next();
    } catch (error) {
        if (isStorageFull(error)) throw error;
        const codec = await track.getCodec();
        const name = codec ? (CODEC_NAMES[codec] ?? codec.toUpperCase()) : 'an unknown format';
        const advice = codec === 'avc' ? '' : ' Convert it to H.264 and try again.';
        throw new Problem(`This device cannot decode this video, which is in ${name}.${advice}`);
    } finally {
        await trial.return(undefined);
        decoder.close();
    }
}

async function readFacts(path: MediaPath, media: Input): Promise<VideoFacts> {
    const track = await pictureTrack(media);
    const seconds = await media.computeDuration();
    const statedSeconds = (await media.getDurationFromMetadata()) ?? seconds;
    if (statedSeconds - seconds > MOST_MISSING_SECONDS) throw cutOff();
    await checkDecodes(path, track);
    let audioTrackCount = 0;
    for (const sound of await media.getAudioTracks()) {
        const first = await new EncodedPacketSink(sound).getFirstPacket({ metadataOnly: true });
        if (first) audioTrackCount++;
    }
    return {
        ...(await uprightSize(track)),
        durationMs: Math.round(seconds * 1000),
        hasAudio: audioTrackCount > 0,
        audioTrackCount,
        codec: await track.getCodec(),
    };
}

/** Throws a Problem that names the cause when the file is not a whole video that plays here. */
export function probeVideo(path: MediaPath): Promise<VideoFacts> {
    return withMedia(path, (media) =>
        readFacts(path, media).catch((error: unknown) => {
            throw error instanceof Problem || isStorageFull(error) ? error : cutOff();
        }),
    );
}
