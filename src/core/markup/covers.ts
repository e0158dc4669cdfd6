import type { UnitBox } from '../geometry';
import type { Annotation } from './annotation';
import { encloses, toRect } from './rect';

const UNIT_SQUARE = { width: 1, height: 1 };

export const isCover = (annotation: Annotation): boolean => annotation.kind === 'redact';

const hides = (cover: UnitBox, other: UnitBox): boolean =>
    encloses(toRect(cover, UNIT_SQUARE), toRect(other, UNIT_SQUARE));

// The fields of an annotation that has been read back come in another order.
const lookOf = ({ id: _id, order: _order, ...look }: Annotation): string =>
    JSON.stringify(Object.entries(look).sort());

function isAlreadyIn(annotations: readonly Annotation[], added: Annotation): boolean {
    if (isCover(added)) return annotations.some((other) => isCover(other) && hides(other, added));
    const look = lookOf(added);
    return annotations.some((other) => other.kind === added.kind && lookOf(other) === look);
}

/** The redactions in `annotations` that hide something which `before` left in sight. */
export function newCovers(
    annotations: readonly Annotation[],
    before: readonly Annotation[],
): Annotation[] {
    return annotations.filter(
        (annotation) => isCover(annotation) && !isAlreadyIn(before, annotation),
    );
}

/** Puts copies of `added` on top, but for those that are there already. */
export function withCopies(
    annotations: readonly Annotation[],
    added: readonly Annotation[],
    newId: () => string,
): Annotation[] {
    const all = [...annotations];
    let order = all.reduce((last, annotation) => Math.max(last, annotation.order), -1);
    for (const annotation of added) {
        if (!isAlreadyIn(all, annotation)) all.push({ ...annotation, id: newId(), order: ++order });
    }
    return all;
}
