import fc from 'fast-check';
import { drawn, letters, type Block } from '../../../../tests/support/drawnScreens';
import { fitControl, type FitTarget } from './fitControl';

const [WIDTH, HEIGHT] = [400, 800];

function fit(blocks: Block[], x: number, y: number, target?: FitTarget) {
    const box = fitControl(drawn(blocks, WIDTH, HEIGHT), { x: x / WIDTH, y: y / HEIGHT }, target);
    return box && [box.x * WIDTH, box.y * HEIGHT, box.w * WIDTH, box.h * HEIGHT].map(Math.round);
}

test('a tap on a button or on its label fits the button', () => {
    const page: Block[] = [[100, 300, 160, 44, 120], ...letters(150, 316, 15, 12, 1)];
    expect(fit(page, 110, 310)).toEqual([100, 300, 160, 44]);
    expect(fit(page, 180, 322)).toEqual([100, 300, 160, 44]);
});

test('a row spans the screen though its dividers are inset, and a redaction takes its words', () => {
    const page: Block[] = [
        [60, 200, 340, 1, 225],
        [60, 260, 340, 1, 225],
        ...letters(60, 224, 20, 12, 1),
    ];
    expect(fit(page, 300, 230)).toEqual([0, 200, 400, 61]);
    expect(fit(page, 90, 230, 'text')).toEqual([55, 221, 87, 18]);
});

test('a blank spot gives nothing', () => {
    expect(fit(letters(60, 224, 20, 12, 1), 200, 600)).toBeNull();
});

test('any tap on any picture gives a box inside the picture, or none', () => {
    const side = fc.integer({ min: 1, max: 60 });
    const unit = fc.double({ min: 0, max: 1, noNaN: true });
    const blocks = fc.array(fc.tuple(side, side, side, side, fc.nat(255)), { maxLength: 8 });
    const property = fc.property(blocks, side, side, unit, unit, (page, width, height, x, y) => {
        const box = fitControl(drawn(page, width * 3, height * 3), { x, y });
        return (
            !box ||
            (box.w > 0 &&
                box.h > 0 &&
                Math.min(box.x, box.y) >= 0 &&
                Math.max(box.x + box.w, box.y + box.h) < 1.0001)
        );
    });
    fc.assert(property, { seed: 7 });
});
