import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Guide } from '@/core/guide/model';
import { counted } from '@/core/text';
import type { StepEditing } from '@/hooks/useStepEditing';
import { IconButton } from '../ui/IconButton';
import { useLook } from '../ui/look';
import { PillButton } from '../ui/PillButton';
import { Words } from '../ui/Words';

/** The line over the cards: their count, the guide's recordings and "Select". */
export function StepTools({ guide, editing }: { guide: Guide; editing: StepEditing }): ReactNode {
    const { tw } = useLook();
    const { selection, select } = editing;
    return (
        <View style={tw`flex-row items-center pb-1 pl-4 pr-1 pt-3`}>
            <Words role="heading" variant="title" style={tw`flex-1`}>
                {counted(guide.stepCount, 'step')}
            </Words>
            <PillButton
                label="Recordings"
                kind="quiet"
                size="small"
                style={tw`px-3`}
                onPress={() => router.push(`/guide/${guide.id}/recordings`)}
            />
            {guide.stepCount > 0 && (
                <PillButton
                    label="Select"
                    kind="quiet"
                    size="small"
                    style={tw`px-3`}
                    disabled={selection !== null}
                    onPress={() => select(new Set())}
                />
            )}
        </View>
    );
}

export function GuideActions({
    guide,
    editing,
}: {
    guide: Guide;
    editing: StepEditing;
}): ReactNode {
    const disabled = guide.stepCount === 0;
    return (
        <>
            {editing.canUndo && (
                <IconButton
                    label="Undo last change"
                    icon="arrow-undo-outline"
                    onPress={editing.undo}
                />
            )}
            <IconButton
                label="Play"
                icon="play-outline"
                disabled={disabled}
                onPress={() => router.navigate(`/guide/${guide.id}/play`)}
            />
            <IconButton
                label="Export"
                icon="share-outline"
                disabled={disabled}
                onPress={() => router.navigate(`/guide/${guide.id}/export`)}
            />
        </>
    );
}
