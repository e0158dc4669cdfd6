import type { UnitBox, UnitPoint } from '../geometry';

export type TooltipPlacement = 'top' | 'bottom' | 'left' | 'right';

/** A step holds its annotations in painting order, back to front. */
interface Common extends UnitBox {
    /** Unique within its step. */
    readonly id: string;
    readonly color: string;
    /** Scales with the picture. */
    readonly strokeWidth: number;
    /** Rises with creation. It numbers tooltips and badges, and restacking leaves it alone. */
    readonly order: number;
}

export interface Outline extends Common {
    readonly kind: 'rect' | 'ellipse';
    readonly filled: boolean;
}

export interface Stroke extends Common {
    readonly kind: 'line' | 'arrow' | 'pen' | 'highlighter';
    /** In the order drawn. The box is their bounds. */
    readonly points: readonly UnitPoint[];
}

export interface TextBox extends Common {
    readonly kind: 'text';
    readonly text: string;
    /** Scales with the picture. */
    readonly textSize: number;
    readonly plate: boolean;
}

/** The box is the highlighted area. */
export interface Tooltip extends Common {
    readonly kind: 'tooltip';
    readonly text: string;
    readonly tooltipPlacement: TooltipPlacement;
}

export interface Area extends Common {
    readonly kind: 'badge' | 'redact' | 'spotlight' | 'magnifier';
}

export type Annotation = Outline | Stroke | TextBox | Tooltip | Area;
export type AnnotationKind = Annotation['kind'];
