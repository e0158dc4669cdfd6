import type { MediaPath } from '@/core/guide/model';
import type { WorkOptions } from '@/core/work';

/** The sound's root mean square, from 0 to 1, in each stretch of `stepMs`. */
export interface Loudness {
    readonly stepMs: number;
    readonly levels: Float32Array;
}

/** Resolves to null when there is no sound or this platform cannot decode it. */
export type MeasureLoudness = (
    path: MediaPath,
    durationMs: number,
    options?: WorkOptions,
) => Promise<Loudness | null>;
