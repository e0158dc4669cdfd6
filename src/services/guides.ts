import { searchTerms } from '@/core/guide/search';
import { read, write } from './db/database';
import {
    checkGuideLimit,
    deleteGuideRow,
    insertGuide,
    requireGuide,
    selectGuide,
    selectGuides,
    selectGuidesHolding,
    updateGuide,
    type CoveredGuide,
    type GuideDetails,
} from './db/guides';
import { selectFilesOfGuides } from './db/media';
import { copyOfBundle, placeBundle, selectBundle } from './db/stepBundles';
import { selectStepIds } from './db/stepOrder';
import { shareAllRecordings } from './db/stepSources';
import { releaseMedia } from './media';

export type { CoveredGuide };

export function getGuide(id: string): Promise<CoveredGuide | null> {
    return read((db) => selectGuide(db, id));
}

/** The last edited come first. */
export function listGuides(categoryId: string, most?: number): Promise<CoveredGuide[]> {
    return read((db) => selectGuides(db, categoryId, most));
}

/** The last edited in any category, or those of them that match a query. */
export function listLatestGuides(most: number, query = ''): Promise<CoveredGuide[]> {
    return read((db) => selectGuidesHolding(db, searchTerms(query), most));
}

/** Lets "New guide" meet the plan's limit before the author has typed a title. */
export function ensureRoomForGuide(): Promise<void> {
    return read(checkGuideLimit);
}

export function createGuide(categoryId: string, title: string): Promise<CoveredGuide> {
    return write((db) => insertGuide(db, { categoryId, title, description: '' }));
}

/** Renames, describes or moves a guide. A title that is taken gets the next free number. */
export function changeGuide(id: string, changes: Partial<GuideDetails>): Promise<CoveredGuide> {
    return write((db) => updateGuide(db, id, changes));
}

/** The copy shares the original's files, so no media is copied. */
export function duplicateGuide(id: string): Promise<CoveredGuide> {
    return write(async (db) => {
        const copy = await insertGuide(db, await requireGuide(db, id));
        const steps = await selectBundle(db, id, await selectStepIds(db, id));
        await shareAllRecordings(db, id, copy.id);
        await placeBundle(db, copy.id, copyOfBundle(steps));
        return requireGuide(db, copy.id);
    });
}

export async function deleteGuide(id: string): Promise<void> {
    const paths = await write(async (db) => {
        const named = await selectFilesOfGuides(db, [id]);
        await deleteGuideRow(db, id);
        return named;
    });
    await releaseMedia(paths);
}
