import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { FramePicker } from '@/components/capture/picker/FramePicker';
import { PictureReplacer } from '@/components/capture/picker/PictureReplacer';
import { wholeNumber, type TakeParams } from '@/components/capture/take/takeRoutes';
import { TakeStage } from '@/components/capture/take/TakeStage';
import { useTakeCutting } from '@/hooks/useCutting';

export default function FramesRoute(): ReactNode {
    const { id, at, replace, timeMs } = useLocalSearchParams<TakeParams>();
    const query = useTakeCutting(id, 'image', replace);
    return (
        <TakeStage title="Frame Picker" noun="recording" query={query} timeMs={wholeNumber(timeMs)}>
            {(open) =>
                replace ? (
                    <PictureReplacer open={open} stepId={replace} />
                ) : (
                    <FramePicker open={open} at={wholeNumber(at)} />
                )
            }
        </TakeStage>
    );
}
