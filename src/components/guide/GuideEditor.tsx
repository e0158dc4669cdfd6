import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useAction } from '@/hooks/useAction';
import type { OutlinedGuide } from '@/hooks/useGuide';
import { useScreenshots, type Screenshots } from '@/hooks/useScreenshots';
import { useStepEditing } from '@/hooks/useStepEditing';
import type { StepOutline } from '@/services/steps';
import { TakeBanner } from '../capture/recorder/TakeBanner';
import { IconButton } from '../ui/IconButton';
import { useLook } from '../ui/look';
import { Page } from '../ui/Page';
import { PillButton } from '../ui/PillButton';
import { ProgressBar } from '../ui/ProgressBar';
import { usePanel } from '../ui/usePanel';
import { Words } from '../ui/Words';
import { GuideDetails } from './GuideDetails';
import { SelectionBar } from './SelectionBar';
import { openAddStep } from './sourcePanels';
import type { CardActions } from './StepCard';
import { StepList } from './StepList';
import { StepMenu } from './StepMenu';
import { GuideActions, StepTools } from './StepTools';

export const EDITOR_TITLE = 'Edit guide';

function AddingPictures({ progress, cancel }: Screenshots): ReactNode {
    const { tw } = useLook();
    return (
        <View style={tw`min-h-13 flex-row items-center gap-3`}>
            <View style={tw`flex-1 gap-2`}>
                <Words variant="label">Adding pictures</Words>
                <ProgressBar label="Adding pictures" fraction={progress ?? 0} />
            </View>
            <PillButton label="Cancel" kind="soft" size="small" onPress={cancel} />
        </View>
    );
}

export function GuideEditor({
    guide,
    steps,
    stepId,
}: OutlinedGuide & { stepId?: string }): ReactNode {
    const { tw } = useLook();
    const { panel, open } = usePanel();
    const editing = useStepEditing(guide.id, steps, stepId);
    const { selection, select, toggle, remove } = editing;
    const screenshots = useScreenshots(guide);
    const [menuStep, setMenuStep] = useState<StepOutline | null>(null);
    const [writingId, setWritingId] = useState<string | null>(null);
    const addStep = useAction(() => openAddStep(open, screenshots, guide.id));

    const actions: CardActions = {
        edit: ({ id, type }) =>
            router.navigate(`/step/${id}/${type === 'video' ? 'trim' : 'annotate'}`),
        remove: ({ id }) => remove([id]),
        showMenu(step) {
            Keyboard.dismiss();
            setMenuStep(step);
        },
        toggle,
        setWriting: ({ id }, writing) =>
            setWritingId((before) => (writing ? id : before === id ? null : before)),
    };

    const selected = steps.map(({ id }) => id).filter((id) => selection?.has(id));
    const allSelected = selected.length === steps.length;
    const frame = selection
        ? {
              title: `${selected.length} selected`,
              leading: (
                  <IconButton label="Stop selecting" icon="close" onPress={() => select(null)} />
              ),
              actions: (
                  <PillButton
                      label={allSelected ? 'Select none' : 'Select all'}
                      kind="quiet"
                      size="small"
                      onPress={() => select(new Set(allSelected ? [] : steps.map(({ id }) => id)))}
                  />
              ),
              footer: (
                  <SelectionBar
                      guideId={guide.id}
                      ids={selected}
                      open={open}
                      onDelete={() => remove(selected)}
                      onDone={() => select(null)}
                  />
              ),
          }
        : {
              title: EDITOR_TITLE,
              actions: <GuideActions guide={guide} editing={editing} />,
              footer:
                  screenshots.progress === null ? (
                      <PillButton label="Add step" icon="add" onPress={addStep.run} />
                  ) : (
                      <AddingPictures {...screenshots} />
                  ),
          };

    return (
        <Page parent={`/category/${guide.categoryId}`} {...frame}>
            <TakeBanner />
            <KeyboardAvoidingView automaticOffset behavior="padding" style={tw`flex-1`}>
                <StepList
                    steps={steps}
                    header={
                        <>
                            <GuideDetails guide={guide} />
                            <StepTools guide={guide} editing={editing} />
                        </>
                    }
                    selection={selection}
                    shown={editing.shown}
                    writingId={writingId}
                    actions={actions}
                    onMove={editing.move}
                />
            </KeyboardAvoidingView>
            {menuStep && (
                <StepMenu
                    step={menuStep}
                    stepCount={guide.stepCount}
                    editing={editing}
                    screenshots={screenshots}
                    open={open}
                    onClose={() => setMenuStep(null)}
                />
            )}
            {panel}
        </Page>
    );
}
