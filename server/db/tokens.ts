import { createHash, randomBytes } from 'node:crypto';
import type { Sql } from './database';

type Purpose = 'access' | 'reset';

export const TOKEN_LIFE: Record<Purpose, string> = { access: '90 days', reset: '60 minutes' };

function hashOf(token: string): string {
    return createHash('sha256').update(token).digest('base64url');
}

/** Only the hash is stored, so a copy of the database signs nobody in. */
export async function issueToken(sql: Sql, userId: string, purpose: Purpose): Promise<string> {
    const token = randomBytes(32).toString('base64url');
    await sql.query(
        `INSERT INTO tokens (hash, user_id, purpose, expires_at)
         VALUES ($1, $2, $3, now() + $4::interval)`,
        [hashOf(token), userId, purpose, TOKEN_LIFE[purpose]],
    );
    return token;
}

/** The id of a live access token's user. Use renews the token, at most once a day. */
export async function holderOf(sql: Sql, token: string): Promise<string | undefined> {
    const [row] = await sql.query<{ user_id: string }>(
        `WITH live AS (
            SELECT * FROM tokens WHERE hash = $1 AND purpose = 'access' AND expires_at > now()
        ), renewed AS (
            UPDATE tokens SET expires_at = now() + $2::interval FROM live
            WHERE tokens.hash = live.hash AND live.expires_at < now() + $2::interval - '1 day'::interval
        ) SELECT user_id FROM live`,
        [hashOf(token), TOKEN_LIFE.access],
    );
    return row?.user_id;
}

/** Ends a token, and returns its user's id if it was live. */
export async function spendToken(
    sql: Sql,
    token: string,
    purpose: Purpose,
): Promise<string | undefined> {
    const [row] = await sql.query<{ user_id: string }>(
        `DELETE FROM tokens WHERE hash = $1 AND purpose = $2 AND expires_at > now()
         RETURNING user_id`,
        [hashOf(token), purpose],
    );
    return row?.user_id;
}

export async function deleteTokensOf(sql: Sql, userId: string): Promise<void> {
    await sql.query('DELETE FROM tokens WHERE user_id = $1', [userId]);
}

export async function deleteExpiredTokens(sql: Sql): Promise<void> {
    await sql.query('DELETE FROM tokens WHERE expires_at <= now()');
}
