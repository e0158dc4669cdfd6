import { read, write } from './db/database';
import {
    deleteGuideRow,
    insertGuide,
    selectGuide,
    selectGuides,
    selectLatestGuides,
    updateGuide,
    type CoveredGuide,
    type GuideDetails,
} from './db/guides';
import { selectFilesOfGuides } from './db/media';
import { releaseMedia } from './media';

export type { CoveredGuide };

export function getGuide(id: string): Promise<CoveredGuide | null> {
    return read((db) => selectGuide(db, id));
}

/** The last edited come first. */
export function listGuides(categoryId: string, most?: number): Promise<CoveredGuide[]> {
    return read((db) => selectGuides(db, categoryId, most));
}

export function listLatestGuides(most: number): Promise<CoveredGuide[]> {
    return read((db) => selectLatestGuides(db, most));
}

export function createGuide(categoryId: string, title: string): Promise<CoveredGuide> {
    return write((db) => insertGuide(db, { categoryId, title, description: '' }));
}

/** Renames, describes or moves a guide. A title that is taken gets the next free number. */
export function changeGuide(id: string, changes: Partial<GuideDetails>): Promise<CoveredGuide> {
    return write((db) => updateGuide(db, id, changes));
}

export async function deleteGuide(id: string): Promise<void> {
    const paths = await write(async (db) => {
        const named = await selectFilesOfGuides(db, [id]);
        await deleteGuideRow(db, id);
        return named;
    });
    await releaseMedia(paths);
}
