import type { Size, UnitBox, UnitPoint } from '../../geometry';
import type { Brush } from '../../paint/brush';
import type { Typesetter } from '../../paint/typesetter';
import type { Annotation, TooltipPlacement } from '../annotation';
import { distanceToRect, toUnitBox, type Point, type Rect } from '../rect';

/** The picture that shapes lie on. */
export interface Ground {
    readonly picture: Size;
    /** What the crop keeps. */
    readonly view: Rect;
    /** The picture's pixels in one unit of stroke width or text size. */
    readonly unit: number;
    readonly type: Typesetter;
}

export interface MarkupStyle {
    readonly color: string;
    readonly strokeWidth: number;
    readonly filled: boolean;
    readonly textSize: number;
    readonly plate: boolean;
    readonly tooltipPlacement: TooltipPlacement;
}

/** What a new annotation is made from: where the finger went down, and where it is now. */
export interface ShapeStart {
    readonly id: string;
    readonly order: number;
    readonly from: UnitPoint;
    readonly to: UnitPoint;
    readonly style: MarkupStyle;
}

export interface Drawing {
    readonly brush: Brush;
    readonly ground: Ground;
    /** The annotation's box, in pixels. */
    readonly box: Rect;
    readonly number: number;
    /** Draws the picture with its redactions. No shape can reach the picture without them. */
    drawPicture(): void;
}

export interface ShapeDefinition<Shape extends Annotation = Annotation> {
    readonly label: string;
    /** Eight around the box, one at each end, one at each side, or none. */
    readonly handles: 'box' | 'ends' | 'width' | 'none';
    /** What the author can restyle. */
    readonly styles: readonly (keyof MarkupStyle)[];
    create(start: ShapeStart, ground: Ground): Shape;
    /** The box in pixels, for a kind whose content decides its size. */
    boxOf?(shape: Shape, ground: Ground): Rect;
    /** How far its paint spreads past the box, in units. */
    reach(shape: Shape): number;
    /** How far `point` is from what a finger can pick, in pixels: zero or less on it. */
    distance(shape: Shape, point: Point, box: Rect, ground: Ground): number;
    draw(shape: Shape, drawing: Drawing): void;
}

export function spanned(from: UnitPoint, to: UnitPoint): UnitBox {
    return {
        x: Math.min(from.x, to.x),
        y: Math.min(from.y, to.y),
        w: Math.abs(to.x - from.x),
        h: Math.abs(to.y - from.y),
    };
}

/** The fields that every kind has. */
export function started({ id, order, from, to, style }: ShapeStart): Omit<Annotation, 'kind'> {
    return { id, order, color: style.color, strokeWidth: style.strokeWidth, ...spanned(from, to) };
}

/** Stores the box that a kind's content gives it. */
export function withBox<Shape extends Annotation>(shape: Shape, box: Rect, ground: Ground): Shape {
    return { ...shape, ...toUnitBox(box, ground.picture) };
}

export const distanceToSolid = (_: Annotation, point: Point, box: Rect): number =>
    distanceToRect(point, box);

export const distanceToEdge = (_: Annotation, point: Point, box: Rect): number =>
    Math.abs(distanceToRect(point, box));
