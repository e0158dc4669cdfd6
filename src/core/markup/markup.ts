import { clamp, type UnitBox, type UnitPoint } from '../geometry';
import { TEXT_LIMITS, type Clip, type Picture } from '../guide/model';
import { Problem } from '../problem';
import { tidyText, visibleLength } from '../text';
import type { Annotation } from './annotation';

/** A picture that is to take the place of a step's own, with its clip for a video step. */
export type Replacement = Picture & { readonly clip?: Clip };

/** All that Annotate edits and saves. */
export interface Markup {
    readonly annotations: readonly Annotation[];
    readonly crop: UnitBox | null;
    readonly caption: string;
    readonly picture?: Replacement;
}

function unit(value: number): number {
    if (!Number.isFinite(value)) throw new Problem('An object has no place on the picture.');
    return clamp(value, 0, 1);
}

const checkedPoint = ({ x, y }: UnitPoint): UnitPoint => ({ x: unit(x), y: unit(y) });

export const checkedBox = (box: UnitBox): UnitBox => ({
    ...checkedPoint(box),
    w: unit(box.w),
    h: unit(box.h),
});

/** An annotation as it is stored: on the picture, with tidy text of an allowed length. */
export function checkedAnnotation(annotation: Annotation): Annotation {
    const placed = { ...annotation, ...checkedBox(annotation) };
    if ('points' in placed) return { ...placed, points: placed.points.map(checkedPoint) };
    if (!('text' in placed)) return placed;
    const text = tidyText(placed.text);
    if (placed.kind === 'tooltip' && (!text || visibleLength(text) > TEXT_LIMITS.tooltip)) {
        throw new Problem(`A tooltip needs 1 to ${TEXT_LIMITS.tooltip} characters of text.`);
    }
    return { ...placed, text };
}
