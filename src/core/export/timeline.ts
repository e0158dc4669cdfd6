/** Where and when each step of a guide appears in a GIF or video. */
import type { ExportClip, ExportFrame, ExportRequest, ExportStep } from '../contract';
import { clamp, fitInside, type Size, type UnitBox } from '../geometry';

export const FRAMES_PER_SECOND = 30;

/** Many files round their times to the millisecond, which must not make a frame late. */
export const TIME_SLACK_MS = 1;

export interface PixelBox extends Size {
    readonly left: number;
    readonly top: number;
}

/** A still or a clip's video, and the frames of its step that it fills. */
export interface Piece {
    readonly kind: 'still' | 'video';
    readonly media: string;
    readonly atMs: number;
    readonly firstFrame: number;
    readonly frames: number;
}

/** H.264 keeps colour in blocks of two by two pixels. */
export function nearestEven(value: number): number {
    return Math.max(2, 2 * Math.round(value / 2));
}

/** Each step lasts a whole number of frames, so picture and sound cannot drift apart. */
export function framesOf(step: ExportStep, options: ExportRequest['options']): number {
    const ms = step.type === 'video' ? step.durationMs : options.secondsPerSlide * 1000;
    return Math.round((ms * FRAMES_PER_SECOND) / 1000);
}

export function totalFrames({ guide, options }: ExportRequest): number {
    return guide.steps.reduce((sum, step) => sum + framesOf(step, options), 0);
}

/** A frame shows the last picture at or before its time. */
export function firstFrameShowing(atMs: number): number {
    return Math.max(0, Math.ceil(((atMs - TIME_SLACK_MS) * FRAMES_PER_SECOND) / 1000));
}

/** Shares a clip's frames among its stills and video, in order. Those never seen are left out. */
export function piecesOf({ stills, video }: ExportClip, frames: number): Piece[] {
    const placed = [
        ...stills.map((still) => ({ kind: 'still' as const, ...still })),
        ...(video ? [{ kind: 'video' as const, ...video }] : []),
    ].sort((a, b) => a.atMs - b.atMs);
    const starts = placed.map(({ atMs }, index) =>
        index === 0 ? 0 : Math.min(firstFrameShowing(atMs), frames),
    );
    return placed
        .map((piece, index) => {
            const firstFrame = starts[index] ?? 0;
            return { ...piece, firstFrame, frames: (starts[index + 1] ?? frames) - firstFrame };
        })
        .filter((piece) => piece.frames > 0);
}

/** The place of a picture in the frame. One painted at this size is not scaled again. */
export function letterbox(picture: Size, frame: ExportFrame): PixelBox {
    const room = { width: frame.width, height: frame.height - frame.captionHeight };
    const fitted = fitInside(picture, room);
    const width = nearestEven(fitted.width);
    const height = nearestEven(fitted.height);
    return {
        left: 2 * Math.floor((room.width - width) / 4),
        top: 2 * Math.floor((room.height - height) / 4),
        width,
        height,
    };
}

/** Every pixel that the box touches, in whole colour blocks: right for a cover. */
export function pixelsAround(box: UnitBox, picture: Size): PixelBox {
    const down = (edge: number) => 2 * Math.floor(edge / 2);
    const up = (edge: number) => 2 * Math.ceil(edge / 2);
    return pixelBox(box, picture, down, up);
}

/** Only the pixels that lie inside the box, in whole colour blocks: right for a crop. */
export function pixelsWithin(box: UnitBox, picture: Size): PixelBox {
    const slack = 1e-6;
    const up = (edge: number) => 2 * Math.ceil(edge / 2 - slack);
    const down = (edge: number) => 2 * Math.floor(edge / 2 + slack);
    return pixelBox(box, picture, up, down);
}

function pixelBox(
    box: UnitBox,
    { width, height }: Size,
    near: (edge: number) => number,
    far: (edge: number) => number,
): PixelBox {
    const left = clamp(near(box.x * width), 0, width);
    const top = clamp(near(box.y * height), 0, height);
    return {
        left,
        top,
        width: clamp(far((box.x + box.w) * width), left, width) - left,
        height: clamp(far((box.y + box.h) * height), top, height) - top,
    };
}

export function mediaOf(step: ExportStep): string[] {
    const parts =
        step.type === 'image'
            ? [step.picture]
            : [...step.stills, step.video, step.sound].map((placed) => placed?.media);
    return [...parts, step.caption].filter((id) => typeof id === 'string');
}
