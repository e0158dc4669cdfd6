import pLimit from 'p-limit';
import { useEffect, useRef, useState } from 'react';
import type { Undoable } from '@/services/arranging';
import { hideToast, showToast, usePrompts } from '@/stores/prompts';
import { attempt } from './useAction';

const UNDO = 'Undo';
const MOST_CHANGES = 50;

// Two quick taps take back two changes, one after the other.
const inTurn = pLimit(1);

export interface StepHistory {
    readonly canUndo: boolean;
    /** Tells the author what was done and offers to take it back. */
    readonly note: (message: string, change: Undoable) => void;
    readonly undo: () => Promise<boolean>;
}

/** The deletions and moves that can be undone, for as long as the editor is open. */
export function useStepHistory(): StepHistory {
    const changes = useRef<Undoable[]>([]);
    const [canUndo, setCanUndo] = useState(false);

    useEffect(() => {
        const kept = changes.current;
        return () => {
            withdrawOffer();
            kept.splice(0).forEach((change) => change.forget());
        };
    }, []);

    async function undoLatest(): Promise<void> {
        const change = changes.current.at(-1);
        if (!change) return;
        withdrawOffer();
        await change.undo();
        changes.current.splice(changes.current.indexOf(change), 1);
        setCanUndo(changes.current.length > 0);
    }

    const undo = (): Promise<boolean> => attempt(() => inTurn(undoLatest));

    function note(message: string, change: Undoable): void {
        changes.current.push(change);
        if (changes.current.length > MOST_CHANGES) changes.current.shift()?.forget();
        setCanUndo(true);
        showToast(message, { label: UNDO, run: undo });
    }

    return { canUndo, note, undo };
}

function withdrawOffer(): void {
    if (usePrompts.getState().toast?.action?.label === UNDO) hideToast();
}
