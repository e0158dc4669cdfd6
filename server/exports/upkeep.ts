import { readdir, rmdir, stat } from 'node:fs/promises';
import { z } from 'zod';
import type { Context } from '../context';
import { selectOldExports, selectSilentAttempts } from '../db/exports';
import { deleteUnusedMedia, selectFileNames } from '../db/media';
import { deleteExpiredTokens } from '../db/tokens';
import { removeJob } from './jobs';
import { endAttempt, requeue, scratchOf } from './worker';

const SILENCE_SECONDS = 15;
const MOST_ATTEMPTS = 3;
/** An upload has no row until its last byte has come. */
const STRAY_AFTER_MS = 10 * 60_000;

/** pg-boss notices a dead worker only when the whole time limit has passed; this takes seconds. */
export async function rescueJobs(context: Context): Promise<void> {
    for (const turn of await selectSilentAttempts(context.db, SILENCE_SECONDS)) {
        if (turn.attempt < MOST_ATTEMPTS) await requeue(context, turn);
        else
            await endAttempt(context, turn, {
                error: 'The server kept stopping. Try again later.',
            });
        await context.store.remove([{ userId: turn.userId, id: scratchOf(turn) }]);
    }
}

async function isOld(path: string): Promise<boolean> {
    const stats = await stat(path).catch(() => undefined);
    return stats !== undefined && stats.mtimeMs < Date.now() - STRAY_AFTER_MS;
}

/** Deletes what a crash left behind: files that no row accounts for. */
async function sweepAccount({ db, store }: Context, userId: string): Promise<void> {
    const names = await readdir(store.path(userId)).catch(() => []);
    const known = await selectFileNames(db, userId);
    for (const id of names.filter((name) => !known.has(name))) {
        if (await isOld(store.path(userId, id))) await store.remove([{ userId, id }]);
    }
    if (names.length === 0 && (await isOld(store.path(userId)))) {
        // It fails harmlessly if an upload has just begun.
        await rmdir(store.path(userId)).catch(() => {});
    }
}

export async function deleteExpired(context: Context): Promise<void> {
    const { db, store, settings } = context;
    await deleteExpiredTokens(db);
    await store.remove(await deleteUnusedMedia(db, settings.KEEP_HOURS));
    for (const job of await selectOldExports(db, settings.KEEP_HOURS))
        await removeJob(context, job);
    for (const name of await readdir(store.root)) {
        if (z.uuid().safeParse(name).success) await sweepAccount(context, name);
    }
}
