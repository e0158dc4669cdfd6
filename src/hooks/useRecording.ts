import type { UseQueryResult } from '@tanstack/react-query';
import type { Recording } from '@/core/guide/model';
import {
    getRecording,
    listInterrupted,
    listRecordings,
    type InterruptedRecording,
    type ListedRecording,
} from '@/services/recordings';
import { useStored } from './useStored';

export function useRecording(id: string): UseQueryResult<Recording | null> {
    return useStored(['recording', id], () => getRecording(id));
}

export function useRecordings(guideId: string): UseQueryResult<ListedRecording[]> {
    return useStored(['recordings', guideId], () => listRecordings(guideId));
}

export function useInterruptedRecordings(): UseQueryResult<InterruptedRecording[]> {
    return useStored(['interrupted-recordings'], listInterrupted);
}
