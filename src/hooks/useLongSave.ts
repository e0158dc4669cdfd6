import { useEffect, useRef, useState } from 'react';
import type { WorkOptions } from '@/core/work';
import { useAction } from './useAction';

export interface LongSave {
    readonly run: () => Promise<boolean>;
    /** Null unless it is running. */
    readonly progress: number | null;
    readonly cancel: () => void;
}

/** An action with progress. Cancelling or leaving the screen calls it off. */
export function useLongSave<Result>(
    save: (options: WorkOptions) => Promise<Result>,
    onSaved: (result: Result) => void,
): LongSave {
    const [job, setJob] = useState<AbortController | null>(null);
    const [fraction, setFraction] = useState(0);
    const onScreen = useRef(true);
    useEffect(() => () => job?.abort(), [job]);
    useEffect(() => {
        onScreen.current = true;
        return () => void (onScreen.current = false);
    }, []);

    const { run } = useAction(async () => {
        const started = new AbortController();
        setJob(started);
        setFraction(0);
        const { signal } = started;
        const result = await save({ signal, onProgress: setFraction }).finally(() => setJob(null));
        if (onScreen.current) onSaved(result);
    });

    return { run, progress: job && fraction, cancel: () => job?.abort() };
}
