import { useEffect, useEffectEvent, useState } from 'react';
import type { Recording } from '@/core/guide/model';
import { explain } from '@/core/problem';
import type { Suggestion } from '@/core/suggest/suggestSteps';
import { findSuggestions } from '@/services/suggestions';
import { showToast } from '@/stores/prompts';

export interface Suggestions {
    readonly suggestions: readonly Suggestion[];
    readonly progress: number;
    readonly done: boolean;
}

const NONE_YET: Suggestions = { suggestions: [], progress: 0, done: false };
/** Progress moves in steps, so that a long take does not redraw the screen for every frame. */
const PROGRESS_STEPS = 25;

/** A take's suggested steps, which grow as it is read. Leaving the screen stops the work. */
export function useSuggestions(recording: Recording): Suggestions {
    const [search, setSearch] = useState({ ...NONE_YET, recordingId: recording.id });

    const run = useEffectEvent(async (signal: AbortSignal) => {
        let latest = { ...NONE_YET, recordingId: recording.id };
        const show = (change: Partial<Suggestions>): void => {
            latest = { ...latest, ...change };
            if (!signal.aborted) setSearch(latest);
        };
        await findSuggestions(recording, {
            signal,
            onSuggestion: (found) => show({ suggestions: [...latest.suggestions, found] }),
            onProgress(fraction) {
                const progress = Math.floor(fraction * PROGRESS_STEPS) / PROGRESS_STEPS;
                if (progress > latest.progress) show({ progress });
            },
        }).catch((error: unknown) => {
            if (!signal.aborted) showToast(`Steps could not be suggested. ${explain(error)}`);
        });
        show({ progress: 1, done: true });
    });

    useEffect(() => {
        const work = new AbortController();
        void run(work.signal);
        return () => work.abort();
    }, [recording.id]);

    return search.recordingId === recording.id ? search : NONE_YET;
}
