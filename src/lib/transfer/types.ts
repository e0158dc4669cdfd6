import type { MediaPath } from '@/core/guide/model';

export interface Download {
    readonly url: string;
    readonly headers: Record<string, string>;
    readonly signal: AbortSignal;
    readonly onBytes: (soFar: number) => void;
}

/** Files travel between the disk and the network without being held in memory. */
export interface Transfer {
    /** A multipart form whose one field, "file", is this file. */
    formWith(path: MediaPath): Promise<FormData>;
    download(path: MediaPath, request: Download): Promise<void>;
}
