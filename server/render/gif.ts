import type { ExportFrame, ExportRequest, ExportStep } from '../../src/core/contract';
import { ffmpeg, Unreadable } from './ffmpeg';
import { captioning, fitted } from './filters';
import { picturesInput } from './inputs';
import { forStep, inParallel } from './steps';
import type { Studio } from './studio';

// Each slide has its own 256 colours and no dither, which would fray the edges of letters.
const OWN_PALETTE = [
    'split[slide][sample]',
    '[sample]palettegen=reserve_transparent=0:stats_mode=single[palette]',
    '[slide][palette]paletteuse=dither=none:new=1',
].join(';');

async function paintSlide(
    studio: Studio,
    step: ExportStep,
    frame: ExportFrame,
    output: string,
): Promise<void> {
    if (step.type !== 'image') throw new Error('A GIF holds only image steps.');
    const caption = captioning(studio, step.caption, frame, 'rgb');
    const written = await ffmpeg(studio, [
        '-xerror',
        ...picturesInput(studio, [step.picture]),
        ...caption.input,
        ...['-filter_complex', `[0:v]${fitted(frame, 'rgb')},${caption.filters},${OWN_PALETTE}`],
        ...['-frames:v', 1, '-threads', 1, '-compression_level', 1, output],
    ]);
    if (written !== 1) throw new Unreadable('The picture gave no frame.');
}

export async function renderGif(request: ExportRequest, studio: Studio): Promise<string> {
    const { guide, frame, options } = request;
    const slide = (index: number | '%d') => `${studio.scratch}/${index}.png`;
    await inParallel(
        studio,
        guide.steps.map((step, index) => ({
            weight: 1,
            run: (own) => forStep(step, index, () => paintSlide(own, step, frame, slide(index))),
        })),
    );
    const result = `${studio.scratch}/result.gif`;
    await ffmpeg(studio, [
        ...['-framerate', `1/${options.secondsPerSlide}`, '-start_number', 0, '-i', slide('%d')],
        // The encoder's savings compare palette numbers, which mean other colours on the next slide.
        ...['-gifflags', 0, '-final_delay', options.secondsPerSlide * 100, '-loop', 0, result],
    ]);
    return result;
}
