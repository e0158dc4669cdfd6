import {
    QueryClient,
    useQuery,
    type QueryKey,
    type UseQueryOptions,
    type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { onWrite } from '@/services/db/database';
import { useSession } from '@/stores/session';

const STORED = 'stored';

export const queryCache = new QueryClient({
    defaultOptions: {
        // The data is on the device. Nothing is kept once unused, so no screen opens on old rows.
        queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 0 },
        mutations: { networkMode: 'always' },
    },
});

onWrite(() => void queryCache.invalidateQueries({ queryKey: [STORED] }));

/**
 * Reads the signed-in account's data. After any write, the screen in front reads again at once,
 * and those behind it when they come back. `load` gives null for something deleted.
 */
export function useStored<Data>(
    key: QueryKey,
    load: () => Promise<Data>,
    options?: Pick<UseQueryOptions<Data>, 'placeholderData'>,
): UseQueryResult<Data> {
    const authorId = useSession((session) => session.author?.id);
    const inFront = useIsFocused();
    return useQuery({
        queryKey: [STORED, authorId, ...key],
        queryFn: load,
        ...options,
        enabled: inFront && authorId !== undefined,
    });
}
