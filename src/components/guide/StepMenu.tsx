import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { Step } from '@/core/guide/model';
import { Problem } from '@/core/problem';
import { attempt } from '@/hooks/useAction';
import type { Screenshots } from '@/hooks/useScreenshots';
import type { StepEditing } from '@/hooks/useStepEditing';
import { moveChoices } from '../library/moveChoices';
import { MenuSheet } from '../ui/Sheet';
import { TextDialog } from '../ui/TextDialog';
import type { OpenPanel } from '../ui/usePanel';
import { openAddStep, replaceChoice } from './sourcePanels';

interface Props {
    step: Step;
    stepCount: number;
    editing: StepEditing;
    screenshots: Screenshots;
    open: OpenPanel;
    onClose: () => void;
}

export function StepMenu({
    step,
    stepCount,
    editing,
    screenshots,
    open,
    onClose,
}: Props): ReactNode {
    const { id, guideId, order } = step;
    const insertAt = (at: number): Promise<boolean> =>
        attempt(() => openAddStep(open, screenshots, guideId, at));

    async function moveToPosition(typed: string): Promise<void> {
        const position = Number(typed);
        if (!Number.isInteger(position) || position < 1 || position > stepCount) {
            throw new Problem(`Enter a number from 1 to ${stepCount}.`);
        }
        await editing.moveAndShow(step, position - 1);
    }

    const askPosition = (): void =>
        open((close) => (
            <TextDialog
                title={`Move step ${order + 1} of ${stepCount}`}
                fieldLabel="Position"
                initial={String(order + 1)}
                keyboardType="number-pad"
                confirmLabel="Move"
                onSubmit={moveToPosition}
                onClose={close}
            />
        ));

    return (
        <MenuSheet
            title={`Step ${order + 1}`}
            onClose={onClose}
            choices={[
                {
                    label: 'Play from here',
                    icon: 'play-outline',
                    onPress: () => router.push(`/guide/${guideId}/play?step=${id}`),
                },
                replaceChoice(open, screenshots, step),
                step.type === 'video' && {
                    label: 'Make an image step from a frame',
                    icon: 'image-outline',
                    onPress: () =>
                        router.push(
                            `/take/${step.sourceRecordingId}/frames?at=${order + 1}&timeMs=${step.trimStartMs}`,
                        ),
                },
                {
                    label: 'Duplicate',
                    icon: 'copy-outline',
                    onPress: () => editing.duplicate(step),
                },
                { label: 'Insert step above', icon: 'add', onPress: () => insertAt(order) },
                { label: 'Insert step below', icon: 'add', onPress: () => insertAt(order + 1) },
                ...moveChoices(order, stepCount, (to) => editing.moveAndShow(step, to)),
                stepCount > 1 && {
                    label: 'Move to position',
                    icon: 'swap-vertical',
                    onPress: askPosition,
                },
                {
                    label: 'Select',
                    icon: 'checkmark-circle-outline',
                    onPress: () => editing.toggle(step),
                },
            ]}
        />
    );
}
