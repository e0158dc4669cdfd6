import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { wholeNumber, type TakeParams } from '@/components/capture/take/takeRoutes';
import { TakeStage } from '@/components/capture/take/TakeStage';
import { VideoTrim } from '@/components/capture/trim/VideoTrim';
import { useTakeCutting } from '@/hooks/useCutting';

export default function NewClipRoute(): ReactNode {
    const { id, at, replace, timeMs } = useLocalSearchParams<TakeParams>();
    const query = useTakeCutting(id, 'video', replace);
    return (
        <TakeStage title="Video Trim" noun="recording" query={query} timeMs={wholeNumber(timeMs)}>
            {(open) => <VideoTrim open={open} at={wholeNumber(at)} />}
        </TakeStage>
    );
}
