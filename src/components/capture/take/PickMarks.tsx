import type { ReactNode } from 'react';
import { View } from 'react-native';
import { DARK } from '@/components/ui/look';
import type { Picks } from '@/core/guide/picks';
import type { TimeView } from '@/core/guide/timeView';
import { AtTime, overStretch } from './Timeline';

const { tw } = DARK;

/** On the timeline: a pin for each marked frame and a bar for each clip. */
export function PickMarks({ picks, view }: { picks: Picks; view: TimeView }): ReactNode {
    return (
        <>
            {picks.clips.map(({ id, startMs, endMs }) => (
                <View key={id} style={[overStretch(view, startMs, endMs), tw`bottom-0 h-1.5`]}>
                    <View style={tw`mx-px flex-1 rounded-full bg-accent`} />
                </View>
            ))}
            {picks.frames.map(({ timeMs }) => (
                <AtTime key={timeMs} view={view} timeMs={timeMs}>
                    <View style={tw`-mt-2 h-2 w-2 rounded-full bg-amber-400`} />
                    <View style={tw`h-3 w-0.5 bg-amber-500`} />
                </AtTime>
            ))}
        </>
    );
}
