import { randomUUID } from 'node:crypto';
import { API_LIMITS, type ExportRequest, type RemoteExport } from '../../src/core/contract';
import { FRAMES_PER_SECOND, mediaOf, totalFrames } from '../../src/core/export/timeline';
import type { Context } from '../context';
import {
    countUnfinished,
    deleteExport,
    insertExport,
    lockExport,
    selectExport,
    type ExportRow,
} from '../db/exports';
import { attachMedia, deleteMediaOf } from '../db/media';
import { lockUser } from '../db/users';
import { NotFound, Refused, SignedOut } from '../refused';
import { stepName } from '../render/steps';

export function describeJob({ id, status, progress, bytes, error }: ExportRow): RemoteExport {
    const fileUrl = status === 'done' ? `/exports/${id}/file` : null;
    return { id, status, progress, fileUrl, fileBytes: bytes, error };
}

export async function findJob({ db }: Context, userId: string, id: string): Promise<ExportRow> {
    const job = await selectExport(db, userId, 'id', id);
    if (!job) throw new NotFound();
    return job;
}

function checkLength(request: ExportRequest): void {
    if ((totalFrames(request) * 1000) / FRAMES_PER_SECOND <= API_LIMITS.exportMs) return;
    throw new Refused(
        'too-large',
        `A video lasts at most ${API_LIMITS.exportMs / 60_000} minutes.`,
    );
}

export async function submitJob(
    context: Context,
    userId: string,
    request: ExportRequest,
): Promise<ExportRow> {
    checkLength(request);
    const { steps } = request.guide;
    const jobId = await context.db.transaction(async (sql) => {
        if (!(await lockUser(sql, userId))) throw new SignedOut();
        const earlier = await selectExport(sql, userId, 'key', request.key);
        if (earlier) return earlier.id;
        if ((await countUnfinished(sql, userId)) >= API_LIMITS.unfinishedExports) {
            throw new Refused('too-many-attempts', 'Wait for your other exports to finish.');
        }
        const id = randomUUID();
        await insertExport(sql, id, userId, request);
        const attached = await attachMedia(sql, userId, id, steps.flatMap(mediaOf));
        const found = new Set(attached.map((media) => media.id));
        steps.forEach((step, index) => {
            if (mediaOf(step).every((media) => found.has(media))) return;
            throw new Refused('media-missing', `${stepName(step, index)} has not been uploaded.`);
        });
        await context.queue.add(sql, id);
        return id;
    });
    context.queue.wake();
    return findJob(context, userId, jobId);
}

/** Takes its uploads and result with it. A worker that is rendering it stops within a second. */
export async function removeJob({ db, store }: Context, job: ExportRow): Promise<void> {
    const uploads = await db.transaction(async (sql) => {
        // A worker locks the job before its uploads; the same order here rules out a deadlock.
        await lockExport(sql, job.id);
        const rows = await deleteMediaOf(sql, job.id);
        await deleteExport(sql, job.id);
        return rows;
    });
    await store.remove([...uploads, job]);
}
