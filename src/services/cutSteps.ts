import type { UnitBox } from '@/core/geometry';
import type { NewStep, Step } from '@/core/guide/model';
import { inTimeOrder, isClip, type Picks, type TakePick } from '@/core/guide/picks';
import type { Annotation } from '@/core/markup/annotation';
import { withCopies } from '@/core/markup/covers';
import { FIRST_STROKE_WIDTH } from '@/core/markup/sizes';
import { Problem } from '@/core/problem';
import type { WorkOptions } from '@/core/work';
import { newId } from '@/lib/ids';
import { usePreferences } from '@/stores/preferences';
import { withCuts, type Cut } from './cuts';
import type { Cutting } from './cutting';
import { selectAnnotations } from './db/annotations';
import { read, write, type Db } from './db/database';
import { deletePicks } from './db/picks';
import { checkStepLimit } from './db/stepOrder';
import { changeStep, insertSteps, requireStep, selectSteps, type StepChanges } from './db/steps';
import { stageReplacement } from './markup';
import { releaseMedia } from './media';
import { addToStep, inheritedRedactions } from './redactions';

function highlightsOn(tapArea: UnitBox | null): Annotation[] {
    const { highlightTaps, markupColor: color } = usePreferences.getState();
    if (!tapArea || !highlightTaps) return [];
    const look = { color, strokeWidth: FIRST_STROKE_WIDTH, filled: false };
    return [{ ...tapArea, ...look, kind: 'rect', id: newId(), order: 0 }];
}

function contentOf({ take }: Cutting, { pick, picture }: Cut): NewStep & StepChanges {
    if (!isClip(pick)) return { picture };
    const { startMs: trimStartMs, endMs: trimEndMs, caption } = pick;
    const muted = pick.muted || !take.hasAudio;
    return { picture, caption, clip: { videoUri: take.localUri, trimStartMs, trimEndMs, muted } };
}

const coversFor = (db: Db, { picture, shownFromMs, shownToMs }: Cut): Promise<Annotation[]> =>
    inheritedRedactions(db, picture.sourceRecordingId, shownFromMs, shownToMs);

/** The step's crop, if it is a clip that shows any of the cut's frames. */
function cropOver(step: Step | undefined, { take }: Cutting, cut: Cut): UnitBox | null {
    if (step?.type !== 'video' || step.videoUri !== take.localUri) return null;
    const overlaps = cut.shownFromMs < step.trimEndMs && cut.shownToMs >= step.trimStartMs;
    return overlaps ? step.crop : null;
}

/** Steps cut from a video step hide all that it hides. */
async function newSteps(
    db: Db,
    cutting: Cutting,
    cuts: readonly Cut[],
    parent?: Step,
): Promise<NewStep[]> {
    const parents = parent ? await selectAnnotations(db, parent.id) : [];
    const steps: NewStep[] = [];
    for (const cut of cuts) {
        const highlights = isClip(cut.pick) ? [] : highlightsOn(cut.pick.tapArea);
        const annotations = [...parents, ...(await coversFor(db, cut)), ...highlights];
        steps.push({
            ...contentOf(cutting, cut),
            crop: parent?.crop ?? null,
            annotations: withCopies([], annotations, newId),
        });
    }
    return steps;
}

/**
 * Makes a step of every pick, in time order, before the step at index `at`. It is all or none.
 * Picks that go right below a clip and show its frames are cut from it, so they keep its crop.
 */
export async function addPicks(
    cutting: Cutting,
    picks: Picks,
    { at, ...options }: WorkOptions & { at?: number } = {},
): Promise<Step[]> {
    const ordered = inTimeOrder(picks);
    await read((db) => checkStepLimit(db, cutting.guideId, ordered.length));
    return withCuts(cutting, ordered, options, (cuts) =>
        write(async (db) => {
            await deletePicks(db, cutting);
            const above = at ? (await selectSteps(db, cutting.guideId))[at - 1] : undefined;
            const steps = (await newSteps(db, cutting, cuts)).map((step, place) => ({
                ...step,
                crop: cropOver(above, cutting, cuts[place] as Cut),
            }));
            return insertSteps(db, cutting.guideId, steps, at);
        }),
    );
}

function widens(pick: TakePick, step: Step): boolean {
    if (!isClip(pick) || step.type !== 'video') return true;
    return pick.startMs < step.trimStartMs || pick.endMs > step.trimEndMs;
}

/** Gives a video step the earliest of the clips. The other picks become steps around it. */
export async function retrimStep(
    cutting: Cutting,
    stepId: string,
    picks: Picks,
    options: WorkOptions = {},
): Promise<void> {
    const { guideId } = cutting;
    const ordered = inTimeOrder(picks);
    const place = ordered.findIndex(isClip);
    if (place === -1) throw new Problem('A video step needs a clip.');
    await read((db) => checkStepLimit(db, guideId, ordered.length - 1));
    const outdated = await withCuts(cutting, ordered, options, (cuts) =>
        write(async (db) => {
            const step = await requireStep(db, stepId);
            const own = cuts[place] as Cut;
            const covers = widens(own.pick, step) ? await coversFor(db, own) : [];
            const before = await newSteps(db, cutting, cuts.slice(0, place), step);
            const after = await newSteps(db, cutting, cuts.slice(place + 1), step);
            await insertSteps(db, guideId, after, step.order + 1);
            await insertSteps(db, guideId, before, step.order);
            await deletePicks(db, cutting);
            await addToStep(db, stepId, covers);
            return changeStep(db, stepId, contentOf(cutting, own));
        }),
    );
    await releaseMedia(outdated);
}

/**
 * Gives a step a new frame or clip. What was drawn on the old one may now be misplaced, so the
 * change waits as a draft until Annotate saves it. Only a clip with nothing hidden is changed at
 * once. Resolves to whether the change waits.
 */
export function replaceWithPick(
    cutting: Cutting,
    stepId: string,
    pick: TakePick,
    options: WorkOptions = {},
): Promise<boolean> {
    return withCuts(cutting, [pick], options, async (cuts) => {
        const cut = cuts[0] as Cut;
        const { picture, clip, caption } = contentOf(cutting, cut);
        const { waits, outdated } = await write(async (db) => {
            const { crop } = await requireStep(db, stepId);
            const markup = [
                ...(await selectAnnotations(db, stepId)),
                ...(await coversFor(db, cut)),
            ];
            const waits = !clip || crop !== null || markup.length > 0;
            const changes = waits ? { caption } : { picture, clip, caption };
            await deletePicks(db, cutting);
            return { waits, outdated: await changeStep(db, stepId, changes) };
        });
        if (waits) await stageReplacement(stepId, { ...picture, clip });
        await releaseMedia(outdated);
        return waits;
    });
}
