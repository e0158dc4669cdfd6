import { useState } from 'react';
import type { Step } from '@/core/guide/model';
import { counted } from '@/core/text';
import { deleteSteps, duplicateStep, moveStep } from '@/services/arranging';
import { attempt, useAction } from './useAction';
import { useStepHistory, type StepHistory } from './useStepHistory';

export interface StepEditing extends Pick<StepHistory, 'canUndo' | 'undo'> {
    /** Null unless the author is selecting steps. */
    readonly selection: ReadonlySet<string> | null;
    readonly select: (ids: ReadonlySet<string> | null) => void;
    readonly toggle: (step: Step) => void;
    /** The step that the list should bring into view. */
    readonly shown: { readonly id: string | undefined };
    readonly move: (step: Step, to: number) => Promise<boolean>;
    readonly moveAndShow: (step: Step, to: number) => Promise<void>;
    readonly duplicate: (step: Step) => Promise<boolean>;
    readonly remove: (ids: readonly string[]) => Promise<boolean>;
}

/** What the author does to a guide's list of steps, with its selection and undo. */
export function useStepEditing(
    guideId: string,
    steps: readonly Step[],
    firstShownId: string | undefined,
): StepEditing {
    const { canUndo, undo, note } = useStepHistory();
    const [selection, select] = useState<ReadonlySet<string> | null>(null);
    const [shown, show] = useState({ id: firstShownId });

    // A step that arrives, by whichever road, is brought into view.
    const [known, setKnown] = useState(steps);
    if (known !== steps) {
        const knownIds = new Set(known.map(({ id }) => id));
        const arrival = steps.find(({ id }) => !knownIds.has(id));
        setKnown(steps);
        if (arrival) show({ id: arrival.id });
    }

    const toggle = ({ id }: Step): void =>
        select((before) => {
            const after = new Set(before);
            if (!after.delete(id)) after.add(id);
            return after;
        });

    const move = (step: Step, to: number): Promise<boolean> =>
        attempt(async () => note(`Moved to position ${to + 1}`, await moveStep(step.id, to)));

    const { run: remove } = useAction(async (ids: readonly string[]) => {
        const message =
            ids.length === 1 ? 'Step deleted' : `${counted(ids.length, 'step')} deleted`;
        note(message, await deleteSteps(guideId, ids));
        select(null);
    });

    return {
        canUndo,
        undo,
        selection,
        select,
        toggle,
        shown,
        move,
        remove,
        async moveAndShow(step, to) {
            if (await move(step, to)) show({ id: step.id });
        },
        duplicate: (step) => attempt(() => duplicateStep(step.id)),
    };
}
