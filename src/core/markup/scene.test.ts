import fc from 'fast-check';
import { kit, mark, PHONE } from '../../../tests/support/paintKit';
import { anyBox, asBox } from '../../../tests/support/pixels';
import { MARKER_RADIUS } from './markers';
import { around, bottomOf, centerOf, distanceToRect, encloses, overlaps, rightOf } from './rect';
import { itemAt, layOutScene, notesOf, placeOne, tooltipsInView } from './scene';

const layOut = (annotations, crop = null) => layOutScene(kit.type, { ...PHONE, crop, annotations });
const tip = (box, text = 'Tap here', tooltipPlacement = 'bottom') =>
    mark('tooltip', box, { text, tooltipPlacement });
const pairsOf = (list) =>
    list.flatMap((one, index) => list.slice(index + 1).map((other) => [one, other]));
const MIDDLE = [0.45, 0.45, 0.1, 0.05];

describe('bubbles', () => {
    it.each([
        ['top', (bubble, area) => bottomOf(bubble) < area.y],
        ['bottom', (bubble, area) => bubble.y > bottomOf(area)],
        ['left', (bubble, area) => rightOf(bubble) < area.x],
        ['right', (bubble, area) => bubble.x > rightOf(area)],
    ])('sit at the %s when that is chosen and fits', (side, isThere) => {
        const [{ bubble, box }] = layOut([tip(MIDDLE, 'Tap here', side)]).tooltips;
        expect(isThere(bubble.rect, box)).toBe(true);
        expect(bubble.distant).toBe(false);
    });

    it('move to the other side at the edge of the picture or of the crop', () => {
        expect(layOut([tip([0.4, 0, 0.2, 0.04], 'Menu', 'top')]).tooltips[0].bubble.side).toBe(
            'bottom',
        );
        const upperHalf = { x: 0, y: 0, w: 1, h: 0.51 };
        expect(layOut([tip(MIDDLE)], upperHalf).tooltips[0].bubble.side).toBe('top');
    });

    it('go inside an area that fills the picture', () => {
        const scene = layOut([tip([0, 0, 1, 1], 'W'.repeat(200))]);
        expect(encloses(scene.view, scene.tooltips[0].bubble.rect)).toBe(true);
    });

    it('keep off a text box', () => {
        const text = mark('text', [0.2, 0.52, 0.6, 0], { text: 'Read this first' });
        const scene = layOut([tip(MIDDLE), text]);
        expect(overlaps(scene.items[0].bubble.rect, scene.items[1].box)).toBe(false);
    });

    it('still fit when each row of a form has one', () => {
        const rows = [0, 1, 2, 3, 4].map((row) =>
            tip([0.03, 0.2 + row * 0.07, 0.94, 0.07], 'Fill in this field first'),
        );
        const { crowded, tooltips } = layOut(rows);
        expect(crowded).toBe(false);
        expect(tooltips.some(({ bubble, box }) => overlaps(bubble.rect, box))).toBe(false);
    });

    it('are whole, apart and pointing at their areas, or else are markers with notes', () => {
        const anyTip = fc.tuple(
            anyBox(0.02, 0.6),
            fc.constantFrom('OK', 'Open the expenses tab', 'Long words wrap '.repeat(12)),
            fc.constantFrom('top', 'bottom', 'left', 'right'),
        );
        const outcomes = new Set();
        const property = fc.property(
            fc.array(anyTip, { minLength: 1, maxLength: 9 }),
            fc.option(anyBox(0.5, 1).map(asBox)),
            (tips, crop) => {
                const annotations = tips.map((parts) => tip(...parts));
                const scene = layOut(annotations, crop);
                outcomes.add(scene.crowded);
                expect(scene.tooltips.map(({ annotation }) => annotation)).toEqual(
                    tooltipsInView({ ...PHONE, crop, annotations }),
                );
                expect(notesOf(scene)).toHaveLength(scene.crowded ? scene.tooltips.length : 0);
                if (scene.crowded) return;
                for (const item of scene.tooltips) {
                    expect(encloses(scene.view, item.bubble.rect)).toBe(true);
                    expect(distanceToRect(item.bubble.target, item.box)).toBeLessThan(0.001);
                    expect(placeOne(scene, item.annotation)).toEqual(item);
                }
                const rects = scene.tooltips.map(({ bubble }) => bubble.rect);
                expect(pairsOf(rects).some(([one, other]) => overlaps(one, other))).toBe(false);
            },
        );
        fc.assert(property, { seed: 4, numRuns: 80 });
        expect(outcomes.size).toBe(2);
    });
});

