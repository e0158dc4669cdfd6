import type { UnitBox } from '@/core/geometry';
import type { MarkedStep, MediaPath, Step } from '@/core/guide/model';
import type { Annotation } from '@/core/markup/annotation';
import { isCover, newCovers, withCopies } from '@/core/markup/covers';
import { checkedAnnotation, checkedBox, type Markup, type Replacement } from '@/core/markup/markup';
import { newId } from '@/lib/ids';
import { replaceAnnotations, selectAnnotations, selectGuideAnnotations } from './db/annotations';
import { read, write, type Db } from './db/database';
import { deleteDraft, replaceDraft, selectDraft } from './db/markupDrafts';
import { changeStep, requireStep, selectStep, selectSteps } from './db/steps';
import { releaseMedia } from './media';
import { addToStep, carryCovers, inheritedRedactions } from './redactions';

export function getMarkedStep(id: string): Promise<MarkedStep | null> {
    return read(async (db) => {
        const step = await selectStep(db, id);
        return step && { ...step, annotations: await selectAnnotations(db, id) };
    });
}

export async function selectMarkedSteps(db: Db, guideId: string): Promise<MarkedStep[]> {
    const byStep = await selectGuideAnnotations(db, guideId);
    const steps = await selectSteps(db, guideId);
    return steps.map((step) => ({ ...step, annotations: byStep.get(step.id) ?? [] }));
}

export function listMarkedSteps(guideId: string): Promise<MarkedStep[]> {
    return read((db) => selectMarkedSteps(db, guideId));
}

/** One transaction, after which the files that it put in `outdated` are let go. */
async function writeAndRelease<Result>(
    work: (db: Db, outdated: MediaPath[]) => Promise<Result>,
): Promise<Result> {
    const outdated: MediaPath[] = [];
    const result = await write((db) => work(db, outdated));
    await releaseMedia(outdated);
    return result;
}

/** What other steps already cover on the part of a take that a replacement shows. */
function coversOn(
    db: Db,
    { sourceRecordingId, frameTimeMs, clip }: Replacement,
): Promise<Annotation[]> {
    const fromMs = frameTimeMs ?? 0;
    return inheritedRedactions(db, sourceRecordingId, fromMs, clip?.trimEndMs ?? fromMs);
}

/** How many of the guide's other steps show the same moment, and so gained a redaction. */
export interface AlsoCovered {
    readonly clips: number;
    readonly frames: number;
}

export function saveMarkup(stepId: string, markup: Markup): Promise<AlsoCovered> {
    return writeAndRelease(async (db, outdated) => {
        const { picture, caption } = markup;
        const annotations = markup.annotations.map(checkedAnnotation);
        const crop = markup.crop && checkedBox(markup.crop);
        await requireStep(db, stepId);
        const before = picture ? await coversOn(db, picture) : await selectAnnotations(db, stepId);
        await replaceAnnotations(db, stepId, annotations);
        outdated.push(
            ...(await changeStep(db, stepId, { picture, clip: picture?.clip, crop, caption })),
            ...(await deleteDraft(db, stepId)),
        );
        const step = await requireStep(db, stepId);
        const carried = await carryCovers(db, step, newCovers(annotations, before));
        outdated.push(...carried.outdated);
        const count = (type: Step['type']): number =>
            carried.covered.filter((other) => other.type === type).length;
        return { clips: count('video'), frames: count('image') };
    });
}

/** Markup that was left unsaved, or null. */
export function getDraft(stepId: string): Promise<Markup | null> {
    return read((db) => selectDraft(db, stepId));
}

export function saveDraft(stepId: string, draft: Markup): Promise<void> {
    return writeAndRelease(async (db, outdated) => {
        outdated.push(...(await replaceDraft(db, stepId, draft)));
    });
}

export function discardDraft(stepId: string): Promise<void> {
    return writeAndRelease(async (db, outdated) => {
        outdated.push(...(await deleteDraft(db, stepId)));
    });
}

/** Holds a new picture or clip in the step's draft, so that its redactions are checked first. */
export function stageReplacement(stepId: string, picture: Replacement): Promise<void> {
    return writeAndRelease(async (db, outdated) => {
        const { crop, caption } = await requireStep(db, stepId);
        const saved = { crop, caption, annotations: await selectAnnotations(db, stepId) };
        const markup = (await selectDraft(db, stepId)) ?? saved;
        const annotations = withCopies(markup.annotations, await coversOn(db, picture), newId);
        outdated.push(...(await replaceDraft(db, stepId, { ...markup, annotations, picture })));
    });
}

export interface Applied {
    readonly annotations?: readonly Annotation[];
    readonly crop?: UnitBox | null;
}

/** Returns how many steps changed. Of annotations, a video step takes only redactions. */
export function applyToFollowingSteps(stepId: string, applied: Applied): Promise<number> {
    return writeAndRelease(async (db, outdated) => {
        const annotations = (applied.annotations ?? []).map(checkedAnnotation);
        const covers = annotations.filter(isCover);
        const crop = applied.crop && checkedBox(applied.crop);
        const { guideId, order } = await requireStep(db, stepId);
        const changed: Step[] = [];
        for (const step of (await selectSteps(db, guideId)).slice(order + 1)) {
            const gained = await addToStep(
                db,
                step.id,
                step.type === 'video' ? covers : annotations,
            );
            const draft = crop !== undefined && (await selectDraft(db, step.id));
            if (draft) await replaceDraft(db, step.id, { ...draft, crop });
            const recropped =
                crop !== undefined && JSON.stringify(crop) !== JSON.stringify(step.crop);
            if (!gained && !recropped) continue;
            outdated.push(
                ...(await changeStep(db, step.id, { crop: recropped ? crop : step.crop })),
            );
            changed.push(step);
        }
        // A clip that comes earlier in the guide may show one of these frames.
        for (const frame of changed.filter(({ type }) => type === 'image')) {
            outdated.push(...(await carryCovers(db, frame, covers)).outdated);
        }
        return changed.length;
    });
}
