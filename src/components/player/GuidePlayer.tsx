import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { MarkedStep } from '@/core/guide/model';
import { placeAt, turned, withNextTip } from '@/core/guide/playing';
import { tooltipsInView } from '@/core/markup/scene';
import { useKeys } from '@/hooks/useKeys';
import { usePreferences } from '@/stores/preferences';
import { DARK } from '../ui/look';
import { PillButton } from '../ui/PillButton';
import { Stage } from '../ui/Stage';
import { Words } from '../ui/Words';
import { Measured } from './Measured';
import { Slide } from './Slide';
import { StepWords, wordsHeight } from './StepWords';

interface Props {
    title: string;
    steps: readonly MarkedStep[];
    firstStepId?: string;
    onShow: (stepId: string) => void;
    onFinish: () => void;
}

const SWIPE = { starts: 16, distance: 56, speed: 500 };

export function GuidePlayer({ title, steps, firstStepId, onShow, onFinish }: Props): ReactNode {
    const { tw } = DARK;
    const screen = useWindowDimensions();
    const showAll = usePreferences((preferences) => preferences.showAllTooltips);
    const [place, setPlace] = useState(() =>
        placeAt(
            steps.findIndex(({ id }) => id === firstStepId),
            steps.length,
        ),
    );
    const index = Math.min(place.index, steps.length - 1);
    const step = steps[index];
    const tips = step ? tooltipsInView(step) : [];
    const isLast = index === steps.length - 1;
    const sideways = screen.width > screen.height;
    const reserved = wordsHeight(steps, screen);

    const turn = (by: number): void => setPlace((now) => turned(now, by, steps.length));
    // A swipe with a mouse ends in a click, which must not reach the step that it turned to.
    const revealTip = (): void =>
        setPlace((now) => (now.index === index ? withNextTip(now, tips.length) : now));

    const show = useEffectEvent(onShow);
    const stepId = step?.id;
    useEffect(() => void (stepId && show(stepId)), [stepId]);
    useKeys({
        ArrowLeft: () => turn(-1),
        ArrowRight: () => turn(1),
        ArrowDown: revealTip,
        Escape: onFinish,
    });

    const swipe = Gesture.Pan()
        .withTestId('swipe')
        .runOnJS(true)
        .activeOffsetX([-SWIPE.starts, SWIPE.starts])
        .onEnd(({ translationX, velocityX }, completed) => {
            const meant =
                Math.abs(translationX) > SWIPE.distance || Math.abs(velocityX) > SWIPE.speed;
            if (completed && meant) turn(-Math.sign(translationX));
        });

    const counter = (
        <Words
            variant="strong"
            aria-live="polite"
            style={[tw`px-2`, { fontVariant: ['tabular-nums'] }]}>
            {`${index + 1} / ${steps.length}`}
        </Words>
    );

    return (
        <Stage title={title} onClose={onFinish} actions={counter}>
            <View style={tw.style('flex-1', sideways && 'flex-row pb-3 pl-3')}>
                <GestureDetector gesture={swipe}>
                    <View collapsable={false} style={tw`flex-1`}>
                        <Measured>
                            {(room) =>
                                steps
                                    .slice(Math.max(0, index - 1), index + 2)
                                    .map((near) => (
                                        <Slide
                                            key={`${near.id} ${near.revision}`}
                                            step={near}
                                            room={room}
                                            current={near === step}
                                            revealed={
                                                showAll
                                                    ? Infinity
                                                    : near === step
                                                      ? place.revealed
                                                      : 1
                                            }
                                            onTap={revealTip}
                                        />
                                    ))
                            }
                        </Measured>
                    </View>
                </GestureDetector>
                <View style={tw.style('gap-1 px-4', sideways ? 'w-80' : 'py-3')}>
                    <StepWords
                        caption={step?.caption ?? ''}
                        tips={showAll ? tips : tips.slice(place.revealed - 1, place.revealed)}
                        firstNumber={showAll ? 1 : place.revealed}
                        style={sideways ? tw`flex-1` : { height: reserved }}
                    />
                    <View style={tw`flex-row gap-2`}>
                        <PillButton
                            label="Previous"
                            kind="soft"
                            size="small"
                            disabled={index === 0}
                            onPress={() => turn(-1)}
                            style={tw`grow`}
                        />
                        {!showAll && tips.length > 1 && (
                            <PillButton
                                label="Next tip"
                                kind="outlined"
                                size="small"
                                disabled={place.revealed === tips.length}
                                onPress={revealTip}
                                style={tw`grow`}
                            />
                        )}
                        <PillButton
                            label={isLast ? 'Finish' : 'Next'}
                            size="small"
                            onPress={isLast ? onFinish : () => turn(1)}
                            style={tw`grow`}
                        />
                    </View>
                </View>
            </View>
        </Stage>
    );
}
