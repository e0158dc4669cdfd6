import type { SkCanvas } from '@shopify/react-native-skia';
import { JsiSkCanvas } from '@shopify/react-native-skia/lib/module/skia/web/JsiSkCanvas';
import type { CanvasKit as Kit, GrDirectContext, Surface } from 'canvaskit-wasm';
import type { ScreenPoint, ScreenRect } from '@/core/markup/editor/viewport';
import type { Layer } from '../types';

declare const CanvasKit: Kit;

/** Resizing a WebGL canvas is slow, so it grows in steps of this many pixels. */
const SIZE_STEP = 128;
const TEXTURE_CACHE_BYTES = 64e6;

/** A canvas element only as large as what is painted, since browsers copy all of it each frame. */
export class GlLayer implements Layer {
    readonly element = document.createElement('canvas');
    private context: GrDirectContext | null;
    private surface: Surface | null = null;
    private corner: ScreenPoint = { left: 0, top: 0 };
    private density = 1;
    private paintAgain: (() => void) | null = null;

    constructor() {
        this.element.style.cssText =
            'position:absolute;left:0;top:0;transform-origin:0 0;will-change:transform;display:none';
        this.context = this.connect();
        // A phone's browser takes contexts away from a tab in the background.
        this.element.addEventListener('webglcontextlost', (event) => event.preventDefault());
        this.element.addEventListener('webglcontextrestored', () => {
            this.context?.releaseResourcesAndAbandonContext();
            this.dropSurface();
            this.context?.delete();
            this.context = this.connect();
            this.paintAgain?.();
        });
    }

    paint(area: ScreenRect, draw: (canvas: SkCanvas) => void): void {
        const density = window.devicePixelRatio;
        const left = Math.floor(area.left * density);
        const top = Math.floor(area.top * density);
        const surface = this.surfaceFor(area.width * density + 1, area.height * density + 1);
        if (!surface) return;
        const canvas = surface.getCanvas();
        canvas.clear(CanvasKit.TRANSPARENT);
        const depth = canvas.save();
        canvas.translate(-left, -top);
        canvas.scale(density, density);
        draw(new JsiSkCanvas(CanvasKit, canvas) as unknown as SkCanvas);
        canvas.restoreToCount(depth);
        surface.flush();
        this.density = density;
        this.corner = { left: left / density, top: top / density };
        this.paintAgain = () => this.paint(area, draw);
        this.element.style.display = 'block';
        this.move({ left: 0, top: 0 });
    }

    move(shift: ScreenPoint, scale = 1): void {
        const left = this.corner.left * scale + shift.left;
        const top = this.corner.top * scale + shift.top;
        this.element.style.transform = `translate(${left}px,${top}px) scale(${scale / this.density})`;
    }

    clear(): void {
        this.paintAgain = null;
        this.element.style.display = 'none';
    }

    /** Gives up the pixels, and keeps the context for the next screen. */
    release(): void {
        this.clear();
        this.dropSurface();
        this.element.width = this.element.height = 1;
        this.element.remove();
    }

    private connect(): GrDirectContext | null {
        const handle = CanvasKit.GetWebGLContext(this.element, { depth: 0 });
        const context = handle ? CanvasKit.MakeWebGLContext(handle) : null;
        context?.setResourceCacheLimitBytes(TEXTURE_CACHE_BYTES);
        return context;
    }

    private dropSurface(): void {
        this.surface?.dispose();
        this.surface = null;
    }

    private surfaceFor(width: number, height: number): Surface | null {
        const { element, context } = this;
        const suits = (has: number, needs: number): boolean =>
            has >= needs && has < needs + 2 * SIZE_STEP;
        if (this.surface && suits(element.width, width) && suits(element.height, height)) {
            return this.surface;
        }
        this.dropSurface();
        element.width = Math.ceil(width / SIZE_STEP) * SIZE_STEP;
        element.height = Math.ceil(height / SIZE_STEP) * SIZE_STEP;
        const colors = CanvasKit.ColorSpace.SRGB;
        this.surface = context
            ? CanvasKit.MakeOnScreenGLSurface(context, element.width, element.height, colors)
            : CanvasKit.MakeSWCanvasSurface(element);
        return this.surface;
    }
}
