import type { InputVideoTrack } from 'mediabunny';
import type { Pixels, Size } from '@/core/geometry';
import type { MediaPath } from '@/core/guide/model';

/** Video already has half-size colour, so at this quality a JPEG shows no loss in its text. */
export const FRAME_QUALITY = 0.95;
export const FRAME_EXTENSION = 'jpg';
export const THUMBNAIL_QUALITY = 0.8;

export interface FrameFile {
    readonly timeMs: number;
    readonly path: MediaPath;
}

/** Turns frames into upright pictures. Every time is one that a FrameIndex gave. */
export interface Decoder {
    /** How many `save` calls are worth running at once. */
    readonly lanes: number;
    pixels(timesMs: readonly number[], size: Size): AsyncGenerator<Pixels>;
    /** Addresses of small pictures, good until `close`. */
    thumbnails(timesMs: readonly number[], size: Size): AsyncGenerator<string>;
    keyFrameThumbnail(timeMs: number, size: Size): Promise<string>;
    /** Writes full-size frames, and yields the size of each once it is stored. */
    save(frames: readonly FrameFile[]): AsyncGenerator<Size>;
    close(): void;
}

export type OpenDecoder = (path: MediaPath, track: InputVideoTrack) => Decoder;
