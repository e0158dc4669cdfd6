import type { UseQueryResult } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import type { Step } from '@/core/guide/model';
import { NO_PICKS, type Picks } from '@/core/guide/picks';
import { getClipCutting, getTakeCutting, keepPicks, type Cutting } from '@/services/cutting';
import { attempt } from './useAction';
import { useStored } from './useStored';

export function useTakeCutting(
    recordingId: string,
    kind: Step['type'],
    replacedStepId?: string,
): UseQueryResult<Cutting | null> {
    return useStored(['cutting', recordingId, kind, replacedStepId], () =>
        getTakeCutting(recordingId, kind, replacedStepId),
    );
}

export function useClipCutting(stepId: string): UseQueryResult<Cutting | null> {
    return useStored(['clip-cutting', stepId], () => getClipCutting(stepId));
}

export type ChangePicks = (change: (picks: Picks) => Picks) => void;

/** The picks on screen. Each change is stored, so they outlast a reload. */
export function usePicks(
    cutting: Cutting,
    opening: (kept: Picks) => Picks = (kept) => kept,
): [Picks, ChangePicks] {
    const [picks, setPicks] = useState(() => opening(cutting.keptPicks ?? NO_PICKS));
    // A change may follow a frame lookup, by when the picks that its handler saw are out of date.
    const latest = useRef(picks);
    return [
        picks,
        (change) => {
            const changed = change(latest.current);
            latest.current = changed;
            setPicks(changed);
            void attempt(() => keepPicks(cutting, changed));
        },
    ];
}
