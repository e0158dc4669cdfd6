import type { UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import type { ExportJob } from '@/core/export/job';
import { listExports, shareExport } from '@/services/exports';
import { onExportEnded } from '@/services/exports/queue';
import { attempt } from './useAction';
import { useStored } from './useStored';

export function useExports(guideId: string): UseQueryResult<ExportJob[]> {
    return useStored(['exports', guideId], () => listExports(guideId));
}

/** Opens the share sheet for each of the guide's exports that finishes while this screen is in front. */
export function useShareWhenDone(guideId: string): void {
    const inFront = useIsFocused();
    useEffect(() => {
        if (!inFront) return;
        return onExportEnded(guideId, (job) => {
            if (job.status === 'done') void attempt(() => shareExport(job));
        });
    }, [guideId, inFront]);
}
