import type { MediaPath } from '@/core/guide/model';
import type { JournalRequest } from './journalWorker';

/** A file whose every append outlives the tab. Each call must settle before the next is made. */
export interface Journal {
    append(bytes: Uint8Array): Promise<void>;
    close(): Promise<void>;
}

// A page's own writes are kept only once the file is closed. A worker's are kept at once.
export async function openJournal(path: MediaPath): Promise<Journal> {
    const worker = new Worker(new URL('./journalWorker', window.location.href));
    const ask = (request: JournalRequest): Promise<void> =>
        new Promise((resolve, reject) => {
            worker.onmessage = ({ data: failure }: MessageEvent<string | null>) =>
                failure === null ? resolve() : reject(new Error(failure));
            worker.onerror = () => reject(new Error('The recording could not be stored.'));
            worker.postMessage(request);
        });
    try {
        await ask(path);
    } catch (error) {
        worker.terminate();
        throw error;
    }
    return { append: ask, close: () => ask(null).finally(() => worker.terminate()) };
}
