import type { MediaPath } from '@/core/guide/model';
import { files } from '@/lib/files';
import { currentAuthor } from '@/stores/session';
import { read } from './db/database';
import { selectNamedFiles } from './db/media';
import { accountFolder, mediaFolder, scratchFolder } from './mediaPaths';

const LAUNCHED_AT = Date.now();

const holds = new Set<ReadonlySet<MediaPath>>();
const isHeld = (path: MediaPath): boolean => [...holds].some((hold) => hold.has(path));

async function removeUnused(paths: readonly MediaPath[]): Promise<void> {
    // Only the signed-in account's rows can be read, so only its files can be judged.
    const ownFolder = `${accountFolder(currentAuthor().id)}/`;
    const own = [...new Set(paths)].filter((path) => path.startsWith(ownFolder));
    if (own.length === 0) return;
    const unused = await read(async (db) => {
        const named = new Set(await selectNamedFiles(db, own));
        // Holds count from within this turn: a holder may write its row and let go right after it.
        return own.filter((path) => !named.has(path) && !isHeld(path));
    });
    for (const path of unused) if (!isHeld(path)) await files.remove(path);
}

/**
 * Deletes those of `paths` that no row names and nothing holds. It never fails, because the next
 * launch's sweep takes whatever it leaves.
 */
export function releaseMedia(paths: readonly MediaPath[]): Promise<void> {
    return removeUnused(paths).catch(() => undefined);
}

/** Keeps files whether or not a row names them. Letting go deletes those that none names. */
export function holdMedia(paths: readonly MediaPath[]): () => Promise<void> {
    const hold = new Set(paths);
    holds.add(hold);
    return () => {
        holds.delete(hold);
        return releaseMedia(paths);
    };
}

/** Clears what an interrupted run left. Newer files may be waiting for their rows. */
export async function sweepMedia(olderThan: number = LAUNCHED_AT): Promise<void> {
    const listOld = async (folder: MediaPath): Promise<MediaPath[]> =>
        (await files.list(folder))
            .filter(({ modifiedAt }) => modifiedAt < olderThan)
            .map(({ path }) => path);
    const [media, scratch] = await Promise.all([
        listOld(mediaFolder()),
        listOld(scratchFolder(currentAuthor().id)),
    ]);
    await removeUnused(media);
    for (const path of scratch) if (!isHeld(path)) await files.remove(path);
}

// The sweep waits for the first screen to have its data.
const SWEEP_DELAY_MS = 5000;

export function startMediaSweep(): () => void {
    const timer = setTimeout(() => sweepMedia().catch(() => undefined), SWEEP_DELAY_MS);
    return () => clearTimeout(timer);
}
