import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import type { Step } from '@/core/guide/model';
import { NO_PICKS, type Picks } from '@/core/guide/picks';
import { getClipCutting, getTakeCutting, keepPicks, type Cutting } from '@/services/cutting';
import { hideToast, showToast, usePrompts, type Toast } from '@/stores/prompts';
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

/** With `undoable`, a toast says that and offers Undo until the next change. */
export type ChangePicks = (change: (picks: Picks) => Picks, undoable?: string) => void;

function withdraw(undo: Toast['action']): void {
    if (undo && usePrompts.getState().toast?.action === undo) hideToast();
}

/** The picks on screen. Each change is stored, so they outlast a reload. */
export function usePicks(
    cutting: Cutting,
    opening: (kept: Picks) => Picks = (kept) => kept,
): [Picks, ChangePicks] {
    const [picks, setPicks] = useState(() => opening(cutting.keptPicks ?? NO_PICKS));
    // A change may follow a frame lookup, by when the picks that its handler saw are out of date.
    const latest = useRef(picks);
    const [undo, setUndo] = useState<Toast['action']>();
    useEffect(() => () => withdraw(undo), [undo]);

    function show(changed: Picks, action?: Toast['action']): void {
        latest.current = changed;
        setPicks(changed);
        setUndo(action);
        void attempt(() => keepPicks(cutting, changed));
    }

    return [
        picks,
        (change, undoable) => {
            const before = latest.current;
            const action = undoable ? { label: 'Undo', run: () => show(before) } : undefined;
            show(change(before), action);
            if (undoable) showToast(undoable, action);
        },
    ];
}
