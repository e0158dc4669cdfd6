import { newId } from '@/lib/ids';
import type { Db } from './database';
import { IN_LIST, insertRows, selectColumn, type Row } from './rows';

const sourceIds = (steps: readonly Row[]): string =>
    JSON.stringify(steps.map((step) => step.sourceRecordingId ?? null));

/** Step rows that were kept outside the database may name a recording deleted meanwhile. */
export async function unlinkLostRecordings(db: Db, steps: readonly Row[]): Promise<Row[]> {
    const sql = `SELECT id FROM recordings WHERE id ${IN_LIST}`;
    const kept = new Set(await selectColumn<Row[string]>(db, sql, sourceIds(steps)));
    return steps.map((step) =>
        step.sourceRecordingId && !kept.has(step.sourceRecordingId)
            ? { ...step, sourceRecordingId: null }
            : step,
    );
}

const readyRecordings = (db: Db, guideId: string): Promise<Row[]> =>
    db.getAllAsync("SELECT * FROM recordings WHERE guideId = ? AND status = 'ready'", guideId);

/**
 * Gives a guide rows of its own for these recordings, over the same files, so that its steps can
 * still be trimmed and reframed when the guide they came from is gone. Maps old ids to new.
 */
async function shareRecordings(
    db: Db,
    recordings: readonly Row[],
    guideId: string,
): Promise<Map<Row[string] | undefined, Row[string] | undefined>> {
    const own = await readyRecordings(db, guideId);
    const added = recordings
        .filter(({ localUri }) => !own.some((recording) => recording.localUri === localUri))
        .map((recording): Row => ({ ...recording, id: newId(), guideId, unseen: 0 }));
    await insertRows(db, 'recordings', added);
    const idByFile = new Map([...own, ...added].map(({ localUri, id }) => [localUri, id]));
    return new Map(recordings.map(({ id, localUri }) => [id, idByFile.get(localUri)]));
}

export async function shareAllRecordings(db: Db, fromId: string, toId: string): Promise<void> {
    await shareRecordings(db, await readyRecordings(db, fromId), toId);
}

export function selectSources(db: Db, steps: readonly Row[]): Promise<Row[]> {
    return db.getAllAsync(`SELECT * FROM recordings WHERE id ${IN_LIST}`, sourceIds(steps));
}

/** The same step rows as members of a guide, which gains those of `recordings` that it lacks. */
export async function rehomeSteps(
    db: Db,
    steps: readonly Row[],
    recordings: readonly Row[],
    guideId: string,
): Promise<Row[]> {
    const ownId = await shareRecordings(db, recordings, guideId);
    return unlinkLostRecordings(
        db,
        steps.map(({ sourceRecordingId = null, ...step }) => ({
            ...step,
            guideId,
            sourceRecordingId: ownId.get(sourceRecordingId) ?? sourceRecordingId,
        })),
    );
}
