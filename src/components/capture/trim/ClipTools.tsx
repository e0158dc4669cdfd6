import { type ReactNode } from 'react';
import {
    nextClipId,
    nextClipWindow,
    withClip,
    withClipCut,
    type ClipPick,
    type Picks,
} from '@/core/guide/picks';
import { cutAt } from '@/core/guide/trim';
import type { ChangePicks } from '@/hooks/useCutting';
import { showToast } from '@/stores/prompts';
import { Tool } from '../take/TakePreview';
import type { OpenTake } from '../take/TakeStage';

interface Props {
    open: OpenTake;
    picks: Picks;
    clip: ClipPick;
    change: ChangePicks;
    select: (clipId: number) => void;
}

/** The three ways to get more clips from one take. */
export function ClipTools({ open, picks, clip, change, select }: Props): ReactNode {
    const { playback } = open;
    const { take } = open.cutting;

    function splitHere(): void {
        playback.pause();
        const { timeMs } = playback.state.getState();
        if (cutAt(clip, [timeMs]).length === 1) {
            return showToast('Move the playhead to at least 1 second from each end of the clip.');
        }
        change((before) => withClipCut(before, clip, [timeMs]));
        select(nextClipId(picks));
    }

    function addClip(): void {
        const window = nextClipWindow(picks, playback.state.getState().timeMs, take.durationMs);
        const id = nextClipId(picks);
        change((before) => withClip(before, { ...window, id, caption: '', muted: clip.muted }));
        select(id);
        playback.show(window.startMs);
    }

    return (
        <>
            <Tool label="Split here" icon="cut-outline" onPress={splitHere} />
            <Tool label="Add clip" icon="add-circle-outline" onPress={addClip} />
        </>
    );
}
