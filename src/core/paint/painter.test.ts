import fc from 'fast-check';
import { kit, mark, PHONE } from '../../../tests/support/paintKit';
import {
    anyBox,
    asBox,
    colorAt,
    differingShare,
    drawn,
    pictureOf,
} from '../../../tests/support/pixels';
import { MARKUP_COLORS } from '../markup/palette';
import { distanceToRect, toRect } from '../markup/rect';
import { layOutScene } from '../markup/scene';
import { SHAPES } from '../markup/shapes';
import { STROKE_WIDTHS } from '../markup/sizes';
import { contrast, plateColors } from './colors';
import { openBackdrop, paintOne, paintScene, paintSceneInto, sealedBackdrop } from './painter';

const RED = [229, 34, 46, 255];
const WIDEST = STROKE_WIDTHS.at(-1).value;
const screen = pictureOf(PHONE, (x, y) => [240 - (y >> 4), 240, 240 - (x >> 3)]);
const layOut = (annotations, crop = null, picture = PHONE) =>
    layOutScene(kit.type, { ...picture, crop, annotations });

/** As the player, a thumbnail or an export paints it. */
function published(image, scene, scale = 1, options = {}) {
    const size = {
        width: Math.ceil(scene.view.width * scale),
        height: Math.ceil(scene.view.height * scale),
    };
    const backdrop = sealedBackdrop(kit, image, scene);
    const pixels = drawn(size, (canvas) =>
        paintSceneInto(kit, canvas, scene, backdrop, { x: 0, y: 0, ...size }, options),
    );
    backdrop.image.dispose();
    return pixels;
}

function alone(annotation) {
    const scene = layOut([annotation]);
    const [item] = scene.items;
    return {
        item,
        pixels: drawn(PHONE, (canvas) =>
            paintOne(kit, canvas, scene, openBackdrop(screen, scene), item),
        ),
    };
}

function inkedPoints({ width, rgba }, least = 4) {
    const points = [];
    for (let at = 0; at < rgba.length / 4; at++) {
        if (rgba[4 * at + 3] > least)
            points.push({ x: (at % width) + 0.5, y: Math.floor(at / width) + 0.5 });
    }
    return points;
}

const KINDS = Object.keys(SHAPES);
const withWords = (kind) =>
    kind === 'text' || kind === 'tooltip' ? { text: 'Tap Submit to send the claim' } : {};
const oneOfEach = KINDS.map((kind, index) =>
    mark(
        kind,
        [0.06 + (index % 2) * 0.5, 0.04 + Math.floor(index / 2) * 0.16, 0.38, 0.07],
        withWords(kind),
    ),
);

describe('the same picture everywhere', () => {
    const scene = layOut(oneOfEach);
    const exported = published(screen, scene);

    it('is what the editor shows', () => {
        const edited = drawn(PHONE, (canvas) =>
            paintScene(kit, canvas, scene, openBackdrop(screen, scene)),
        );
        expect(differingShare(edited, exported, 8)).toBeLessThan(0.0005);
    });

    it('is the same at three times the size', () => {
        const large = published(screen, scene, 3);
        const mean = (x, y, channel) => {
            let sum = 0;
            for (let cell = 0; cell < 9; cell++)
                sum +=
                    large.rgba[
                        ((3 * y + (cell % 3)) * large.width + 3 * x + ((cell / 3) | 0)) * 4 +
                            channel
                    ];
            return sum / 9;
        };
        const rgba = exported.rgba.map((_, at) =>
            mean((at >> 2) % PHONE.width, ((at >> 2) / PHONE.width) | 0, at & 3),
        );
        expect(differingShare({ ...PHONE, rgba }, exported, 64)).toBeLessThan(0.004);
    });

    it.each(KINDS.filter((kind) => kind !== 'spotlight'))(
        'is the same while a %s is painted on its own layer',
        (kind) => {
            const item = scene.items.find(({ annotation }) => annotation.kind === kind);
            const backdrop = openBackdrop(screen, scene);
            const paint = (layered) =>
                drawn(PHONE, (canvas) => {
                    paintScene(kit, canvas, scene, backdrop, { skip: item.annotation.id });
                    if (layered) paintOne(kit, canvas, scene, backdrop, item);
                });
            expect(differingShare(paint(true), exported, 24)).toBeLessThan(0.0005);
            expect(differingShare(paint(false), exported, 24)).toBeGreaterThan(0.002);
        },
    );
});

