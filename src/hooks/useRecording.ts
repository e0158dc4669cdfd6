import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { Recording } from '@/core/guide/model';
import { openFrames } from '@/lib/video/frames';
import { getGuide } from '@/services/guides';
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

export function useRecordings(guideId: string): UseQueryResult<ListedRecording[] | null> {
    return useStored(
        ['recordings', guideId],
        async () => (await getGuide(guideId)) && listRecordings(guideId),
    );
}

export function useInterruptedRecordings(): UseQueryResult<InterruptedRecording[]> {
    return useStored(['interrupted-recordings'], listInterrupted);
}

const COVER_SIDE = 288;

/** A small picture from the middle of a recording, once it has been decoded. */
export function useRecordingCover({ localUri, durationMs }: Recording): string | undefined {
    const [cover, setCover] = useState<{ of: string; uri: string }>();
    useEffect(() => {
        const opening = openFrames(localUri);
        const shown = opening.then(async (frames) => {
            const timeMs = await frames.keyFrameAt(durationMs / 2);
            setCover({ of: localUri, uri: await frames.keyFrameThumbnail(timeMs, COVER_SIDE) });
            return frames;
        });
        // A missing file leaves the grey box, and its row says why.
        const settled = shown.catch(() => opening.catch(() => null));
        return () => void settled.then((frames) => frames?.close());
    }, [localUri, durationMs]);
    return cover?.of === localUri ? cover.uri : undefined;
}
