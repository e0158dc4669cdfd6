import type { MediaPath } from '@/core/guide/model';
import type { TimeWindow } from '@/core/guide/trim';
import type { WorkOptions } from '@/core/work';

export interface CutOptions extends WorkOptions {
    /** Names a scratch file. The caller removes them all. */
    readonly newPath: (extension: string) => MediaPath;
}

/** A file with one track, and when it begins after the start of the window. */
export interface CutTrack {
    readonly media: MediaPath;
    readonly atMs: number;
}

export interface CutPicture {
    readonly video: CutTrack | null;
    /** Moments of the recording that the video does not cover, at which a still must take over. */
    readonly stillTimes: readonly number[];
}

/** The result holds no frame from outside the window, not even a hidden one. */
export type CutPictureTrack = (
    source: MediaPath,
    window: TimeWindow,
    options: CutOptions,
) => Promise<CutPicture>;

/** No export is larger. */
export const LONGEST_SIDE = 1920;

/** Enough to keep the text of a scrolling screen sharp. */
export const BITS_PER_SECOND = 4e6;
