import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import pLimit from 'p-limit';
import { currentAuthor } from '@/stores/session';
import { migrate } from './migrate';
import { inTransaction } from './transaction';

export type Db = Pick<SQLiteDatabase, 'runAsync' | 'getAllAsync' | 'getFirstAsync'>;

// One connection serves everything, so a query must never land inside another's transaction.
const inTurn = pLimit(1);
const listeners = new Set<() => void>();
let open: { authorId: string; db: SQLiteDatabase } | null = null;

// Each account has a file of its own, so no query can reach another account's rows.
const fileOf = (authorId: string): string => `${authorId}.db`;

async function closeOpen(): Promise<void> {
    const closing = open;
    open = null;
    await closing?.db.closeAsync();
}

async function connect(authorId: string): Promise<SQLiteDatabase> {
    if (open?.authorId === authorId) return open.db;
    await closeOpen();
    const db = await openDatabaseAsync(fileOf(authorId));
    try {
        // Search reads all captions at each key, and they outgrow the default cache of 2 MB.
        await db.execAsync('PRAGMA foreign_keys = ON; PRAGMA cache_size = -24000');
        await migrate(db);
    } catch (error) {
        await db.closeAsync();
        throw error;
    }
    open = { authorId, db };
    return db;
}

async function withConnection<Result>(
    work: (db: SQLiteDatabase) => Promise<Result>,
): Promise<Result> {
    const { id } = currentAuthor();
    return inTurn(async () => work(await connect(id)));
}

/** Queries the signed-in account's data. Calling `read` or `write` inside `work` never returns. */
export const read: <Result>(work: (db: Db) => Promise<Result>) => Promise<Result> = withConnection;

/** Runs one transaction, then tells the screens to read again. */
export async function write<Result>(work: (db: Db) => Promise<Result>): Promise<Result> {
    const result = await withConnection((db) => inTransaction(db, () => work(db)));
    listeners.forEach((listener) => listener());
    return result;
}

export function onWrite(listener: () => void): () => void {
    listeners.add(listener);
    return () => void listeners.delete(listener);
}

export function closeDatabase(): Promise<void> {
    return inTurn(closeOpen);
}

export function deleteDatabase(authorId: string): Promise<void> {
    return inTurn(async () => {
        // Deleting a file that was never made is an error on phones.
        await connect(authorId);
        await closeOpen();
        await deleteDatabaseAsync(fileOf(authorId));
    });
}
