import type { SQLiteDatabase } from 'expo-sqlite';
import { Problem } from '@/core/problem';
import { GUIDES } from './migrations/001-guides';
import { RECORDINGS } from './migrations/002-recordings';
import { MARKUP } from './migrations/003-markup';
import { EXPORTS } from './migrations/004-exports';
import { PICKS } from './migrations/005-picks';
import { inTransaction } from './transaction';

// A released migration never changes: add another after it.
const MIGRATIONS = [GUIDES, RECORDINGS, MARKUP, EXPORTS, PICKS];

export async function migrate(db: SQLiteDatabase): Promise<void> {
    const stored = await db.getFirstAsync<{ user_version: number }>('PRAGMA user_version');
    const version = stored?.user_version ?? 0;
    if (version > MIGRATIONS.length) {
        throw new Problem(
            'These guides were saved by a newer Guide Creator. Update the app to open them.',
        );
    }
    if (version === MIGRATIONS.length) return;
    await inTransaction(db, async () => {
        for (const migration of MIGRATIONS.slice(version)) await db.execAsync(migration);
        await db.execAsync(`PRAGMA user_version = ${MIGRATIONS.length}`);
    });
}
