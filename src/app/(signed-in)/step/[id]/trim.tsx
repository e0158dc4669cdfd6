import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { TakeStage } from '@/components/capture/take/TakeStage';
import { VideoTrim } from '@/components/capture/trim/VideoTrim';
import { useClipCutting } from '@/hooks/useCutting';

export default function StepTrimRoute(): ReactNode {
    const { id } = useLocalSearchParams<{ id: string }>();
    const query = useClipCutting(id);
    const startMs = query.data?.step?.frameTimeMs ?? undefined;
    return (
        <TakeStage title="Video Trim" noun="video step" query={query} timeMs={startMs}>
            {(open) => <VideoTrim open={open} />}
        </TakeStage>
    );
}
