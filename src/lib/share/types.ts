import type { MediaPath } from '@/core/guide/model';

export interface NamedFile {
    readonly path: MediaPath;
    /** What the receiver sees. It must be fit for a file name. */
    readonly name: string;
    readonly mimeType: string;
    readonly uti: string;
}

export interface Sharing {
    /** What sharing is called here. */
    readonly verb: 'Share' | 'Download';
    share(file: NamedFile): Promise<void>;
}
