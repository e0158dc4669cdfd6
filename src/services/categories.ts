import type { Category } from '@/core/guide/model';
import { withMoved } from '@/core/guide/order';
import { currentAuthor } from '@/stores/session';
import {
    deleteCategoryRow,
    insertCategory,
    orderCategories,
    selectCategories,
    selectCategory,
    updateCategoryName,
    type CountedCategory,
} from './db/categories';
import { read, write } from './db/database';
import { selectGuideIds } from './db/guides';
import { selectFilesOfGuides } from './db/media';
import { releaseMedia } from './media';

export type { CountedCategory };

export function listCategories(): Promise<CountedCategory[]> {
    return read(selectCategories);
}

export function getCategory(id: string): Promise<CountedCategory | null> {
    return read((db) => selectCategory(db, id));
}

export async function createCategory(name: string): Promise<Category> {
    const { id: userId } = currentAuthor();
    return write((db) => insertCategory(db, userId, name));
}

export function renameCategory(id: string, name: string): Promise<void> {
    return write((db) => updateCategoryName(db, id, name));
}

export function moveCategory(id: string, to: number): Promise<void> {
    return write(async (db) => {
        const ids = (await selectCategories(db)).map((category) => category.id);
        await orderCategories(db, withMoved(ids, id, to));
    });
}

/** Deletes its guides too, with their steps and the files that no other guide shares. */
export async function deleteCategory(id: string): Promise<void> {
    const paths = await write(async (db) => {
        const named = await selectFilesOfGuides(db, await selectGuideIds(db, id));
        await deleteCategoryRow(db, id);
        return named;
    });
    await releaseMedia(paths);
}
