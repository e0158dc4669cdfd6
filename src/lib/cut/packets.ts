import {
    EncodedAudioPacketSource,
    EncodedPacketSink,
    EncodedVideoPacketSource,
    type EncodedPacket,
    type InputTrack,
    type InputVideoTrack,
} from 'mediabunny';
import { isSoundInside, type PacketFacts } from '@/core/export/cutPlan';
import type { MediaPath } from '@/core/guide/model';
import type { TimeWindow } from '@/core/guide/trim';
import { Problem } from '@/core/problem';
import { pause, stopIfCancelled } from '@/core/work';
import { cutOff, withMedia } from '../video/media';
import { writeMp4 } from './mp4File';
import type { CutOptions, CutTrack } from './types';

export interface ListedPacket extends PacketFacts {
    readonly durationMs: number;
    /** Without its data. */
    readonly header: EncodedPacket;
}

const NO_DATA = { metadataOnly: true };

// No encoder stores a frame this many packets away from where it is shown.
const REORDERING = 16;
const PACKETS_BETWEEN_BREATHS = 60;

/** In decoding order: all that is needed to play the window. */
export async function packetsAround(
    track: InputTrack,
    { startMs, endMs }: TimeWindow,
): Promise<ListedPacket[]> {
    const sink = new EncodedPacketSink(track);
    const listed: ListedPacket[] = [];
    let header =
        (await sink.getKeyPacket(startMs / 1000, NO_DATA)) ?? (await sink.getFirstPacket(NO_DATA));
    for (
        let late = 0;
        header && late < REORDERING;
        header = await sink.getNextPacket(header, NO_DATA)
    ) {
        const timeMs = header.microsecondTimestamp / 1000;
        listed.push({
            timeMs,
            durationMs: header.duration * 1000,
            isKey: header.type === 'key',
            header,
        });
        if (timeMs >= endMs) late++;
    }
    return listed;
}

/** The listed packets with their data, timed from the first. */
async function* loaded(
    track: InputTrack,
    listed: readonly ListedPacket[],
    signal?: AbortSignal,
): AsyncGenerator<EncodedPacket> {
    const sink = new EncodedPacketSink(track);
    const first = listed[0]!.header;
    const wanted = new Set(listed.map(({ header }) => header.sequenceNumber));
    let packet = await sink.getKeyPacket(first.timestamp);
    for (; packet && wanted.size > 0; packet = await sink.getNextPacket(packet)) {
        if (!wanted.delete(packet.sequenceNumber)) continue;
        yield packet.clone({ timestamp: packet.timestamp - first.timestamp });
        // A phone reads files without ever yielding, which would freeze the screen.
        if (wanted.size % PACKETS_BETWEEN_BREATHS === 0) await pause(0);
        stopIfCancelled(signal);
    }
    if (wanted.size > 0) throw cutOff();
}

export async function copyFrames(
    track: InputVideoTrack,
    listed: readonly ListedPacket[],
    { newPath, signal }: CutOptions,
): Promise<MediaPath> {
    const codec = await track.getCodec();
    const decoderConfig = await track.getDecoderConfig();
    if (!codec || !decoderConfig) throw cutOff();
    const path = newPath('mp4');
    await writeMp4(path, async (output) => {
        const frames = new EncodedVideoPacketSource(codec);
        output.addVideoTrack(frames, { rotation: await track.getRotation() });
        await output.start();
        for await (const packet of loaded(track, listed, signal))
            await frames.add(packet, { decoderConfig });
        await output.finalize();
    });
    return path;
}

/** Copies the sound that lies wholly inside the window. Null when there is none. */
export function cutSound(
    source: MediaPath,
    window: TimeWindow,
    { newPath, signal }: CutOptions,
): Promise<CutTrack | null> {
    return withMedia(source, async (media) => {
        const track = await media.getPrimaryAudioTrack();
        if (!track) return null;
        const codec = await track.getCodec();
        const decoderConfig = await track.getDecoderConfig();
        if (!codec || !decoderConfig)
            throw new Problem('The sound of this video is in a format that cannot be exported.');
        const listed = (await packetsAround(track, window)).filter((packet) =>
            isSoundInside(packet, codec, window),
        );
        if (!listed[0]) return null;
        const path = newPath('mp4');
        await writeMp4(path, async (output) => {
            const samples = new EncodedAudioPacketSource(codec);
            output.addAudioTrack(samples);
            await output.start();
            for await (const packet of loaded(track, listed, signal))
                await samples.add(packet, { decoderConfig });
            await output.finalize();
        });
        return { media: path, atMs: listed[0].timeMs - window.startMs };
    });
}
