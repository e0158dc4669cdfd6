import fc from 'fast-check';
import { drawn, letters, type Block } from '../../../tests/support/drawnScreens';
import { Cancelled } from '../work';
import { clipBoundaries } from './clipBoundaries';
import { planLooks } from './plan';
import { suggestSteps } from './suggestSteps';

type Shot = [durationMs: number, blocks: Block[] | ((timeMs: number) => Block[])];

const rowTop = (row: number) => 60 + row * 24;
const list = (page: number): Block[] =>
    Array.from({ length: 10 }, (_, row): Block[] => [
        [0, rowTop(row), 144, 1, 215],
        ...letters(8, rowTop(row) + 9, 3 + ((row * row * 7 + page * 11 * (row + 1)) % 23)),
    ]).flat();
const pressed = (page: number, row: number): Block[] => [
    [0, rowTop(row), 144, 24, 225],
    ...list(page),
];
const spinner = (timeMs: number): Block[] => [
    [
        68 + Math.round(6 * Math.cos(timeMs / 90)),
        156 + Math.round(6 * Math.sin(timeMs / 90)),
        8,
        8,
        60,
    ],
];

/** Plays the shots at 25 frames a second. A steady encoder's packets are all alike. */
async function suggest(shots: Shot[], { steady = false, ...take } = {}, options = {}) {
    const frames = shots.flatMap(([durationMs, blocks]) =>
        Array.from({ length: durationMs / 40 }, (_, at) =>
            typeof blocks === 'function' ? blocks(at * 40) : blocks,
        ),
    );
    const packets = frames.map((blocks, at) => ({
        timeMs: at * 40,
        key: at === 0,
        bytes: steady || String(blocks) !== String(frames[at - 1]) ? 4000 : 40,
    }));
    const source = {
        width: 144,
        height: 320,
        packets: async () => packets,
        async *pixels(times) {
            for (const timeMs of times) yield drawn(frames[Math.floor(timeMs / 40)]);
        },
    };
    const found = [];
    for await (const step of suggestSteps(
        source,
        { durationMs: frames.length * 40, ...take },
        options,
    ))
        found.push(step);
    const shotAt = (timeMs) => shots.findIndex(([durationMs]) => (timeMs -= durationMs) < 0);
    return {
        shots: found.map(({ timeMs }) => shotAt(timeMs)),
        taps: found.map(({ tapArea }) => tapArea),
    };
}

describe.each([false, true])('with a steady bitrate: %s', (steady) => {
    test('each screen is one step, on a clean frame, with the pressed row as its tap area', async () => {
        const { shots, taps } = await suggest(
            [
                [1600, list(1)],
                [160, pressed(1, 3)],
                [1600, list(2)],
            ],
            { steady },
        );
        expect(shots).toEqual([0, 2]);
        expect((taps[0].y + taps[0].h / 2) * 320).toBeCloseTo(rowTop(3) + 12, -1);
        expect(taps[1]).toBeNull();
    });

    test('a switch makes a step, and a caret and the clock do not', async () => {
        const idle =
            (knob: number) =>
            (timeMs: number): Block[] => [
                ...list(1),
                [knob, rowTop(5) + 7, 10, 10, 90],
                ...letters(8, 5, 2 + Math.floor(timeMs / 1000)),
                [130, rowTop(1) + 8, 1, 8, timeMs % 1000 < 500 ? 0 : 250],
            ];
        expect(
            (
                await suggest(
                    [
                        [3000, idle(118)],
                        [3000, idle(128)],
                    ],
                    { steady },
                )
            ).shots,
        ).toEqual([0, 1]);
    });

    test('a spinner is no step', async () => {
        const { shots } = await suggest(
            [
                [1200, list(1)],
                [2000, spinner],
                [1200, list(2)],
            ],
            { steady },
        );
        expect(shots).toEqual([0, 2]);
    });

    test('slow typing is one step, with the whole text', async () => {
        const typed = [2, 4, 6, 8].map((count): Shot => [
            1000,
            [...list(1), ...letters(8, 40, count)],
        ]);
        expect((await suggest([[1200, list(1)], ...typed], { steady })).shots).toEqual([0, 4]);
    });

    test('a looping banner and a passing toast add no steps', async () => {
        const banner = (timeMs: number): Block[] => [
            ...list(1),
            [10 + ((timeMs / 40) % 100), 30, 20, 20, 80],
        ];
        const toast: Block[] = [...list(2), [20, 280, 104, 20, 40]];
        const { shots } = await suggest(
            [
                [4000, banner],
                [1600, list(2)],
                [1600, toast],
                [1600, list(2)],
            ],
            { steady },
        );
        expect(shots).toEqual([0, 1]);
    });
});

test('our own screen and the switches out and back are left out', async () => {
    const shots = [3000, 800, 2000, 2000, 1200, 1000].map((ms, page): Shot => [ms, list(page)]);
    expect((await suggest(shots, { awayFromMs: 3000, awayToMs: 9400 })).shots).toEqual([2, 3]);
});

test('cancelling stops the work', async () => {
    const work = suggest([[1000, list(1)]], {}, { signal: AbortSignal.abort() });
    await expect(work).rejects.toBeInstanceOf(Cancelled);
});

test('any packets give rising frames within the budget', () => {
    const gaps = fc.array(
        fc.tuple(fc.integer({ min: 1, max: 400 }), fc.nat(30_000), fc.boolean()),
        { minLength: 1, maxLength: 900, size: 'max' },
    );
    const property = fc.property(gaps, fc.boolean(), (steps, pausing) => {
        let endMs = 0;
        const packets = steps.map(([gapMs, bytes, key], at) => {
            const timeMs = endMs;
            endMs += pausing && at % 4 === 0 ? 900 : gapMs;
            return { timeMs, bytes, key: key || at === 0 };
        });
        const looks = planLooks(packets, { startMs: 0, endMs });
        expect(looks.length).toBeLessThanOrEqual(Math.max(60, endMs / (pausing ? 500 : 250)));
        expect(looks.every((look, at) => look.startMs >= (looks[at - 1]?.endMs ?? 0))).toBe(true);
        expect(looks.at(-1).endMs).toBe(endMs);
    });
    fc.assert(property, { seed: 7, numRuns: 40 });
});

describe('clips', () => {
    const screens = [0, 3000, 3600, 7000].map((fromMs, at, all) => ({
        fromMs,
        toMs: all[at + 1] ?? 10_000,
    }));

    test('run end to end, and none is under a second', () => {
        expect(clipBoundaries(screens, null, 10_000)).toEqual([
            { startMs: 0, endMs: 3000 },
            { startMs: 3000, endMs: 7000 },
            { startMs: 7000, endMs: 10_000 },
        ]);
    });

    test('are cut in a nearby pause of the speech, but not in a gap between words', () => {
        const silent = (ms) => (ms >= 3700 && ms < 4200) || (ms >= 7100 && ms < 7200);
        const levels = Array.from({ length: 200 }, (_, step) => (silent(step * 50) ? 0.002 : 0.3));
        const clips = clipBoundaries(screens, { stepMs: 50, levels }, 10_000);
        expect(clips.map(({ endMs }) => endMs)).toEqual([3800, 7000, 10_000]);
    });
});
