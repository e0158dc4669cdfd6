import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { measureLoudness } from '@/lib/video/loudness';
import type { Loudness } from '@/lib/video/loudness/types';
import type { Take } from '@/services/cutting';

export function useLoudness({ localUri, durationMs }: Take): UseQueryResult<Loudness | null> {
    return useQuery({
        queryKey: ['loudness', localUri, durationMs],
        queryFn: ({ signal }) => measureLoudness(localUri, durationMs, { signal }),
    });
}
