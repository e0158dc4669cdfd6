import type { ExportJob } from '@/core/export/job';
import type { MarkedStep, MediaPath } from '@/core/guide/model';
import { explain, Problem } from '@/core/problem';
import { files } from '@/lib/files';
import type { ExportProgress } from '@/stores/exportActivity';
import type { Db } from '../db/database';
import { selectJobSteps } from '../db/exportJobs';
import { selectMarkedSteps } from '../markup';
import { MediaUnavailable } from '../painting';

/** One go at a job. It is aborted on cancelling, on signing out and when its steps change. */
export interface Run {
    readonly job: ExportJob;
    readonly steps: readonly MarkedStep[];
    readonly revisions: string;
    /** Where the finished file goes. */
    readonly target: MediaPath;
    readonly signal: AbortSignal;
    /** Throws Cancelled unless the job still stands and shows nothing that has been hidden since. */
    checkCurrent(): Promise<void>;
    report(stage: ExportProgress['stage'], fraction: number): void;
}

/**
 * The steps, order and captions are those of the moment of asking. Pictures, markup and trims are
 * always today's, so a job cannot send what has been hidden since.
 */
export async function stepsOfJob(db: Db, job: ExportJob): Promise<MarkedStep[]> {
    const steps = new Map(
        (await selectMarkedSteps(db, job.guideId)).map((step) => [step.id, step]),
    );
    return (await selectJobSteps(db, job.id)).map(({ stepId, caption }) => ({
        ...steps.get(stepId)!,
        caption: job.options.includeCaptions ? caption : '',
    }));
}

/** Says which step a failure belongs to, by its present place in the guide. */
export function blame(step: MarkedStep, error: unknown): Problem {
    return new Problem(`Step ${step.order + 1}: ${explain(error)}`);
}

/** Fails before any work is done or anything is sent. */
export async function checkMediaPresent({ job, steps }: Run): Promise<void> {
    if (steps.length === 0) throw new Problem('Every step of this export has been deleted since.');
    for (const step of steps) {
        const path =
            job.format === 'video' && step.type === 'video' ? step.videoUri : step.imageUri;
        if (!(await files.size(path))) throw blame(step, new MediaUnavailable());
    }
}
