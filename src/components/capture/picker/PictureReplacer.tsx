import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { DARK } from '@/components/ui/look';
import { PillButton } from '@/components/ui/PillButton';
import { Stage } from '@/components/ui/Stage';
import { markTime } from '@/core/guide/playhead';
import { useLongSave } from '@/hooks/useLongSave';
import { replaceWithPick } from '@/services/cutSteps';
import { TakeLayout } from '../take/TakeLayout';
import { TakePreview } from '../take/TakePreview';
import type { OpenTake } from '../take/TakeStage';
import { FrameControls } from './FrameControls';

/** The Frame Picker when it chooses one new picture for a step. */
export function PictureReplacer({ open, stepId }: { open: OpenTake; stepId: string }): ReactNode {
    const { cutting, frames, playback, leave } = open;
    const replacing = useLongSave(
        async (options) => {
            playback.pause();
            const timeMs = await markTime(frames, playback.state.getState().timeMs);
            await replaceWithPick(cutting, stepId, { timeMs, tapArea: null }, options);
        },
        () => router.replace(`/step/${stepId}/annotate`),
    );
    return (
        <Stage title="Replace picture" onClose={leave}>
            <TakeLayout preview={<TakePreview open={open} />}>
                <FrameControls open={open}>
                    <PillButton
                        label="Use this frame"
                        style={DARK.tw`shrink`}
                        busy={replacing.progress !== null}
                        onPress={replacing.run}
                    />
                </FrameControls>
            </TakeLayout>
        </Stage>
    );
}
