import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { listPlanOffers } from '@/services/billing';
import type { PlanOffer } from '@/services/billing/types';

export function usePlanOffers(): UseQueryResult<readonly PlanOffer[]> {
    return useQuery({ queryKey: ['plan-offers'], queryFn: listPlanOffers });
}
