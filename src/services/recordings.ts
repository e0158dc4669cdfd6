import { Problem } from '@/core/problem';
import { counted } from '@/core/text';
import { files } from '@/lib/files';
import { read, write } from './db/database';
import { requireGuide } from './db/guides';
import {
    countClipsOf,
    deleteRecordingRow,
    selectReadyRecordings,
    selectRecording,
    selectUnseenRecordings,
    updateRecording,
    type StoredRecording,
} from './db/recordings';
import { releaseMedia } from './media';

export interface ListedRecording extends StoredRecording {
    /** Null when its file is gone. */
    readonly bytes: number | null;
    readonly clipCount: number;
}

export interface InterruptedRecording extends StoredRecording {
    readonly guideTitle: string;
}

/** Null unless the recording is ready to use. */
export async function getRecording(id: string): Promise<StoredRecording | null> {
    const recording = await read((db) => selectRecording(db, id));
    return recording?.status === 'ready' ? recording : null;
}

/** A guide's ready recordings, newest first. */
export function listRecordings(guideId: string): Promise<ListedRecording[]> {
    return read(async (db) =>
        Promise.all(
            (await selectReadyRecordings(db, guideId)).map(async (recording) => ({
                ...recording,
                bytes: await files.size(recording.localUri),
                clipCount: await countClipsOf(db, recording.id),
            })),
        ),
    );
}

/** The takes, recovered or lost, that the author has yet to hear about. */
export function listInterrupted(): Promise<InterruptedRecording[]> {
    return read(async (db) =>
        Promise.all(
            (await selectUnseenRecordings(db)).map(async (recording) => ({
                ...recording,
                guideTitle: (await requireGuide(db, recording.guideId)).title,
            })),
        ),
    );
}

function checkNoClips(clipCount: number): void {
    if (clipCount === 0) return;
    throw new Problem(
        `This recording is played by ${counted(clipCount, 'video step')}, so it cannot be deleted.`,
    );
}

/** Image steps keep their pictures. */
export async function deleteRecording(id: string): Promise<void> {
    const deleted = await write(async (db) => {
        const recording = await selectRecording(db, id);
        checkNoClips(await countClipsOf(db, id));
        await deleteRecordingRow(db, id);
        return recording;
    });
    if (deleted) await releaseMedia([deleted.localUri]);
}

/** A recovered take stays among its guide's recordings. Of a lost one nothing stays. */
export async function acknowledgeRecording({ id, status }: StoredRecording): Promise<void> {
    if (status === 'failed') await deleteRecording(id);
    else await write((db) => updateRecording(db, id, { unseen: false }));
}
