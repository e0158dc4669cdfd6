import { skipToken, useQuery } from '@tanstack/react-query';
import type { MediaPath } from '@/core/guide/model';
import { files } from '@/lib/files';

async function locate(path: MediaPath): Promise<string | null> {
    return (await files.size(path)) ? files.uri(path) : null;
}

/** An address for an image or a player: undefined while it is looked up, null if the file is gone. */
export function useMediaUri(path: MediaPath | null | undefined): string | null | undefined {
    const { data, isError } = useQuery({
        queryKey: ['media', path],
        queryFn: path ? () => locate(path) : skipToken,
    });
    return isError ? null : data;
}
