import fc from 'fast-check';
import { exportRequestSchema } from '../contract';
import { grown, overlaps } from '../markup/rect';
import { fileNameOf, leftOutNote, obstacleTo } from './job';
import { layOutBand, planFrame } from './movieFrame';
import { layOutPage, PAGE } from './pageLayout';

// Every character is a full square, as in Chinese, which is the widest that text gets.
const wrap = (text, { size }, width) => {
    const perLine = Math.max(1, Math.floor(width / size));
    const lines = text
        .split('\n')
        .flatMap((line) => line.match(new RegExp(`.{1,${perLine}}`, 'g')) ?? ['']);
    return { lines, rightToLeft: false };
};

const words = (most) =>
    fc
        .string({ unit: fc.constantFrom(...'abcdefgh \n'), maxLength: most, size: 'max' })
        .map((text) => text.trim());
const side = fc.integer({ min: 16, max: 4000 });
const note = fc.record({ number: fc.nat(99), text: words(200), color: fc.constant('#E5222E') });
const contents = fc.record({
    picture: fc.record({ width: side, height: side }),
    caption: fc.oneof(fc.constant(''), words(300)),
    notes: fc.oneof(fc.constant([]), fc.array(note, { maxLength: 80, size: 'max' })),
});

const reachesOut = (item, { width, height }) =>
    item.x < -0.01 ||
    item.y < -0.01 ||
    item.x + item.width > width + 0.01 ||
    item.y + item.height > height + 0.01;
const isProse = (item) =>
    item.kind === 'text' && item.text !== '' && !/^(\d+|video)$/.test(item.text);

test('a page holds the unstretched picture and all of its text, with nothing overlapping', () => {
    fc.assert(
        fc.property(contents, words(100), fc.boolean(), (content, title, isVideo) => {
            const items = layOutPage(wrap, {
                ...content,
                title: title.replace(/\n/g, ' '),
                number: 7,
                count: 9,
                isVideo,
            });
            const picture = items.find(({ kind }) => kind === 'picture');
            const texts = items.flatMap((item) => item.text ?? []);
            expect(picture.width / picture.height).toBeCloseTo(
                content.picture.width / content.picture.height,
            );
            expect(texts).toEqual(
                expect.arrayContaining(
                    [
                        'Step 7 of 9',
                        content.caption,
                        ...content.notes.map(({ text }) => text),
                    ].filter(Boolean),
                ),
            );
            expect(texts.includes('video')).toBe(isVideo);
            expect(items.filter((item) => reachesOut(item, PAGE))).toEqual([]);
            const solid = [picture, ...items.filter(isProse)].map((item) => grown(item, -0.01));
            expect(
                solid.filter((one, index) =>
                    solid.slice(0, index).some((other) => overlaps(one, other)),
                ),
            ).toEqual([]);
        }),
        { seed: 3, numRuns: 150 },
    );
});

test('any guide gets a frame that the server takes, with each caption inside the band', () => {
    fc.assert(
        fc.property(
            fc.array(contents, { minLength: 1, maxLength: 4 }),
            fc.constantFrom('gif', 'video'),
            (steps, format) => {
                const frame = planFrame(wrap, format, steps);
                expect(exportRequestSchema.shape.frame.safeParse(frame).error).toBeUndefined();
                expect(Math.max(frame.width, frame.height)).toBeLessThanOrEqual(1920);
                const worded = steps.filter(({ caption, notes }) => caption || notes.length > 0);
                expect(frame.captionHeight > 0).toBe(worded.length > 0);
                const band = { width: frame.width, height: frame.captionHeight };
                expect(
                    worded
                        .flatMap((step) => layOutBand(wrap, step, frame))
                        .filter((item) => reachesOut(item, band)),
                ).toEqual([]);
            },
        ),
        { seed: 4, numRuns: 100 },
    );
});

test('the frame follows most of the steps', () => {
    const step = (width, height) => ({ picture: { width, height }, caption: '', notes: [] });
    expect(planFrame(wrap, 'video', [step(1280, 720), step(1179, 2556), step(1179, 2556)])).toEqual(
        { width: 886, height: 1920, captionHeight: 0 },
    );
    expect(planFrame(wrap, 'video', [step(1280, 720), step(1179, 2556)])).toEqual({
        width: 1280,
        height: 720,
        captionHeight: 0,
    });
});

test.each([
    ['Submit expenses', 'Submit expenses.pdf'],
    ['../../a/b: "c" 100%?', 'a b c 100.pdf'],
    ['...', 'Guide.pdf'],
    ['提交费用', '提交费用.pdf'],
    ['👩🏽‍💻'.repeat(100), `${'👩🏽‍💻'.repeat(11)}.pdf`],
])('the file of "%s" has a name that any system takes', (title, name) => {
    expect(fileNameOf({ title, format: 'pdf' })).toBe(name);
});

test('says what cannot be exported and what is left out', () => {
    const [image, video] = [{ type: 'image' }, { type: 'video' }];
    expect(obstacleTo('pdf', [])).toBe('A guide with 0 steps cannot be exported.');
    expect(obstacleTo('gif', [video])).toBe(
        'A GIF uses only image steps, and this guide has none.',
    );
    expect(obstacleTo('gif', [video, image])).toBeNull();
    expect(leftOutNote('gif', [video, image, video])).toBe('2 video steps are left out.');
    expect(leftOutNote('video', [video, image])).toBeNull();
});
