import { mkdir, rm } from 'node:fs/promises';
import { join } from 'node:path';

const THOROUGHLY = { recursive: true, force: true, maxRetries: 3 };

/** A folder for each account, in which an upload or a result is named by its id. */
export class FileStore {
    readonly root: string;

    constructor(dataDir: string) {
        this.root = join(dataDir, 'media');
    }

    path(userId: string, name = ''): string {
        return join(this.root, userId, name);
    }

    async makeFolder(userId: string, name?: string): Promise<void> {
        await mkdir(this.path(userId, name), { recursive: true });
    }

    async remove(files: readonly { userId: string; id: string }[]): Promise<void> {
        for (const { userId, id } of files) await rm(this.path(userId, id), THOROUGHLY);
    }

    removeAccount(userId: string): Promise<void> {
        return rm(this.path(userId), THOROUGHLY);
    }
}
