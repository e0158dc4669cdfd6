import type { SkCanvas, SkImage } from '@shopify/react-native-skia';
import { WHOLE_PICTURE, type UnitBox, type UnitPoint } from '@/core/geometry';
import { asRect, drawFrame } from '@/core/markup/editor/chrome';
import type { Editor } from '@/core/markup/editor/Editor';
import { cropFrame, frameOf } from '@/core/markup/editor/handles';
import { areaOf, framingOf, selectionOf, type ShapeMotion } from '@/core/markup/editor/state';
import {
    boxOnScreen,
    grow,
    viewFrom,
    WHOLE_VIEW,
    type ScreenRect,
    type Viewport,
} from '@/core/markup/editor/viewport';
import { around, overlaps, shared, toPoint, type Rect } from '@/core/markup/rect';
import { placeOne, type Placed, type Scene } from '@/core/markup/scene';
import { openBackdrop, paintOne, paintScene, type Backdrop } from '@/core/paint/painter';
import type { Layer } from '@/lib/canvasLayer/types';
import { paintKit } from '@/services/painting';

export const LOUPE_SIDE = 104;
const LOUPE_ZOOM = 2.5;
const LOUPE_SPARE = 72;
/** How far a selection's frame and handles reach past the shape, in points. */
const FRAME_REACH = 30;

type Draw = (canvas: SkCanvas) => void;

/**
 * Shows an editor on two layers. The still one holds the picture and all that rests, and is left
 * alone during a gesture. The live one holds only what moves, and slides when it can.
 */
export class LayerPainter {
    private readonly backdrop: Backdrop;
    private stillShows: readonly unknown[] = [];
    /** What the live layer was painted from, while moving that painting is enough. */
    private slidFrom: UnitPoint | null = null;
    private loupeFocus: UnitPoint | null = null;
    private zooming = false;

    constructor(
        private readonly editor: Editor,
        image: SkImage,
        private readonly still: Layer,
        private readonly live: Layer,
    ) {
        this.backdrop = openBackdrop(image, editor.setup);
    }

    paint(): void {
        const { motion, state } = this.editor;
        if (state.room.width === 0) return;
        if (!motion) this.loupeFocus = null;
        if (motion?.kind === 'view') return this.zoom(motion.view);
        this.zooming = false;
        const lifted = motion?.kind === 'shape' ? motion.shape : state.typing;
        this.paintStill(lifted?.id);
        if (motion?.kind === 'shape') return this.follow(motion);
        this.slidFrom = null;
        const selected = selectionOf(state);
        if (state.tool === 'crop') this.paintCrop(motion?.crop ?? state.history.present.crop);
        // A text is shown by its input while it is typed.
        else if (lifted?.kind === 'tooltip') this.paintShape(placeOne(state.scene, lifted));
        else if (selected) this.paintSelection(selected);
        else this.live.clear();
    }

    /** Magnifies the place under the finger. It is painted with room to spare, and then slid. */
    paintLoupe(loupe: Layer, focus: UnitPoint): void {
        const { motion, state } = this.editor;
        const { scene } = state;
        const [width, height] = [state.view.width * LOUPE_ZOOM, state.view.height * LOUPE_ZOOM];
        const painted = this.loupeFocus;
        if (painted) {
            const shift = {
                left: (painted.x - focus.x) * width,
                top: (painted.y - focus.y) * height,
            };
            if (Math.hypot(shift.left, shift.top) < LOUPE_SPARE) return loupe.move(shift);
        }
        this.loupeFocus = focus;
        const middle = LOUPE_SIDE / 2;
        const view = {
            left: middle - focus.x * width,
            top: middle - focus.y * height,
            width,
            height,
        };
        const area = grow({ left: 0, top: 0, width: LOUPE_SIDE, height: LOUPE_SIDE }, LOUPE_SPARE);
        const radius = ((area.width / 2) * scene.picture.width) / width;
        const seen = around(toPoint(focus, scene.picture), radius);
        const items = scene.items.filter(({ bounds }) => overlaps(bounds, seen));
        const skip = motion?.kind === 'shape' ? motion.shape.id : undefined;
        loupe.paint(area, this.whole(view, { ...scene, items }, skip));
    }

    private inPicture(view: Viewport, draw: Draw): Draw {
        const scale = view.width / this.editor.setup.picture.width;
        return (canvas) => {
            canvas.save();
            canvas.translate(view.left, view.top);
            canvas.scale(scale, scale);
            draw(canvas);
            canvas.restore();
        };
    }

