import { fileHandle } from '../../web/opfs';

interface SyncFile {
    getSize(): number;
    write(bytes: Uint8Array, options: { at: number }): number;
    truncate(size: number): void;
    flush(): void;
    close(): void;
}

/** A path opens that file, bytes are appended to it, and null closes it. */
export type JournalRequest = string | Uint8Array | null;

let file: SyncFile;

function append(bytes: Uint8Array): void {
    const at = file.getSize();
    try {
        if (file.write(bytes, { at }) !== bytes.length) throw new Error('No space left');
        file.flush();
    } catch (error) {
        file.truncate(at);
        throw error;
    }
}

async function carryOut(request: JournalRequest): Promise<void> {
    if (request === null) return file.close();
    if (typeof request !== 'string') return append(request);
    const handle = (await fileHandle(request, true)) as FileSystemFileHandle & {
        createSyncAccessHandle(): Promise<SyncFile>;
    };
    file = await handle.createSyncAccessHandle();
}

self.onmessage = ({ data }: MessageEvent<JournalRequest>) =>
    carryOut(data).then(
        () => self.postMessage(null),
        (error: unknown) => self.postMessage(String(error)),
    );
