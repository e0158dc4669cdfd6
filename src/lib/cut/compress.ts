import { Video } from 'react-native-compressor';
import type { Size } from '@/core/geometry';
import type { MediaPath } from '@/core/guide/model';
import { stopIfCancelled } from '@/core/work';
import { files } from '../files';
import { BITS_PER_SECOND, LONGEST_SIDE, type CutOptions } from './types';

/** The compressor rounds the shorter side down, and encoders refuse an odd one. */
function longSideFor({ width, height }: Size): number {
    const shape = Math.min(width, height) / Math.max(width, height);
    let side = LONGEST_SIDE;
    while (side < Math.max(width, height) && Math.floor(side * shape) % 2 === 1) side -= 2;
    return side;
}

/** Encodes a scratch video again, smaller and with a key frame each second. */
export async function compress(
    source: MediaPath,
    size: Size,
    { newPath, signal, onProgress }: CutOptions,
): Promise<MediaPath> {
    const sourceUri = await files.uri(source);
    let running = '';
    const cancel = (): void => Video.cancelCompression(running);
    stopIfCancelled(signal);
    signal?.addEventListener('abort', cancel);
    try {
        const options = {
            compressionMethod: 'manual',
            maxSize: longSideFor(size),
            bitrate: BITS_PER_SECOND,
            getCancellationId: (id: string) => void (running = id),
        } as const;
        // When iOS fails, it answers with the file that it was given, and that is taken as it is.
        const resultUri = await Video.compress(sourceUri, options, onProgress);
        const path = newPath('mp4');
        await files.adopt(resultUri, path);
        return path;
    } finally {
        signal?.removeEventListener('abort', cancel);
    }
}
