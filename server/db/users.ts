import type { Sql } from './database';

export interface UserRow {
    readonly id: string;
    readonly email: string;
    readonly passwordHash: string;
    readonly createdAt: Date;
}

const COLUMNS = 'id, email, password_hash AS "passwordHash", created_at AS "createdAt"';

/** Returns nothing when the email is taken. */
export async function insertUser(
    sql: Sql,
    email: string,
    passwordHash: string,
): Promise<UserRow | undefined> {
    const [user] = await sql.query<UserRow>(
        `INSERT INTO users (email, password_hash) VALUES ($1, $2)
         ON CONFLICT DO NOTHING RETURNING ${COLUMNS}`,
        [email, passwordHash],
    );
    return user;
}

export async function selectUser(sql: Sql, email: string): Promise<UserRow | undefined> {
    const [user] = await sql.query<UserRow>(`SELECT ${COLUMNS} FROM users WHERE email = $1`, [
        email,
    ]);
    return user;
}

/** Makes an account's transactions take turns. Returns nothing when it has been deleted. */
export async function lockUser(sql: Sql, id: string): Promise<UserRow | undefined> {
    const [user] = await sql.query<UserRow>(
        `SELECT ${COLUMNS} FROM users WHERE id = $1 FOR NO KEY UPDATE`,
        [id],
    );
    return user;
}

export async function updatePassword(
    sql: Sql,
    id: string,
    passwordHash: string,
): Promise<UserRow | undefined> {
    const [user] = await sql.query<UserRow>(
        `UPDATE users SET password_hash = $2 WHERE id = $1 RETURNING ${COLUMNS}`,
        [id, passwordHash],
    );
    return user;
}

export async function deleteUser(sql: Sql, id: string): Promise<void> {
    await sql.query('DELETE FROM users WHERE id = $1', [id]);
}
