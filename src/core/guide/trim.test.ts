import fc from 'fast-check';
import { markTime, neighbourFrame, nudgedEdge } from './playhead';
import { following, fractionAt, nextZoom, timeAt } from './timeView';
import { screenPieces, trimFault, withEdgeAt } from './trim';

test.each([
    [0, 1000, null],
    [29_000, 30_000, null],
    [5000, 5999, 'Minimum 1 second'],
    [6000, 5000, 'Minimum 1 second'],
    [NaN, 5000, 'Minimum 1 second'],
    [-1, 5000, 'The trim lies outside the recording'],
    [0, 30_001, 'The trim lies outside the recording'],
])('a trim from %d to %d of 30 seconds gives %s', (startMs, endMs, fault) => {
    expect(trimFault({ startMs, endMs }, 30_000)).toBe(fault);
});

test('one edge pushes the other rather than cross it', () => {
    const window = { startMs: 2000, endMs: 4000 };
    expect(withEdgeAt(window, 'startMs', 5000)).toEqual({ startMs: 5000, endMs: 5000 });
    expect(withEdgeAt(window, 'endMs', 1000)).toEqual({ startMs: 1000, endMs: 1000 });
});

test.each([
    ['an import keeps its ends', { awayFromMs: null, awayToMs: null }, 0, 12_000],
    ['a take drops the switches between apps', { awayFromMs: 900, awayToMs: 11_000 }, 2000, 9000],
])('cut at its screens, %s', (_, away, startMs, endMs) => {
    const screens = [
        { startMs: 2000, endMs: 5000 },
        { startMs: 5000, endMs: 9000 },
    ];
    expect(screenPieces({ startMs: 0, endMs: 12_000 }, screens, away)).toEqual([
        { startMs, endMs: 5000 },
        { startMs: 5000, endMs },
    ]);
});

describe('in a take with a still stretch from 100 to 3000 ms', () => {
    const times = [0, 34, 67, 100, 3000, 3034];
    const frames = {
        frameAt: async (timeMs) => times.findLast((time) => time <= timeMs) ?? times[0],
        frameAfter: async (timeMs) => times.find((time) => time > timeMs) ?? null,
    };

    test('a mark snaps to its frame, but stays where it was put in the stretch', async () => {
        expect([await markTime(frames, 50), await markTime(frames, 2500)]).toEqual([34, 2500]);
    });

    test.each([
        [50, -1, 0],
        [50, 1, 67],
        [2500, -1, 67],
        [2500, 1, 3000],
        [0, -1, 0],
        [3040, 1, 3040],
    ])('the frame beside %d in direction %d is at %d', async (timeMs, direction, expected) => {
        expect(await neighbourFrame(frames, timeMs, direction, 4000)).toBe(expected);
    });

    test.each([
        [34, 1, 67],
        [34, -1, 0],
        [2500, 1, 2600],
        [2500, -1, 2400],
        [2950, 1, 3000],
        [0, -1, 0],
        [3950, 1, 4000],
    ])('an edge at %d nudged by %d is at %d', async (timeMs, direction, expected) => {
        expect(await nudgedEdge(frames, timeMs, direction, 4000)).toBe(expected);
    });
});

test('two zooms make each frame of a five-minute take reachable, and a third shows it all', () => {
    const whole = { fromMs: 0, spanMs: 300_000 };
    const closest = nextZoom(nextZoom(whole, 200_000, 300_000), 200_000, 300_000);
    expect(timeAt(closest, 0.5)).toBe(200_000);
    expect(timeAt(closest, 0.5 + 1 / 320) - 200_000).toBeLessThan(33);
    expect(nextZoom(closest, 200_000, 300_000)).toEqual(whole);
});

test('a zoomed view always holds the playhead and stays inside the take', () => {
    const playheads = fc.array(fc.integer({ min: 0, max: 61_234 }));
    const inside = fc.property(playheads, (timesMs) => {
        let view = { fromMs: 0, spanMs: 5000 };
        for (const timeMs of timesMs) {
            view = following(view, timeMs, 61_234);
            expect(Math.abs(fractionAt(view, timeMs) - 0.5)).toBeLessThanOrEqual(0.5);
            expect(timeAt(view, -1)).toBeGreaterThanOrEqual(0);
            expect(timeAt(view, 2)).toBeLessThanOrEqual(61_234);
        }
    });
    fc.assert(inside, { seed: 5 });
});
