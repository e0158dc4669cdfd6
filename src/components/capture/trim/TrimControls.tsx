import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { DARK } from '@/components/ui/look';
import { Tap } from '@/components/ui/Tap';
import { Words } from '@/components/ui/Words';
import { without, type ClipPick, type Picks } from '@/core/guide/picks';
import { nudgedEdge, type Direction } from '@/core/guide/playhead';
import type { TimeView } from '@/core/guide/timeView';
import { timeShownFor, trimFault, withEdgeAt, type Edge, type TimeWindow } from '@/core/guide/trim';
import { clockText } from '@/core/text';
import { attempt } from '@/hooks/useAction';
import { useLoudness } from '@/hooks/useLoudness';
import { useTimeView } from '@/hooks/useTimeView';
import { PickMarks } from '../take/PickMarks';
import type { OpenTake } from '../take/TakeStage';
import { AtTime, overStretch, Timeline } from '../take/Timeline';
import { EVEN_DIGITS, TransportBar } from '../take/TransportBar';
import { TrimHandle } from './TrimHandle';
import { Waveform } from './Waveform';

const { tw } = DARK;

const EDGE_NAMES = { startMs: 'Start', endMs: 'End' } as const;

interface Props {
    open: OpenTake;
    picks: Picks;
    clip: ClipPick;
    onTrim: (window: TimeWindow) => void;
}

/** Every way to move a clip's ends: handles, nudges and the playhead. */
export function TrimControls({ open, picks, clip, onTrim }: Props): ReactNode {
    const { frames, playback } = open;
    const { take } = open.cutting;
    const { durationMs } = take;
    const [view, zoom] = useTimeView(playback, durationMs);
    const loudness = useLoudness(take).data;
    const [dragged, setDragged] = useState<TimeWindow | null>(null);
    const shown = dragged ?? clip;
    const fault = trimFault(shown, durationMs);

    function move(edge: Edge, timeMs: number, dragging = false): void {
        const moved = withEdgeAt(clip, edge, timeMs);
        setDragged(dragging ? moved : null);
        if (!dragging) onTrim(moved);
        playback.show(Math.min(timeShownFor(moved, edge), durationMs - 1), dragging);
    }

    const nudge = (edge: Edge, direction: Direction): Promise<boolean> =>
        attempt(async () =>
            move(edge, await nudgedEdge(frames, clip[edge], direction, durationMs)),
        );

    // Outside a usable window the take plays on, so that the author can find where to cut.
    function play(window: TimeWindow): void {
        const { timeMs } = playback.state.getState();
        const inside = timeMs >= window.startMs && timeMs < window.endMs;
        if (inside && !trimFault(window, durationMs)) playback.play(window, true);
        else playback.play({ startMs: 0, endMs: durationMs });
    }

    function startHere(): void {
        const { timeMs, playing } = playback.state.getState();
        const window = { startMs: timeMs, endMs: timeMs < clip.endMs ? clip.endMs : durationMs };
        onTrim(window);
        if (playing) play(window);
    }

    function endHere(): void {
        const { timeMs } = playback.state.getState();
        move('endMs', timeMs === durationMs - 1 ? durationMs : timeMs);
    }

    const handle = (edge: Edge): ReactNode => (
        <TrimHandle
            label={`Trim ${EDGE_NAMES[edge].toLowerCase()}`}
            view={view}
            timeMs={shown[edge]}
            durationMs={durationMs}
            onDrag={(timeMs) => move(edge, timeMs, true)}
            onDrop={(timeMs) => move(edge, timeMs)}
            onNudge={(direction) => nudge(edge, direction)}
        />
    );
    const buttons = (edge: Edge): ReactNode => (
        <EdgeButtons
            name={EDGE_NAMES[edge]}
            timeMs={shown[edge]}
            onHere={edge === 'startMs' ? startHere : endHere}
            onNudge={(direction) => nudge(edge, direction)}
        />
    );

    return (
        <>
            <TransportBar open={open} view={view} onZoom={zoom} onPlay={() => play(clip)}>
                <Words
                    role={fault ? 'alert' : undefined}
                    variant="label"
                    tone={fault ? 'danger' : 'ink'}
                    maxFontSizeMultiplier={1.3}
                    style={[EVEN_DIGITS, tw`text-right`]}>
                    {fault ?? `Length ${clockText(shown.endMs - shown.startMs, 2)}`}
                </Words>
            </TransportBar>
            <View style={tw`px-5`}>
                {handle('startMs')}
                <View style={tw`-my-1.5`}>
                    <Timeline open={open} view={view}>
                        {loudness && <Waveform {...{ loudness, view }} muted={clip.muted} />}
                        <View
                            style={[overStretch(view, 0, shown.startMs), tw`inset-y-0 bg-black/60`]}
                        />
                        <View
                            style={[
                                overStretch(view, shown.endMs, durationMs),
                                tw`inset-y-0 bg-black/60`,
                            ]}
                        />
                        <PickMarks picks={without(picks, clip)} view={view} />
                        <WindowFrame view={view} window={shown} />
                    </Timeline>
                </View>
                {handle('endMs')}
            </View>
            <View style={tw`w-full max-w-column flex-row gap-2 self-center px-3`}>
                {buttons('startMs')}
                {buttons('endMs')}
            </View>
        </>
    );
}

/** Outlines the window, with a stem up to the start handle and one down to the end handle. */
function WindowFrame({ view, window }: { view: TimeView; window: TimeWindow }): ReactNode {
    return (
        <>
            <View
                style={[
                    overStretch(view, window.startMs, window.endMs),
                    tw`inset-y-0 border-t-2 border-b-2 border-accent`,
                ]}
            />
            <AtTime view={view} timeMs={window.startMs}>
                <View style={tw`-mt-3 w-1 flex-1 bg-accent`} />
            </AtTime>
            <AtTime view={view} timeMs={window.endMs}>
                <View style={tw`-mb-3 w-1 flex-1 bg-accent`} />
            </AtTime>
        </>
    );
}

interface EdgeButtonsProps {
    name: string;
    timeMs: number;
    onHere: () => void;
    onNudge: (direction: Direction) => unknown;
}

function EdgeButtons({ name, timeMs, onHere, onNudge }: EdgeButtonsProps): ReactNode {
    return (
        <View style={tw`flex-1 flex-row items-center rounded-full bg-fill`}>
            <IconButton
                label={`${name} one frame earlier`}
                icon="chevron-back"
                size={20}
                onPress={() => onNudge(-1)}
            />
            <View style={tw`flex-1`}>
                <Tap
                    label={`${name} here`}
                    style={tw`items-center justify-center pb-4`}
                    onPress={onHere}>
                    <Words variant="label" maxFontSizeMultiplier={1.1}>{`${name} here`}</Words>
                </Tap>
                <View
                    style={[
                        tw`absolute inset-x-0 bottom-1 items-center`,
                        { pointerEvents: 'none' },
                    ]}>
                    <Words
                        variant="meta"
                        tone="muted"
                        maxFontSizeMultiplier={1.1}
                        style={EVEN_DIGITS}>
                        {clockText(timeMs, 2)}
                    </Words>
                </View>
            </View>
            <IconButton
                label={`${name} one frame later`}
                icon="chevron-forward"
                size={20}
                onPress={() => onNudge(1)}
            />
        </View>
    );
}
