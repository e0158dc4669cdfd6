import type { ExportJob, ExportOptions } from '@/core/export/job';
import type { ExportFormat } from '@/core/guide/limits';
import type { Step } from '@/core/guide/model';
import type { Db } from './database';
import { IN_LIST, insertRows, selectColumn, updateRow } from './rows';

type JobRow = Omit<ExportJob, 'options'> & { readonly options: string };
type JobChanges = Partial<Pick<ExportJob, 'status' | 'fileUri' | 'fileBytes' | 'error'>>;

const SELECT_JOBS = `SELECT id, guideId, title, format, options, status, fileUri, fileBytes, error, createdAt
                     FROM export_jobs`;

async function selectWhere(db: Db, clause: string, value: string): Promise<ExportJob[]> {
    const rows = await db.getAllAsync<JobRow>(`${SELECT_JOBS} WHERE ${clause}`, value);
    return rows.map((row) => ({ ...row, options: JSON.parse(row.options) as ExportOptions }));
}

export async function selectJob(db: Db, id: string): Promise<ExportJob | undefined> {
    return (await selectWhere(db, 'id = ?', id))[0];
}

/** Newest first. */
export function selectJobsOfGuide(db: Db, guideId: string): Promise<ExportJob[]> {
    return selectWhere(db, 'guideId = ? ORDER BY createdAt DESC, rowid DESC', guideId);
}

/** A job left rendering was interrupted, and keeps its place. */
export async function selectNextJob(
    db: Db,
    formats: readonly ExportFormat[],
): Promise<ExportJob | undefined> {
    const clause = `status IN ('queued', 'rendering') AND format ${IN_LIST}
                    ORDER BY status = 'queued', createdAt, rowid LIMIT 1`;
    return (await selectWhere(db, clause, JSON.stringify(formats)))[0];
}

export async function insertJob(db: Db, job: ExportJob, steps: readonly Step[]): Promise<void> {
    await insertRows(db, 'export_jobs', [{ ...job, options: JSON.stringify(job.options) }]);
    await insertRows(
        db,
        'export_steps',
        steps.map(({ id, order, caption }) => ({
            jobId: job.id,
            stepId: id,
            position: order,
            caption,
        })),
    );
}

export function updateJob(db: Db, id: string, changes: JobChanges): Promise<void> {
    return updateRow(db, 'export_jobs', id, changes);
}

export async function deleteJob(db: Db, id: string): Promise<void> {
    await db.runAsync('DELETE FROM export_jobs WHERE id = ?', id);
}

const JOB_STEPS = `FROM export_steps JOIN export_jobs ON export_jobs.id = jobId
                   JOIN steps ON steps.id = stepId AND steps.guideId = export_jobs.guideId
                   WHERE jobId = ? ORDER BY position`;

/** The job's steps that are still in the guide, with the captions that they had. */
export function selectJobSteps(
    db: Db,
    jobId: string,
): Promise<{ stepId: string; caption: string }[]> {
    return db.getAllAsync(`SELECT stepId, export_steps.caption ${JOB_STEPS}`, jobId);
}

/** Changes whenever one of the job's steps is marked up, cropped, trimmed, muted or deleted. */
export async function selectRevisions(db: Db, jobId: string): Promise<string> {
    return (
        await selectColumn(db, `SELECT position || ':' || revision ${JOB_STEPS}`, jobId)
    ).join();
}

export async function deleteJobSteps(db: Db, jobId: string): Promise<void> {
    await db.runAsync('DELETE FROM export_steps WHERE jobId = ?', jobId);
}