describe('100 tooltips', () => {
    it.each([
        [
            'spread out',
            (index) => [
                0.02 + (index % 5) * 0.19,
                0.02 + Math.floor(index / 5) * 0.048,
                0.15,
                0.03,
            ],
        ],
        ['on one spot in a corner', () => [0, 0, 0.1, 0.03]],
    ])('%s become markers that can each be read, picked and opened', (_, boxOf) => {
        const scene = layOut(
            Array.from({ length: 100 }, (_, index) => tip(boxOf(index), `Tip ${index + 1}`)),
        );
        const radius = MARKER_RADIUS * scene.unit;
        const markers = scene.tooltips.map(({ marker }) => marker);
        expect(markers.every((marker) => encloses(scene.view, around(marker, radius)))).toBe(true);
        const gaps = pairsOf(markers).map(([one, other]) =>
            Math.hypot(one.x - other.x, one.y - other.y),
        );
        expect(Math.min(...gaps)).toBeGreaterThanOrEqual(2 * radius);
        expect(notesOf(scene).map(({ number, text }) => text === `Tip ${number}`)).toEqual(
            Array(100).fill(true),
        );
        for (const item of scene.tooltips) {
            expect(itemAt(scene, item.marker, 10)).toBe(item);
            expect(encloses(scene.view, placeOne(scene, item.annotation).bubble.rect)).toBe(true);
        }
    });
});

describe('numbers', () => {
    const numbers = (annotations, crop = null) =>
        layOut(annotations, crop).items.map(({ number }) => number);

    it('follow creation and not stacking, for tooltips and badges apart', () => {
        const made = [
            tip([0.1, 0.1, 0.1, 0.05]),
            mark('badge', [0.5, 0.3, 0, 0]),
            tip(MIDDLE),
            mark('badge', [0.5, 0.8, 0, 0]),
        ];
        expect(numbers(made)).toEqual([1, 1, 2, 2]);
        expect(numbers(made.toReversed())).toEqual([2, 2, 1, 1]);
    });

    it('close the gap that a deletion or a crop leaves', () => {
        const badges = [0.1, 0.5, 0.9].map((y) => mark('badge', [0.5, y, 0, 0]));
        expect(numbers([badges[0], badges[2]])).toEqual([1, 2]);
        expect(numbers(badges, { x: 0, y: 0.3, w: 1, h: 0.7 })).toEqual([0, 1, 2]);
    });
});

describe('picking', () => {
    const picked = (annotations, x, y) =>
        itemAt(layOut(annotations), { x: x * PHONE.width, y: y * PHONE.height }, 12)?.annotation;

    it.each(['rect', 'ellipse', 'spotlight'])('takes a hollow %s by its outline', (kind) => {
        const shape = mark(kind, [0.2, 0.2, 0.6, 0.4]);
        expect(picked([shape], 0.5, 0.4)).toBeUndefined();
        expect(picked([shape], 0.5, 0.19)).toBe(shape);
        expect(picked([shape], 0.5, 0.17)).toBeUndefined();
    });

    it('follows the curve of a flat ellipse, and takes a filled one anywhere', () => {
        const flat = mark('ellipse', [0.05, 0.4, 0.9, 0.1]);
        expect(picked([flat], 0.5 + 0.45 * Math.SQRT1_2, 0.45 + 0.05 * Math.SQRT1_2)).toBe(flat);
        expect(picked([flat], 0.05, 0.4)).toBeUndefined();
        expect(picked([{ ...flat, filled: true }], 0.5, 0.45)?.id).toBe(flat.id);
    });

    it('takes the topmost, a line near the finger, and a tooltip by its bubble', () => {
        const [under, over] = [
            mark('redact', [0, 0, 1, 0.5]),
            mark('redact', [0.4, 0.1, 0.2, 0.1]),
        ];
        const line = mark('line', [0.1, 0.3, 0.8, 0]);
        expect(picked([under, over, line], 0.5, 0.15)).toBe(over);
        expect(picked([under, over, line], 0.5, 0.31)).toBe(line);
        const scene = layOut([tip(MIDDLE), mark('redact', [0, 0, 1, 1])]);
        expect(itemAt(scene, centerOf(scene.tooltips[0].bubble.rect), 0)).toBe(scene.tooltips[0]);
    });
});
