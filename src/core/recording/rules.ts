import { Problem } from '../problem';
import { sizeText } from '../text';

export const LONGEST_TAKE_MS = 5 * 60_000;
export const SHORTEST_TAKE_MS = 1000;
export const COUNTDOWN_SECONDS = 3;
export const LARGEST_IMPORT_BYTES = 1e9;

export class TooShort extends Problem {
    constructor() {
        super('Recording too short');
    }
}

/** How much of a file of this length is used. */
export function usableLength(durationMs: number): number {
    if (durationMs < SHORTEST_TAKE_MS) throw new TooShort();
    return Math.min(durationMs, LONGEST_TAKE_MS);
}

export function checkImportSize(bytes: number): void {
    if (bytes <= LARGEST_IMPORT_BYTES) return;
    throw new Problem(
        `That video is over the ${sizeText(LARGEST_IMPORT_BYTES)} limit. Shorten it and try again.`,
    );
}

// Encoded silence takes 2 or 3 kbit/s, and speech ten times that.
const SILENT_BITS_PER_SECOND = 8000;

/**
 * Which of a file's sound tracks holds the narration, given their bit rates. Recorders put the
 * app's sound first and the microphone after it, and leave a silent track for either.
 */
export function narrationTrack(bitsPerSecond: readonly number[]): number {
    const heard = bitsPerSecond.map((rate) => rate > SILENT_BITS_PER_SECOND).lastIndexOf(true);
    return heard === -1 ? bitsPerSecond.length - 1 : heard;
}
