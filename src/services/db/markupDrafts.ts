import type { MediaPath } from '@/core/guide/model';
import type { Markup } from '@/core/markup/markup';
import type { Db } from './database';
import { selectColumn } from './rows';

export async function selectDraft(db: Db, stepId: string): Promise<Markup | null> {
    const [markup] = await selectColumn(
        db,
        'SELECT markup FROM markup_drafts WHERE stepId = ?',
        stepId,
    );
    return markup === undefined ? null : (JSON.parse(markup) as Markup);
}

/** Returns the files that the draft named, for `releaseMedia`. */
export async function deleteDraft(db: Db, stepId: string): Promise<MediaPath[]> {
    const named = await selectColumn<MediaPath | null>(
        db,
        'DELETE FROM markup_drafts WHERE stepId = ? RETURNING imageUri, videoUri',
        stepId,
    );
    return named.filter((path) => path !== null);
}

/** Returns the files that the draft before it named. A step that is gone gets no draft. */
export async function replaceDraft(db: Db, stepId: string, draft: Markup): Promise<MediaPath[]> {
    const named = await deleteDraft(db, stepId);
    await db.runAsync(
        `INSERT INTO markup_drafts (stepId, imageUri, videoUri, markup)
         SELECT id, ?, ?, ? FROM steps WHERE id = ?`,
        draft.picture?.imageUri ?? null,
        draft.picture?.clip?.videoUri ?? null,
        JSON.stringify(draft),
        stepId,
    );
    return named;
}
