import type { Database } from './db/database';
import type { RenderQueue } from './exports/queue';
import type { FileStore } from './media/fileStore';
import type { Settings } from './settings';

/** What every use case takes. */
export interface Context {
    readonly settings: Settings;
    readonly db: Database;
    readonly store: FileStore;
    readonly queue: RenderQueue;
}
