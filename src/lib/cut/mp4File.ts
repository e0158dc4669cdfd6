import { Mp4OutputFormat, Output, StreamTarget, type StreamTargetChunk } from 'mediabunny';
import type { MediaPath } from '@/core/guide/model';
import { files } from '../files';

/** Streams to disk the MP4 that `fill` starts and finalizes. */
export async function writeMp4(
    path: MediaPath,
    fill: (output: Output) => Promise<void>,
): Promise<void> {
    const file = await files.openToWrite(path);
    const disk = new WritableStream<StreamTargetChunk>({
        write: (chunk) => file.write(chunk.data, chunk.position),
    });
    const target = new StreamTarget(disk, { chunked: true, chunkSize: 2 ** 20 });
    const output = new Output({ format: new Mp4OutputFormat({ fastStart: false }), target });
    try {
        await fill(output);
    } catch (error) {
        await Promise.allSettled([output.cancel(), file.close()]);
        throw error;
    }
    await file.close();
}
