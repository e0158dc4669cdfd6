import type { Database } from './database';

const MIGRATIONS = [
    `CREATE TABLE users (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        email text NOT NULL UNIQUE,
        password_hash text NOT NULL,
        created_at timestamptz NOT NULL DEFAULT now()
    );
    CREATE TABLE tokens (
        hash text PRIMARY KEY,
        user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        purpose text NOT NULL CHECK (purpose IN ('access', 'reset')),
        expires_at timestamptz NOT NULL
    );
    CREATE INDEX ON tokens (user_id);
    CREATE TABLE exports (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        key text NOT NULL,
        format text NOT NULL,
        request jsonb,
        status text NOT NULL DEFAULT 'queued'
            CHECK (status IN ('queued', 'rendering', 'done', 'failed')),
        attempt int NOT NULL DEFAULT 0,
        progress float8 NOT NULL DEFAULT 0,
        bytes float8,
        error text,
        touched_at timestamptz NOT NULL DEFAULT now(),
        UNIQUE (user_id, key)
    );
    CREATE INDEX ON exports (status, touched_at);
    CREATE TABLE media (
        id uuid PRIMARY KEY,
        user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        export_id uuid REFERENCES exports ON DELETE CASCADE,
        kind text NOT NULL,
        bytes float8 NOT NULL,
        created_at timestamptz NOT NULL DEFAULT now()
    );
    CREATE INDEX ON media (user_id);
    CREATE INDEX ON media (export_id);`,
];

export function migrate(db: Database): Promise<void> {
    return db.transaction(async (sql) => {
        await sql.script('CREATE TABLE IF NOT EXISTS migrations (number int PRIMARY KEY)');
        const applied = await sql.query('SELECT number FROM migrations');
        for (const [number, text] of [...MIGRATIONS.entries()].slice(applied.length)) {
            await sql.script(text);
            await sql.query('INSERT INTO migrations VALUES ($1)', [number]);
        }
    });
}
