import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import type { Step } from '@/core/guide/model';
import { useAction } from '@/hooks/useAction';
import { useMarkupExits } from '@/hooks/useMarkupExits';
import type { MarkupSession } from '@/services/MarkupSession';
import { useWorkbench } from '@/stores/markupSession';
import { IconButton } from '../ui/IconButton';
import { DARK } from '../ui/look';
import { PillButton } from '../ui/PillButton';
import { Words } from '../ui/Words';
import { CaptionBar } from './CaptionBar';
import { ClipPreview } from './ClipPreview';
import { MarkupCanvas } from './MarkupCanvas';
import { MarkupTopBar } from './MarkupTopBar';
import { ObjectBar } from './ObjectBar';
import { StepStrip } from './StepStrip';
import { ToolRail } from './ToolRail';
import { TextInPlace, TypingBar } from './typing';
import { useEditorKeys } from './useEditorKeys';

const { tw } = DARK;

const RESUMED = {
    draft: 'Your unsaved markup is back.',
    replacement: 'Check the markup on the new picture, then save.',
};

interface Props {
    session: MarkupSession;
    steps: readonly Step[];
    /** Opens the step afresh, after its draft has been discarded. */
    onRestart: () => void;
}

function ResumedNote({ session, onRestart }: Omit<Props, 'steps'>): ReactNode {
    const resumed = useStore(session.store, (state) => state.resumed);
    const discard = useAction(() => session.discard().then(onRestart));
    if (!resumed) return null;
    return (
        <View
            style={tw`mx-3 w-11/12 max-w-column flex-row items-center self-center rounded-xl bg-fill pl-3`}>
            <Words role="status" variant="secondary" style={tw`flex-1 py-1`}>
                {RESUMED[resumed]}
            </Words>
            <PillButton
                label="Discard it"
                kind="quiet"
                size="small"
                style={tw`px-2`}
                onPress={discard.run}
            />
            <IconButton
                label="Keep it"
                icon="checkmark"
                onPress={() => session.store.setState({ resumed: null })}
            />
        </View>
    );
}

/** Annotate, with one step open. */
export function MarkupDesk({ session, steps, onRestart }: Props): ReactNode {
    const { editor, step } = session;
    const insets = useSafeAreaInsets();
    const exits = useMarkupExits(session);
    const typing = useStore(editor.store, (state) => state.typing !== null);
    const zoomed = useStore(editor.store, (state) => state.camera.zoom > 1.01);
    const stripShown = useWorkbench((bench) => bench.stripShown);
    const following = steps.slice(step.order + 1);
    const next = following[0];
    useEditorKeys(editor, () => exits.save.run());

    return (
        <KeyboardAvoidingView
            behavior="padding"
            keyboardVerticalOffset={insets.top}
            style={tw`flex-1`}>
            <MarkupTopBar session={session} stepCount={steps.length} exits={exits} />
            {stripShown && !typing && (
                <StepStrip steps={steps} current={step} onVisit={exits.visit} />
            )}
            {!typing && <ResumedNote session={session} onRestart={onRestart} />}
            <View style={tw`flex-1 flex-row`}>
                <View style={tw`flex-1 overflow-hidden`}>
                    <MarkupCanvas session={session} />
                    <TextInPlace editor={editor} />
                    {step.type === 'video' && (
                        <ClipPreview editor={editor} clip={session.replacement?.clip ?? step} />
                    )}
                    {zoomed && !typing && (
                        <IconButton
                            disc
                            label="Show the whole picture"
                            icon="contract-outline"
                            size={20}
                            style={tw`absolute bottom-3 right-3`}
                            onPress={() => editor.showWhole()}
                        />
                    )}
                </View>
                {!typing && <ToolRail editor={editor} forClip={step.type === 'video'} />}
            </View>
            <View style={tw`w-full max-w-column self-center`}>
                {typing ? (
                    <TypingBar editor={editor} />
                ) : (
                    <>
                        <ObjectBar
                            editor={editor}
                            onApplyOnward={
                                next && ((applied) => exits.applyOnward(applied, following.length))
                            }
                        />
                        <CaptionBar session={session}>
                            {next && (
                                <PillButton
                                    label="Save and next"
                                    size="small"
                                    busy={exits.save.busy}
                                    onPress={() => exits.save.run(next.id)}
                                />
                            )}
                        </CaptionBar>
                    </>
                )}
            </View>
        </KeyboardAvoidingView>
    );
}
