import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { ExportRequest } from '../../src/core/contract';
import { FRAMES_PER_SECOND, framesOf, totalFrames } from '../../src/core/export/timeline';
import { ffmpeg } from './ffmpeg';
import { encodePart, partsOf, TIMESCALE, weightOf } from './parts';
import { encodeSound } from './sound';
import { forStep, inParallel, type Task } from './steps';
import type { Studio } from './studio';

/** Encodes the parts and the sound side by side, then joins them by copying. */
export async function renderVideo(request: ExportRequest, studio: Studio): Promise<string> {
    const { guide, frame, options } = request;
    const inScratch = (name: string) => `${studio.scratch}/${name}`;
    const sound = inScratch('sound.m4a');
    const tasks: Task[] = [
        { weight: totalFrames(request) / 20, run: (own) => encodeSound(own, request, sound) },
    ];
    const playlist: string[] = [];
    for (const [index, step] of guide.steps.entries()) {
        const parts = await forStep(step, index, async () =>
            partsOf(studio, step, framesOf(step, options)),
        );
        for (const part of parts) {
            const name = `${playlist.length}.mp4`;
            playlist.push(
                `file ${name}\nduration ${(part.frames / FRAMES_PER_SECOND).toFixed(6)}\n`,
            );
            tasks.push({
                weight: weightOf(part),
                run: (own) =>
                    forStep(step, index, () => encodePart(own, step, part, frame, inScratch(name))),
            });
        }
    }
    await inParallel(studio, tasks);

    const [list, result] = [inScratch('parts.txt'), inScratch('result.mp4')];
    await writeFile(join(studio.folder, list), playlist.join(''));
    await ffmpeg(studio, [
        ...['-f', 'concat', '-i', list, '-i', sound, '-map', '0:v', '-map', '1:a', '-c', 'copy'],
        ...[...TIMESCALE, '-movflags', '+faststart', result],
    ]);
    return result;
}
