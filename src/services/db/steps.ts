import type { UnitBox } from '@/core/geometry';
import type { Clip, MediaPath, NewStep, Picture, Step, VideoStep } from '@/core/guide/model';
import { withInserted } from '@/core/guide/order';
import { checkedCaption } from '@/core/guide/titles';
import { Problem } from '@/core/problem';
import { newId } from '@/lib/ids';
import { replaceAnnotations } from './annotations';
import type { Db } from './database';
import { IN_LIST, insertRows, selectColumn, updateRow, type Row } from './rows';
import { unlinkLostRecordings } from './stepSources';
import { checkStepLimit, orderSteps, selectStepIds } from './stepOrder';
import { indexStepWords } from './stepWords';

export interface StepChanges {
    readonly picture?: Picture;
    readonly clip?: Clip;
    readonly crop?: UnitBox | null;
    readonly caption?: string;
}

interface StepRow extends Omit<VideoStep, 'type' | 'crop' | 'muted'> {
    readonly type: Step['type'];
    readonly crop: string | null;
    readonly muted: number;
}

function toStep({ videoUri, trimStartMs, trimEndMs, muted, ...row }: StepRow): Step {
    const crop = row.crop === null ? null : (JSON.parse(row.crop) as UnitBox);
    if (row.type === 'image') return { ...row, type: 'image', crop };
    return { ...row, type: 'video', crop, videoUri, trimStartMs, trimEndMs, muted: muted === 1 };
}

function toColumns({ picture, clip, crop, caption }: StepChanges): Row {
    return {
        ...(picture && {
            imageUri: picture.imageUri,
            width: picture.width,
            height: picture.height,
            sourceRecordingId: picture.sourceRecordingId,
            frameTimeMs: picture.frameTimeMs,
        }),
        ...(clip && {
            type: 'video',
            videoUri: clip.videoUri,
            trimStartMs: clip.trimStartMs,
            trimEndMs: clip.trimEndMs,
            muted: Number(clip.muted),
        }),
        ...(crop !== undefined && { crop: crop && JSON.stringify(crop) }),
        ...(caption !== undefined && { caption: checkedCaption(caption) }),
    };
}

const BLANK_STEP: Row = {
    order: 0,
    type: 'image',
    caption: '',
    crop: null,
    videoUri: null,
    trimStartMs: null,
    trimEndMs: null,
    muted: 0,
};

export async function selectStep(db: Db, id: string): Promise<Step | null> {
    const row = await db.getFirstAsync<StepRow>('SELECT * FROM steps WHERE id = ?', id);
    return row && toStep(row);
}

export async function requireStep(db: Db, id: string): Promise<Step> {
    const step = await selectStep(db, id);
    if (!step) throw new Problem('That step has been deleted.');
    return step;
}

export async function selectSteps(db: Db, guideId: string): Promise<Step[]> {
    const sql = 'SELECT * FROM steps WHERE guideId = ? ORDER BY "order"';
    return (await db.getAllAsync<StepRow>(sql, guideId)).map(toStep);
}

/** What a card in the editor shows. */
export type StepOutline = Step & { readonly tooltipCount: number };

export async function selectStepOutlines(db: Db, guideId: string): Promise<StepOutline[]> {
    const rows = await db.getAllAsync<StepRow & { tooltipCount: number }>(
        `SELECT *, (SELECT count(*) FROM annotations WHERE stepId = steps.id AND kind = 'tooltip')
                   AS tooltipCount
         FROM steps WHERE guideId = ? ORDER BY "order"`,
        guideId,
    );
    return rows.map((row) => ({ ...toStep(row), tooltipCount: row.tooltipCount }));
}

/** Adds steps before the one at index `at`, or at the end. */
export async function insertSteps(
    db: Db,
    guideId: string,
    steps: readonly NewStep[],
    at?: number,
): Promise<Step[]> {
    await checkStepLimit(db, guideId, steps.length);
    const before = await selectStepIds(db, guideId);
    const added = steps.map((step) => ({ id: newId(), step }));
    const ids = added.map(({ id }) => id);
    await insertRows(
        db,
        'steps',
        added.map(({ id, step }) => ({ id, guideId, ...BLANK_STEP, ...toColumns(step) })),
    );
    for (const { id, step } of added) {
        if (step.annotations?.length) await replaceAnnotations(db, id, step.annotations);
    }
    await indexStepWords(db, ids);
    await orderSteps(db, guideId, withInserted(before, ids, at));
    return (await selectSteps(db, guideId)).filter((step) => ids.includes(step.id));
}

async function noteEdit(db: Db, ids: readonly string[]): Promise<void> {
    await indexStepWords(db, ids);
    await db.runAsync(
        `UPDATE guides SET updatedAt = ? WHERE id IN (SELECT guideId FROM steps WHERE id ${IN_LIST})`,
        Date.now(),
        JSON.stringify(ids),
    );
}

/**
 * Call this after changing how steps look, as it also reads their markup for search. It returns
 * their outdated thumbnails, for `releaseMedia` once the transaction is over.
 */
export async function markStepsChanged(db: Db, ids: readonly string[]): Promise<MediaPath[]> {
    const list = JSON.stringify(ids);
    const thumbnails = await selectColumn(
        db,
        `SELECT thumbnailUri FROM steps WHERE id ${IN_LIST} AND thumbnailUri IS NOT NULL`,
        list,
    );
    await db.runAsync(
        `UPDATE steps SET revision = revision + 1, thumbnailUri = NULL WHERE id ${IN_LIST}`,
        list,
    );
    await noteEdit(db, ids);
    return thumbnails;
}

/** Returns the files that the step may have stopped naming, for `releaseMedia`. */
export async function changeStep(db: Db, id: string, changes: StepChanges): Promise<MediaPath[]> {
    const before = await requireStep(db, id);
    const columns = toColumns(changes);
    if (Object.keys(columns).length === 0) return [];
    const [linked = columns] = await unlinkLostRecordings(db, [columns]);
    await updateRow(db, 'steps', id, linked);
    if (!changes.picture && !changes.clip && changes.crop === undefined) {
        await noteEdit(db, [id]);
        return [];
    }
    const thumbnails = await markStepsChanged(db, [id]);
    return [before.imageUri, ...(before.type === 'video' ? [before.videoUri] : []), ...thumbnails];
}
