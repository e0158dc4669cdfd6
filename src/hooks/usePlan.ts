import { useQuery } from '@tanstack/react-query';
import { planAt, type Entitlement, type Plan } from '@/core/guide/limits';
import { FREE, useCachedPlans } from '@/stores/plans';
import { useSession } from '@/stores/session';

const MINUTE = 60_000;

export function useEntitlement(): Entitlement {
    const authorId = useSession((session) => session.author?.id ?? '');
    return useCachedPlans((plans) => plans.byAuthor[authorId] ?? FREE);
}

/** The plan in force, which turns free by itself when a subscription lapses. */
export function usePlan(): Plan {
    const entitlement = useEntitlement();
    const inForce = (): Plan => planAt(entitlement, Date.now());
    return useQuery({
        queryKey: ['plan', entitlement],
        queryFn: inForce,
        initialData: inForce,
        refetchInterval: entitlement.planExpiresAt ? MINUTE : false,
    }).data;
}
