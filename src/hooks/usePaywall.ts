import { router } from 'expo-router';
import { useEffect } from 'react';
import { create } from 'zustand';
import { currentPlan } from '@/stores/plans';
import { useSession } from '@/stores/session';

const useVisit = create<{ reason: string | null; ended: (() => void) | null }>(() => ({
    reason: null,
    ended: null,
}));

/** Shows the Paywall, and resolves once it closes to whether the author is now a subscriber. */
export async function offerSubscription(reason: string | null = null): Promise<boolean> {
    await new Promise<void>((ended) => {
        useVisit.setState({ reason, ended });
        router.push('/paywall');
    });
    return useSession.getState().author !== null && currentPlan() === 'subscriber';
}

/** For the Paywall itself: the limit that opened it. Leaving lets the blocked action go on. */
export function usePaywallReason(): string | null {
    useEffect(
        () => () => {
            useVisit.getState().ended?.();
            useVisit.setState({ reason: null, ended: null });
        },
        [],
    );
    return useVisit((visit) => visit.reason);
}
