import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import type { StepOutline } from '@/services/steps';
import { StepThumbnail } from '../player/StepThumbnail';
import { Glyph } from '../ui/Glyph';
import { IconButton } from '../ui/IconButton';
import { useLook } from '../ui/look';
import { DragHandle } from '../ui/ReorderList';
import { Tap } from '../ui/Tap';
import { Words } from '../ui/Words';
import { StepCaption } from './StepCaption';
import { StepFacts } from './StepFacts';

export interface CardActions {
    edit(step: StepOutline): void;
    remove(step: StepOutline): void;
    showMenu(step: StepOutline): void;
    toggle(step: StepOutline): void;
    setWriting(step: StepOutline, writing: boolean): void;
}

interface Props {
    step: StepOutline;
    /** With the gap below it. */
    height: number;
    /** Undefined unless the author is selecting steps. */
    selected: boolean | undefined;
    /** It is being dragged, or the author was led to it. */
    marked: boolean;
    writing: boolean;
    drag: () => void;
    actions: CardActions;
}

const CARD = 'flex-1 flex-row gap-3 rounded-2xl border-2 bg-fill pl-2';

function NumberedPicture({ step }: { step: StepOutline }): ReactNode {
    const { tw } = useLook();
    return (
        <View aria-hidden style={tw`h-28 w-[72px] overflow-hidden rounded-lg bg-line`}>
            <StepThumbnail step={step} style={tw`absolute inset-0`} />
            <View style={tw`min-w-6 self-start rounded-br-lg bg-brand px-1.5 py-0.5`}>
                <Words
                    variant="tag"
                    tone="white"
                    maxFontSizeMultiplier={1.3}
                    style={tw`text-center`}>
                    {step.order + 1}
                </Words>
            </View>
        </View>
    );
}

function SelectableCard({ step, selected, actions }: Props): ReactNode {
    const { tw } = useLook();
    return (
        <Tap
            role="checkbox"
            aria-checked={selected}
            label={`Step ${step.order + 1}`}
            accessibilityHint={step.caption}
            onPress={() => actions.toggle(step)}
            style={tw`${CARD} py-2 pr-3 ${selected ? 'border-accent' : 'border-fill'}`}>
            <NumberedPicture step={step} />
            <View style={tw`flex-1`}>
                <StepFacts step={step} />
                <Words variant="secondary" numberOfLines={4} style={tw`pt-1`}>
                    {step.caption}
                </Words>
            </View>
            <View style={tw`justify-center`}>
                <Glyph
                    name={selected ? 'checkmark-circle' : 'ellipse-outline'}
                    size={26}
                    tone={selected ? 'accent' : 'muted'}
                />
            </View>
        </Tap>
    );
}

function EditableCard({ step, marked, writing, drag, actions }: Props): ReactNode {
    const { tw } = useLook();
    const name = `step ${step.order + 1}`;
    const small = { size: 20, tone: 'muted' } as const;
    return (
        <View
            role="group"
            aria-label={`Step ${step.order + 1}`}
            style={tw`${CARD} ${marked ? 'border-accent' : 'border-fill'}`}>
            <Tap
                label={`Open ${name}`}
                onPress={() => actions.edit(step)}
                onLongPress={() => actions.toggle(step)}
                style={tw`py-2`}>
                <NumberedPicture step={step} />
            </Tap>
            <View style={tw`flex-1 pt-2`}>
                <StepFacts step={step} />
                <View style={tw`flex-1 pr-2`}>
                    <StepCaption
                        step={step}
                        writing={writing}
                        onWriting={(now) => actions.setWriting(step, now)}
                    />
                </View>
                <View style={tw`-ml-3 flex-row`}>
                    <IconButton
                        {...small}
                        label={`Edit ${name}`}
                        icon={step.type === 'video' ? 'cut-outline' : 'create-outline'}
                        onPress={() => actions.edit(step)}
                    />
                    <IconButton
                        {...small}
                        label={`Delete ${name}`}
                        icon="trash-outline"
                        onPress={() => actions.remove(step)}
                    />
                    <IconButton
                        {...small}
                        label={`More for ${name}`}
                        icon="ellipsis-horizontal"
                        onPress={() => actions.showMenu(step)}
                    />
                    <View style={tw`flex-1`} />
                    <DragHandle label={`Drag ${name}`} drag={drag} />
                </View>
            </View>
        </View>
    );
}

// The list calls its row renderer for every change, so each card decides here whether to repaint.
export const StepCard = memo(function StepCard(props: Props): ReactNode {
    const { tw } = useLook();
    return (
        <View style={[tw`px-4 pb-2`, { height: props.height }]}>
            {props.selected === undefined ? (
                <EditableCard {...props} />
            ) : (
                <SelectableCard {...props} />
            )}
        </View>
    );
});
