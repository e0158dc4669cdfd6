import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { planAt, type Entitlement, type Plan } from '@/core/guide/limits';
import { keptInKeyValues } from '@/lib/keyValues';
import { currentAuthor } from './session';

interface CachedPlans {
    readonly byAuthor: Readonly<Record<string, Entitlement | undefined>>;
}

export const FREE: Entitlement = { plan: 'free', planExpiresAt: null };

/** Each account's last known plan, so limits hold with no network. */
export const useCachedPlans = create<CachedPlans>()(
    persist((): CachedPlans => ({ byAuthor: {} }), { name: 'plans', storage: keptInKeyValues() }),
);

export function cachePlan(authorId: string, entitlement: Entitlement | undefined): void {
    useCachedPlans.setState(({ byAuthor }) => ({
        byAuthor: { ...byAuthor, [authorId]: entitlement },
    }));
}

export function currentPlan(): Plan {
    return planAt(useCachedPlans.getState().byAuthor[currentAuthor().id] ?? FREE, Date.now());
}
