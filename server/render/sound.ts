import { createWriteStream } from 'node:fs';
import { rm, truncate, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import type { ExportRequest } from '../../src/core/contract';
import { FRAMES_PER_SECOND, framesOf, totalFrames } from '../../src/core/export/timeline';
import { ffmpeg, run } from './ffmpeg';
import { recordingInput } from './inputs';
import { forStep } from './steps';
import type { Studio } from './studio';

const RATE = 48_000;
const SAMPLES_PER_FRAME = RATE / FRAMES_PER_SECOND;
const BYTES_PER_SAMPLE = 4;
const RAW = ['-f', 's16le', '-ar', RATE, '-ac', 2];
/** Three milliseconds: too short to hear, long enough that a cut does not click. */
const FADE = 144;

async function laySound(
    studio: Studio,
    media: string,
    track: string,
    from: number,
    samples: number,
): Promise<void> {
    const filters = [
        'asetpts=PTS-STARTPTS',
        // Fills the gaps that a busy recorder leaves, after which all sound would come early.
        `aresample=${RATE}:async=1:min_hard_comp=0.015:first_pts=0`,
        // Left to itself, ffmpeg makes a mono voice quieter in stereo.
        'pan=stereo|FL<FL+FC|FR<FR+FC',
        `atrim=end_sample=${samples}`,
        `afade=t=in:ns=${FADE}`,
        `afade=t=out:ns=${FADE}:ss=${Math.max(0, samples - FADE)}`,
    ].join(',');
    const args = [...recordingInput(studio, media), '-map', '0:a:0', '-af', filters, ...RAW, '-'];
    await run(studio, 'FFMPEG', args, (output) =>
        pipeline(output, createWriteStream(track, { flags: 'r+', start: from * BYTES_PER_SAMPLE })),
    );
}

/**
 * Writes each clip's sound at its own sample in one silent track, and encodes that once.
 * Joining encoded pieces would add the encoder's padding at every join, and drift.
 */
export async function encodeSound(
    studio: Studio,
    request: ExportRequest,
    output: string,
): Promise<void> {
    const raw = `${studio.scratch}/sound.raw`;
    const track = join(studio.folder, raw);
    await writeFile(track, '');
    await truncate(track, totalFrames(request) * SAMPLES_PER_FRAME * BYTES_PER_SAMPLE);
    let stepEnd = 0;
    for (const [index, step] of request.guide.steps.entries()) {
        const stepStart = stepEnd;
        stepEnd += framesOf(step, request.options) * SAMPLES_PER_FRAME;
        if (step.type === 'image' || !step.sound) continue;
        const { media, atMs } = step.sound;
        const from = stepStart + Math.round((atMs * RATE) / 1000);
        if (from >= stepEnd) continue;
        await forStep(step, index, () => laySound(studio, media, track, from, stepEnd - from));
    }
    await ffmpeg(studio, [
        ...RAW,
        '-i',
        raw,
        '-c:a',
        'aac',
        '-aac_coder',
        'fast',
        '-b:a',
        '128k',
        output,
    ]);
    await rm(track);
}
