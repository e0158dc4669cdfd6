import type { MediaKind } from '../media/kinds';
import type { Sql } from './database';

export interface MediaRow {
    readonly id: string;
    readonly userId: string;
    readonly kind: MediaKind;
    readonly bytes: number;
}

const COLUMNS = 'id, user_id AS "userId", kind, bytes';

export async function insertMedia(sql: Sql, { id, userId, kind, bytes }: MediaRow): Promise<void> {
    await sql.query('INSERT INTO media (id, user_id, kind, bytes) VALUES ($1, $2, $3, $4)', [
        id,
        userId,
        kind,
        bytes,
    ]);
}

/** Uploads and results together. */
export async function selectUsage(
    sql: Sql,
    userId: string,
): Promise<{ files: number; bytes: number }> {
    const [usage = { files: 0, bytes: 0 }] = await sql.query<{ files: number; bytes: number }>(
        `SELECT count(*)::int AS files, coalesce(sum(bytes), 0) AS bytes FROM (
            SELECT bytes FROM media WHERE user_id = $1
            UNION ALL SELECT bytes FROM exports WHERE user_id = $1
        ) AS held`,
        [userId],
    );
    return usage;
}

/** Gives the job those of the ids that the user uploaded and that no other job has. */
export function attachMedia(
    sql: Sql,
    userId: string,
    exportId: string,
    ids: string[],
): Promise<MediaRow[]> {
    return sql.query(
        `UPDATE media SET export_id = $2
         WHERE user_id = $1 AND export_id IS NULL AND id = ANY ($3::uuid[]) RETURNING ${COLUMNS}`,
        [userId, exportId, ids],
    );
}

export function selectMediaOf(sql: Sql, exportId: string): Promise<MediaRow[]> {
    return sql.query(`SELECT ${COLUMNS} FROM media WHERE export_id = $1`, [exportId]);
}

export function deleteMedia(sql: Sql, userId: string, id: string): Promise<MediaRow[]> {
    return sql.query(`DELETE FROM media WHERE user_id = $1 AND id = $2 RETURNING ${COLUMNS}`, [
        userId,
        id,
    ]);
}

export function deleteMediaOf(sql: Sql, exportId: string): Promise<MediaRow[]> {
    return sql.query(`DELETE FROM media WHERE export_id = $1 RETURNING ${COLUMNS}`, [exportId]);
}

export function deleteUnusedMedia(sql: Sql, hours: number): Promise<MediaRow[]> {
    return sql.query(
        `DELETE FROM media WHERE export_id IS NULL AND created_at < now() - $1::float8 * interval '1 hour'
         RETURNING ${COLUMNS}`,
        [hours],
    );
}

/** The names in an account's folder that a row accounts for. */
export async function selectFileNames(sql: Sql, userId: string): Promise<Set<string>> {
    const rows = await sql.query<{ name: string }>(
        `SELECT id::text AS name FROM media WHERE user_id = $1
         UNION ALL SELECT id::text FROM exports WHERE user_id = $1
         UNION ALL SELECT id || '.' || attempt FROM exports WHERE user_id = $1 AND status = 'rendering'`,
        [userId],
    );
    return new Set(rows.map(({ name }) => name));
}
