import { kit, mark } from '../../../tests/support/paintKit';
import { pictureOf } from '../../../tests/support/pixels';
import { layOutScene } from '../markup/scene';
import { SHAPES } from '../markup/shapes';
import { paintSceneInto, sealedBackdrop } from './painter';

const SIZE = { width: 90, height: 200 };

/** Where a block too large for any gap is put, which is the top of Skia's heap. */
function heapTop(): number {
    const block = CanvasKit.Malloc(Uint8Array, 32e6);
    const top = block.byteOffset;
    CanvasKit.Free(block);
    return top;
}

it("leaves Skia's memory flat over 200 steps, each with words of its own", () => {
    const encoded = pictureOf(SIZE, (x, y) => [x, y, 200]).encodeToBytes();
    const paintStep = (step: number) => {
        const annotations = Object.keys(SHAPES).map((kind, index) =>
            mark(
                kind,
                [0.1, index * 0.08, 0.6, 0.05],
                { text: `The ${kind} of step ${step}` },
                SIZE,
            ),
        );
        const scene = layOutScene(kit.type, { ...SIZE, crop: null, annotations });
        const image = kit.skia.Image.MakeImageFromEncoded(kit.skia.Data.fromBytes(encoded));
        const backdrop = sealedBackdrop(kit, image, scene);
        const painted = kit.rasterize(SIZE, (canvas) =>
            paintSceneInto(kit, canvas, scene, backdrop, scene.view),
        );
        [painted, backdrop.image, image].forEach((made) => made.dispose());
    };
    // These fill the caches of shaped text.
    for (let step = 100; step < 240; step++) paintStep(step);
    const before = heapTop();
    for (let step = 300; step < 500; step++) paintStep(step);
    expect(heapTop() - before).toBeLessThan(500_000);
});
