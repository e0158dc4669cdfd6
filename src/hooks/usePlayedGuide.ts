import type { UseQueryResult } from '@tanstack/react-query';
import { getPlayedGuide, type PlayedGuide } from '@/services/slides';
import { useStored } from './useStored';

export function usePlayedGuide(id: string): UseQueryResult<PlayedGuide | null> {
    return useStored(['played guide', id], () => getPlayedGuide(id));
}
