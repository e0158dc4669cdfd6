import fc from 'fast-check';
import { isSoundInside, planCut } from './cutPlan';

const steady = (count, keyEvery, frameMs = 1000 / 30) =>
    Array.from({ length: count }, (_, n) => ({ timeMs: n * frameMs, isKey: n % keyEvery === 0 }));

/** Frames at uneven times. With `reordered`, each second frame is stored before the one it follows. */
const recordings = fc
    .record({
        gaps: fc.array(
            fc.oneof(fc.integer({ min: 8, max: 40 }), fc.integer({ min: 8, max: 2000 })),
            { minLength: 2, maxLength: 120 },
        ),
        keyEvery: fc.constantFrom(1, 9, 31, 999),
        reordered: fc.boolean(),
    })
    .map(({ gaps, keyEvery, reordered }) => {
        let timeMs = -gaps[0];
        const packets = gaps.map((gap, n) => ({
            timeMs: (timeMs += gap),
            isKey: n % keyEvery === 0,
        }));
        for (let n = 1; reordered && n + 1 < packets.length; n += 2) {
            if (!packets[n].isKey) [packets[n], packets[n + 1]] = [packets[n + 1], packets[n]];
        }
        return packets;
    });
const windows = fc
    .tuple(fc.nat(6000), fc.integer({ min: 1000, max: 6000 }))
    .map(([startMs, length]) => ({ startMs, endMs: startMs + length }));

const lastBy = (times, now) => Math.max(...times.filter((time) => time <= now + 0.001));

test('copies only frames inside the window, beginning with a key frame', () => {
    fc.assert(
        fc.property(recordings, windows, (packets, window) => {
            const { copied } = planCut(packets, window);
            expect(copied[0]?.isKey ?? true).toBe(true);
            expect(
                copied.filter(({ timeMs }) => timeMs < window.startMs || timeMs >= window.endMs),
            ).toEqual([]);
        }),
        { seed: 1, numRuns: 300 },
    );
});

test('every frame of the export shows what the recording showed then', () => {
    fc.assert(
        fc.property(recordings, windows, (packets, window) => {
            const { copied, stillTimes } = planCut(packets, window);
            const recorded = packets.map(({ timeMs }) => timeMs);
            const sent = [...stillTimes, ...copied.map(({ timeMs }) => timeMs)];
            const ticks = steady(Math.floor((window.endMs - window.startMs) * 0.03), 1).map(
                ({ timeMs }) => window.startMs + timeMs,
            );
            expect(ticks.map((now) => lastBy(recorded, lastBy(sent, now)))).toEqual(
                ticks.map((now) => lastBy(recorded, now)),
            );
        }),
        { seed: 2, numRuns: 300 },
    );
});

test('a window that opens on a key frame needs no stills', () => {
    const plan = planCut(steady(120, 30), { startMs: 1000, endMs: 2500 });
    expect([plan.copied.length, plan.stillTimes]).toEqual([45, []]);
});

test('a fast recording needs only as many stills as the export has frames', () => {
    expect(
        planCut(steady(600, 120, 1000 / 120), { startMs: 500, endMs: 3000 }).stillTimes,
    ).toHaveLength(15);
});

test('a still stretch with no frames is one still', () => {
    const packets = [
        { timeMs: 0, isKey: true },
        { timeMs: 9000, isKey: true },
    ];
    expect(planCut(packets, { startMs: 2000, endMs: 5000 })).toEqual({
        copied: [],
        stillTimes: [2000],
    });
});

test.each([
    ['aac', 999, false],
    ['aac', 1000, true],
    ['aac', 1960, true],
    ['aac', 1961, false],
    ['opus', 1000, false],
    ['opus', 1973, true],
    ['opus', 1980, false],
])('a 20 ms %s packet at %d ms is inside 1 s to 2 s: %s', (codec, timeMs, inside) => {
    expect(isSoundInside({ timeMs, durationMs: 20 }, codec, { startMs: 1000, endMs: 2000 })).toBe(
        inside,
    );
});
