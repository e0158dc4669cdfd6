import { setMaxListeners } from 'node:events';
import { availableParallelism } from 'node:os';
import pLimit from 'p-limit';
import type { ExportStep } from '../../src/core/contract';
import { Problem } from '../../src/core/problem';
import { Unreadable } from './ffmpeg';
import { BadUpload } from './inputs';
import type { Studio } from './studio';

export function stepName(step: ExportStep, index: number): string {
    return `Step ${step.number ?? index + 1}`;
}

/** Runs work on a step so that a fault in its uploads names it. */
export async function forStep<T>(
    step: ExportStep,
    index: number,
    work: () => Promise<T>,
): Promise<T> {
    try {
        return await work();
    } catch (error) {
        const failed = `${stepName(step, index)} could not be rendered`;
        if (error instanceof BadUpload) throw new Problem(`${failed}: ${error.message}.`);
        if (!(error instanceof Unreadable)) throw error;
        const upload = step.type === 'image' ? 'picture' : 'clip';
        throw new Problem(
            `${failed}: its ${upload} is damaged, too large or in a format that the server cannot read.`,
            { cause: error.message },
        );
    }
}

export interface Task {
    /** Its rough cost beside the others'. The dearest start first, so that all end together. */
    readonly weight: number;
    run(studio: Studio): Promise<unknown>;
}

/** Runs one task on each core. The first failure stops the rest, and is thrown once they have ended. */
export async function inParallel(studio: Studio, tasks: readonly Task[]): Promise<void> {
    const failure = new AbortController();
    const signal = AbortSignal.any([studio.signal, failure.signal]);
    setMaxListeners(0, signal);
    const inTurn = pLimit(availableParallelism());
    const total = tasks.reduce((sum, { weight }) => sum + weight, 0);
    let done = 0;

    async function perform(task: Task): Promise<void> {
        let reached = 0;
        function onProgress(fraction: number): void {
            done += (fraction - reached) * task.weight;
            reached = fraction;
            // The last of the bar is for joining the parts.
            studio.onProgress((0.95 * done) / total);
        }
        try {
            signal.throwIfAborted();
            await task.run({ ...studio, signal, onProgress });
            onProgress(1);
        } catch (error) {
            failure.abort(error);
        }
    }

    const dearestFirst = tasks.toSorted((a, b) => b.weight - a.weight);
    await Promise.all(dearestFirst.map((task) => inTurn(perform, task)));
    signal.throwIfAborted();
}
