import { getFirstEncodableVideoCodec, VideoSampleSink, VideoSampleSource } from 'mediabunny';
import { nearestEven } from '@/core/export/timeline';
import { Problem } from '@/core/problem';
import { stopIfCancelled } from '@/core/work';
import { secondsOf } from '../video/frameIndex';
import { uprightSize } from '../video/frames';
import { pictureTrack, withMedia } from '../video/media';
import { writeMp4 } from './mp4File';
import { BITS_PER_SECOND, LONGEST_SIDE, type CutPictureTrack } from './types';

/** A browser encodes the window again, so it needs no stills. */
export const cutPicture: CutPictureTrack = (source, { startMs, endMs }, options) =>
    withMedia(source, async (media) => {
        const track = await pictureTrack(media);
        const upright = await uprightSize(track);
        const scale = Math.min(1, LONGEST_SIDE / Math.max(upright.width, upright.height));
        const size = {
            width: nearestEven(upright.width * scale),
            height: nearestEven(upright.height * scale),
        };
        const codec = await getFirstEncodableVideoCodec(['avc', 'vp9', 'vp8'], size);
        if (!codec)
            throw new Problem('This browser cannot encode video. Use Chrome, Edge or Firefox.');

        const path = options.newPath('mp4');
        const start = secondsOf(startMs);
        const length = (endMs - startMs) / 1000;
        await writeMp4(path, async (output) => {
            const encoder = new VideoSampleSource({
                codec,
                bitrate: BITS_PER_SECOND,
                keyFrameInterval: 10,
                // A shared window changes size when it is resized.
                sizeChangeBehavior: 'passThrough',
                transform: { ...size, fit: 'contain' },
            });
            output.addVideoTrack(encoder);
            await output.start();
            let isFirst = true;
            for await (const frame of new VideoSampleSink(track).samples(start, endMs / 1000)) {
                try {
                    stopIfCancelled(options.signal);
                    // The first frame was on screen from the start, whenever it was recorded.
                    frame.setTimestamp(isFirst ? 0 : frame.timestamp - start);
                    isFirst = false;
                    await encoder.add(frame);
                    options.onProgress?.(frame.timestamp / length);
                } finally {
                    frame.close();
                }
            }
            await output.finalize();
        });
        return { video: { media: path, atMs: 0 }, stillTimes: [] };
    });
