import type { Annotation, AnnotationKind } from '../annotation';
import { toRect, type Rect } from '../rect';
import { arrow } from './arrow';
import { badge } from './badge';
import { withBox, type Ground, type ShapeDefinition } from './definition';
import { magnifier } from './magnifier';
import { ellipse, rect } from './outlines';
import { redact } from './redact';
import { spotlight } from './spotlight';
import { highlighter, line, pen } from './strokes';
import { text } from './text';
import { tooltip } from './tooltip';

export const SHAPES: Readonly<Record<AnnotationKind, ShapeDefinition>> = {
    rect,
    ellipse,
    arrow,
    line,
    text,
    tooltip,
    pen,
    highlighter,
    badge,
    redact,
    spotlight,
    magnifier,
};

/** The annotation's box in the picture's pixels. */
export function boxOf(annotation: Annotation, ground: Ground): Rect {
    return (
        SHAPES[annotation.kind].boxOf?.(annotation, ground) ?? toRect(annotation, ground.picture)
    );
}

/** Brings the stored box up to date after a change to the words, size or width of a text. */
export function refitted<Shape extends Annotation>(shape: Shape, ground: Ground): Shape {
    return shape.kind === 'text' ? withBox(shape, boxOf(shape, ground), ground) : shape;
}
