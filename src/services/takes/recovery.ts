import pLimit from 'p-limit';
import type { MediaPath } from '@/core/guide/model';
import { isStorageFull, Problem } from '@/core/problem';
import { LONGEST_TAKE_MS, TooShort } from '@/core/recording/rules';
import { files } from '@/lib/files';
import { screenRecorder } from '@/lib/recorder';
import { read, write } from '../db/database';
import {
    selectRecording,
    selectUnfinishedRecordings,
    updateRecording,
    type StoredRecording,
} from '../db/recordings';
import { releaseMedia } from '../media';
import { makePlayable, rewritten, type Playable } from './playable';

/** Marks a take ready with the file that was made for it, and lets its other files go. */
export async function keepTake(
    id: string,
    changes: Playable & Partial<StoredRecording>,
    usedPaths: readonly MediaPath[],
): Promise<void> {
    try {
        await write(async (db) => {
            if (!(await selectRecording(db, id))) throw new Problem('That guide has been deleted.');
            await updateRecording(db, id, { ...changes, status: 'ready' });
        });
    } finally {
        void releaseMedia([...usedPaths, changes.localUri]);
    }
}

async function recover({ id, localUri, narrated }: StoredRecording): Promise<void> {
    const options = { keepSound: narrated };
    if (!(await files.size(localUri))) await screenRecorder.salvage(localUri);
    const usedPaths = [localUri];
    const { playable } = await makePlayable(localUri, options).catch(async (error: unknown) => {
        if (error instanceof TooShort || isStorageFull(error)) throw error;
        // It may break off in the middle of a frame. A copy holds the frames before that one.
        const mended = await rewritten(localUri, LONGEST_TAKE_MS, options);
        usedPaths.push(mended);
        return makePlayable(mended, options);
    });
    await keepTake(id, { ...playable, unseen: true }, usedPaths);
}

const oneAtATime = pLimit(1);

/**
 * Settles each take that a kill, a reload or a full disk left unfinished, as recovered or as lost.
 * It must not run during a take. It fails, and loses nothing, while the disk is still full.
 */
export function recoverTakes(): Promise<void> {
    return oneAtATime(async () => {
        for (const recording of await read(selectUnfinishedRecordings)) {
            await recover(recording).catch(async (error: unknown) => {
                if (isStorageFull(error)) throw error;
                await write((db) =>
                    updateRecording(db, recording.id, { status: 'failed', unseen: true }),
                );
            });
        }
    });
}
