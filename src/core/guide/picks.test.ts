import fc from 'fast-check';
import {
    inTimeOrder,
    nextClipWindow,
    NO_PICKS,
    startOf,
    unmarked,
    withClip,
    withPieces,
    withMark,
    withMarkMoved,
    withSuggestions,
} from './picks';
import { cutAt } from './trim';

const AREA = { x: 0.1, y: 0.2, w: 0.3, h: 0.1 };
const SUGGESTIONS = [
    { timeMs: 500, fromMs: 0, toMs: 1000, tapArea: AREA },
    { timeMs: 2500, fromMs: 2000, toMs: 3000, tapArea: AREA },
];
const clip = (id, startMs, endMs) => ({ id, startMs, endMs, caption: 'Open it', muted: true });

test('picks are in time order, with a frame before the clip that starts on it', () => {
    const picks = withClip(withMark(withMark(NO_PICKS, 4000), 1000), clip(0, 1000, 3000));
    expect(inTimeOrder(picks)).toEqual([
        { timeMs: 1000, tapArea: null },
        clip(0, 1000, 3000),
        { timeMs: 4000, tapArea: null },
    ]);
});

test('a frame is marked once, however often it is tapped', () => {
    expect(withMark(withMark(NO_PICKS, 100), 100).frames).toHaveLength(1);
});

test('suggestions leave the author’s marks alone and skip the screens that they cover', () => {
    const own = withMark(NO_PICKS, 900);
    const marked = withSuggestions(own, SUGGESTIONS);
    expect(marked.frames).toEqual([
        { timeMs: 900, tapArea: null },
        { timeMs: 2500, tapArea: AREA },
    ]);
    expect(unmarked(marked, SUGGESTIONS)).toEqual([]);
});

test('a nudged mark keeps its tap area only while it shows the same screen', () => {
    const picks = withSuggestions(NO_PICKS, SUGGESTIONS);
    const moved = (timeMs) => withMarkMoved(picks, picks.frames[0], timeMs, SUGGESTIONS).frames;
    expect(moved(533)).toContainEqual({ timeMs: 533, tapArea: AREA });
    expect(moved(1033)).toContainEqual({ timeMs: 1033, tapArea: null });
    expect(moved(2500)).toEqual(picks.frames);
});

test('a cut clip is covered by pieces of at least a second, and only the first has its caption', () => {
    const times = fc.array(fc.integer({ min: -1000, max: 32_000 }));
    const covered = fc.property(times, (cuts) => {
        const whole = clip(3, 2000, 30_000);
        const sorted = cuts.toSorted((a, b) => a - b);
        const pieces = inTimeOrder(
            withPieces(withClip(NO_PICKS, whole), whole, cutAt(whole, sorted)),
        );
        expect([...pieces.map(startOf), 30_000]).toEqual([2000, ...pieces.map((p) => p.endMs)]);
        expect(pieces.every((p) => p.endMs - p.startMs >= 1000 && p.muted)).toBe(true);
        expect(new Set(pieces.map(({ id }) => id)).size).toBe(pieces.length);
        expect(pieces.filter(({ caption }) => caption)).toEqual([pieces[0]]);
    });
    fc.assert(covered, { seed: 3 });
});

test.each([
    ['at the playhead', [clip(0, 0, 2000)], 6000, 6000],
    ['after the clips under the playhead', [clip(1, 3000, 5000), clip(0, 0, 3000)], 1000, 5000],
    ['at the playhead when clips fill the take', [clip(0, 0, 20_000)], 7000, 7000],
    ['a second before the end at the latest', [], 19_999, 19_000],
])('a new clip starts %s', (_, clips, playheadMs, startMs) => {
    expect(nextClipWindow({ frames: [], clips }, playheadMs, 20_000).startMs).toBe(startMs);
});
