import { foldText } from '@/core/guide/search';
import type { Db } from './database';
import { IN_LIST, insertRows } from './rows';

export interface StepText {
    readonly guideId: string;
    readonly stepId: string;
    /** The caption, then each text and tooltip on a line of its own. */
    readonly text: string;
}

export function selectStepTexts(db: Db, ids: readonly string[]): Promise<StepText[]> {
    return db.getAllAsync(
        `SELECT guideId, id AS stepId, caption || coalesce(
                    (SELECT group_concat(char(10) || text, '') FROM annotations WHERE stepId = steps.id),
                    ''
                ) AS text
         FROM steps WHERE id ${IN_LIST}`,
        JSON.stringify(ids),
    );
}

/** Brings search up to date with these steps' captions and markup. */
export async function indexStepWords(db: Db, ids: readonly string[]): Promise<void> {
    const texts = await selectStepTexts(db, ids);
    await db.runAsync(`DELETE FROM step_words WHERE stepId ${IN_LIST}`, JSON.stringify(ids));
    await insertRows(
        db,
        'step_words',
        texts
            .filter(({ text }) => text !== '')
            .map(({ text, ...keys }) => ({ ...keys, words: foldText(text) })),
    );
}
