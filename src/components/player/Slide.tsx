import { useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import type { Size } from '@/core/geometry';
import type { MarkedStep } from '@/core/guide/model';
import { useOpened } from '@/hooks/useOpened';
import { openSlide } from '@/services/slides';
import { useLook } from '../ui/look';
import { Notice } from '../ui/Notice';
import { PaintedSlide } from './PaintedSlide';
import { PlayingClip } from './PlayingClip';

interface Props {
    step: MarkedStep;
    room: Size;
    /** The steps before and after are painted too, out of sight, so that turning never flashes. */
    current: boolean;
    revealed: number;
    onTap: () => void;
}

export function Slide({ step, room, current, revealed, onTap }: Props): ReactNode {
    const { tw } = useLook();
    const { handle: slide, error } = useOpened(openSlide, step.id);
    const [clipFailed, setClipFailed] = useState(false);
    const unavailable = step.type === 'video' ? clipFailed : error !== null;
    const words = step.annotations.flatMap((shape) => (shape.kind === 'text' ? shape.text : []));
    return (
        <View
            aria-hidden={!current}
            style={[tw`absolute inset-0`, !current && { opacity: 0, pointerEvents: 'none' }]}>
            {slide && !unavailable && (
                <PaintedSlide slide={slide} room={room} revealed={revealed} />
            )}
            {current && unavailable && (
                <Notice
                    icon="image-outline"
                    title="Media unavailable"
                    message="This step's file is missing or cannot be opened. You can still go on."
                />
            )}
            {current && !unavailable && step.type === 'video' && (
                <PlayingClip step={step} room={room} onError={() => setClipFailed(true)} />
            )}
            {current && slide && step.type === 'image' && (
                <Pressable
                    role="img"
                    aria-label={[`Picture of step ${step.order + 1}`, ...words].join('. ')}
                    tabIndex={-1}
                    onPress={onTap}
                    style={tw`flex-1`}
                />
            )}
        </View>
    );
}
