import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { Platform } from 'react-native';
import { ffmpeg } from '../support/numberedVideo';
import { device } from './native/device';

export const compressor = { calls: 0, fails: false };

// iOS writes a constant frame rate with B-frames. Android keeps each frame's time and has none.
const TIMING = Platform.OS === 'ios' ? ['-r', 30, '-bf', 2] : ['-vsync', 'passthrough', '-bf', 0];

export const Video = {
    async compress(uri, { maxSize = 640, getCancellationId }, onProgress) {
        compressor.calls++;
        getCancellationId?.(randomUUID());
        if (compressor.fails && Platform.OS === 'ios') return uri;
        if (compressor.fails) throw new Error('Compression failed');
        const result = join(device.cache, `${randomUUID()}.mp4`);
        const fit = `scale='min(iw,${maxSize})':'min(ih,${maxSize})':force_original_aspect_ratio=decrease`;
        ffmpeg(
            ...['-i', fileURLToPath(uri), '-vf', fit, ...TIMING, '-g', 30, '-sc_threshold', 0],
            ...['-c:v', 'libx264', '-preset', 'ultrafast', result],
        );
        onProgress?.(1);
        return pathToFileURL(result).href;
    },
    cancelCompression() {},
};
