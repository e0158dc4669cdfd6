import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { DARK } from '@/components/ui/look';
import { PillButton } from '@/components/ui/PillButton';
import { Stage } from '@/components/ui/Stage';
import { Words } from '@/components/ui/Words';
import type { Recording } from '@/core/guide/model';
import {
    inTimeOrder,
    isClip,
    NO_PICKS,
    unmarked,
    without,
    withSuggestions,
} from '@/core/guide/picks';
import { counted } from '@/core/text';
import { useCurrentPick } from '@/hooks/useCurrentPick';
import { usePicks } from '@/hooks/useCutting';
import { useLongSave } from '@/hooks/useLongSave';
import { useSuggestions } from '@/hooks/useSuggestions';
import { addPicks } from '@/services/cutSteps';
import { markShownFrame } from '../take/marking';
import { PickTray } from '../take/PickTray';
import { RoomNote } from '../take/RoomNote';
import { TakeLayout } from '../take/TakeLayout';
import { TakePreview, Tool } from '../take/TakePreview';
import { switchTo } from '../take/takeRoutes';
import type { OpenTake } from '../take/TakeStage';
import { WorkDialog } from '../take/WorkDialog';
import { FrameControls } from './FrameControls';
import { HighlightsSwitch, MarkNudges, TapHighlight } from './MarkTools';

const { tw } = DARK;

export function FramePicker({ open, at }: { open: OpenTake; at?: number }): ReactNode {
    const { cutting, playback, leave } = open;
    const [picks, change] = usePicks(cutting);
    const { suggestions, progress, done } = useSuggestions(cutting.recording as Recording);
    const ordered = inTimeOrder(picks);
    const [current, visit] = useCurrentPick(playback, ordered);
    const mark = current && !isClip(current) ? current : undefined;
    const offered = unmarked(picks, suggestions);
    const anyTaps = [...suggestions, ...picks.frames].some(({ tapArea }) => tapArea);

    const adding = useLongSave(
        (options) => {
            playback.pause();
            return addPicks(cutting, picks, { ...options, at });
        },
        (steps) => {
            const first = steps.find(({ type }) => type === 'image');
            if (first) router.replace(`/step/${first.id}/annotate`);
            else leave();
        },
    );

    function markSuggestions(): void {
        change((before) => withSuggestions(before, suggestions));
        if (offered[0]) playback.show(offered[0].timeMs);
    }

    const preview = (
        <TakePreview
            open={open}
            leftTools={mark && <MarkNudges {...{ open, mark, suggestions, change }} />}
            rightTools={
                <>
                    {anyTaps && <HighlightsSwitch />}
                    {ordered.length > 1 && (
                        <Tool
                            label="Clear all"
                            icon="trash-outline"
                            onPress={() =>
                                change(() => NO_PICKS, `Cleared ${ordered.length} picks`)
                            }
                        />
                    )}
                </>
            }
            overlay={mark?.tapArea && <TapHighlight area={mark.tapArea} />}
        />
    );
    const footer = (
        <>
            <RoomNote stepCount={cutting.stepCount} adding={ordered.length} />
            <View style={tw`flex-row flex-wrap justify-end gap-2`}>
                {offered.length > 0 && (
                    <PillButton
                        label={`Use ${counted(offered.length, 'suggestion')}`}
                        kind="outlined"
                        size="small"
                        style={tw`grow`}
                        onPress={markSuggestions}
                    />
                )}
                <PillButton
                    label={`Add ${counted(ordered.length, 'step')}`}
                    size="small"
                    style={tw`min-h-12 grow`}
                    disabled={ordered.length === 0}
                    onPress={adding.run}
                />
            </View>
        </>
    );
    const finding = !done && (
        <Words
            role="progressbar"
            aria-label="Finding steps"
            aria-valuenow={Math.floor(progress * 100)}
            variant="meta"
            tone="muted"
            numberOfLines={1}>
            {`Finding steps ${Math.floor(progress * 100)}%`}
        </Words>
    );

    return (
        <Stage
            title="Frame Picker"
            onClose={leave}
            actions={
                <PillButton
                    label="Cut clips"
                    icon="cut-outline"
                    kind="quiet"
                    size="small"
                    onPress={() => switchTo('trim', open, at)}
                />
            }>
            <TakeLayout preview={preview} footer={footer}>
                <FrameControls
                    open={open}
                    picks={picks}
                    suggestedMs={offered.map(({ timeMs }) => timeMs)}
                    readout={finding}>
                    <PillButton
                        label="Mark frame"
                        icon={mark ? 'bookmark' : 'bookmark-outline'}
                        kind="soft"
                        size="small"
                        style={tw`min-w-40 shrink`}
                        onPress={() => markShownFrame(open, change)}
                    />
                </FrameControls>
                {ordered.length > 0 ? (
                    <PickTray
                        frames={open.frames}
                        picks={picks}
                        current={current}
                        onVisit={visit}
                        onRemove={(pick) => change((before) => without(before, pick))}
                    />
                ) : (
                    <View style={tw`min-h-14 justify-center px-8`}>
                        <Words variant="secondary" tone="muted" style={tw`text-center`}>
                            Drag along the strip and mark each frame that should be a step.
                        </Words>
                    </View>
                )}
            </TakeLayout>
            <WorkDialog title={`Adding ${counted(ordered.length, 'step')}`} {...adding} />
        </Stage>
    );
}
