import Slider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { DARK } from '@/components/ui/look';
import { clamp } from '@/core/geometry';
import type { Direction } from '@/core/guide/playhead';
import { fractionAt, timeAt, type TimeView } from '@/core/guide/timeView';
import { adjustableTime } from '../take/adjustable';
import { OWNS_DRAGS } from '../take/Timeline';

const { tw, colors } = DARK;

const THUMB_SIZE = 20;

// How far a thumb's centre stays from the slider's ends. The slider overhangs the strip by this.
const THUMB_INSET = Platform.OS === 'android' ? 16 : THUMB_SIZE / 2;

interface Props {
    label: string;
    view: TimeView;
    timeMs: number;
    durationMs: number;
    onDrag: (timeMs: number) => void;
    onDrop: (timeMs: number) => void;
    onNudge: (direction: Direction) => unknown;
}

/** One end of the trim. While that end is out of view, the handle waits, grey, at the side. */
export function TrimHandle({ label, view, timeMs, durationMs, ...on }: Props): ReactNode {
    const fraction = fractionAt(view, timeMs);
    const place = clamp(fraction, 0, 1);
    return (
        <View
            {...adjustableTime(label, timeMs, durationMs, on.onNudge)}
            style={[tw`z-10 h-11`, OWNS_DRAGS]}>
            <View aria-hidden style={{ marginHorizontal: -THUMB_INSET }}>
                <Slider
                    testID={label}
                    value={place}
                    tapToSeek
                    thumbSize={THUMB_SIZE}
                    thumbTintColor={place === fraction ? colors.accent : colors.muted}
                    minimumTrackTintColor="transparent"
                    maximumTrackTintColor="transparent"
                    style={tw`h-11`}
                    onValueChange={(value) => on.onDrag(timeAt(view, value))}
                    onSlidingComplete={(value) => on.onDrop(timeAt(view, value))}
                />
            </View>
        </View>
    );
}
