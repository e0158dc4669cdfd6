import { useQuery } from '@tanstack/react-query';
import { files } from '@/lib/files';
import { ensureThumbnail, type ThumbnailSource } from '@/services/thumbnails';

/** An address for the step's thumbnail: undefined while it is painted, null if it cannot be. */
export function useThumbnail(step: ThumbnailSource): string | null | undefined {
    const { data, isError } = useQuery({
        queryKey: ['thumbnail', step.id, step.revision],
        // A row that scrolls away aborts its query, and so gives up its turn.
        async queryFn({ signal }) {
            const path = await ensureThumbnail(step, signal);
            return path && files.uri(path);
        },
    });
    return isError ? null : data;
}
