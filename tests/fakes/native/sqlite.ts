import Database from 'better-sqlite3';
import { existsSync, mkdirSync, rmSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { device } from './device';

const FULL = 'Error code 13: database or disk is full';

// better-sqlite3's errors come from outside Jest's sandbox, where `instanceof Error` fails.
function attempt(work) {
    try {
        return work();
    } catch (error) {
        throw new Error(error.message);
    }
}

class NativeStatement {
    statement;
    rows = [];

    async runAsync({ sqlite }, values, blobs, positional) {
        const { statement } = this;
        if (!statement.readonly) device.aboutToWrite(statement.source, FULL);
        const bound = Object.entries({ ...values, ...blobs });
        // `?1` is a name to better-sqlite3, and a position to SQLite.
        const numbered = positional && /\?\d/.test(statement.source);
        const params =
            positional && !numbered
                ? bound.map(([, value]) => value)
                : [
                      Object.fromEntries(
                          bound.map(([key, value]) => [
                              numbered ? Number(key) + 1 : key.slice(1),
                              value,
                          ]),
                      ),
                  ];
        this.rows = attempt(() => {
            if (statement.reader) return statement.raw().all(...params);
            statement.run(...params);
            return [];
        });
        const totals = sqlite
            .prepare('SELECT changes() changes, last_insert_rowid() lastInsertRowId')
            .get();
        return { ...totals, firstRowValues: this.rows.shift() ?? [] };
    }

    stepAsync = async () => this.rows.shift() ?? null;
    getAllAsync = async () => this.rows.splice(0);
    resetAsync = async () => undefined;
    finalizeAsync = async () => undefined;
    getColumnNamesAsync = async () =>
        this.statement.reader ? this.statement.columns().map(({ name }) => name) : [];
}

class NativeDatabase {
    sqlite;

    constructor(path) {
        this.sqlite = new Database(path);
        // Foreign keys start off, as on a phone. Nothing here needs to survive a power cut.
        this.sqlite.exec('PRAGMA foreign_keys = OFF; PRAGMA synchronous = OFF');
    }

    initAsync = async () => undefined;
    isInTransactionAsync = async () => this.sqlite.inTransaction;
    closeAsync = async () => void this.sqlite.close();

    async execAsync(source) {
        if (source === 'COMMIT') device.beforeWrite?.(source);
        attempt(() => this.sqlite.exec(source));
    }

    async prepareAsync(native, source) {
        native.statement = attempt(() => this.sqlite.prepare(source));
    }
}

/** expo-sqlite's native module, on real SQLite. */
export default {
    NativeDatabase,
    NativeStatement,
    get defaultDatabaseDirectory() {
        return join(device.documents, 'SQLite');
    },
    ensureDatabasePathExistsAsync: async (path) => mkdirSync(dirname(path), { recursive: true }),
    async deleteDatabaseAsync(path) {
        if (!existsSync(path)) throw new Error(`Database ${path} not found`);
        rmSync(path);
    },
};
