import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { ClipCovers } from '@/components/player/ClipCovers';
import { Field } from '@/components/ui/Field';
import { DARK } from '@/components/ui/look';
import { PillButton } from '@/components/ui/PillButton';
import { Stage } from '@/components/ui/Stage';
import { Words } from '@/components/ui/Words';
import { TEXT_LIMITS } from '@/core/guide/model';
import {
    inTimeOrder,
    isClip,
    withClip,
    without,
    type ClipPick,
    type TakePick,
} from '@/core/guide/picks';
import { trimFault } from '@/core/guide/trim';
import { counted } from '@/core/text';
import { useCurrentPick } from '@/hooks/useCurrentPick';
import { usePicks } from '@/hooks/useCutting';
import { openingClip } from '@/services/cutting';
import { markShownFrame } from '../take/marking';
import { PickTray } from '../take/PickTray';
import { RoomNote } from '../take/RoomNote';
import { TakeLayout } from '../take/TakeLayout';
import { TakePreview, Tool } from '../take/TakePreview';
import { switchTo } from '../take/takeRoutes';
import type { OpenTake } from '../take/TakeStage';
import { WorkDialog } from '../take/WorkDialog';
import { ClipTools } from './ClipTools';
import { TrimControls } from './TrimControls';
import { useTrimExit } from './useTrimExit';

const { tw } = DARK;

export function VideoTrim({ open, at }: { open: OpenTake; at?: number }): ReactNode {
    const { cutting, playback } = open;
    const { take, purpose, step } = cutting;
    const [picks, change] = usePicks(cutting, (kept) =>
        kept.clips.length > 0 ? kept : withClip(kept, openingClip(cutting)),
    );
    const { saving, close } = useTrimExit(open, picks, at);
    const [clipId, select] = useState<number>();
    const ordered = inTimeOrder(picks);
    const clips = ordered.filter(isClip);
    const clip = (clips.find(({ id }) => id === clipId) ?? clips[0]) as ClipPick;
    const [current, goTo] = useCurrentPick(playback, ordered);
    const mark = current && !isClip(current) ? current : undefined;
    const faulty = clips.find((other) => trimFault(other, take.durationMs));
    const adding = ordered.length - Number(purpose !== 'add');

    useEffect(() => playback.setMuted(clip.muted), [playback, clip.muted]);

    function changeClip(changes: Partial<ClipPick>): void {
        select(clip.id);
        change((before) => withClip(before, { ...clip, ...changes }));
    }

    function visit(pick: TakePick): void {
        if (isClip(pick)) select(pick.id);
        goTo(pick);
    }

    function remove(pick: TakePick): void {
        playback.pause();
        change((before) => without(before, pick));
    }

    const several = purpose !== 'replace';
    const preview = (
        <TakePreview
            open={open}
            overlay={step && <ClipCovers step={{ ...take, annotations: step.annotations }} />}
            leftTools={several && <ClipTools {...{ open, picks, clip, change, select }} />}
            rightTools={
                <>
                    <Tool
                        label="Mute audio"
                        caption={take.hasAudio ? undefined : 'No audio'}
                        icon={clip.muted ? 'volume-mute' : 'volume-high-outline'}
                        on={clip.muted}
                        disabled={!take.hasAudio}
                        onPress={() => changeClip({ muted: !clip.muted })}
                    />
                    {several && (
                        <Tool
                            label="Mark frame"
                            icon="image-outline"
                            onPress={() => markShownFrame(open, change)}
                        />
                    )}
                </>
            }
        />
    );
    const footer = (
        <>
            {faulty && faulty !== clip && (
                <Words role="alert" variant="meta" tone="danger" style={tw`text-center`}>
                    {`Step ${ordered.indexOf(faulty) + 1}: ${trimFault(faulty, take.durationMs)}`}
                </Words>
            )}
            {adding > 0 && <RoomNote stepCount={cutting.stepCount} adding={adding} />}
            <View style={tw`flex-row items-end gap-3`}>
                <View style={tw`flex-1`}>
                    <Field
                        label="Caption"
                        placeholder="What happens here?"
                        value={clip.caption}
                        limit={TEXT_LIMITS.caption}
                        returnKeyType="done"
                        onChangeText={(caption) => changeClip({ caption })}
                    />
                </View>
                <PillButton label="Save" disabled={Boolean(faulty)} onPress={saving.run} />
            </View>
        </>
    );

    return (
        <Stage
            title={several ? 'Video Trim' : 'Replace clip'}
            onClose={close}
            actions={
                purpose === 'add' && (
                    <PillButton
                        label="Pick frames"
                        icon="images-outline"
                        kind="quiet"
                        size="small"
                        onPress={() => switchTo('frames', open, at)}
                    />
                )
            }>
            <TakeLayout preview={preview} footer={footer}>
                <TrimControls {...{ open, picks, clip }} onTrim={changeClip} />
                {ordered.length > 1 && (
                    <View style={tw`pt-2`}>
                        <PickTray
                            frames={open.frames}
                            picks={picks}
                            current={mark ?? clip}
                            onVisit={visit}
                            onRemove={mark || clips.length > 1 ? remove : undefined}
                        />
                    </View>
                )}
            </TakeLayout>
            <WorkDialog title={`Saving ${counted(ordered.length, 'step')}`} {...saving} />
        </Stage>
    );
}
