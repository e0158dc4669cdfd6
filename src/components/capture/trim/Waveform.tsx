import type { ReactNode } from 'react';
import { View } from 'react-native';
import { DARK } from '@/components/ui/look';
import type { TimeView } from '@/core/guide/timeView';
import type { Loudness } from '@/lib/video/loudness/types';

const { tw } = DARK;

const BAR_COUNT = 110;

// A take with nothing but room noise must not be scaled up to look like speech.
const QUIETEST_PEAK = 0.05;

const peakOf = (levels: Float32Array): number =>
    levels.reduce((peak, level) => Math.max(peak, level), 0);

interface Props {
    loudness: Loudness;
    view: TimeView;
    muted: boolean;
}

export function Waveform({ loudness: { levels, stepMs }, view, muted }: Props): ReactNode {
    const full = Math.max(peakOf(levels), QUIETEST_PEAK);
    const stepAt = (bar: number): number =>
        Math.floor((view.fromMs + (view.spanMs * bar) / BAR_COUNT) / stepMs);
    const heights = Array.from({ length: BAR_COUNT }, (_, bar) => {
        const first = stepAt(bar);
        return peakOf(levels.subarray(first, Math.max(first + 1, stepAt(bar + 1)))) / full;
    });
    return (
        <View
            role="img"
            aria-label="Sound waveform"
            style={tw`absolute inset-x-0 bottom-0 h-6 flex-row items-center gap-px rounded-b-lg bg-black/75 py-1`}>
            {heights.map((height, bar) => (
                <View
                    key={bar}
                    style={[
                        tw.style(
                            'min-h-px flex-1 rounded-full',
                            muted ? 'bg-gray-600' : 'bg-white',
                        ),
                        { height: `${height * 100}%` },
                    ]}
                />
            ))}
        </View>
    );
}
