import type { MediaKind } from '../media/kinds';
import type { Settings } from '../settings';

/** Where a render happens. Programs run in `folder`, and every other path is relative to it. */
export interface Studio {
    readonly programs: Pick<Settings, 'FFMPEG' | 'FFPROBE'>;
    /** Holds each upload under its id. */
    readonly folder: string;
    readonly scratch: string;
    /** The only files that may be opened. */
    readonly uploads: ReadonlyMap<string, MediaKind>;
    readonly signal: AbortSignal;
    readonly onProgress: (fraction: number) => void;
}
