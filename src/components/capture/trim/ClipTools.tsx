import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import type { Recording } from '@/core/guide/model';
import {
    nextClipId,
    nextClipWindow,
    withClip,
    withPieces,
    type ClipPick,
    type Picks,
} from '@/core/guide/picks';
import { cutAt, screenPieces, type TimeWindow } from '@/core/guide/trim';
import { clipBoundaries } from '@/core/suggest/clipBoundaries';
import type { ChangePicks } from '@/hooks/useCutting';
import { useLoudness } from '@/hooks/useLoudness';
import { useSuggestions } from '@/hooks/useSuggestions';
import { showToast } from '@/stores/prompts';
import { Tool } from '../take/TakePreview';
import type { OpenTake } from '../take/TakeStage';
import { WorkDialog } from '../take/WorkDialog';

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
    const { take, recording } = open.cutting;
    const [finding, setFinding] = useState(false);

    function splitHere(): void {
        playback.pause();
        const { timeMs } = playback.state.getState();
        const pieces = cutAt(clip, [timeMs]);
        if (pieces.length === 1) {
            return showToast('Move the playhead to at least 1 second from each end of the clip.');
        }
        change((before) => withPieces(before, clip, pieces));
        select(nextClipId(picks));
    }

    function addClip(): void {
        const window = nextClipWindow(picks, playback.state.getState().timeMs, take.durationMs);
        const id = nextClipId(picks);
        change((before) => withClip(before, { ...window, id, caption: '', muted: clip.muted }));
        select(id);
        playback.show(window.startMs);
    }

    function splitAtScreens(screens: TimeWindow[]): void {
        setFinding(false);
        const pieces = recording ? screenPieces(clip, screens, recording) : [];
        if (pieces.length < 2) return showToast('No change of screen was found in this clip.');
        change((before) => withPieces(before, clip, pieces), `Split into ${pieces.length} clips`);
        playback.show(pieces[0]?.startMs ?? clip.startMs);
    }

    return (
        <>
            <Tool label="Split here" icon="cut-outline" onPress={splitHere} />
            <Tool label="Add clip" icon="add-circle-outline" onPress={addClip} />
            {recording && take.hasAudio && (
                <Tool
                    label="Split into clips"
                    icon="sparkles-outline"
                    onPress={() => setFinding(true)}
                />
            )}
            {recording && finding && (
                <FindingCuts
                    recording={recording}
                    onFound={splitAtScreens}
                    cancel={() => setFinding(false)}
                />
            )}
        </>
    );
}

interface FindingProps {
    recording: Recording;
    onFound: (screens: TimeWindow[]) => void;
    cancel: () => void;
}

function FindingCuts({ recording, onFound, cancel }: FindingProps): ReactNode {
    const { suggestions, progress, done } = useSuggestions(recording);
    const loudness = useLoudness(recording);
    const ready = done && !loudness.isPending;
    const finish = useEffectEvent(() =>
        onFound(clipBoundaries(suggestions, loudness.data ?? null, recording.durationMs)),
    );
    useEffect(() => void (ready && finish()), [ready]);
    return <WorkDialog title="Finding steps" progress={progress} cancel={cancel} />;
}
