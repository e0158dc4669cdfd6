import { kit, mark, PHONE } from '../../../tests/support/paintKit';
import { drawn } from '../../../tests/support/pixels';
import { bottomOf, overlaps } from '../markup/rect';
import { groundOf } from '../markup/scene';
import { layOutText } from '../markup/shapes/text';
import { isRightToLeft } from './typesetter';

const { type } = kit;
const LONG = 'Choose the cost centre, attach the receipt and then send the claim. '
    .repeat(3)
    .slice(0, 200)
    .trim();
const measure = (text, maxWidth = 300) =>
    type.measure({ text, size: 20, maxWidth, color: '#111111' });
const blockOf = (shape, picture = PHONE) => layOutText(shape, groundOf(type, picture, null)).block;

it('rewraps 200 characters at half the width, with no line on another', () => {
    const [wide, narrow] = [0.9, 0.45].map((w) =>
        blockOf(mark('text', [0, 0, w, 0], { text: LONG })),
    );
    expect(narrow.height).toBeGreaterThan(1.8 * wide.height);
    expect(narrow.width).toBeLessThan(0.45 * PHONE.width);
    expect(type.lines(narrow).join(' ')).toBe(LONG);
    const cores = type.characters(narrow).map((box) => ({
        x: box.x + 1,
        y: box.y + 1,
        width: box.width - 2,
        height: box.height - 2,
    }));
    expect(
        cores.some((one, index) => cores.slice(index + 1).some((other) => overlaps(one, other))),
    ).toBe(false);
});

it('breaks lines alike at any size of picture', () => {
    const shape = mark('text', [0.1, 0.1, 0.63, 0], { text: LONG });
    const [small, ...larger] = [0.25, 1, 3.275].map((scale) =>
        type.lines(blockOf(shape, { width: PHONE.width * scale, height: PHONE.height * scale })),
    );
    expect(small.length).toBeGreaterThan(5);
    expect(larger).toEqual([small, small]);
});

it('keeps a text that grows at the foot of the picture whole', () => {
    const shape = { ...mark('text', [0.1, 0.95, 0.8, 0]), text: LONG };
    expect(bottomOf(layOutText(shape, groundOf(type, PHONE, null)).box)).toBeCloseTo(PHONE.height);
});

it('breaks a word that is wider than its box', () => {
    const block = measure('W'.repeat(40), 100);
    expect(block.width).toBeLessThanOrEqual(100);
    expect(type.lines(block).join('')).toBe('W'.repeat(40));
});

it('sets Arabic from the right, with Latin words in it from the left', () => {
    const block = measure('اضغط Submit 25');
    const x = Object.fromEntries(type.characters(block).map((box) => [box.text, box.x]));
    expect(
        Object.keys(x)
            .filter((text) => 'اطS5'.includes(text))
            .sort((one, other) => x[one] - x[other]),
    ).toEqual(['S', '5', 'ط', 'ا']);
    expect(Math.min(...Object.values(x))).toBeGreaterThanOrEqual(0);
    expect(['25 שלום', 'Submit اضغط', '₪ 25'].map(isRightToLeft)).toEqual([true, false, false]);
});

it.each(['👩🏽‍💻', '⚠️', '❤️‍🔥'])('draws %s as one emoji, in colour', (emoji) => {
    const block = measure(emoji);
    expect(block.width).toBeLessThan(30);
    const { rgba } = drawn({ width: 30, height: 30 }, (canvas) => type.draw(canvas, block, 0, 0));
    expect(
        rgba.filter((red, at) => at % 4 === 0 && red > rgba[at + 2] + 50).length,
    ).toBeGreaterThan(20);
});

it('tells lines apart in text with characters of every length', () => {
    expect(type.lines(measure('é 👩🏽‍💻 提交\n\nשלום'))).toEqual(['é 👩🏽‍💻 提交', '', 'שלום']);
});
