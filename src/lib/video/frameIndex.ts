import { EncodedPacketSink, type EncodedPacket, type InputVideoTrack } from 'mediabunny';
import { cutOff } from './media';

export interface VideoPacket {
    readonly timeMs: number;
    readonly bytes: number;
    readonly key: boolean;
}

/**
 * Where a video's frames lie, found without decoding. A frame is named by the first whole
 * millisecond at which it is on screen.
 */
export interface FrameIndex {
    /** The frame on screen at a time: the last one at or before it, or else the first. */
    frameAt(timeMs: number): Promise<number>;
    /** The frame after the one on screen, or null when that is the last. */
    frameAfter(timeMs: number): Promise<number | null>;
    /** The key frame from which the frame on screen is decoded. */
    keyFrameAt(timeMs: number): Promise<number>;
    /** Every frame, in the order shown. */
    packets(): Promise<VideoPacket[]>;
}

const NO_DATA = { metadataOnly: true };
const SHORT_FRAME_MS = 16;

// Keeps a frame at 0.1 s from becoming 101 ms through floating-point error.
const ROUNDING_MS = 1e-6;

const timeOf = (packet: EncodedPacket): number =>
    Math.max(0, Math.ceil(packet.timestamp * 1000 - ROUNDING_MS));

export const secondsOf = (timeMs: number): number => (timeMs + ROUNDING_MS) / 1000;

export function indexFrames(track: InputVideoTrack): FrameIndex {
    const sink = new EncodedPacketSink(track);

    async function timeOrFirst(lookup: Promise<EncodedPacket | null>): Promise<number> {
        const packet = (await lookup) ?? (await sink.getFirstPacket(NO_DATA));
        if (!packet) throw cutOff();
        return timeOf(packet);
    }

    const frameAt = (timeMs: number): Promise<number> =>
        timeOrFirst(sink.getPacket(secondsOf(timeMs), NO_DATA));

    return {
        frameAt,

        keyFrameAt: (timeMs) => timeOrFirst(sink.getKeyPacket(secondsOf(timeMs), NO_DATA)),

        // Packets are stored in decoding order, so the next one in the file may not be next on
        // screen. This leaps ahead to any later frame and then walks back.
        async frameAfter(timeMs) {
            const shown = await frameAt(timeMs);
            if (shown === (await frameAt(Infinity))) return null;
            let later = shown;
            for (let leap = SHORT_FRAME_MS; later === shown; leap *= 2) {
                later = await frameAt(shown + leap);
            }
            for (;;) {
                const earlier = await frameAt(later - 1);
                if (earlier <= shown) return later;
                later = earlier;
            }
        },

        async packets() {
            const found: VideoPacket[] = [];
            let packet = await sink.getFirstPacket(NO_DATA);
            while (packet) {
                const key = packet.type === 'key';
                found.push({ timeMs: timeOf(packet), bytes: packet.byteLength, key });
                packet = await sink.getNextPacket(packet, NO_DATA);
            }
            return found.sort((a, b) => a.timeMs - b.timeMs);
        },
    };
}
