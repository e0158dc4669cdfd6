import type { UseQueryResult } from '@tanstack/react-query';
import type { Step } from '@/core/guide/model';
import { getStep, listSteps } from '@/services/steps';
import { useStored } from './useStored';

export function useSteps(guideId: string): UseQueryResult<Step[]> {
    return useStored(['steps', guideId], () => listSteps(guideId));
}

export function useStep(id: string): UseQueryResult<Step | null> {
    return useStored(['step', id], () => getStep(id));
}
