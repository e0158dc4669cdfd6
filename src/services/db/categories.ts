import { TEXT_LIMITS, type Category } from '@/core/guide/model';
import { checkedCategoryName, freeTitle, titleKey } from '@/core/guide/titles';
import { Problem } from '@/core/problem';
import { newId } from '@/lib/ids';
import type { Db } from './database';
import { insertRows, selectColumn, updateRow } from './rows';

export interface CountedCategory extends Category {
    readonly guideCount: number;
}

const COUNTED = `
    SELECT *, (SELECT count(*) FROM guides WHERE categoryId = categories.id) AS guideCount
    FROM categories`;

export function selectCategories(db: Db): Promise<CountedCategory[]> {
    return db.getAllAsync(`${COUNTED} ORDER BY sortIndex`);
}

export function selectCategory(db: Db, id: string): Promise<CountedCategory | null> {
    return db.getFirstAsync(`${COUNTED} WHERE id = ?`, id);
}

export async function requireCategory(db: Db, id: string): Promise<CountedCategory> {
    const category = await selectCategory(db, id);
    if (!category) throw new Problem('That category has been deleted.');
    return category;
}

async function freeName(db: Db, id: string, typed: string): Promise<string> {
    const others = await selectColumn(db, 'SELECT name FROM categories WHERE id != ?', id);
    const taken = new Set(others.map(titleKey));
    return freeTitle(checkedCategoryName(typed), taken, TEXT_LIMITS.categoryName);
}

export async function insertCategory(db: Db, userId: string, name: string): Promise<Category> {
    const id = newId();
    const now = Date.now();
    const [last] = await selectColumn<number | null>(db, 'SELECT max(sortIndex) FROM categories');
    const category = {
        id,
        userId,
        name: await freeName(db, id, name),
        sortIndex: (last ?? -1) + 1,
        createdAt: now,
        updatedAt: now,
    };
    await insertRows(db, 'categories', [category]);
    return category;
}

export async function updateCategoryName(db: Db, id: string, name: string): Promise<void> {
    await requireCategory(db, id);
    await updateRow(db, 'categories', id, {
        name: await freeName(db, id, name),
        updatedAt: Date.now(),
    });
}

export async function orderCategories(db: Db, ids: readonly string[]): Promise<void> {
    await db.runAsync(
        `UPDATE categories SET sortIndex = place.key FROM json_each(?) AS place
         WHERE categories.id = place.value`,
        JSON.stringify(ids),
    );
}

export async function deleteCategoryRow(db: Db, id: string): Promise<void> {
    await db.runAsync('DELETE FROM categories WHERE id = ?', id);
}
