import { searchTerms } from '@/core/guide/search';
import { read } from './db/database';
import { selectFound, type Found, type FoundStep } from './db/search';

export type { Found, FoundStep };

export const MOST_FOUND = 30;

/** Finds guides by title and description, and steps by caption and markup text. */
export async function search(query: string): Promise<Found> {
    const terms = searchTerms(query);
    if (terms.length === 0) return { terms, guides: [], steps: [] };
    return read((db) => selectFound(db, terms, MOST_FOUND));
}
