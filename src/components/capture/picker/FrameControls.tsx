import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { DARK } from '@/components/ui/look';
import type { Picks } from '@/core/guide/picks';
import { useTimeView } from '@/hooks/useTimeView';
import { PickMarks } from '../take/PickMarks';
import type { OpenTake } from '../take/TakeStage';
import { AtTime, stepFrame, Timeline } from '../take/Timeline';
import { TransportBar } from '../take/TransportBar';

const { tw } = DARK;

interface Props {
    open: OpenTake;
    picks?: Picks;
    suggestedMs?: readonly number[];
    readout?: ReactNode;
    /** The button between those that go back and forward a frame. */
    children: ReactNode;
}

/** All that is needed to find one frame. */
export function FrameControls({ open, picks, suggestedMs, readout, children }: Props): ReactNode {
    const { playback } = open;
    const { durationMs } = open.cutting.take;
    const [view, zoom] = useTimeView(playback, durationMs);
    return (
        <>
            <TransportBar
                open={open}
                view={view}
                onZoom={zoom}
                onPlay={() => playback.play({ startMs: 0, endMs: durationMs })}>
                {readout}
            </TransportBar>
            <View style={tw`px-5 pt-2.5`}>
                <Timeline open={open} view={view}>
                    {suggestedMs?.map((timeMs) => (
                        <AtTime key={timeMs} view={view} timeMs={timeMs}>
                            <View
                                testID="suggestion"
                                style={tw`-mt-2 h-1.5 w-1.5 rounded-full bg-gray-300`}
                            />
                        </AtTime>
                    ))}
                    {picks && <PickMarks picks={picks} view={view} />}
                </Timeline>
            </View>
            <View style={tw`flex-row items-center justify-center gap-3 px-4 py-2.5`}>
                <IconButton
                    disc
                    label="Previous frame"
                    icon="chevron-back"
                    onPress={() => stepFrame(open, -1)}
                />
                {children}
                <IconButton
                    disc
                    label="Next frame"
                    icon="chevron-forward"
                    onPress={() => stepFrame(open, 1)}
                />
            </View>
        </>
    );
}
