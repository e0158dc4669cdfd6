import {
    EncodedAudioPacketSource,
    EncodedPacketSink,
    EncodedVideoPacketSource,
    Mp4OutputFormat,
    Output,
    StreamTarget,
    WebMOutputFormat,
    type EncodedPacket,
    type InputAudioTrack,
    type InputVideoTrack,
    type StreamTargetChunk,
} from 'mediabunny';
import type { MediaPath } from '@/core/guide/model';
import { files } from '../files';
import { cutOff } from './media';

export interface Tracks {
    readonly picture: InputVideoTrack;
    readonly sound: InputAudioTrack | null;
}

/** Copies packets, without decoding them, into a file that has a duration and an index. */
export interface Rewrite {
    readonly path: MediaPath;
    /** Appends the tracks' packets. `goOn` hears each one's time, and may end the copy there. */
    append(tracks: Tracks, goOn?: (timeMs: number) => Promise<boolean>): Promise<void>;
    finish(): Promise<void>;
    /** Removes the file. It never fails. */
    abandon(): Promise<void>;
}

const WRITE_BYTES = 2 ** 20;

async function* inTimeOrder({ picture, sound }: Tracks): AsyncGenerator<[EncodedPacket, boolean]> {
    const pictures = new EncodedPacketSink(picture);
    const sounds = sound && new EncodedPacketSink(sound);
    let frame = await pictures.getFirstPacket();
    let sample = await sounds?.getFirstPacket();
    while (frame || sample) {
        if (sample && (!frame || sample.timestamp < frame.timestamp)) {
            yield [sample, false];
            sample = await sounds?.getNextPacket(sample);
        } else if (frame) {
            yield [frame, true];
            frame = await pictures.getNextPacket(frame);
        }
    }
}

/** `first` gives the codecs, which everything appended must share. */
export async function startRewrite(
    first: Tracks,
    newPath: (extension: string) => MediaPath,
): Promise<Rewrite> {
    const pictureCodec = await first.picture.getCodec();
    const pictureConfig = await first.picture.getDecoderConfig();
    const soundCodec = await first.sound?.getCodec();
    const soundConfig = (await first.sound?.getDecoderConfig()) ?? undefined;
    if (!pictureCodec || !pictureConfig) throw cutOff();

    // Players do not take these two codecs from an MP4.
    const webm = pictureCodec === 'vp8' || soundCodec === 'vorbis';
    const path = newPath(webm ? 'webm' : 'mp4');
    const file = await files.openToWrite(path);
    const stream = new WritableStream<StreamTargetChunk>({
        write: ({ data, position }) => file.write(data, position),
    });
    const output = new Output({
        format: webm ? new WebMOutputFormat() : new Mp4OutputFormat({ fastStart: false }),
        target: new StreamTarget(stream, { chunked: true, chunkSize: WRITE_BYTES }),
    });
    const frames = new EncodedVideoPacketSource(pictureCodec);
    const samples = soundCodec ? new EncodedAudioPacketSource(soundCodec) : null;
    output.addVideoTrack(frames, { rotation: await first.picture.getRotation() });
    if (samples) output.addAudioTrack(samples);
    await output.start();

    return {
        path,

        async append(tracks, goOn) {
            for await (const [packet, isFrame] of inTimeOrder(tracks)) {
                if (goOn && !(await goOn(packet.timestamp * 1000))) return;
                if (isFrame) await frames.add(packet, { decoderConfig: pictureConfig });
                else await samples?.add(packet, { decoderConfig: soundConfig });
            }
        },

        async finish() {
            await output.finalize();
            await file.close();
        },

        async abandon() {
            await Promise.allSettled([output.cancel(), file.close()]);
            await files.remove(path).catch(() => undefined);
        },
    };
}
