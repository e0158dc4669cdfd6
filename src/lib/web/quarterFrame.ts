import { VideoSample } from 'mediabunny';

const EVEN_BYTES = 0x00ff00ff;

/** Averages blocks of 4 by 4 bytes. A word holds one row of a block, so `across` counts both. */
function quarterPlane(words: Int32Array, across: number, averages: Uint8Array): void {
    for (let row = 0; row < averages.length; row += across) {
        for (let column = 0; column < across; column++) {
            let sums = 0;
            for (let line = 0, at = row * 4 + column; line < 4; line++, at += across) {
                const word = words[at] as number;
                sums += (word & EVEN_BYTES) + ((word >> 8) & EVEN_BYTES);
            }
            averages[row + column] = ((sums & 0xffff) + (sums >> 16) + 8) >> 4;
        }
    }
}

/**
 * Returns a function that shrinks I420 frames to a quarter of their width and height, one at a time.
 * A canvas turns every pixel into RGB before it shrinks, which takes longer than decoding did.
 */
export function frameQuarterer(): (sample: VideoSample) => Promise<VideoSample> {
    let words = new Int32Array();
    return async (sample) => {
        const { visibleRect, rotation, flip, timestamp } = sample;
        // Colour comes at half size, so whole blocks of it span 8 pixels.
        const width = visibleRect.width & ~7;
        const height = visibleRect.height & ~7;
        const wordCount = (width * height * 1.5) / 4;
        if (words.length !== wordCount) words = new Int32Array(wordCount);
        const rect = { x: visibleRect.left, y: visibleRect.top, width, height };
        await sample.copyTo(words, { rect });

        const small = new Uint8Array(wordCount / 4);
        const lumaCount = (width * height) / 16;
        quarterPlane(words, width / 4, small.subarray(0, lumaCount));
        quarterPlane(words.subarray(lumaCount * 4), width / 8, small.subarray(lumaCount));
        const frame = new VideoFrame(small, {
            format: 'I420',
            codedWidth: width / 4,
            codedHeight: height / 4,
            colorSpace: sample.colorSpace.toJSON(),
            timestamp: sample.microsecondTimestamp,
        });
        return new VideoSample(frame, { rotation, flip, timestamp });
    };
}
