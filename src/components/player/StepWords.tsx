import type { ReactNode } from 'react';
import { ScrollView, View, type ScaledSize, type StyleProp, type ViewStyle } from 'react-native';
import type { MarkedStep } from '@/core/guide/model';
import type { Tooltip } from '@/core/markup/annotation';
import { tooltipsInView } from '@/core/markup/scene';
import { plateColors } from '@/core/paint/colors';
import { isRightToLeft } from '@/core/paint/typesetter';
import { useLook } from '../ui/look';
import { Words } from '../ui/Words';

const readingOrder = (text: string) =>
    isRightToLeft(text)
        ? ({ writingDirection: 'rtl', textAlign: 'right' } as const)
        : ({ writingDirection: 'ltr', textAlign: 'left' } as const);

function TipLine({ tip, number }: { tip: Tooltip; number: number }): ReactNode {
    const { tw } = useLook();
    const { fill, ink } = plateColors(tip.color);
    return (
        <View
            accessible
            aria-label={`Tip ${number}: ${tip.text}`}
            role="listitem"
            style={tw.style(
                'items-start gap-2',
                isRightToLeft(tip.text) ? 'flex-row-reverse' : 'flex-row',
            )}>
            <View
                style={[
                    tw`min-w-5 rounded-full border border-line px-1 py-px`,
                    { backgroundColor: fill },
                ]}>
                <Words variant="tag" style={[tw`text-center`, { color: ink }]}>
                    {number}
                </Words>
            </View>
            <Words variant="secondary" style={[tw`flex-1`, readingOrder(tip.text)]}>
                {tip.text}
            </Words>
        </View>
    );
}

const GAP = 8;
// Roughly what a character of the caption takes, and a little more than one of a tip.
const CHARACTER_WIDTH = 9;
const LINE_HEIGHT = 22;
const MOST_LINES = 3;

/**
 * The room that a guide's longest caption and tip need, up to a few lines each. Every step keeps
 * it, so that the picture does not jump from one to the next.
 */
export function wordsHeight(
    steps: readonly MarkedStep[],
    { width, height, fontScale }: ScaledSize,
): number {
    const linesOf = (text: string): number =>
        Math.ceil((text.length * CHARACTER_WIDTH * fontScale) / (width - 32));
    const roomFor = (texts: string[]): number => {
        const lines = texts.reduce((most, text) => Math.max(most, linesOf(text)), 0);
        return lines && Math.min(lines, MOST_LINES) * LINE_HEIGHT * fontScale + GAP;
    };
    const tips = steps.flatMap(tooltipsInView).map(({ text }) => text);
    return Math.min(height / 3, roomFor(steps.map(({ caption }) => caption)) + roomFor(tips));
}

interface Props {
    caption: string;
    tips: readonly Tooltip[];
    /** The number of the first of `tips`. */
    firstNumber: number;
    style?: StyleProp<ViewStyle>;
}

/** The caption, and tooltips as real text: a bubble is small on a phone, and may be only a marker. */
export function StepWords({ caption, tips, firstNumber, style }: Props): ReactNode {
    const { tw } = useLook();
    return (
        <View aria-live="polite" style={[{ gap: GAP }, style]}>
            {caption ? (
                <ScrollView
                    key={caption}
                    tabIndex={0}
                    style={tw.style('grow-0', tips.length > 0 && 'max-h-2/3')}>
                    <Words variant="strong" style={readingOrder(caption)}>
                        {caption}
                    </Words>
                </ScrollView>
            ) : null}
            {tips[0] && (
                <ScrollView key={tips[0].id} tabIndex={0} style={tw`flex-1`}>
                    <View role="list" style={{ gap: GAP }}>
                        {tips.map((tip, index) => (
                            <TipLine key={tip.id} tip={tip} number={firstNumber + index} />
                        ))}
                    </View>
                </ScrollView>
            )}
        </View>
    );
}
