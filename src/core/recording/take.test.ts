import fc from 'fast-check';
import { fragmentReader } from './boxes';
import { checkImportSize, narrationTrack } from './rules';
import { advance, NO_TAKE } from './take';

const plain = (type) => ({ type });
const PERMIT = { type: 'permit', sound: 'off', systemCountsDown: false };
const EVENTS = [
    ...'start deny cancel reset tick began left returned stop'.split(' ').map(plain),
    PERMIT,
    { ...PERMIT, systemCountsDown: true },
    { type: 'ended', cause: 'system' },
    { type: 'saved', recordingId: 'take' },
    { type: 'fail', message: 'Broken' },
];
const after = (...events) =>
    events.reduce((take, event) => advance(take, event.type ? event : plain(event), 0), NO_TAKE);

test('a dialog is not leaving, and the countdown takes three ticks', () => {
    const counting = ['start', 'left', 'returned', PERMIT, 'tick', 'tick'];
    expect(after(...counting)).toMatchObject({ phase: 'countdown', secondsLeft: 1 });
    expect(after(...counting, 'tick', 'began', 'returned').phase).toBe('recording');
});

test('leaving during the countdown starts the take, and returning stops it', () => {
    expect(after('start', PERMIT, 'left', 'began', 'returned')).toMatchObject({ cause: 'return' });
});

test('whatever happens, a take that has begun ends only by being collected', () => {
    const rolling = after('start', PERMIT, 'left', 'began');
    const moments = fc.array(fc.tuple(fc.constantFrom(...EVENTS), fc.nat(400_000)));
    const holds = fc.property(moments, (events) => {
        let take = rolling;
        for (const [event, now] of events) {
            const next = advance(take, event, now);
            if (take.phase === 'recording') expect(next.phase).toMatch(/recording|stopping/);
            if (take.phase === 'stopping') expect(next.phase).toMatch(/stopping|ready|failed/);
            take = next;
        }
    });
    fc.assert(holds, { seed: 3 });
});

test('narration is the last track that is not silent', () => {
    expect(
        [
            [2e3, 6e4],
            [6e4, 2e3],
            [13e4, 6e4],
        ].map(narrationTrack),
    ).toEqual([1, 0, 1]);
});

test('a file over the size limit is refused', () => {
    expect(() => checkImportSize(1e9 + 1)).toThrow('1 GB limit');
});

test('fragments come out whole and once, wherever the file is cut', () => {
    const box = (type, size) => [
        0,
        0,
        0,
        size,
        ...Buffer.from(type),
        ...Array(size - 8).fill(size),
    ];
    const header = [...box('ftyp', 12), ...box('moov', 30)];
    const body = [20, 50, 9].flatMap((size) => [...box('moof', 16), ...box('mdat', size)]);
    const file = Uint8Array.from([...header, ...body]);
    const holds = fc.property(fc.array(fc.nat(file.length)), (cuts) => {
        const ends = [...cuts.sort((a, b) => a - b), file.length];
        const completedBy = fragmentReader();
        const pieces = ends.flatMap((end, at) => completedBy(file.slice(ends[at - 1], end)) ?? []);
        for (const piece of pieces) expect([...piece.slice(0, header.length)]).toEqual(header);
        expect(pieces.flatMap((piece) => [...piece.slice(header.length)])).toEqual(body);
    });
    fc.assert(holds, { seed: 3 });
});
