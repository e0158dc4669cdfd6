import {
    fileNameOf,
    FORMATS,
    isUnfinished,
    obstacleTo,
    SECONDS_PER_SLIDE,
    stepsUsedBy,
    type ExportJob,
    type ExportOptions,
} from '@/core/export/job';
import { checkMayExport, type ExportFormat } from '@/core/guide/limits';
import type { Step } from '@/core/guide/model';
import { Problem } from '@/core/problem';
import { files } from '@/lib/files';
import { addToGallery } from '@/lib/gallery';
import { newId } from '@/lib/ids';
import { sharing } from '@/lib/share';
import type { NamedFile } from '@/lib/share/types';
import { currentPlan } from '@/stores/plans';
import { read, write, type Db } from '../db/database';
import {
    deleteJob,
    insertJob,
    selectJob,
    selectJobsOfGuide,
    selectJobSteps,
    updateJob,
} from '../db/exportJobs';
import { requireGuide } from '../db/guides';
import { selectSteps } from '../db/steps';
import { abandonUploads } from '../db/uploads';
import { releaseMedia } from '../media';

export const USUAL_OPTIONS: ExportOptions = {
    secondsPerSlide: SECONDS_PER_SLIDE.usual,
    includeCaptions: true,
};

export function listExports(guideId: string): Promise<ExportJob[]> {
    return read((db) => selectJobsOfGuide(db, guideId));
}

/** A second tap must not make the same file twice. */
async function findWaitingTwin(
    db: Db,
    job: ExportJob,
    steps: readonly Step[],
): Promise<ExportJob | undefined> {
    const outline = ({ title, format, options }: ExportJob, held: unknown): string =>
        JSON.stringify([title, format, options, held]);
    const wanted = outline(
        job,
        steps.map(({ id, caption }) => ({ stepId: id, caption })),
    );
    for (const other of (await selectJobsOfGuide(db, job.guideId)).filter(isUnfinished)) {
        if (outline(other, await selectJobSteps(db, other.id)) === wanted) return other;
    }
    return undefined;
}

/** Adds a job for the guide as it is now. The queue takes it from there. */
export async function queueExport(
    guideId: string,
    format: ExportFormat,
    options = USUAL_OPTIONS,
): Promise<ExportJob> {
    const { least, most } = SECONDS_PER_SLIDE;
    const seconds = options.secondsPerSlide;
    if (!Number.isInteger(seconds) || seconds < least || seconds > most) {
        throw new Problem(`Seconds per slide must be a whole number from ${least} to ${most}.`);
    }
    return write(async (db) => {
        const { title } = await requireGuide(db, guideId);
        const steps = await selectSteps(db, guideId);
        const obstacle = obstacleTo(format, steps);
        if (obstacle) throw new Problem(obstacle);
        checkMayExport(currentPlan(), format);
        const job: ExportJob = {
            id: newId(),
            guideId,
            title,
            format,
            options,
            status: 'queued',
            fileUri: null,
            fileBytes: null,
            error: null,
            createdAt: Date.now(),
        };
        const used = stepsUsedBy(format, steps);
        const twin = await findWaitingTwin(db, job, used);
        if (twin) return twin;
        await insertJob(db, job, used);
        return job;
    });
}

export function retryExport(id: string): Promise<void> {
    return write(async (db) => {
        const job = await selectJob(db, id);
        if (job?.status !== 'failed') return;
        checkMayExport(currentPlan(), job.format);
        await updateJob(db, id, { status: 'queued', error: null });
    });
}

/** Cancels a job that is unfinished, and deletes the file of one that is done. */
export async function removeExport(id: string): Promise<void> {
    const removed = await write(async (db) => {
        const job = await selectJob(db, id);
        if (job && FORMATS[job.format].isMovie) await abandonUploads(db, id);
        await deleteJob(db, id);
        return job;
    });
    if (removed?.fileUri) await releaseMedia([removed.fileUri]);
}

async function fileOf(job: ExportJob): Promise<NamedFile> {
    if (!job.fileUri || (await files.size(job.fileUri)) === null) {
        throw new Problem('This file is no longer on the device. Export the guide again.');
    }
    const { mimeType, uti } = FORMATS[job.format];
    return { path: job.fileUri, name: fileNameOf(job), mimeType, uti };
}

export async function shareExport(job: ExportJob): Promise<void> {
    await sharing.share(await fileOf(job));
}

export function fitsGallery({ format, status }: ExportJob): boolean {
    return addToGallery !== null && status === 'done' && FORMATS[format].isMovie;
}

export async function saveExportToGallery(job: ExportJob): Promise<void> {
    if (await addToGallery?.(await fileOf(job))) return;
    throw new Problem(
        'Allow Guide Creator to add photos in your phone’s Settings, then try again.',
    );
}
