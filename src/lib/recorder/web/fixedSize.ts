import { fitInside } from '@/core/geometry';

declare const MediaStreamTrackProcessor: new (source: { track: MediaStreamTrack }) => {
    readable: ReadableStream<VideoFrame>;
};
declare const MediaStreamTrackGenerator: new (options: { kind: 'video' }) => MediaStreamTrack & {
    writable: WritableStream<VideoFrame>;
};

function letterboxed(frame: VideoFrame, canvas: OffscreenCanvas): VideoFrame {
    const { displayWidth, displayHeight, timestamp } = frame;
    const { width, height } = fitInside({ width: displayWidth, height: displayHeight }, canvas);
    const context = canvas.getContext('2d', { alpha: false });
    context?.fillRect(0, 0, canvas.width, canvas.height);
    context?.drawImage(
        frame,
        (canvas.width - width) / 2,
        (canvas.height - height) / 2,
        width,
        height,
    );
    frame.close();
    return new VideoFrame(canvas, { timestamp, alpha: 'discard' });
}

/**
 * Keeps a track at the size of its first frame. Chromium writes a corrupt MP4 from the moment
 * that a shared tab or window is resized.
 */
export function atFixedSize(track: MediaStreamTrack): MediaStreamTrack {
    if (!('MediaStreamTrackGenerator' in window)) return track;
    let canvas: OffscreenCanvas | undefined;
    const keepSize = new TransformStream<VideoFrame, VideoFrame>({
        transform(frame, frames) {
            const { displayWidth, displayHeight } = frame;
            canvas ??= new OffscreenCanvas(displayWidth, displayHeight);
            const fits = displayWidth === canvas.width && displayHeight === canvas.height;
            frames.enqueue(fits ? frame : letterboxed(frame, canvas));
        },
    });
    const fixed = new MediaStreamTrackGenerator({ kind: 'video' });
    fixed.contentHint = 'detail';
    new MediaStreamTrackProcessor({ track }).readable
        .pipeThrough(keepSize)
        .pipeTo(fixed.writable)
        // Stopping either track is what ends the pipe.
        .catch(() => undefined);
    return fixed;
}
