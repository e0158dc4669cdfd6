import type { UseQueryResult } from '@tanstack/react-query';
import { getGuide, type CoveredGuide } from '@/services/guides';
import { useStored } from './useStored';

export function useGuide(id: string): UseQueryResult<CoveredGuide | null> {
    return useStored(['guide', id], () => getGuide(id));
}
