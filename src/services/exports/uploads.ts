import { API_LIMITS, type ExportFrame, type ExportStep, type Uploaded } from '@/core/contract';
import { mediaOf } from '@/core/export/timeline';
import type { MarkedStep, MediaPath } from '@/core/guide/model';
import { explain, Problem } from '@/core/problem';
import { sizeText } from '@/core/text';
import { Cancelled } from '@/core/work';
import { files } from '@/lib/files';
import { write } from '../db/database';
import { keepUploadedStep, noteRemoteFile, setUploadState } from '../db/uploads';
import { newScratchPath } from '../mediaPaths';
import { mediaHost } from './mediaHost';
import { Offline, withRetries } from './retries';
import { blame, type Run } from './run';
import { prepareStep, withMediaReplaced } from './stepMedia';

/** A retry keeps the steps that went up before this one. */
export class UploadFailed extends Problem {}

type Progress = (fraction: number) => void;

async function uploadFile(run: Run, path: MediaPath, onProgress: Progress): Promise<Uploaded> {
    if (((await files.size(path)) ?? 0) > API_LIMITS.uploadBytes) {
        throw new Problem(
            `The clip is larger than ${sizeText(API_LIMITS.uploadBytes)}. Shorten it.`,
        );
    }
    const uploaded = await withRetries(run.signal, async () => {
        await run.checkCurrent();
        return mediaHost.upload(path, { signal: run.signal, onProgress });
    });
    await write((db) => noteRemoteFile(db, run.job.id, uploaded.remoteUrl));
    return uploaded;
}

async function uploadFiles(
    run: Run,
    step: MarkedStep,
    prepared: ExportStep,
    onProgress: Progress,
): Promise<ExportStep> {
    const paths = mediaOf(prepared);
    const uploads = new Map<MediaPath, Uploaded>();
    await write((db) => setUploadState(db, step.id, 'uploading'));
    try {
        for (const [index, path] of paths.entries()) {
            uploads.set(
                path,
                await uploadFile(run, path, (part) => onProgress((index + part) / paths.length)),
            );
        }
    } catch (error) {
        const interrupted = error instanceof Offline || error instanceof Cancelled;
        await write((db) => setUploadState(db, step.id, interrupted ? 'local' : 'failed'));
        if (interrupted) throw error;
        throw new UploadFailed(`Step ${step.order + 1} could not be uploaded. ${explain(error)}`);
    }
    const uploaded = withMediaReplaced(prepared, (path) => uploads.get(path)!.id);
    const main = prepared.type === 'video' ? prepared.video?.media : undefined;
    await write(async (db) => {
        if (run.signal.aborted) return setUploadState(db, step.id, 'local');
        await keepUploadedStep(db, run.job.id, step.id, uploaded);
        await setUploadState(db, step.id, 'uploaded', uploads.get(main ?? paths[0]!)!.remoteUrl);
    });
    return uploaded;
}

/** Paints or cuts a step and sends it. The files made for that are gone afterwards. */
export async function uploadStep(
    run: Run,
    step: MarkedStep,
    frame: ExportFrame,
    onProgress: Progress,
): Promise<ExportStep> {
    const scratch: MediaPath[] = [];
    try {
        const prepared = await prepareStep(step, {
            frame,
            stillFormat: run.job.format === 'gif' ? 'png' : 'jpeg',
            signal: run.signal,
            onProgress: (part) => onProgress(part / 2),
            newPath(extension) {
                scratch.push(newScratchPath(extension));
                return scratch.at(-1)!;
            },
        }).catch((error: unknown) => {
            throw blame(step, error);
        });
        return await uploadFiles(run, step, prepared, (part) => onProgress((1 + part) / 2));
    } finally {
        await Promise.allSettled(scratch.map((path) => files.remove(path)));
    }
}
