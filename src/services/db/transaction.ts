import type { SQLiteDatabase } from 'expo-sqlite';

/**
 * SQLite rolls back by itself on a full disk. expo-sqlite's own helper then fails on its
 * ROLLBACK, which would hide the cause.
 */
export async function inTransaction<Result>(
    db: SQLiteDatabase,
    work: () => Promise<Result>,
): Promise<Result> {
    await db.execAsync('BEGIN IMMEDIATE');
    try {
        const result = await work();
        await db.execAsync('COMMIT');
        return result;
    } catch (error) {
        if (await db.isInTransactionAsync()) await db.execAsync('ROLLBACK');
        throw error;
    }
}
