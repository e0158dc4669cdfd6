import type {
    SkCanvas,
    SkImage,
    SkPaint,
    SkPathBuilder,
    SkRRect,
} from '@shopify/react-native-skia';
import type { Size } from '../geometry';
import { around, type Point, type Rect } from '../markup/rect';
import { INK, isDark, isPale, plateColors, WHITE } from './colors';
import type { SkiaApi, TextBlock, Typesetter } from './typesetter';

/** What painting needs of the device. */
export interface PaintKit {
    readonly skia: SkiaApi;
    readonly type: Typesetter;
    /** Lends `draw` a blank bitmap in main memory, and returns a picture of the result. */
    readonly rasterize: Rasterize;
}

export type Rasterize = (size: Size, draw: (canvas: SkCanvas) => void) => SkImage;

// Skia's enums, which the core cannot import.
export const CLIP = { outside: 0, inside: 1 } as const;
const STROKE_STYLE = 1;
const ROUND = 1;
const NORMAL_BLUR = 0;

/** How far a shadow and a keyline spread past their shape, in units. */
export const SHADOW_REACH = 14;
export const KEYLINE = 1;

export function rounded(rect: Rect, radius: number): SkRRect {
    const fitting = Math.max(0, Math.min(radius, rect.width / 2, rect.height / 2));
    return { rect, rx: fitting, ry: fitting };
}

/** The strokes that all shapes are made of. A paint that it hands out lasts until the next one. */
export class Brush {
    private readonly filling: SkPaint;
    private readonly stroking: SkPaint;
    private shading: SkPaint | null = null;

    constructor(
        private readonly kit: PaintKit,
        readonly canvas: SkCanvas,
        readonly unit: number,
    ) {
        this.filling = kit.skia.Paint();
        this.stroking = kit.skia.Paint();
        this.stroking.setStyle(STROKE_STYLE);
        this.stroking.setStrokeCap(ROUND);
        this.stroking.setStrokeJoin(ROUND);
    }

    private tinted(paint: SkPaint, color: string, opacity: number): SkPaint {
        paint.setColor(this.kit.skia.Color(color));
        if (opacity < 1) paint.setAlphaf(opacity);
        return paint;
    }

    fill(color: string, opacity = 1): SkPaint {
        return this.tinted(this.filling, color, opacity);
    }

    stroke(color: string, width: number, opacity = 1): SkPaint {
        this.stroking.setStrokeWidth(width);
        return this.tinted(this.stroking, color, opacity);
    }

    /** Goes under a stroke of `width`, to set it off from a picture of the same colour. */
    keyline(color: string, width: number): SkPaint {
        const wider = width + 2 * KEYLINE * this.unit;
        if (isPale(color)) return this.stroke(INK, wider, 0.3);
        return this.stroke(WHITE, wider, isDark(color) ? 0.85 : 0.3);
    }

    /** Strokes an outline over its keyline. */
    outline(color: string, width: number, draw: (paint: SkPaint) => void): void {
        draw(this.keyline(color, width));
        draw(this.stroke(color, width));
    }

    /** Lends `paintWith` a function that draws the path which `trace` describes. */
    path(
        trace: (path: SkPathBuilder) => void,
        paintWith: (draw: (paint: SkPaint) => void) => void,
    ): void {
        const builder = this.kit.skia.PathBuilder.Make();
        trace(builder);
        const path = builder.detach();
        paintWith((paint) => this.canvas.drawPath(path, paint));
        path.dispose();
        builder.dispose();
    }

    shadow(rect: Rect, radius: number): void {
        if (!this.shading) {
            const blur = this.kit.skia.MaskFilter.MakeBlur(NORMAL_BLUR, 3.5 * this.unit, true);
            this.shading = this.tinted(this.kit.skia.Paint(), '#000000', 0.3);
            this.shading.setMaskFilter(blur);
            blur.dispose();
        }
        this.canvas.drawRRect(
            rounded({ ...rect, y: rect.y + 2.5 * this.unit }, radius),
            this.shading,
        );
    }

    text(block: TextBlock, x: number, y: number): void {
        this.kit.type.draw(this.canvas, block, x, y);
    }

    /** A number on a disc. Longer numbers are set smaller, so every disc is the same size. */
    numberDisc(number: number, center: Point, radius: number, fill: string, ink: string): void {
        this.canvas.drawCircle(center.x, center.y, radius, this.fill(fill));
        const text = String(number);
        const size = radius * Math.min(1.2, 2.5 / (text.length + 0.25));
        const block = this.kit.type.measure({ text, size, maxWidth: size * 10, color: ink });
        this.text(block, center.x - block.width / 2, center.y - block.height / 2);
    }

    /** A numbered disc that stands out from the picture. */
    raisedNumber(number: number, center: Point, radius: number, color: string): void {
        const { fill, ink } = plateColors(color);
        const rim = 1.5 * this.unit;
        this.shadow(around(center, radius), radius);
        this.canvas.drawCircle(center.x, center.y, radius, this.fill(WHITE));
        this.numberDisc(number, center, radius - rim, fill, ink);
    }

    /** Undoes whatever clip or transform `draw` sets. */
    apart(draw: () => void): void {
        this.canvas.save();
        draw();
        this.canvas.restore();
    }

    dispose(): void {
        this.filling.dispose();
        this.stroking.dispose();
        this.shading?.dispose();
    }
}

export function withBrush(
    kit: PaintKit,
    canvas: SkCanvas,
    unit: number,
    paint: (brush: Brush) => void,
): void {
    const brush = new Brush(kit, canvas, unit);
    try {
        brush.apart(() => paint(brush));
    } finally {
        brush.dispose();
    }
}
