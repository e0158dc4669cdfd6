import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { getCategory, listCategories, type CountedCategory } from '@/services/categories';
import { listGuides, listLatestGuides, type CoveredGuide } from '@/services/guides';
import { search, type Found } from '@/services/search';
import { useStored } from './useStored';

const GUIDES_PER_PAGE = 30;

// While the next answer is read, the last one stays on screen.
const STEADY = { placeholderData: keepPreviousData };

export interface Library {
    readonly categories: readonly CountedCategory[];
    readonly latestGuide: CoveredGuide | undefined;
}

export function useLibrary(): UseQueryResult<Library> {
    return useStored(['library'], async () => ({
        categories: await listCategories(),
        latestGuide: (await listLatestGuides(1))[0],
    }));
}

export interface OpenCategory extends CountedCategory {
    /** The last edited, as far as the author has scrolled. */
    readonly guides: readonly CoveredGuide[];
}

/** Reads a page of guides at first, so a large category opens as fast as a small one. */
export function useCategory(id: string): {
    query: UseQueryResult<OpenCategory | null>;
    showMore: () => void;
} {
    const [most, setMost] = useState(GUIDES_PER_PAGE);
    const query = useStored(
        ['category', id, most],
        async () => {
            const category = await getCategory(id);
            return category && { ...category, guides: await listGuides(id, most) };
        },
        STEADY,
    );
    const showMore = (): void => {
        if (query.data?.guides.length === most) setMost(most * 2);
    };
    return { query, showMore };
}

export function useLatestGuides(most: number, query: string): UseQueryResult<CoveredGuide[]> {
    return useStored(['latest-guides', most, query], () => listLatestGuides(most, query), STEADY);
}

export function useSearch(query: string): UseQueryResult<Found> {
    return useStored(['search', query], () => search(query), STEADY);
}
