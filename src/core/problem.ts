/** A failure whose message is written for the author and can be shown as it is. */
export class Problem extends Error {
    override name = 'Problem';
}

export class StorageFull extends Problem {
    constructor() {
        super('This device is out of storage. Free some space and try again.');
    }
}

// How SQLite, iOS, Android and browsers each say that the disk is full.
const DISK_FULL = /disk is full|SQLITE_FULL|ENOSPC|no space left|out of space|enough space|quota/i;

export function isStorageFull(error: unknown): boolean {
    return (
        error instanceof StorageFull ||
        (!(error instanceof Problem) && DISK_FULL.test(String(error)))
    );
}

/** The sentence to show for anything thrown. */
export function explain(error: unknown): string {
    if (isStorageFull(error)) return new StorageFull().message;
    if (error instanceof Problem) return error.message;
    return `Something went wrong: ${error instanceof Error ? error.message : String(error)}`;
}
