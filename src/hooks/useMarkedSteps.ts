import type { UseQueryResult } from '@tanstack/react-query';
import type { MarkedStep } from '@/core/guide/model';
import { getMarkedStep, listMarkedSteps } from '@/services/markup';
import { useStored } from './useStored';

export function useMarkedSteps(guideId: string): UseQueryResult<MarkedStep[]> {
    return useStored(['marked steps', guideId], () => listMarkedSteps(guideId));
}

export function useMarkedStep(id: string): UseQueryResult<MarkedStep | null> {
    return useStored(['marked step', id], () => getMarkedStep(id));
}