describe('hidden pixels', () => {
    const SMALL = { width: 90, height: 160 };

    it('leave no trace at any scale, under a magnifier or past a crop', () => {
        const anyScale = fc.constantFrom(0.11, 0.37, 0.5, 0.93, 1, 2.7);
        const property = fc.property(
            anyBox(0.05, 0.5),
            fc.option(anyBox(0.3, 0.9)),
            anyScale,
            fc.boolean(),
            (cover, crop, scale, lensOnTop) => {
                const covered = toRect(asBox(cover), SMALL);
                const kept = toRect(asBox(crop ?? [0, 0, 1, 1]), SMALL);
                // A pixel is secret if any part of it is covered or cropped.
                const isSecret = (x, y) =>
                    (x + 0.99 > covered.x &&
                        x + 0.01 < covered.x + covered.width &&
                        y + 0.99 > covered.y &&
                        y + 0.01 < covered.y + covered.height) ||
                    distanceToRect({ x: x + 0.5, y: y + 0.5 }, kept) > -0.49;
                const lens = mark('magnifier', [cover[0] / 2, cover[1] / 2, 0.5, 0.5], {}, SMALL);
                const annotations = [mark('redact', cover, {}, SMALL), lens];
                const scene = layOut(
                    lensOnTop ? annotations : annotations.reverse(),
                    crop && asBox(crop),
                    SMALL,
                );
                const [one, other] = [0, 255].map((secret) => {
                    const image = pictureOf(SMALL, (x, y) =>
                        isSecret(x, y) ? [secret, secret, secret] : [x, y, 128],
                    );
                    const pixels = published(image, scene, scale);
                    image.dispose();
                    return pixels;
                });
                expect(differingShare(one, other)).toBe(0);
            },
        );
        fc.assert(property, { seed: 7, numRuns: 40 });
    });

    it('stay hidden in a frame that is smaller than the picture', () => {
        const scene = layOut([mark('redact', [0.251, 0.251, 0.49, 0.49])]);
        const inside = (x, y) => x >= 22 && x < 67 && y >= 50 && y < 149;
        const [one, other] = [0, 255].map((secret) =>
            published(
                pictureOf({ width: 90, height: 200 }, (x, y) => [
                    inside(x, y) ? secret : 90,
                    90,
                    90,
                ]),
                scene,
            ),
        );
        expect(differingShare(one, other)).toBe(0);
    });

    it('are not shown by a magnifier in the editor', () => {
        const scene = layOut([
            mark('redact', [0.45, 0.48, 0.1, 0.04], { color: '#E5222E' }),
            mark('magnifier', [0.25, 0.4, 0.5, 0.2]),
        ]);
        const pixels = drawn(PHONE, (canvas) =>
            paintOne(kit, canvas, scene, openBackdrop(screen, scene), scene.items[1]),
        );
        expect([colorAt(pixels, 0.5, 0.5), colorAt(pixels, 0.41, 0.465)]).toEqual([RED, RED]);
    });
});

describe('shapes', () => {
    it.each(KINDS.filter((kind) => kind !== 'spotlight'))(
        'a %s paints inside its bounds',
        (kind) => {
            const { item, pixels } = alone(
                mark(kind, [0.3, 0.4, 0.4, 0.02], { ...withWords(kind), strokeWidth: WIDEST }),
            );
            const points = inkedPoints(pixels);
            expect(points.length).toBeGreaterThan(100);
            expect(points.filter((point) => distanceToRect(point, item.bounds) > 1)).toEqual([]);
        },
    );

    it.each([0, 45, 90, 135, 180, 225, 270, 315])(
        'a short, wide arrow at %i° has its head where the finger lifted',
        (degrees) => {
            const [cos, sin] = [Math.cos, Math.sin].map((part) => part((degrees * Math.PI) / 180));
            const length = 36;
            const drag = [0.5, 0.5, (cos * length) / PHONE.width, (sin * length) / PHONE.height];
            const points = inkedPoints(
                alone(mark('arrow', drag, { strokeWidth: WIDEST })).pixels,
                200,
            ).map(({ x, y }) => ({
                along: (x - 180) * cos + (y - 400) * sin,
                aside: Math.abs((y - 400) * cos - (x - 180) * sin),
            }));
            const widthAt = (along) =>
                2 *
                Math.max(
                    ...points
                        .filter((point) => Math.abs(point.along - along) < 1)
                        .map(({ aside }) => aside),
                );
            expect(Math.abs(Math.max(...points.map(({ along }) => along)) - length)).toBeLessThan(
                1.5,
            );
            expect(Math.min(...points.map(({ along }) => along))).toBeGreaterThan(-1.5);
            expect(widthAt(length / 2)).toBeGreaterThan(2.5 * widthAt(length / 4));
            expect(widthAt(length / 2)).toBeGreaterThan(2.5 * widthAt(length - 2));
        },
    );

    it('spotlights dim everything else once, also where they overlap', () => {
        const plain = published(screen, layOut([]));
        const one = published(screen, layOut([mark('spotlight', [0.1, 0.1, 0.5, 0.3])]));
        const two = published(
            screen,
            layOut([
                mark('spotlight', [0.1, 0.1, 0.5, 0.3]),
                mark('spotlight', [0.4, 0.3, 0.5, 0.3]),
            ]),
        );
        for (const [x, y] of [
            [0.2, 0.2],
            [0.5, 0.35],
            [0.8, 0.5],
        ])
            expect(colorAt(two, x, y)).toEqual(colorAt(plain, x, y));
        expect(colorAt(two, 0.5, 0.9)).toEqual(colorAt(one, 0.5, 0.9));
        expect(colorAt(two, 0.5, 0.9)[1]).toBeLessThan(120);
    });

    it('tooltips appear in the order of their making, each in its final place', () => {
        const [first, second] = [0.2, 0.6].map((y) =>
            mark('tooltip', [0.4, y, 0.2, 0.05], { text: 'Here' }),
        );
        const scene = layOut([second, first]);
        const inBubbles = (revealed) => {
            const pixels = published(screen, scene, 1, { revealed });
            return scene.tooltips.map(
                ({ bubble: { root } }) =>
                    `${colorAt(pixels, root.x / 360, (root.y + 3) / 800)}` === `${RED}`,
            );
        };
        expect(scene.tooltips[0].annotation).toBe(first);
        expect([inBubbles(1), inBubbles(2)]).toEqual([
            [true, false],
            [true, true],
        ]);
    });

    it.each(MARKUP_COLORS)('text on $name keeps a contrast of 4.5', ({ hex }) => {
        const { fill, ink } = plateColors(hex);
        expect(contrast(fill, ink)).toBeGreaterThanOrEqual(4.5);
    });
});
