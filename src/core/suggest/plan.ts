import type { TimeWindow } from '../guide/trim';

export interface Packet {
    readonly timeMs: number;
    readonly bytes: number;
    readonly key: boolean;
}

/** A frame worth decoding. Its packets show that the picture stood still for the whole window. */
export type Look = TimeWindow;

const FRAMES_PER_SECOND = { quiet: 2, restless: 4 };
const FRAMES_FOR_ANY_TAKE = 60;
/** The share of the budget that packet sizes may direct. The rest is spread evenly. */
const DIRECTED_SHARE = { quiet: 0.8, restless: 0.3 };
const QUIET_STRETCH_MS = 500;
/** No frame that repeats the last one takes more, even at a phone's full size. */
const LARGEST_IDLE_BYTES = 130;
/** A packet starts something when it is this many times larger than those just before it. */
const ONSET_RATIO = 2.5;
const ONSET_LOOKBACK_MS = 70;
const CLOSEST_SPACING_MS = 120;

interface Frame extends Look, Packet {}

/** Chooses the frames to decode, in rising time, from the packets alone. */
export function planLooks(packets: readonly Packet[], range: TimeWindow): Look[] {
    const frames = changedFrames(packets, range);
    const { count, pace } = budgetOf(frames, range);
    const directed = new Set(
        frames
            .map((frame, index) => ({ frame, worth: worthOf(frames, index) }))
            .filter(({ worth }) => worth > 0)
            .sort((a, b) => b.worth - a.worth)
            .slice(0, Math.floor(count * DIRECTED_SHARE[pace]))
            .map(({ frame }) => frame),
    );
    for (let spacingMs = CLOSEST_SPACING_MS; ; spacingMs *= 1.04) {
        const looks = withGapsFilled(frames, directed, spacingMs);
        if (looks.length <= count) return looks.map(({ startMs, endMs }) => ({ startMs, endMs }));
    }
}

/** The frames that may differ from the one before, each with the time for which it stays up. */
function changedFrames(packets: readonly Packet[], range: TimeWindow): Frame[] {
    const smallest = packets.reduce((least, { bytes }) => Math.min(least, bytes), Infinity);
    const idleBytes = Math.min(smallest * 1.5, LARGEST_IDLE_BYTES);
    const changed = packets.filter(
        ({ bytes, key, timeMs }) => (key || bytes > idleBytes) && timeMs < range.endMs,
    );
    return changed
        .map((packet, index) => ({
            ...packet,
            startMs: Math.max(index === 0 ? 0 : packet.timeMs, range.startMs),
            endMs: changed[index + 1]?.timeMs ?? range.endMs,
        }))
        .filter(({ startMs, endMs }) => endMs > startMs);
}

function budgetOf(
    frames: readonly Frame[],
    range: TimeWindow,
): { count: number; pace: keyof typeof FRAMES_PER_SECOND } {
    const lengthMs = range.endMs - range.startMs;
    const quietMs = frames
        .map(({ startMs, endMs }) => endMs - startMs)
        .reduce((sum, heldMs) => (heldMs >= QUIET_STRETCH_MS ? sum + heldMs : sum), 0);
    // Even an encoder that holds its bitrate runs out of detail to add now and then.
    const pace = quietMs < lengthMs * 0.1 ? 'restless' : 'quiet';
    const count = Math.floor((lengthMs / 1000) * FRAMES_PER_SECOND[pace]);
    return { count: Math.max(count, FRAMES_FOR_ANY_TAKE), pace };
}

/**
 * The frame just before something starts is either a screen at rest or the press that leaves it.
 * It is worth more the longer it stayed up, and the more that happens around it.
 */
function worthOf(frames: readonly Frame[], index: number): number {
    const frame = frames[index]!;
    const next = frames[index + 1];
    if (!next) return Infinity;
    const heldMs = frame.endMs - frame.startMs;
    const before = largestPacket(frames, index, -1, next.startMs - ONSET_LOOKBACK_MS);
    // A key frame's size says nothing, so the packets after it speak for it.
    const onset = next.key ? largestPacket(frames, index + 1, 1, next.startMs + 50) : next.bytes;
    if (heldMs < ONSET_LOOKBACK_MS && onset <= before * ONSET_RATIO) return 0;
    const coming = largestPacket(frames, index + 1, 1, next.startMs + 300);
    const past = largestPacket(frames, index, -1, frame.startMs - 200);
    const surge = Math.max(coming - before, heldMs >= 300 ? past : 0, 50);
    return surge * Math.sqrt(Math.min(heldMs, 1000));
}

function largestPacket(
    frames: readonly Frame[],
    from: number,
    direction: 1 | -1,
    limitMs: number,
): number {
    let largest = 0;
    for (let index = from; ; index += direction) {
        const frame = frames[index];
        if (!frame || (limitMs - frame.startMs) * direction < 0) return largest;
        if (!frame.key) largest = Math.max(largest, frame.bytes);
    }
}

/** Adds frames at even steps wherever the picture may change for longer than `spacingMs`. */
function withGapsFilled(
    frames: readonly Frame[],
    directed: ReadonlySet<Frame>,
    spacingMs: number,
): Frame[] {
    const looks: Frame[] = [];
    let skipped: Frame[] = [];
    for (const frame of frames) {
        if (!directed.has(frame)) {
            skipped.push(frame);
            continue;
        }
        const fromMs = skipped[0]?.startMs ?? frame.startMs;
        const stepMs = (frame.startMs - fromMs) / Math.ceil((frame.startMs - fromMs) / spacingMs);
        let dueMs = fromMs + stepMs;
        for (const between of skipped) {
            if (between.endMs <= dueMs + 0.5) continue;
            looks.push(between);
            while (dueMs < between.endMs) dueMs += stepMs;
        }
        looks.push(frame);
        skipped = [];
    }
    return looks;
}
