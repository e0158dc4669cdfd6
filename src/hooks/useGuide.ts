import type { UseQueryResult } from '@tanstack/react-query';
import { getGuide, type CoveredGuide } from '@/services/guides';
import { listStepOutlines, type StepOutline } from '@/services/steps';
import { useStored } from './useStored';

export function useGuide(id: string): UseQueryResult<CoveredGuide | null> {
    return useStored(['guide', id], () => getGuide(id));
}

export interface OutlinedGuide {
    readonly guide: CoveredGuide;
    readonly steps: readonly StepOutline[];
}

export function useOutlinedGuide(id: string): UseQueryResult<OutlinedGuide | null> {
    return useStored(['outlined-guide', id], async () => {
        const [guide, steps] = await Promise.all([getGuide(id), listStepOutlines(id)]);
        return guide && { guide, steps };
    });
}
