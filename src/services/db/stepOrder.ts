import { checkRoomForSteps } from '@/core/guide/limits';
import { currentPlan } from '@/stores/plans';
import type { Db } from './database';
import { requireGuide } from './guides';
import { selectColumn } from './rows';

export function selectStepIds(db: Db, guideId: string): Promise<string[]> {
    return selectColumn(db, 'SELECT id FROM steps WHERE guideId = ? ORDER BY "order"', guideId);
}

/**
 * Every road that adds steps starts here, so the plan's limit always holds. Undo passes the size
 * that the guide had, which it may return to even after a subscription has lapsed.
 */
export async function checkStepLimit(
    db: Db,
    guideId: string,
    adding: number,
    formerCount = 0,
): Promise<void> {
    const { stepCount } = await requireGuide(db, guideId);
    if (stepCount + adding > formerCount) checkRoomForSteps(currentPlan(), stepCount, adding);
}

/** Every change to a guide's list of steps ends here: it numbers them and counts them again. */
export async function orderSteps(db: Db, guideId: string, ids: readonly string[]): Promise<void> {
    await db.runAsync(
        `UPDATE steps SET "order" = place.key FROM json_each(?) AS place
         WHERE steps.id = place.value AND "order" != place.key`,
        JSON.stringify(ids),
    );
    await db.runAsync(
        `UPDATE guides
         SET stepCount = (SELECT count(*) FROM steps WHERE guideId = guides.id), updatedAt = ?
         WHERE id = ?`,
        Date.now(),
        guideId,
    );
}
