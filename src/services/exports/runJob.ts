import { FORMATS, type ExportJob } from '@/core/export/job';
import type { ExportFormat } from '@/core/guide/limits';
import { explain } from '@/core/problem';
import { Cancelled, stopIfCancelled } from '@/core/work';
import { files } from '@/lib/files';
import { showExportProgress } from '@/stores/exportActivity';
import { onWrite, read, write, type Db } from '../db/database';
import { deleteJobSteps, selectJob, selectRevisions, updateJob } from '../db/exportJobs';
import { abandonUploads } from '../db/uploads';
import { holdMedia } from '../media';
import { newMediaPath } from '../mediaPaths';
import { buildDeck, buildPdf } from './documents';
import { renderMovie } from './movies';
import { Offline } from './retries';
import { checkMediaPresent, stepsOfJob, type Run } from './run';
import { UploadFailed } from './uploads';

const BUILDERS: Record<ExportFormat, (run: Run) => Promise<void>> = {
    pdf: buildPdf,
    ppt: buildDeck,
    gif: renderMovie,
    video: renderMovie,
};

async function releaseUploads(db: Db, { id, format }: ExportJob): Promise<void> {
    if (FORMATS[format].isMovie) await abandonUploads(db, id);
}

/** A job is done only once its file is on the device. */
async function finish({ job, target, revisions }: Run): Promise<ExportJob | undefined> {
    const fileBytes = await files.size(target);
    return write(async (db) => {
        if ((await selectRevisions(db, job.id)) !== revisions) throw new Cancelled();
        await updateJob(db, job.id, { status: 'done', fileUri: target, fileBytes });
        await releaseUploads(db, job);
        await deleteJobSteps(db, job.id);
        return selectJob(db, job.id);
    });
}

function fail(job: ExportJob, error: unknown): Promise<ExportJob | undefined> {
    return write(async (db) => {
        await updateJob(db, job.id, { status: 'failed', error: explain(error) });
        if (!(error instanceof UploadFailed)) await releaseUploads(db, job);
        return selectJob(db, job.id);
    });
}

/** Resolves to the job once it is done or has failed, or to nothing if it must be taken up again. */
export async function runJob(job: ExportJob, queue: AbortSignal): Promise<ExportJob | undefined> {
    stopIfCancelled(queue);
    const target = newMediaPath(FORMATS[job.format].extension);
    const { steps, revisions } = await write(async (db) => {
        await updateJob(db, job.id, { status: 'rendering' });
        return { steps: await stepsOfJob(db, job), revisions: await selectRevisions(db, job.id) };
    });

    const running = new AbortController();
    const { signal } = running;
    const abort = (): void => running.abort();
    async function checkCurrent(): Promise<void> {
        if (queue.aborted || (await read((db) => selectRevisions(db, job.id))) !== revisions)
            abort();
        stopIfCancelled(signal);
    }
    const report: Run['report'] = (stage, fraction) => {
        if (!signal.aborted) showExportProgress(job.id, { stage, fraction });
    };
    const run: Run = { job, steps, revisions, target, signal, checkCurrent, report };

    queue.addEventListener('abort', abort);
    const unwatch = onWrite(() => void checkCurrent().catch(abort));
    const letGo = holdMedia([target]);
    try {
        await checkMediaPresent(run);
        await BUILDERS[job.format](run);
        stopIfCancelled(queue);
        unwatch();
        return await finish(run);
    } catch (error) {
        // A step that was replaced meanwhile takes its file with it, which is no failure.
        await checkCurrent().catch(abort);
        if (signal.aborted || error instanceof Offline) return undefined;
        unwatch();
        return await fail(job, error);
    } finally {
        unwatch();
        queue.removeEventListener('abort', abort);
        abort();
        showExportProgress(job.id, undefined);
        await letGo();
    }
}
