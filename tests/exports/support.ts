import { readFileSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { files } from '@/lib/files';
import { createCategory } from '@/services/categories';
import { listExports } from '@/services/exports';
import { startExportQueue } from '@/services/exports/queue';
import { createGuide } from '@/services/guides';
import { newMediaPath } from '@/services/mediaPaths';
import { addSteps } from '@/services/steps';
import { generatedFile } from '../support/numberedVideo';

export const onDisk = async (path: string) => fileURLToPath(await files.uri(path));

export async function stored(file: string) {
    const path = newMediaPath(file.split('.').pop());
    await files.write(path, readFileSync(file));
    return path;
}

export async function pictureOf(color: string, width = 360, height = 800) {
    const file = generatedFile(
        'png',
        '-f',
        'lavfi',
        '-i',
        `color=${color}:s=${width}x${height},format=rgb24`,
        '-frames:v',
        1,
    );
    return {
        imageUri: await stored(file),
        width,
        height,
        sourceRecordingId: null,
        frameTimeMs: null,
    };
}

export async function guideWith(newSteps, title = 'Submit expenses') {
    const guide = await createGuide((await createCategory('Onboarding')).id, title);
    return { guide, steps: await addSteps(guide.id, newSteps) };
}

export async function until(look: () => unknown) {
    for (const started = Date.now(); Date.now() - started < 20_000; await sleep(10)) {
        const seen = await look();
        if (seen) return seen;
    }
    throw new Error(`Never came true: ${look}`);
}

export function ended({ id, guideId }) {
    return until(async () =>
        (await listExports(guideId)).find(
            (job) => job.id === id && ['done', 'failed'].includes(job.status),
        ),
    );
}

/** Runs the queue for each test. Restarting it stands for a relaunch. */
export function runQueue() {
    let stop = () => {};
    const queue = {
        stop: () => stop(),
        start() {
            stop();
            stop = startExportQueue();
        },
    };
    afterEach(queue.stop);
    return queue;
}
