import type { Settings } from '../settings';
import { migrate } from './migrations';

export interface Sql {
    /** One statement. */
    query<Row>(text: string, values?: unknown[]): Promise<Row[]>;
    /** Several statements without parameters. Returns the rows of all. */
    script(text: string): Promise<unknown[]>;
}

export interface Database extends Sql {
    transaction<T>(work: (sql: Sql) => Promise<T>): Promise<T>;
    /** Runs set-up while no other process does, since several may start together. */
    alone(work: () => Promise<void>): Promise<void>;
    close(): Promise<void>;
}

export async function openDatabase(settings: Settings): Promise<Database> {
    const db = settings.DATABASE_URL
        ? (await import('./postgres')).connectToPostgres(settings.DATABASE_URL)
        : await (await import('./embedded')).openEmbedded(settings);
    await db.alone(() => migrate(db));
    return db;
}
