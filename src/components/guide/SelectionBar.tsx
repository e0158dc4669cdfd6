import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { counted } from '@/core/text';
import { useAction } from '@/hooks/useAction';
import { copySteps, moveStepsToGuide } from '@/services/arranging';
import type { CoveredGuide } from '@/services/guides';
import { showToast } from '@/stores/prompts';
import { useLook } from '../ui/look';
import { PillButton } from '../ui/PillButton';
import type { OpenPanel } from '../ui/usePanel';
import { GuideChooser } from './GuideChooser';

interface Props {
    guideId: string;
    ids: readonly string[];
    open: OpenPanel;
    onDelete: () => unknown;
    onDone: () => void;
}

const TRANSFERS = [
    { verb: 'Copy', done: 'copied', transfer: copySteps },
    { verb: 'Move', done: 'moved', transfer: moveStepsToGuide },
];

export function SelectionBar({ guideId, ids, open, onDelete, onDone }: Props): ReactNode {
    const { tw } = useLook();
    const send = useAction(
        async ({ done, transfer }: (typeof TRANSFERS)[number], target: CoveredGuide) => {
            const added = await transfer(guideId, ids, target.id);
            onDone();
            showToast(`${counted(added.length, 'step')} ${done} to ${target.title}`, {
                label: 'Open',
                run: () => router.push(`/guide/${target.id}?step=${added[0]}`),
            });
        },
    );
    const shared = { disabled: ids.length === 0 || send.busy, style: tw`flex-1 px-1` };
    return (
        <View style={tw`flex-row gap-2`}>
            {TRANSFERS.map((kind) => (
                <PillButton
                    {...shared}
                    key={kind.verb}
                    kind="soft"
                    label={`${kind.verb} to`}
                    onPress={() =>
                        open((close) => (
                            <GuideChooser
                                title={`${kind.verb} ${counted(ids.length, 'step')} to`}
                                exceptId={guideId}
                                onChoose={(target) => send.run(kind, target)}
                                onClose={close}
                            />
                        ))
                    }
                />
            ))}
            <PillButton {...shared} kind="danger" label="Delete" onPress={onDelete} />
        </View>
    );
}
