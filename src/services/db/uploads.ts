import type { ExportStep } from '@/core/contract';
import type { UploadState } from '@/core/guide/model';
import { newId } from '@/lib/ids';
import type { Db } from './database';
import { IN_LIST, selectColumn, updateRow } from './rows';

export interface Attempt {
    readonly renderKey: string;
    /** By step id: those that are already on the server. */
    readonly uploaded: ReadonlyMap<string, ExportStep>;
}

/** Gives up all that a job has on the server, which the queue then deletes there. */
export async function abandonUploads(db: Db, jobId: string): Promise<void> {
    await db.runAsync('UPDATE remote_files SET jobId = NULL WHERE jobId = ?', jobId);
    await db.runAsync('UPDATE export_steps SET uploaded = NULL WHERE jobId = ?', jobId);
    await db.runAsync(
        'UPDATE export_jobs SET revisions = NULL, renderKey = NULL WHERE id = ?',
        jobId,
    );
    await db.runAsync(
        `UPDATE steps SET uploadState = 'local', remoteUrl = NULL
         WHERE id IN (SELECT stepId FROM export_steps WHERE jobId = ?)`,
        jobId,
    );
}

/** Carries on from an interrupted attempt, unless it shows other revisions of the steps. */
export async function resumeAttempt(db: Db, jobId: string, revisions: string): Promise<Attempt> {
    const sql = 'SELECT renderKey FROM export_jobs WHERE id = ? AND revisions = ?';
    let [renderKey] = await selectColumn(db, sql, jobId, revisions);
    if (!renderKey) {
        renderKey = newId();
        await abandonUploads(db, jobId);
        await updateRow(db, 'export_jobs', jobId, { revisions, renderKey });
    }
    const rows = await db.getAllAsync<{ stepId: string; uploaded: string }>(
        'SELECT stepId, uploaded FROM export_steps WHERE jobId = ? AND uploaded IS NOT NULL',
        jobId,
    );
    const uploaded = new Map(
        rows.map((row) => [row.stepId, JSON.parse(row.uploaded) as ExportStep]),
    );
    return { renderKey, uploaded };
}

export function setUploadState(
    db: Db,
    stepId: string,
    uploadState: UploadState,
    remoteUrl: string | null = null,
): Promise<void> {
    return updateRow(db, 'steps', stepId, { uploadState, remoteUrl });
}

export async function keepUploadedStep(
    db: Db,
    jobId: string,
    stepId: string,
    step: ExportStep,
): Promise<void> {
    const sql = 'UPDATE export_steps SET uploaded = ? WHERE jobId = ? AND stepId = ?';
    await db.runAsync(sql, JSON.stringify(step), jobId, stepId);
}

/** The job may have been cancelled while the request was under way. */
export async function noteRemoteFile(db: Db, jobId: string, address: string): Promise<void> {
    await db.runAsync(
        'INSERT OR REPLACE INTO remote_files VALUES (?, (SELECT id FROM export_jobs WHERE id = ?))',
        address,
        jobId,
    );
}

/** The server deletes a render's uploads with it, so its address replaces theirs. */
export async function noteRender(
    db: Db,
    jobId: string,
    address: string,
    uploads: readonly string[],
): Promise<void> {
    await forgetRemoteFiles(db, uploads);
    await noteRemoteFile(db, jobId, address);
}

export function selectAbandonedFiles(db: Db): Promise<string[]> {
    return selectColumn(db, 'SELECT address FROM remote_files WHERE jobId IS NULL');
}

export async function forgetRemoteFiles(db: Db, addresses: readonly string[]): Promise<void> {
    await db.runAsync(
        `DELETE FROM remote_files WHERE address ${IN_LIST}`,
        JSON.stringify(addresses),
    );
}
