import type { Database } from './db/database';
import type { Settings } from './settings';

/** What every use case takes. */
export interface Context {
    readonly settings: Settings;
    readonly db: Database;
}
