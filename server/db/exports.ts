import type { ExportRequest, RemoteExport } from '../../src/core/contract';
import type { Sql } from './database';

/** One worker's turn at a job. A later turn makes all writes of an earlier one miss. */
export interface Attempt {
    readonly id: string;
    readonly userId: string;
    readonly attempt: number;
}

export interface ExportRow extends Attempt {
    readonly format: ExportRequest['format'];
    readonly status: RemoteExport['status'];
    readonly progress: number;
    readonly bytes: number | null;
    readonly error: string | null;
}

export type Outcome = { readonly bytes: number } | { readonly error: string };

const COLUMNS = 'id, user_id AS "userId", attempt, format, status, progress, bytes, error';
const STILL_MINE = `id = $1 AND attempt = $2 AND status = 'rendering'`;

export async function insertExport(
    sql: Sql,
    id: string,
    userId: string,
    request: ExportRequest,
): Promise<void> {
    await sql.query(
        `INSERT INTO exports (id, user_id, key, format, request)
         VALUES ($1, $2, $3, $4, $5::text::jsonb)`,
        [id, userId, request.key, request.format, JSON.stringify(request)],
    );
}

export async function selectExport(
    sql: Sql,
    userId: string,
    by: 'id' | 'key',
    value: string,
): Promise<ExportRow | undefined> {
    const [row] = await sql.query<ExportRow>(
        `SELECT ${COLUMNS} FROM exports WHERE user_id = $1 AND ${by} = $2`,
        [userId, value],
    );
    return row;
}

export async function countUnfinished(sql: Sql, userId: string): Promise<number> {
    const rows = await sql.query(
        `SELECT 1 FROM exports WHERE user_id = $1 AND status IN ('queued', 'rendering')`,
        [userId],
    );
    return rows.length;
}

/** Returns nothing when the job has been cancelled, or another worker has it. */
export async function claimExport(
    sql: Sql,
    id: string,
): Promise<(Attempt & { request: ExportRequest }) | undefined> {
    const [row] = await sql.query<Attempt & { request: ExportRequest }>(
        `UPDATE exports SET status = 'rendering', attempt = attempt + 1, touched_at = now()
         WHERE id = $1 AND status = 'queued' RETURNING ${COLUMNS}, request`,
        [id],
    );
    return row;
}

/** Each of these three says whether the job was still this attempt's. */
export function touchExport(sql: Sql, turn: Attempt, progress: number): Promise<boolean> {
    return updateMine(sql, turn, 'progress = $3', [progress]);
}

export function releaseExport(sql: Sql, turn: Attempt): Promise<boolean> {
    return updateMine(sql, turn, `status = 'queued', progress = 0`, []);
}

export function endExport(sql: Sql, turn: Attempt, outcome: Outcome): Promise<boolean> {
    return 'bytes' in outcome
        ? updateMine(sql, turn, `status = 'done', request = NULL, progress = 1, bytes = $3`, [
              outcome.bytes,
          ])
        : updateMine(sql, turn, `status = 'failed', request = NULL, error = $3`, [outcome.error]);
}

async function updateMine(
    sql: Sql,
    { id, attempt }: Attempt,
    changes: string,
    values: unknown[],
): Promise<boolean> {
    const rows = await sql.query(
        `UPDATE exports SET ${changes}, touched_at = now() WHERE ${STILL_MINE} RETURNING id`,
        [id, attempt, ...values],
    );
    return rows.length > 0;
}

export function selectSilentAttempts(sql: Sql, seconds: number): Promise<Attempt[]> {
    return sql.query(
        `SELECT ${COLUMNS} FROM exports
         WHERE status = 'rendering' AND touched_at < now() - $1::float8 * interval '1 second'`,
        [seconds],
    );
}

/** Jobs that ended, or have waited for a worker, longer ago than this. */
export function selectOldExports(sql: Sql, hours: number): Promise<ExportRow[]> {
    return sql.query(
        `SELECT ${COLUMNS} FROM exports
         WHERE status <> 'rendering' AND touched_at < now() - $1::float8 * interval '1 hour'`,
        [hours],
    );
}

export async function lockExport(sql: Sql, id: string): Promise<void> {
    await sql.query('SELECT 1 FROM exports WHERE id = $1 FOR UPDATE', [id]);
}

export async function deleteExport(sql: Sql, id: string): Promise<void> {
    await sql.query('DELETE FROM exports WHERE id = $1', [id]);
}
