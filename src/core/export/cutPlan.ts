/** Which packets of a recording may be copied so that nothing outside a trim window comes along. */
import type { TimeWindow } from '../guide/trim';
import { FRAMES_PER_SECOND } from './timeline';

export interface PacketFacts {
    readonly timeMs: number;
    readonly isKey: boolean;
}

export interface CutPlan<Packet> {
    /** In decoding order, from a key frame. */
    readonly copied: readonly Packet[];
    /** The moments at which a still must take over, for the frames that cannot be copied. */
    readonly stillTimes: readonly number[];
}

// A thirtieth of a second rounds differently on each clock.
export const SAME_MOMENT_MS = 0.001;

/** Frames that can be decoded with no help from outside the window. */
function copyableRun<Packet extends PacketFacts>(
    packets: readonly Packet[],
    { startMs, endMs }: TimeWindow,
): Packet[] {
    const first = packets.findIndex(({ isKey, timeMs }) => isKey && timeMs >= startMs);
    const run: Packet[] = [];
    for (const packet of first < 0 ? [] : packets.slice(first)) {
        // Later packets may lean on this one, even those that are shown before it.
        if (packet.timeMs >= endMs) break;
        // Frames shown before their key frame lean on the stretch before it.
        if (packet.timeMs >= packets[first]!.timeMs) run.push(packet);
    }
    return run;
}

/** `packets` are in decoding order, from the key frame before the window to past its end. */
export function planCut<Packet extends PacketFacts>(
    packets: readonly Packet[],
    window: TimeWindow,
): CutPlan<Packet> {
    const copied = copyableRun(packets, window);
    const copiedFrom = copied[0]?.timeMs ?? Infinity;
    const copiedTo = copied.reduce((latest, { timeMs }) => Math.max(latest, timeMs), -Infinity);
    const frameTimes = packets.map(({ timeMs }) => timeMs).sort((a, b) => a - b);

    // Only the frames that the export will show are needed, however fast the recording ran.
    const stillTimes: number[] = [];
    let shown = -1;
    for (let tick = 0; ; tick++) {
        const now = window.startMs + (tick * 1000) / FRAMES_PER_SECOND;
        if (now >= window.endMs) return { copied, stillTimes };
        const before = shown;
        while (shown < 0 || (frameTimes[shown + 1] ?? Infinity) <= now + SAME_MOMENT_MS) shown++;
        const frameTime = frameTimes[shown] ?? now;
        const isCopied = now + SAME_MOMENT_MS >= copiedFrom && frameTime <= copiedTo;
        if (shown !== before && !isCopied) stillTimes.push(now);
    }
}

// Opus blends a few milliseconds of its neighbours into a packet; AAC and Vorbis, the next packet.
const OPUS_OVERLAP_MS = 7;

export function isSoundInside(
    packet: { readonly timeMs: number; readonly durationMs: number },
    codec: string,
    { startMs, endMs }: TimeWindow,
): boolean {
    const [before, after] =
        codec === 'opus' ? [OPUS_OVERLAP_MS, OPUS_OVERLAP_MS] : [0, packet.durationMs];
    return packet.timeMs - before >= startMs && packet.timeMs + packet.durationMs + after <= endMs;
}
