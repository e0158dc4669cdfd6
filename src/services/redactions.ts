import type { MediaPath, Step } from '@/core/guide/model';
import type { Annotation } from '@/core/markup/annotation';
import { isCover, withCopies } from '@/core/markup/covers';
import { newId } from '@/lib/ids';
import { replaceAnnotations, selectAnnotations } from './db/annotations';
import type { Db } from './db/database';
import { replaceDraft, selectDraft } from './db/markupDrafts';
import { markStepsChanged } from './db/steps';
import { selectStepsShowing, spanOf, type TakeStep } from './db/takeSteps';

/**
 * What is covered on a take's frames and clips from `fromMs` to `toMs`, both included, for a step
 * that is cut from that stretch.
 */
export async function inheritedRedactions(
    db: Db,
    recordingId: string | null,
    fromMs: number,
    toMs: number,
): Promise<Annotation[]> {
    const covers: Annotation[] = [];
    for (const { id } of await selectStepsShowing(db, { recordingId, fromMs, toMs })) {
        covers.push(...(await selectAnnotations(db, id)).filter(isCover));
    }
    return withCopies([], covers, newId);
}

/**
 * Adds copies to a step, and to its draft, which would otherwise take them away again when it is
 * restored. Returns whether the step changed.
 */
export async function addToStep(
    db: Db,
    stepId: string,
    added: readonly Annotation[],
): Promise<boolean> {
    const draft = await selectDraft(db, stepId);
    if (draft) {
        await replaceDraft(db, stepId, {
            ...draft,
            annotations: withCopies(draft.annotations, added, newId),
        });
    }
    const before = await selectAnnotations(db, stepId);
    const after = withCopies(before, added, newId);
    if (after.length === before.length) return false;
    await replaceAnnotations(db, stepId, after);
    return true;
}

export interface Carried {
    /** The steps that gained a cover. */
    readonly covered: readonly TakeStep[];
    readonly outdated: readonly MediaPath[];
}

/** Covers the same places in the guide's other steps that show the same moment of the take. */
export async function carryCovers(
    db: Db,
    step: Step,
    covers: readonly Annotation[],
): Promise<Carried> {
    if (covers.length === 0) return { covered: [], outdated: [] };
    const covered: TakeStep[] = [];
    for (const other of await selectStepsShowing(db, spanOf(step))) {
        if (other.id === step.id || other.guideId !== step.guideId) continue;
        if (await addToStep(db, other.id, covers)) covered.push(other);
    }
    const ids = covered.map(({ id }) => id);
    return { covered, outdated: ids.length > 0 ? await markStepsChanged(db, ids) : [] };
}