    private whole(view: Viewport, scene: Scene, skip?: string): Draw {
        return this.inPicture(view, (canvas) =>
            paintScene(paintKit, canvas, scene, this.backdrop, { skip }),
        );
    }

    private one(view: Viewport, item: Placed): Draw {
        const { scene } = this.editor.state;
        return this.inPicture(view, (canvas) =>
            paintOne(paintKit, canvas, scene, this.backdrop, item),
        );
    }

    private onScreen(rect: Rect): ScreenRect {
        const { scene, view } = this.editor.state;
        const scale = view.width / scene.picture.width;
        const corner = { left: view.left + rect.x * scale, top: view.top + rect.y * scale };
        return { ...corner, width: rect.width * scale, height: rect.height * scale };
    }

    private inRoom(rect: ScreenRect): ScreenRect {
        const { x, y, width, height } = shared(asRect(rect), {
            x: 0,
            y: 0,
            ...this.editor.state.room,
        });
        return { left: x, top: y, width: Math.max(0, width), height: Math.max(0, height) };
    }

    private paintWhole(layer: Layer, view: Viewport, skip?: string): void {
        const { scene } = this.editor.state;
        layer.paint(this.inRoom(boxOnScreen(view, areaOf(scene))), this.whole(view, scene, skip));
    }

    private paintStill(lifted?: string): void {
        const { scene, view, room } = this.editor.state;
        const skip = scene.items.find(({ annotation }) => annotation.id === lifted)?.annotation.id;
        const shows = [scene, skip, view.left, view.top, view.width, room.width, room.height];
        if (shows.every((part, at) => part === this.stillShows[at])) return;
        this.stillShows = shows;
        this.paintWhole(this.still, view, skip);
    }

    private paintShape(item: Placed, entire = false): void {
        const { scene, view } = this.editor.state;
        const bounds = this.onScreen(
            item.annotation.kind === 'spotlight' ? scene.view : item.bounds,
        );
        this.live.paint(entire ? bounds : this.inRoom(bounds), this.one(view, item));
    }

    private follow({ shape, slides }: ShapeMotion): void {
        const { scene, view, room } = this.editor.state;
        if (this.slidFrom) {
            const left = (shape.x - this.slidFrom.x) * view.width;
            return this.live.move({ left, top: (shape.y - this.slidFrom.y) * view.height });
        }
        const item = placeOne(scene, shape);
        const { width, height } = this.onScreen(item.bounds);
        // These two show the picture beneath them, so they look different in each place.
        const rigid = slides && shape.kind !== 'magnifier' && shape.kind !== 'spotlight';
        if (rigid && width * height <= room.width * room.height) this.slidFrom = shape;
        this.paintShape(item, this.slidFrom !== null);
    }

    private paintSelection(selected: Placed): void {
        const { scene, view } = this.editor.state;
        const frame = frameOf(selected, scene.picture, view);
        // Where bubbles have become markers, the selected tooltip shows its own.
        const opened = selected.marker ? placeOne(scene, selected.annotation) : null;
        const bounds = grow(this.onScreen((opened ?? selected).bounds), FRAME_REACH);
        this.live.paint(this.inRoom(bounds), (canvas) => {
            if (opened) this.one(view, opened)(canvas);
            drawFrame(paintKit, canvas, frame);
        });
    }

    private paintCrop(crop: UnitBox | null): void {
        const { view } = this.editor.state;
        this.live.paint(this.inRoom(grow(view, FRAME_REACH)), (canvas) =>
            drawFrame(paintKit, canvas, cropFrame(crop ?? WHOLE_PICTURE, view), view),
        );
    }

    /** Scales what is painted. A coarse whole picture beneath fills in what comes into view. */
    private zoom(to: Viewport): void {
        const { state } = this.editor;
        const zoomedIn = state.camera.zoom > 1.01;
        const overview = zoomedIn ? viewFrom(framingOf(state), WHOLE_VIEW) : state.view;
        if (!this.zooming && zoomedIn) {
            this.paintWhole(this.live, state.view);
            this.paintWhole(this.still, overview);
        } else if (!this.zooming) this.live.clear();
        this.zooming = true;
        this.stillShows = [];
        const carry = (layer: Layer, from: Viewport): void => {
            const scale = to.width / from.width;
            layer.move(
                { left: to.left - from.left * scale, top: to.top - from.top * scale },
                scale,
            );
        };
        carry(this.still, overview);
        if (zoomedIn) carry(this.live, state.view);
    }
}
