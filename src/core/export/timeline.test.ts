import fc from 'fast-check';
import { firstFrameShowing, letterbox, piecesOf, pixelsAround, pixelsWithin } from './timeline';

const check = (property) => fc.assert(property, { seed: 6 });
const between = (min, max) => fc.integer({ min, max });
const size = fc.record({ width: between(16, 4000), height: between(16, 4000) });
const half = between(0, 500).map((thousandths) => thousandths / 1000);

test("a clip's pieces fill its frames in order, each frame with the latest piece", () => {
    const times = fc.uniqueArray(between(0, 3000), { minLength: 1, maxLength: 40 });
    check(
        fc.property(times, between(3, 90), (starts, frames) => {
            const [video, ...stills] = starts.map((atMs) => ({ media: `${atMs}`, atMs }));
            const shown = piecesOf({ video, stills }, frames).flatMap((piece) =>
                Array(piece.frames).fill(piece.atMs),
            );
            const latest = (frame) =>
                Math.max(
                    Math.min(...starts),
                    ...starts.filter((atMs) => firstFrameShowing(atMs) <= frame),
                );
            expect(shown).toEqual(Array.from({ length: frames }, (_, frame) => latest(frame)));
        }),
    );
});

test('a time rounded to the millisecond stays on its frame', () => {
    expect([0, 33, 67, 100, 102].map(firstFrameShowing)).toEqual([0, 1, 2, 3, 4]);
});

test('a letterboxed picture keeps its shape and stays above the caption', () => {
    check(
        fc.property(size, (picture) => {
            const { left, top, width, height } = letterbox(picture, {
                width: 720,
                height: 1600,
                captionHeight: 200,
            });
            const scale = Math.min(720 / picture.width, 1400 / picture.height);
            expect(Math.abs(width - picture.width * scale)).toBeLessThan(2);
            expect(Math.abs(height - picture.height * scale)).toBeLessThan(2);
            expect(left >= 0 && top >= 0 && left + width <= 720 && top + height <= 1400).toBe(true);
        }),
    );
});

test('a cover misses no pixel of its box, and a crop keeps none outside its own', () => {
    check(
        fc.property(size, half, half, (picture, x, w) => {
            const box = { x, y: 0, w, h: 1 };
            const [from, to] = [x * picture.width, (x + w) * picture.width];
            const cover = pixelsAround(box, picture);
            const crop = pixelsWithin(box, picture);
            expect(cover.left <= from && cover.left + cover.width >= to).toBe(true);
            expect(
                crop.width === 0 || (crop.left > from - 0.01 && crop.left + crop.width < to + 0.01),
            ).toBe(true);
        }),
    );
});
