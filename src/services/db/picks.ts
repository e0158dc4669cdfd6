import type { Recording, Step } from '@/core/guide/model';
import type { Picks } from '@/core/guide/picks';
import type { Db } from './database';

/** Picks belong to a take, to a step that is being changed, or to the two together. */
export interface PicksOwner {
    readonly recording: Recording | null;
    readonly step: Step | null;
}

const idOf = ({ recording, step }: PicksOwner): string => `${recording?.id}/${step?.id}`;

// Picks that were made for a step no longer apply once it has changed in some other way.
const basisOf = ({ step }: PicksOwner): string => (step ? `${step.revision} ${step.caption}` : '');

export async function selectPicks(db: Db, owner: PicksOwner): Promise<Picks | null> {
    const row = await db.getFirstAsync<{ content: string }>(
        'SELECT content FROM picks WHERE id = ? AND basis = ?',
        [idOf(owner), basisOf(owner)],
    );
    return row && (JSON.parse(row.content) as Picks);
}

export async function storePicks(db: Db, owner: PicksOwner, picks: Picks): Promise<void> {
    await db.runAsync('INSERT OR REPLACE INTO picks VALUES (?, ?, ?, ?, ?)', [
        idOf(owner),
        owner.recording?.id ?? null,
        owner.step?.id ?? null,
        basisOf(owner),
        JSON.stringify(picks),
    ]);
}

export async function deletePicks(db: Db, owner: PicksOwner): Promise<void> {
    await db.runAsync('DELETE FROM picks WHERE id = ?', idOf(owner));
}
