import type { SkCanvas, SkImage } from '@shopify/react-native-skia';
import { MARKER_RADIUS } from '../markup/markers';
import { overlaps, pixelsKept, pixelsTouched, toUnitBox, type Rect } from '../markup/rect';
import { placeOne, type Placed, type Scene } from '../markup/scene';
import { SHAPES } from '../markup/shapes';
import { dimAround } from '../markup/shapes/spotlight';
import { drawBubble } from '../markup/shapes/tooltip';
import { CLIP, withBrush, type Brush, type PaintKit } from './brush';
import { WHITE } from './colors';

/** The pixels under the markup, and the part of the picture that they fill. */
export interface Backdrop {
    readonly image: SkImage;
    readonly rect: Rect;
}

export interface PaintOptions {
    /** The annotation to leave out, because `paintOne` draws it on another canvas. */
    readonly skip?: string;
    /** Shows only this many tooltips. */
    readonly revealed?: number;
    /** The tooltip that shows its bubble in a crowded scene. */
    readonly opened?: string;
}

// Skia's FilterMode.Linear and MipmapMode.Linear.
const LINEAR = 1;

const ofKind = (items: readonly Placed[], kind: 'redact' | 'spotlight'): Placed[] =>
    items.filter(({ annotation }) => annotation.kind === kind);

// `drawImageRect` would be shorter, but it turns mipmaps off, and small text then breaks up.
function drawImage(brush: Brush, { image, rect }: Backdrop): void {
    brush.apart(() => {
        brush.canvas.translate(rect.x, rect.y);
        brush.canvas.scale(rect.width / image.width(), rect.height / image.height());
        brush.canvas.drawImageOptions(image, 0, 0, LINEAR, LINEAR, brush.fill(WHITE));
    });
}

function drawCovers(brush: Brush, items: readonly Placed[]): void {
    for (const { annotation, box } of ofKind(items, 'redact')) {
        brush.canvas.drawRect(pixelsTouched(box), brush.fill(annotation.color));
    }
}

/** The picture as it is, for the editor, where the author may still move a cover or the crop. */
export function openBackdrop(image: SkImage, { picture }: Pick<Scene, 'picture'>): Backdrop {
    return { image, rect: pixelsKept(null, picture) };
}

/**
 * A copy that holds no covered or cropped pixel, for all that others will see. Scaling blends
 * neighbouring pixels, so a cover that is painted only afterwards lets a trace through. The
 * caller disposes of the copy's image.
 */
export function sealedBackdrop(kit: PaintKit, image: SkImage, scene: Scene): Backdrop {
    const { view, picture } = scene;
    const scaleX = image.width() / picture.width;
    const scaleY = image.height() / picture.height;
    // A clip's frame may be smaller than the step's picture, and is sealed in its own pixels.
    const scaled = ({ x, y, width, height }: Rect): Rect => ({
        x: x * scaleX,
        y: y * scaleY,
        width: width * scaleX,
        height: height * scaleY,
    });
    const source = { width: image.width(), height: image.height() };
    const kept = pixelsKept(toUnitBox(view, picture), source);
    const covers = ofKind(scene.items, 'redact').map((item) => ({
        ...item,
        box: scaled(item.box),
    }));
    const sealed = kit.rasterize(kept, (canvas) =>
        withBrush(kit, canvas, scene.unit, (brush) => {
            canvas.translate(-kept.x, -kept.y);
            canvas.drawImage(image, 0, 0);
            drawCovers(brush, covers);
        }),
    );
    return { image: sealed, rect: view };
}

function drawPicture(
    brush: Brush,
    scene: Scene,
    items: readonly Placed[],
    backdrop: Backdrop,
): void {
    brush.apart(() => {
        brush.canvas.clipRect(scene.view, CLIP.inside, false);
        brush.canvas.drawRect(scene.view, brush.fill(WHITE));
        drawImage(brush, backdrop);
        drawCovers(brush, items);
    });
}

function drawShape(brush: Brush, scene: Scene, item: Placed, redraw: () => void): void {
    const { annotation, box, number } = item;
    const drawing = { brush, ground: scene, box, number, drawPicture: redraw };
    SHAPES[annotation.kind].draw(annotation, drawing);
}

function drawCallout(brush: Brush, { annotation, number, bubble, marker }: Placed): void {
    if (annotation.kind !== 'tooltip') return;
    if (bubble) drawBubble(annotation, number, bubble, brush);
    if (marker) brush.raisedNumber(number, marker, MARKER_RADIUS * brush.unit, annotation.color);
}

const litAreas = (items: readonly Placed[]): Rect[] =>
    ofKind(items, 'spotlight').map(({ box }) => box);

/**
 * Paints a step in the picture's pixels, within `scene.view`, so the caller sets the transform.
 * Skipping a spotlight skips the shade of all of them, which `paintOne` then draws.
 */
export function paintScene(
    kit: PaintKit,
    canvas: SkCanvas,
    scene: Scene,
    backdrop: Backdrop,
    { skip, revealed = Infinity, opened }: PaintOptions = {},
): void {
    const kept = scene.items.filter(({ annotation }) => annotation.id !== skip);
    const shown = kept.filter(({ annotation, number, bounds }) =>
        annotation.kind === 'tooltip' || annotation.kind === 'badge'
            ? number > 0 && (annotation.kind === 'badge' || number <= revealed)
            : overlaps(bounds, scene.view),
    );
    const skipsShade = ofKind(scene.items, 'spotlight').some(
        ({ annotation }) => annotation.id === skip,
    );
    const open = scene.crowded && shown.find(({ annotation }) => annotation.id === opened);
    withBrush(kit, canvas, scene.unit, (brush) => {
        const redraw = (): void => drawPicture(brush, scene, kept, backdrop);
        canvas.clipRect(scene.view, CLIP.inside, false);
        redraw();
        if (!skipsShade) dimAround(litAreas(kept), brush, scene.view);
        for (const item of shown) drawShape(brush, scene, item, redraw);
        for (const item of shown) drawCallout(brush, item);
        if (open) drawCallout(brush, { ...placeOne(scene, open.annotation), marker: null });
    });
}

/** Paints one annotation with nothing behind it. It stays in its bounds, unless a spotlight. */
export function paintOne(
    kit: PaintKit,
    canvas: SkCanvas,
    scene: Scene,
    backdrop: Backdrop,
    item: Placed,
): void {
    const items = [
        ...scene.items.filter(({ annotation }) => annotation.id !== item.annotation.id),
        item,
    ];
    withBrush(kit, canvas, scene.unit, (brush) => {
        if (item.annotation.kind === 'spotlight') dimAround(litAreas(items), brush, scene.view);
        drawShape(brush, scene, item, () => drawPicture(brush, scene, items, backdrop));
        drawCallout(brush, item);
    });
}

/** Paints a scene so that what its crop keeps fills `target`. */
export function paintSceneInto(
    kit: PaintKit,
    canvas: SkCanvas,
    scene: Scene,
    backdrop: Backdrop,
    target: Rect,
    options?: PaintOptions,
): void {
    canvas.save();
    canvas.translate(target.x, target.y);
    canvas.scale(target.width / scene.view.width, target.height / scene.view.height);
    canvas.translate(-scene.view.x, -scene.view.y);
    paintScene(kit, canvas, scene, backdrop, options);
    canvas.restore();
}
