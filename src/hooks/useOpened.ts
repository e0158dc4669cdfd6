import { useEffect, useState } from 'react';
import type { MediaPath } from '@/core/guide/model';

interface Opened<Handle> {
    readonly handle: Handle | null;
    readonly error: unknown;
}

const OPENING = { handle: null, error: null };

/** Keeps a file open for as long as the component is mounted. `open` must not change. */
export function useOpened<Handle extends { close(): void }>(
    open: (path: MediaPath) => Promise<Handle>,
    path: MediaPath,
): Opened<Handle> {
    const [opened, setOpened] = useState<(Opened<Handle> & { path: MediaPath }) | null>(null);
    useEffect(() => {
        let wanted = true;
        let current: Handle | undefined;
        open(path).then(
            (handle) => {
                if (!wanted) return handle.close();
                current = handle;
                setOpened({ path, handle, error: null });
            },
            (error: unknown) => wanted && setOpened({ path, handle: null, error }),
        );
        return () => {
            wanted = false;
            current?.close();
            setOpened(null);
        };
    }, [open, path]);
    return opened?.path === path ? opened : OPENING;
}
