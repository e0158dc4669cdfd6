import pg from 'pg';
import type { Database, Sql } from './database';

/** Any number serves, so long as every process takes the same one. */
const SET_UP_LOCK = 4173;

function sqlOn(client: pg.Pool | pg.PoolClient): Sql {
    return {
        query: async (text, values) => (await client.query(text, values)).rows,
        script: async (text) => [await client.query(text)].flat().flatMap(({ rows }) => rows),
    };
}

export function connectToPostgres(connectionString: string): Database {
    const pool = new pg.Pool({ connectionString, connectionTimeoutMillis: 10_000 });
    // Unheard, a dropped connection would end the process. Its queries fail and the pool replaces it.
    pool.on('error', () => {});
    pool.on('connect', (client) => client.on('error', () => {}));
    const db: Database = {
        ...sqlOn(pool),
        async transaction(work) {
            const client = await pool.connect();
            try {
                await client.query('BEGIN');
                const result = await work(sqlOn(client));
                await client.query('COMMIT');
                return result;
            } catch (error) {
                await client.query('ROLLBACK');
                throw error;
            } finally {
                client.release();
            }
        },
        alone: (work) =>
            db.transaction(async (sql) => {
                await sql.query('SELECT pg_advisory_xact_lock($1)', [SET_UP_LOCK]);
                await work();
            }),
        close: () => pool.end(),
    };
    return db;
}
