import type { MediaPath } from '@/core/guide/model';
import { withInserted } from '@/core/guide/order';
import { newId } from '@/lib/ids';
import type { Db } from './database';
import { filesInRows } from './media';
import { IN_LIST, insertRows, type Row } from './rows';
import { checkStepLimit, orderSteps, selectStepIds } from './stepOrder';
import { rehomeSteps, selectSources } from './stepSources';
import { indexStepWords } from './stepWords';

/** Whole rows of some steps, in order, with their markup and the recordings they came from. */
export interface StepBundle {
    readonly steps: readonly Row[];
    readonly annotations: readonly Row[];
    readonly drafts: readonly Row[];
    readonly recordings: readonly Row[];
}

const idsOf = ({ steps }: StepBundle): string[] => steps.map(({ id }) => String(id));

export function filesInBundle({ steps, drafts }: StepBundle): MediaPath[] {
    return [...filesInRows('steps', steps), ...filesInRows('markup_drafts', drafts)];
}

/** Those of `ids` that are still in the guide. */
export async function selectBundle(
    db: Db,
    guideId: string,
    ids: readonly string[],
): Promise<StepBundle> {
    const steps = await db.getAllAsync<Row>(
        `SELECT * FROM steps WHERE guideId = ? AND id ${IN_LIST} ORDER BY "order"`,
        guideId,
        JSON.stringify(ids),
    );
    const found = JSON.stringify(steps.map(({ id }) => id));
    const rowsIn = (table: string): Promise<Row[]> =>
        db.getAllAsync(`SELECT * FROM ${table} WHERE stepId ${IN_LIST}`, found);
    return {
        steps,
        annotations: await rowsIn('annotations'),
        drafts: await rowsIn('markup_drafts'),
        recordings: await selectSources(db, steps),
    };
}

async function insertBundle(db: Db, guideId: string, bundle: StepBundle): Promise<void> {
    await insertRows(db, 'steps', await rehomeSteps(db, bundle.steps, bundle.recordings, guideId));
    await insertRows(db, 'annotations', bundle.annotations);
    await insertRows(db, 'markup_drafts', bundle.drafts);
    await indexStepWords(db, idsOf(bundle));
}

export async function removeBundle(db: Db, guideId: string, bundle: StepBundle): Promise<void> {
    await db.runAsync(`DELETE FROM steps WHERE id ${IN_LIST}`, JSON.stringify(idsOf(bundle)));
    await orderSteps(db, guideId, await selectStepIds(db, guideId));
}

/** Puts removed steps back at their places. The guide then held `formerCount` steps. */
export async function restoreBundle(
    db: Db,
    guideId: string,
    bundle: StepBundle,
    formerCount: number,
): Promise<void> {
    await checkStepLimit(db, guideId, bundle.steps.length, formerCount);
    const order = bundle.steps.reduce(
        (ids, step) => withInserted(ids, [String(step.id)], Number(step.order)),
        await selectStepIds(db, guideId),
    );
    // A recording deleted meanwhile comes back only if a clip has kept its file.
    const recordings = bundle.recordings.filter(({ localUri }) =>
        bundle.steps.some(({ videoUri }) => videoUri === localUri),
    );
    await insertBundle(db, guideId, { ...bundle, recordings });
    await orderSteps(db, guideId, order);
}

/** Adds a bundle's steps to a guide, before index `at` or at the end, and returns their ids. */
export async function placeBundle(
    db: Db,
    guideId: string,
    bundle: StepBundle,
    at?: number,
): Promise<string[]> {
    await checkStepLimit(db, guideId, bundle.steps.length);
    const ids = idsOf(bundle);
    const order = withInserted(await selectStepIds(db, guideId), ids, at);
    await insertBundle(db, guideId, bundle);
    await orderSteps(db, guideId, order);
    return ids;
}

/** New steps over the same files. Unsaved markup and uploads stay with the originals. */
export function copyOfBundle({ steps, annotations, recordings }: StepBundle): StepBundle {
    const copyIds = new Map(steps.map(({ id }) => [id, newId()]));
    return {
        steps: steps.map((step) => ({
            ...step,
            id: copyIds.get(step.id) ?? null,
            remoteUrl: null,
            uploadState: 'local',
        })),
        annotations: annotations.map((row) => ({
            ...row,
            stepId: copyIds.get(row.stepId) ?? null,
        })),
        drafts: [],
        recordings,
    };
}
