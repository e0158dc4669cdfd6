import { useRef, useState, type ReactNode } from 'react';
import { View, type GestureResponderEvent, type ViewStyle } from 'react-native';
import { useStore } from 'zustand';
import { DARK } from '@/components/ui/look';
import { clamp } from '@/core/geometry';
import { neighbourFrame, type Direction } from '@/core/guide/playhead';
import { fractionAt, timeAt, type TimeView } from '@/core/guide/timeView';
import { attempt } from '@/hooks/useAction';
import { adjustableTime } from './adjustable';
import { Filmstrip, STRIP_HEIGHT } from './Filmstrip';
import type { OpenTake } from './TakeStage';

const { tw } = DARK;

// Browsers would otherwise take a slanted drag for a scroll, or select text under a mouse.
export const OWNS_DRAGS = { touchAction: 'none', userSelect: 'none' } as ViewStyle;

/** Places a view on the timeline, over the part of a stretch that is in view. */
export function overStretch(view: TimeView, startMs: number, endMs: number): ViewStyle {
    const left = clamp(fractionAt(view, startMs), 0, 1);
    const right = clamp(fractionAt(view, endMs), left, 1);
    return { position: 'absolute', left: `${left * 100}%`, width: `${(right - left) * 100}%` };
}

interface AtTimeProps {
    view: TimeView;
    timeMs: number;
    children: ReactNode;
}

/** Centres its children on a time, while that is in view. */
export function AtTime({ view, timeMs, children }: AtTimeProps): ReactNode {
    const fraction = fractionAt(view, timeMs);
    if (fraction < 0 || fraction > 1) return null;
    return (
        <View
            style={[tw`absolute inset-y-0 -ml-2 w-4 items-center`, { left: `${fraction * 100}%` }]}>
            {children}
        </View>
    );
}

export function stepFrame(open: OpenTake, direction: Direction): Promise<boolean> {
    const { frames, playback, cutting } = open;
    const { timeMs } = playback.state.getState();
    return attempt(async () =>
        playback.show(await neighbourFrame(frames, timeMs, direction, cutting.take.durationMs)),
    );
}

interface Props {
    open: OpenTake;
    view: TimeView;
    /** Drawn over the filmstrip and under the playhead. */
    children?: ReactNode;
}

/** The filmstrip, which is also the scrubber. */
export function Timeline({ open, view, children }: Props): ReactNode {
    const [width, setWidth] = useState(0);
    return (
        <View
            testID="timeline"
            style={{ height: STRIP_HEIGHT }}
            onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
            <View aria-hidden style={tw`absolute inset-0 overflow-hidden rounded-lg`}>
                {width > 0 && <Filmstrip {...{ open, view, width }} />}
            </View>
            {children}
            <Scrubber {...{ open, view, width }} />
        </View>
    );
}

function Scrubber({ open, view, width }: Props & { width: number }): ReactNode {
    const { playback } = open;
    const { durationMs } = open.cutting.take;
    const timeMs = useStore(playback.state, (now) => now.timeMs);
    const leftEdge = useRef(0);

    function follow({ nativeEvent }: GestureResponderEvent, dragged: boolean): void {
        const underFinger = timeAt(view, (nativeEvent.pageX - leftEdge.current) / width);
        playback.show(Math.min(underFinger, durationMs - 1), dragged);
    }

    return (
        <>
            <AtTime view={view} timeMs={timeMs}>
                <View style={tw`-my-1 w-1.5 flex-1 rounded-full border border-black bg-white`} />
            </AtTime>
            <View
                {...adjustableTime('Position', timeMs, durationMs, (way) => stepFrame(open, way))}
                style={[tw`absolute inset-0`, OWNS_DRAGS, { cursor: 'pointer' }]}
                onStartShouldSetResponder={() => width > 0}
                onResponderTerminationRequest={() => false}
                onResponderGrant={(event) => {
                    leftEdge.current = event.nativeEvent.pageX - event.nativeEvent.locationX;
                    follow(event, true);
                    // On Android this keeps the scroll view around it from taking the drag.
                    return true;
                }}
                onResponderMove={(event) => follow(event, true)}
                onResponderRelease={(event) => follow(event, false)}
                onResponderTerminate={() => playback.show(timeMs)}
            />
        </>
    );
}
