import type { Recording, Step } from '@/core/guide/model';
import type { Db } from './database';
import { requireGuide } from './guides';
import { insertRows, selectColumn, updateRow, type Row } from './rows';

export interface StoredRecording extends Recording {
    /** The kind of step that it was made for. */
    readonly kind: Step['type'];
    /** Whether the author wanted its sound. */
    readonly narrated: boolean;
    /** It was interrupted, and the author has not yet acknowledged what became of it. */
    readonly unseen: boolean;
}

type Flag = 'hasAudio' | 'narrated' | 'unseen';
type RecordingRow = Omit<StoredRecording, Flag> & Record<Flag, number>;
type NewRecording = Pick<Recording, 'id' | 'guideId' | 'localUri' | 'status'> &
    Partial<StoredRecording>;

function toRow(values: Partial<StoredRecording>): Row {
    return Object.fromEntries(
        Object.entries(values).map(([column, value]) => [
            column,
            typeof value === 'boolean' ? Number(value) : value,
        ]),
    );
}

async function selectWhere(
    db: Db,
    condition: string,
    ...values: string[]
): Promise<StoredRecording[]> {
    const rows = await db.getAllAsync<RecordingRow>(
        `SELECT * FROM recordings WHERE ${condition} ORDER BY createdAt DESC, rowid DESC`,
        values,
    );
    return rows.map((row) => ({
        ...row,
        hasAudio: Boolean(row.hasAudio),
        narrated: Boolean(row.narrated),
        unseen: Boolean(row.unseen),
    }));
}

export async function selectRecording(db: Db, id: string): Promise<StoredRecording | null> {
    return (await selectWhere(db, 'id = ?', id))[0] ?? null;
}

export function selectReadyRecordings(db: Db, guideId: string): Promise<StoredRecording[]> {
    return selectWhere(db, "guideId = ? AND status = 'ready'", guideId);
}

export function selectUnfinishedRecordings(db: Db): Promise<StoredRecording[]> {
    return selectWhere(db, "status = 'recording'");
}

export function selectUnseenRecordings(db: Db): Promise<StoredRecording[]> {
    return selectWhere(db, 'unseen');
}

export async function countClipsOf(db: Db, recordingId: string): Promise<number> {
    const [count = 0] = await selectColumn<number>(
        db,
        "SELECT count(*) FROM steps WHERE sourceRecordingId = ? AND type = 'video'",
        recordingId,
    );
    return count;
}

export async function insertRecording(db: Db, recording: NewRecording): Promise<void> {
    await requireGuide(db, recording.guideId);
    await insertRows(db, 'recordings', [toRow({ createdAt: Date.now(), ...recording })]);
}

export function updateRecording(
    db: Db,
    id: string,
    changes: Partial<StoredRecording>,
): Promise<void> {
    return updateRow(db, 'recordings', id, toRow(changes));
}

export async function deleteRecordingRow(db: Db, id: string): Promise<void> {
    await db.runAsync('DELETE FROM recordings WHERE id = ?', id);
}
