import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { checkImportSize } from '@/core/recording/rules';
import { onPresence } from '@/lib/presence';
import { pictures } from '@/lib/pictures';
import { screenRecorder } from '@/lib/recorder';
import { pickVideo } from '@/lib/video/pick';
import { importTake } from '@/services/takes/importTake';
import { showToast } from '@/stores/prompts';
import type { TakeRequest } from '@/stores/take';
import { attempt } from './useAction';

/** The screen that makes steps of the kind asked for from a recording. */
export function openTake(
    id: string,
    { kind, at, replace }: Omit<TakeRequest, 'guideId'>,
    how: 'push' | 'replace',
): void {
    router[how]({
        pathname: kind === 'video' ? '/take/[id]/trim' : '/take/[id]/frames',
        params: { id, ...(at && { at }), ...(replace && { replace }) },
    });
}

/** A value that changes by itself, read again at this interval. */
export function usePolled<Value>(look: () => Value, everyMs: number): Value {
    const [value, setValue] = useState(look);
    useEffect(() => {
        const timer = setInterval(() => setValue(look()), everyMs);
        return () => clearInterval(timer);
    }, [look, everyMs]);
    return value;
}

export function useMicrophoneDenied(): boolean {
    const { data, refetch } = useQuery({
        queryKey: ['microphone-denied'],
        queryFn: screenRecorder.microphoneDenied,
    });
    // The author may have been to Settings.
    useEffect(() => onPresence((inFront) => inFront && void refetch()), [refetch]);
    return data ?? false;
}

export interface VideoImport {
    run: () => Promise<void>;
    cancel: () => void;
    progress: number | null;
    failure: string | null;
}

export function useVideoImport(request: TakeRequest): VideoImport {
    const [progress, setProgress] = useState<number | null>(null);
    const [failure, setFailure] = useState<string | null>(null);
    const work = useRef<AbortController | null>(null);
    useEffect(() => () => work.current?.abort(), []);

    async function pickAndImport(): Promise<void> {
        const video = await pickVideo();
        if (!video) return;
        const { signal } = (work.current = new AbortController());
        const bringIn = async (): ReturnType<typeof importTake> => {
            checkImportSize(video.bytes);
            setProgress(0);
            return importTake(request.guideId, video.uri, { signal, onProgress: setProgress });
        };
        const { id, wasLonger } = await bringIn().finally(() => pictures.discard(video));
        openTake(id, request, 'replace');
        if (wasLonger) showToast('Only the first five minutes of this video are used.');
    }

    async function run(): Promise<void> {
        setFailure(null);
        await attempt(pickAndImport, setFailure);
        setProgress(null);
    }

    return { run, cancel: () => work.current?.abort(), progress, failure };
}
