import { useRef, useState } from 'react';
import { NeedsSubscription } from '@/core/guide/limits';
import { explain } from '@/core/problem';
import { Cancelled } from '@/core/work';
import { showToast } from '@/stores/prompts';
import { offerSubscription } from './usePaywall';

export interface Action<Args extends unknown[]> {
    /** Never rejects. Resolves to whether the work was done. */
    run: (...args: Args) => Promise<boolean>;
    busy: boolean;
}

/**
 * Runs a use case for the author. A failure is shown; a plan limit opens the Paywall, and the
 * work runs again after a purchase.
 */
export async function attempt(
    work: () => unknown,
    showFailure: (message: string) => void = showToast,
): Promise<boolean> {
    try {
        await work();
        return true;
    } catch (error) {
        if (error instanceof NeedsSubscription) {
            return (await offerSubscription(error.message)) && attempt(work, showFailure);
        }
        if (!(error instanceof Cancelled)) showFailure(explain(error));
        return false;
    }
}

/** `attempt` for a control: it knows when it is busy, and ignores a second tap meanwhile. */
export function useAction<Args extends unknown[]>(
    work: (...args: Args) => unknown,
    showFailure?: (message: string) => void,
): Action<Args> {
    const [busy, setBusy] = useState(false);
    const running = useRef(false);

    async function run(...args: Args): Promise<boolean> {
        if (running.current) return false;
        running.current = true;
        setBusy(true);
        const done = await attempt(() => work(...args), showFailure);
        running.current = false;
        setBusy(false);
        return done;
    }

    return { run, busy };
}
