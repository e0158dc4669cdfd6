import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Size } from '@/core/geometry';
import type { MarkedStep, VideoStep } from '@/core/guide/model';
import { centeredIn, pixelsKept } from '@/core/markup/rect';
import { ClipView } from '../capture/ClipView';
import { Glyph } from '../ui/Glyph';
import { useLook } from '../ui/look';
import { ProgressBar } from '../ui/ProgressBar';
import { Tap } from '../ui/Tap';
import { Covers, placedAt } from './ClipCovers';

interface Props {
    step: MarkedStep & VideoStep;
    room: Size;
    onError: () => void;
}

const CONTROLS = {
    playing: { label: 'Pause', icon: null },
    paused: { label: 'Play', icon: 'play' },
    ended: { label: 'Replay', icon: 'refresh' },
} as const;

/** Plays from the moment that it is mounted, cropped and covered. A tap pauses it. */
export function PlayingClip({ step, room, onError }: Props): ReactNode {
    const { tw } = useLook();
    const [status, setStatus] = useState<keyof typeof CONTROLS>('playing');
    const [progress, setProgress] = useState(0);
    const { label, icon } = CONTROLS[status];
    const view = pixelsKept(step.crop, step);
    const frame = centeredIn(view, room);
    const scale = frame.width / view.width;
    const video = {
        x: -view.x * scale,
        y: -view.y * scale,
        width: step.width * scale,
        height: step.height * scale,
    };
    return (
        <View style={[placedAt(frame), tw`overflow-hidden`]}>
            <ClipView
                clip={step}
                playing={status === 'playing'}
                onStop={(ended) => setStatus(ended ? 'ended' : 'paused')}
                onProgress={setProgress}
                onError={onError}
                style={placedAt(video)}
            />
            <Covers annotations={step.annotations} video={video} />
            <View style={tw`absolute inset-x-0 bottom-0`}>
                <ProgressBar label="Clip" fraction={status === 'ended' ? 1 : progress} />
            </View>
            <Tap
                label={label}
                onPress={() => setStatus(status === 'playing' ? 'paused' : 'playing')}
                style={tw`flex-1 items-center justify-center`}>
                {icon && (
                    <View
                        style={tw`h-16 w-16 items-center justify-center rounded-full bg-black/70`}>
                        <Glyph name={icon} size={32} tone="white" />
                    </View>
                )}
            </Tap>
        </View>
    );
}
