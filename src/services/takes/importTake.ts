import type { Recording } from '@/core/guide/model';
import { checkImportSize } from '@/core/recording/rules';
import { stopIfCancelled, type WorkOptions } from '@/core/work';
import { files } from '@/lib/files';
import { newId } from '@/lib/ids';
import { write } from '../db/database';
import { insertRecording } from '../db/recordings';
import { holdMedia, releaseMedia } from '../media';
import { newMediaPath } from '../mediaPaths';
import { makePlayable } from './playable';

export interface ImportedRecording extends Recording {
    /** The file runs past five minutes, and the rest is not used. */
    readonly wasLonger: boolean;
}

/** Takes in a video as one of a guide's recordings. After a failure nothing is left of it. */
export async function importTake(
    guideId: string,
    sourceUri: string,
    options: WorkOptions = {},
): Promise<ImportedRecording> {
    const path = newMediaPath('mp4');
    const letGo = holdMedia([path]);
    let copy = path;
    try {
        await files.adopt(sourceUri, path);
        checkImportSize((await files.size(path)) ?? 0);
        const { playable, wasLonger } = await makePlayable(path, { ...options, keepSound: true });
        copy = playable.localUri;
        stopIfCancelled(options.signal);
        const recording: Recording = {
            ...playable,
            id: newId(),
            guideId,
            createdAt: Date.now(),
            status: 'ready',
            awayFromMs: null,
            awayToMs: null,
        };
        await write((db) => insertRecording(db, recording));
        return { ...recording, wasLonger };
    } finally {
        await Promise.all([letGo(), releaseMedia([copy])]);
    }
}
