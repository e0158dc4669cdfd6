import { checkRoomForGuide } from '@/core/guide/limits';
import { TEXT_LIMITS, type Guide, type Step } from '@/core/guide/model';
import { foldText } from '@/core/guide/search';
import { checkedDescription, checkedTitle, freeTitle, titleKey } from '@/core/guide/titles';
import { Problem } from '@/core/problem';
import { newId } from '@/lib/ids';
import { currentPlan } from '@/stores/plans';
import { requireCategory } from './categories';
import type { Db } from './database';
import { insertRows, selectColumn, updateRow, type Row } from './rows';

export type Cover = Pick<Step, 'id' | 'thumbnailUri' | 'revision'>;

export interface CoveredGuide extends Guide {
    /** The first step, whose thumbnail stands for the guide. */
    readonly cover: Cover | null;
}

export type GuideDetails = Pick<Guide, 'categoryId' | 'title' | 'description'>;

interface GuideRow extends Guide {
    readonly coverId: string | null;
    readonly coverRevision: number;
}

const LATEST_FIRST = 'ORDER BY guides.updatedAt DESC, guides.rowid DESC';

async function selectWhere(
    db: Db,
    clause: string,
    ...values: (string | number)[]
): Promise<CoveredGuide[]> {
    const rows = await db.getAllAsync<GuideRow>(
        `SELECT guides.id, categoryId, title, description, stepCount, createdAt, updatedAt,
                steps.thumbnailUri, steps.id AS coverId, steps.revision AS coverRevision
         FROM guides LEFT JOIN steps ON steps.guideId = guides.id AND steps."order" = 0
         ${clause}`,
        values,
    );
    return rows.map(({ coverId, coverRevision, ...guide }) => ({
        ...guide,
        cover: coverId
            ? { id: coverId, thumbnailUri: guide.thumbnailUri, revision: coverRevision }
            : null,
    }));
}

export async function selectGuide(db: Db, id: string): Promise<CoveredGuide | null> {
    return (await selectWhere(db, 'WHERE guides.id = ?', id))[0] ?? null;
}

export async function requireGuide(db: Db, id: string): Promise<CoveredGuide> {
    const guide = await selectGuide(db, id);
    if (!guide) throw new Problem('That guide has been deleted.');
    return guide;
}

/** The `most` last-edited guides of a category, or all of them. */
export function selectGuides(db: Db, categoryId: string, most = -1): Promise<CoveredGuide[]> {
    return selectWhere(db, `WHERE categoryId = ? ${LATEST_FIRST} LIMIT ?`, categoryId, most);
}

/** The `most` last-edited guides whose title and description hold all of the folded terms. */
export function selectGuidesHolding(
    db: Db,
    terms: readonly string[],
    most: number,
): Promise<CoveredGuide[]> {
    const tests = terms.map(() => 'AND instr(words, ?)').join(' ');
    return selectWhere(db, `WHERE TRUE ${tests} ${LATEST_FIRST} LIMIT ?`, ...terms, most);
}

export function selectGuideIds(db: Db, categoryId: string): Promise<string[]> {
    return selectColumn(db, 'SELECT id FROM guides WHERE categoryId = ?', categoryId);
}

export async function checkGuideLimit(db: Db): Promise<void> {
    const [guideCount = 0] = await selectColumn<number>(db, 'SELECT count(*) FROM guides');
    checkRoomForGuide(currentPlan(), guideCount);
}

async function detailColumns(db: Db, id: string, details: GuideDetails): Promise<Row> {
    const { categoryId } = details;
    await requireCategory(db, categoryId);
    const taken = await selectColumn(
        db,
        'SELECT titleKey FROM guides WHERE categoryId = ? AND id != ?',
        categoryId,
        id,
    );
    const title = freeTitle(checkedTitle(details.title), new Set(taken), TEXT_LIMITS.title);
    const description = checkedDescription(details.description);
    return {
        categoryId,
        title,
        titleKey: titleKey(title),
        description,
        words: foldText(`${title}\n${description}`),
        updatedAt: Date.now(),
    };
}

/** The only way that a guide is added, so the plan's limit always holds. */
export async function insertGuide(db: Db, details: GuideDetails): Promise<CoveredGuide> {
    const id = newId();
    const columns = await detailColumns(db, id, details);
    await checkGuideLimit(db);
    await insertRows(db, 'guides', [{ id, ...columns, createdAt: Date.now() }]);
    return requireGuide(db, id);
}

export async function updateGuide(
    db: Db,
    id: string,
    changes: Partial<GuideDetails>,
): Promise<CoveredGuide> {
    const details = { ...(await requireGuide(db, id)), ...changes };
    await updateRow(db, 'guides', id, await detailColumns(db, id, details));
    return requireGuide(db, id);
}

export async function deleteGuideRow(db: Db, id: string): Promise<void> {
    await db.runAsync('DELETE FROM guides WHERE id = ?', id);
}
