import type { MediaPath } from '@/core/guide/model';

/** Paths below this folder live in the phone's cache, out of its backup. */
export const SCRATCH = 'scratch';

export interface FileReading {
    readonly size: number;
    read(start: number, end: number): Promise<Uint8Array<ArrayBuffer>>;
    close(): void;
}

export interface FileWriting {
    /** Writes at `position`, or where the last write ended. */
    write(bytes: Uint8Array<ArrayBuffer>, position?: number): Promise<void>;
    /** The bytes are stored only once this resolves. */
    close(): Promise<void>;
}

export interface FileEntry {
    readonly path: MediaPath;
    readonly size: number;
    readonly modifiedAt: number;
}

export interface FileStore {
    /** Writes the whole file, making its folders. A failure leaves no file. */
    write(path: MediaPath, bytes: Uint8Array): Promise<void>;
    read(path: MediaPath): Promise<Uint8Array<ArrayBuffer>>;
    /** Null when there is no such file. */
    size(path: MediaPath): Promise<number | null>;
    openToRead(path: MediaPath): Promise<FileReading>;
    openToWrite(path: MediaPath): Promise<FileWriting>;
    /** Takes in a file that a picker or another library made, without holding it in memory. */
    adopt(sourceUri: string, path: MediaPath): Promise<void>;
    /** An address that images, players and the share sheet can open. */
    uri(path: MediaPath): Promise<string>;
    /** The files directly in a folder. */
    list(folder: MediaPath): Promise<FileEntry[]>;
    /** Removes a file, or a folder with all in it, if it is there. */
    remove(path: MediaPath): Promise<void>;
    freeBytes(): Promise<number>;
}
