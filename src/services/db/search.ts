import type { Db } from './database';
import { selectGuidesHolding, type Cover, type CoveredGuide } from './guides';
import { selectStepTexts } from './stepWords';

export interface FoundStep extends Cover {
    readonly guideId: string;
    readonly guideTitle: string;
    readonly order: number;
    /** Its caption and markup text. */
    readonly text: string;
}

export interface Found {
    readonly terms: readonly string[];
    readonly guides: readonly CoveredGuide[];
    readonly steps: readonly FoundStep[];
}

/**
 * A step must hold one of the terms itself, and its guide's title and description may hold the
 * rest. CROSS JOIN makes SQLite walk guides from the last edited and stop when it has enough.
 */
async function selectStepsHolding(
    db: Db,
    terms: readonly string[],
    most: number,
): Promise<FoundStep[]> {
    const inStep = terms.map(() => 'instr(step_words.words, ?)');
    const inEither = inStep.map((test) => `(${test} OR instr(guides.words, ?))`);
    const steps = await db.getAllAsync<Omit<FoundStep, 'text'>>(
        `SELECT steps.id, steps.guideId, title AS guideTitle, "order", thumbnailUri, revision
         FROM guides INDEXED BY guides_by_edit
         CROSS JOIN step_words ON step_words.guideId = guides.id
         CROSS JOIN steps ON steps.id = stepId
         WHERE (${inStep.join(' OR ')}) AND ${inEither.join(' AND ')}
         ORDER BY guides.updatedAt DESC, guides.rowid DESC, "order" LIMIT ?`,
        [...terms, ...terms.flatMap((term) => [term, term]), most],
    );
    const ids = steps.map(({ id }) => id);
    const texts = new Map(
        (await selectStepTexts(db, ids)).map(({ stepId, text }) => [stepId, text]),
    );
    return steps.map((step) => ({ ...step, text: texts.get(step.id) ?? '' }));
}

/** Up to `most` guides and `most` steps that hold every one of the folded terms. */
export async function selectFound(db: Db, terms: readonly string[], most: number): Promise<Found> {
    return {
        terms,
        guides: await selectGuidesHolding(db, terms, most),
        steps: await selectStepsHolding(db, terms, most),
    };
}
