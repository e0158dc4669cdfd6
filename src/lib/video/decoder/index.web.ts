import { VideoSampleSink, type InputVideoTrack } from 'mediabunny';
import type { Size } from '@/core/geometry';
import { files } from '../../files';
import { startJpegWorker } from '../../web/jpegWorker';
import { frameQuarterer } from '../../web/quarterFrame';
import { secondsOf } from '../frameIndex';
import { cutOff } from '../media';
import { FRAME_QUALITY, THUMBNAIL_QUALITY, type OpenDecoder } from './types';

const MOST_LANES = 4;

/** Draws each frame in turn on one canvas, in a single pass of a decoder of its own. */
async function* drawn(
    track: InputVideoTrack,
    timesMs: readonly number[],
    size?: Size,
): AsyncGenerator<CanvasRenderingContext2D> {
    const canvas = document.createElement('canvas');
    canvas.width = size?.width ?? (await track.getDisplayWidth());
    canvas.height = size?.height ?? (await track.getDisplayHeight());
    const context = canvas.getContext('2d', { alpha: false, willReadFrequently: true });
    if (!context) throw new Error('The browser gave no canvas.');
    context.imageSmoothingQuality = 'medium';
    const samples = new VideoSampleSink(track).samplesAtTimestamps(timesMs.map(secondsOf));
    const quartered = frameQuarterer();
    for await (const sample of samples) {
        if (!sample) throw cutOff();
        const shrinks = sample.format === 'I420' && sample.displayWidth >= canvas.width * 4;
        const source = shrinks ? await quartered(sample).finally(() => sample.close()) : sample;
        source.draw(context, 0, 0, canvas.width, canvas.height);
        source.close();
        yield context;
    }
}

export const openDecoder: OpenDecoder = (_path, track) => {
    async function* thumbnails(timesMs: readonly number[], size: Size): AsyncGenerator<string> {
        for await (const { canvas } of drawn(track, timesMs, size)) {
            yield canvas.toDataURL('image/jpeg', THUMBNAIL_QUALITY);
        }
    }

    return {
        lanes: Math.min(MOST_LANES, navigator.hardwareConcurrency),

        async *pixels(timesMs, size) {
            for await (const context of drawn(track, timesMs, size)) {
                yield { ...size, rgba: context.getImageData(0, 0, size.width, size.height).data };
            }
        },

        thumbnails,

        async keyFrameThumbnail(timeMs, size) {
            for await (const address of thumbnails([timeMs], size)) return address;
            throw cutOff();
        },

        async *save(frames) {
            const timesMs = frames.map((frame) => frame.timeMs);
            const paths = frames.map((frame) => frame.path);
            const jpeg = startJpegWorker();
            try {
                for await (const { canvas } of drawn(track, timesMs)) {
                    await files.write(
                        paths.shift() as string,
                        await jpeg.encode(canvas, FRAME_QUALITY),
                    );
                    yield { width: canvas.width, height: canvas.height };
                }
            } finally {
                jpeg.close();
            }
        },

        close: () => undefined,
    };
};
