import {
    API_LIMITS,
    type ExportRequest,
    type ExportStep,
    type RemoteExport,
} from '@/core/contract';
import { planFrame, type FrameContent } from '@/core/export/movieFrame';
import { mediaOf } from '@/core/export/timeline';
import { Problem } from '@/core/problem';
import { Refused } from '../api';
import { write } from '../db/database';
import { abandonUploads, noteRender, resumeAttempt, type Attempt } from '../db/uploads';
import { contentOf, wrap } from './lettering';
import { mediaHost } from './mediaHost';
import { withRetries } from './retries';
import type { Run } from './run';
import { uploadStep } from './uploads';
import { wait } from './wait';

const POLL_MS = 500;

// Where each stage ends on the progress bar.
const UPLOADED = 0.5;
const RENDERED = 0.92;

function checkLength({ job, steps }: Run): void {
    const lengths = steps.map((step) =>
        step.type === 'video'
            ? step.trimEndMs - step.trimStartMs
            : job.options.secondsPerSlide * 1000,
    );
    if (lengths.reduce((sum, ms) => sum + ms, 0) <= API_LIMITS.exportMs) return;
    throw new Problem(`An export can be at most ${API_LIMITS.exportMs / 60_000} minutes long.`);
}

async function uploadGuide(run: Run, { renderKey, uploaded }: Attempt): Promise<ExportRequest> {
    const format = run.job.format === 'gif' ? 'gif' : 'video';
    const contents: FrameContent[] = [];
    for (const step of run.steps) {
        contents.push(await contentOf(step));
        await wait(0, run.signal);
    }
    const frame = planFrame(wrap, format, contents);
    const steps: ExportStep[] = [];
    for (const [index, step] of run.steps.entries()) {
        const onProgress = (part: number): void =>
            run.report('Uploading', (UPLOADED * (index + part)) / run.steps.length);
        onProgress(0);
        steps.push(uploaded.get(step.id) ?? (await uploadStep(run, step, frame, onProgress)));
    }
    const { secondsPerSlide } = run.job.options;
    return { key: renderKey, format, options: { secondsPerSlide }, frame, guide: { steps } };
}

/** The server knows a repeated key, so after a restart this finds the render already under way. */
async function startRender(run: Run): Promise<RemoteExport> {
    const { job, signal, revisions } = run;
    const attempt = await write((db) => resumeAttempt(db, job.id, revisions));
    const request = await uploadGuide(run, attempt);
    try {
        const render = await withRetries(signal, async () => {
            await run.checkCurrent();
            return mediaHost.startRender(request);
        });
        const uploads = request.guide.steps.flatMap(mediaOf).map((id) => `/media/${id}`);
        await write((db) => noteRender(db, job.id, `/exports/${render.id}`, uploads));
        return render;
    } catch (error) {
        const expired = error instanceof Refused && error.code === 'media-missing';
        if (!expired || attempt.uploaded.size === 0) throw error;
        await write((db) => abandonUploads(db, job.id));
        return startRender(run);
    }
}

export async function renderMovie(run: Run): Promise<void> {
    const { signal, report } = run;
    checkLength(run);
    let render = await startRender(run);
    while (render.status !== 'done') {
        if (render.status === 'failed')
            throw new Problem(render.error ?? 'The server could not render this export.');
        report('Rendering', UPLOADED + (RENDERED - UPLOADED) * render.progress);
        await wait(POLL_MS, signal);
        render = await withRetries(signal, () => mediaHost.readRender(render.id, signal));
    }
    const onProgress = (part: number): void =>
        report('Downloading', RENDERED + (1 - RENDERED) * part);
    await withRetries(signal, () => mediaHost.download(render, run.target, { signal, onProgress }));
}
