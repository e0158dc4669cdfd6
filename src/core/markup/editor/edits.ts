import type { UnitBox } from '../../geometry';
import type { Annotation, Tooltip, TooltipPlacement } from '../annotation';
import { overlaps } from '../rect';
import type { Scene } from '../scene';
import { refitted, SHAPES } from '../shapes';
import type { MarkupStyle } from '../shapes/definition';
import { movedBy } from './reshape';
import { areaOf, type Marks } from './state';

/** How far a copy lies from its original, in units. */
const COPY_OFFSET = 18;

function sameData(one: unknown, other: unknown): boolean {
    if (one === other) return true;
    if (!one || !other || typeof one !== 'object' || typeof other !== 'object') return false;
    const entries = Object.entries(one);
    return (
        entries.length === Object.keys(other).length &&
        entries.every(([key, value]) => sameData(value, Reflect.get(other, key)))
    );
}

export function sameMarks(one: Marks, other: Marks): boolean {
    return sameData(one.crop, other.crop) && sameData(one.annotations, other.annotations);
}

export function nextOrder({ annotations }: Marks): number {
    return annotations.reduce((next, { order }) => Math.max(next, order + 1), 0);
}

/** Replaces the annotation with this id, or adds it in front. */
export function withShape(markup: Marks, shape: Annotation): Marks {
    const annotations = markup.annotations.some(({ id }) => id === shape.id)
        ? markup.annotations.map((each) => (each.id === shape.id ? shape : each))
        : [...markup.annotations, shape];
    return { ...markup, annotations };
}

export function withoutShape(markup: Marks, id: string): Marks {
    return { ...markup, annotations: markup.annotations.filter((each) => each.id !== id) };
}

export function withCrop(markup: Marks, crop: UnitBox | null): Marks {
    return { ...markup, crop: crop && crop.w * crop.h < 0.9999 ? crop : null };
}

/** Passes the next annotation that it overlaps, so that each use makes a visible change. */
export function restacked(markup: Marks, scene: Scene, id: string, way: 'forward' | 'back'): Marks {
    const items = way === 'forward' ? [...scene.items] : [...scene.items].reverse();
    const from = items.findIndex(({ annotation }) => annotation.id === id);
    const [moved] = from < 0 ? [] : items.splice(from, 1);
    if (!moved) return markup;
    const passed = items.findIndex((item, at) => at >= from && overlaps(item.bounds, moved.bounds));
    items.splice(passed < 0 ? items.length : passed + 1, 0, moved);
    const annotations = items.map(({ annotation }) => annotation);
    return { ...markup, annotations: way === 'forward' ? annotations : annotations.reverse() };
}

export function copyOf(shape: Annotation, id: string, order: number, scene: Scene): Annotation {
    const offset = (sign: number): Annotation => {
        const by = sign * COPY_OFFSET * scene.unit;
        const shift = { x: by / scene.picture.width, y: by / scene.picture.height };
        return movedBy(shape, shift, areaOf(scene));
    };
    const below = offset(1);
    return { ...(below === shape ? offset(-1) : below), id, order };
}

/** Applies those parts of `style` that this kind of shape has. */
export function restyled<Shape extends Annotation>(
    shape: Shape,
    style: Partial<MarkupStyle>,
    scene: Scene,
): Shape {
    const styles: readonly string[] = SHAPES[shape.kind].styles;
    const changes = Object.entries(style).filter(([key]) => styles.includes(key));
    return refitted({ ...shape, ...Object.fromEntries(changes) }, scene);
}

/** It keeps the rectangle's id, so it takes its place. */
export function asTooltip(rect: Annotation, order: number, side: TooltipPlacement): Tooltip {
    const { id, x, y, w, h, color, strokeWidth } = rect;
    const area = { id, x, y, w, h, color, strokeWidth, order };
    return { ...area, kind: 'tooltip', text: '', tooltipPlacement: side };
}
