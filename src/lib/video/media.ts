import { CustomSource, Input, MATROSKA, MP4, QTFF, WEBM, type InputVideoTrack } from 'mediabunny';
import type { MediaPath } from '@/core/guide/model';
import { Problem } from '@/core/problem';
import { files } from '../files';

const CACHE_BYTES = 4 * 2 ** 20;

/** A video file, read piece by piece. Call `dispose()` when done with it. */
export async function openMedia(path: MediaPath): Promise<Input> {
    if ((await files.size(path)) === null) throw new Problem('The recording’s file is missing.');
    const file = await files.openToRead(path);
    return new Input({
        formats: [MP4, QTFF, WEBM, MATROSKA],
        source: new CustomSource({
            getSize: () => file.size,
            read: (start, end) => file.read(start, end),
            dispose: () => file.close(),
            maxCacheSize: CACHE_BYTES,
            prefetchProfile: 'fileSystem',
            // Only a read ahead fails unasked, and it fails again if its bytes are ever needed.
            handleUnhandledError: () => undefined,
        }),
    });
}

export async function withMedia<Result>(
    path: MediaPath,
    work: (media: Input) => Promise<Result>,
): Promise<Result> {
    const media = await openMedia(path);
    try {
        return await work(media);
    } finally {
        media.dispose();
    }
}

export const cutOff = (): Problem =>
    new Problem('This video is cut off or damaged, so it cannot be played.');

export async function pictureTrack(media: Input): Promise<InputVideoTrack> {
    if (!(await media.canRead())) {
        throw new Problem('This file is not a video. Choose an MP4, MOV or WebM file.');
    }
    const track = await media.getPrimaryVideoTrack();
    if (track) return track;
    if (!(await media.getPrimaryAudioTrack())) throw cutOff();
    throw new Problem('This file has sound but no picture. Choose a video.');
}
