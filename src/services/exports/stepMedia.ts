import type { ExportFrame, ExportStep, PlacedMedia } from '@/core/contract';
import { SAME_MOMENT_MS } from '@/core/export/cutPlan';
import { layOutBand } from '@/core/export/movieFrame';
import { letterbox } from '@/core/export/timeline';
import type { MarkedStep, MediaPath, VideoStep } from '@/core/guide/model';
import { isCover } from '@/core/markup/covers';
import { paintSceneInto } from '@/core/paint/painter';
import { cutPicture } from '@/lib/cut';
import { cutSound } from '@/lib/cut/packets';
import type { CutOptions } from '@/lib/cut/types';
import { files } from '@/lib/files';
import { FRAME_EXTENSION, withFrames } from '@/lib/video/frames';
import { layOutStep, loadBackdrop, paintKit } from '../painting';
import { contentOf, drawItems, paintToBytes, wrap } from './lettering';
import { wait } from './wait';

export interface MediaOptions extends CutOptions {
    readonly frame: ExportFrame;
    /** A GIF's text stays crisp only from a lossless picture. */
    readonly stillFormat: 'png' | 'jpeg';
}

async function saved(
    bytes: Uint8Array,
    extension: string,
    options: MediaOptions,
): Promise<MediaPath> {
    const path = options.newPath(extension);
    await files.write(path, bytes);
    await wait(0, options.signal);
    return path;
}

/** Painted at its size in the frame, so the server does not scale it again. */
async function paintStill(step: MarkedStep, options: MediaOptions): Promise<MediaPath> {
    const scene = await layOutStep(step);
    const { width, height } = letterbox(scene.view, options.frame);
    const backdrop = await loadBackdrop(step.imageUri, scene);
    try {
        const bytes = paintToBytes({ width, height }, options.stillFormat, (canvas) =>
            paintSceneInto(paintKit, canvas, scene, backdrop, { x: 0, y: 0, width, height }),
        );
        return await saved(bytes, options.stillFormat, options);
    } finally {
        backdrop.image.dispose();
    }
}

async function paintCaption(step: MarkedStep, options: MediaOptions): Promise<MediaPath | null> {
    const words = await contentOf(step);
    if (!words.caption && words.notes.length === 0) return null;
    const { frame } = options;
    const bytes = paintToBytes(
        { width: frame.width, height: frame.captionHeight },
        'png',
        (canvas) => drawItems(canvas, layOutBand(wrap, words, frame)),
    );
    return saved(bytes, 'png', options);
}

async function paintFrames(
    step: MarkedStep & VideoStep,
    timesMs: readonly number[],
    options: MediaOptions,
): Promise<PlacedMedia[]> {
    if (timesMs.length === 0) return [];
    const frames = timesMs.map((timeMs) => ({
        timeMs: timeMs + SAME_MOMENT_MS,
        path: options.newPath(FRAME_EXTENSION),
    }));
    await withFrames(step.videoUri, (video) => video.save(frames, { signal: options.signal }));
    const stills: PlacedMedia[] = [];
    for (const { timeMs, path } of frames) {
        const media = await paintStill({ ...step, imageUri: path }, options);
        stills.push({ media, atMs: timeMs - step.trimStartMs });
    }
    return stills;
}

/** A step as the server takes it, but with scratch files in place of uploads. */
export async function prepareStep(step: MarkedStep, options: MediaOptions): Promise<ExportStep> {
    const common = { number: step.order + 1, caption: await paintCaption(step, options) };
    if (step.type === 'image')
        return { ...common, type: 'image', picture: await paintStill(step, options) };

    const covers = step.annotations.filter(isCover);
    const window = { startMs: step.trimStartMs, endMs: step.trimEndMs };
    const { video, stillTimes } = await cutPicture(step.videoUri, window, options);
    const sound = step.muted ? null : await cutSound(step.videoUri, window, options);
    return {
        ...common,
        type: 'video',
        durationMs: window.endMs - window.startMs,
        stills: await paintFrames({ ...step, annotations: covers }, stillTimes, options),
        video,
        sound,
        covers: covers.map(({ x, y, w, h, color }) => ({ x, y, w, h, color })),
        crop: step.crop,
    };
}

/** The same step with each of its files replaced. */
export function withMediaReplaced(
    step: ExportStep,
    replace: (media: string) => string,
): ExportStep {
    const caption = step.caption && replace(step.caption);
    if (step.type === 'image') return { ...step, caption, picture: replace(step.picture) };
    const placed = ({ media, atMs }: PlacedMedia): PlacedMedia => ({ media: replace(media), atMs });
    return {
        ...step,
        caption,
        stills: step.stills.map(placed),
        video: step.video && placed(step.video),
        sound: step.sound && placed(step.sound),
    };
}
