import type { Db } from './database';

export type Row = Readonly<Record<string, string | number | null>>;

/** Matches the members of one bound `JSON.stringify(list)`, however long the list is. */
export const IN_LIST = 'IN (SELECT value FROM json_each(?))';

// SQLite binds at most 32,766 values to a statement.
const MOST_VALUES = 30_000;

/** Inserts rows that have the same columns, in few trips to the database. */
export async function insertRows(db: Db, table: string, rows: readonly Row[]): Promise<void> {
    const columns = Object.keys(rows[0] ?? {});
    const names = columns.map((column) => `"${column}"`).join();
    const slots = `(${columns.map(() => '?').join()})`;
    const batchSize = Math.floor(MOST_VALUES / columns.length);
    for (let start = 0; start < rows.length; start += batchSize) {
        const batch = rows.slice(start, start + batchSize);
        await db.runAsync(
            `INSERT INTO ${table} (${names}) VALUES ${batch.map(() => slots).join()}`,
            batch.flatMap((row) => columns.map((column) => row[column] ?? null)),
        );
    }
}

export async function updateRow(db: Db, table: string, id: string, changes: Row): Promise<void> {
    const assignments = Object.keys(changes).map((column) => `"${column}" = ?`);
    await db.runAsync(`UPDATE ${table} SET ${assignments.join()} WHERE id = ?`, [
        ...Object.values(changes),
        id,
    ]);
}

/** The values of a query's one column. */
export async function selectColumn<Value = string>(
    db: Db,
    sql: string,
    ...values: (string | number)[]
): Promise<Value[]> {
    const rows = await db.getAllAsync<Record<string, Value>>(sql, values);
    return rows.flatMap((row) => Object.values(row));
}
