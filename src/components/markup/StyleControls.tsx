import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { TooltipPlacement } from '@/core/markup/annotation';
import type { MarkupStyle } from '@/core/markup/shapes/definition';
import { STROKE_WIDTHS, TEXT_SIZES } from '@/core/markup/sizes';
import { ColorSwatches } from '../ui/ColorSwatches';
import { IconButton } from '../ui/IconButton';
import { DARK } from '../ui/look';
import { Tap } from '../ui/Tap';
import { Words } from '../ui/Words';

const { tw } = DARK;

export const SIDES: readonly { name: string; value: TooltipPlacement }[] = [
    { name: 'Top', value: 'top' },
    { name: 'Bottom', value: 'bottom' },
    { name: 'Left', value: 'left' },
    { name: 'Right', value: 'right' },
];

interface ChoicesProps<Value> {
    label: string;
    choices: readonly { name: string; value: Value }[];
    value: Value;
    onChange: (value: Value) => void;
    sample?: (value: Value) => ReactNode;
}

export function Choices<Value>({
    label,
    choices,
    value,
    onChange,
    sample,
}: ChoicesProps<Value>): ReactNode {
    return (
        <View role="radiogroup" aria-label={label} style={tw`shrink flex-row`}>
            {choices.map((choice) => (
                <Tap
                    key={choice.name}
                    role="radio"
                    label={choice.name}
                    aria-checked={choice.value === value}
                    onPress={() => onChange(choice.value)}
                    style={tw.style(
                        'items-center justify-center rounded-xl px-2.5',
                        choice.value === value && 'bg-line',
                    )}>
                    {sample?.(choice.value)}
                    <Words
                        variant="tag"
                        tone={choice.value === value ? 'ink' : 'muted'}
                        maxFontSizeMultiplier={1.3}>
                        {choice.name}
                    </Words>
                </Tap>
            ))}
        </View>
    );
}

const strokeSample = (width: number): ReactNode => (
    <View style={tw`h-4 justify-center`}>
        <View style={[tw`w-6 rounded-full bg-ink`, { height: width }]} />
    </View>
);

const LABELS: Record<keyof MarkupStyle, string> = {
    color: 'Colour',
    strokeWidth: 'Stroke width',
    filled: 'Fill',
    textSize: 'Text size',
    plate: 'Plate behind text',
    tooltipPlacement: 'Bubble side',
};

interface Props {
    parts: readonly (keyof MarkupStyle)[];
    style: MarkupStyle;
    onChange: (change: Partial<MarkupStyle>) => void;
}

/** A button for each part of a style. Its choices open over the bar that holds it. */
export function StyleControls({ parts, style, onChange }: Props): ReactNode {
    const [opened, setOpened] = useState<keyof MarkupStyle | null>(null);
    const picker = <Part extends keyof MarkupStyle>(part: Part) => ({
        label: LABELS[part],
        value: style[part],
        onChange(value: MarkupStyle[Part]) {
            setOpened(null);
            onChange({ [part]: value });
        },
    });

    function button(part: keyof MarkupStyle): ReactNode {
        const label = LABELS[part];
        if (part === 'filled' || part === 'plate') {
            const icon = part === 'filled' ? 'color-fill' : 'tablet-landscape';
            return (
                <IconButton
                    key={part}
                    role="switch"
                    label={label}
                    aria-checked={style[part]}
                    icon={style[part] ? icon : `${icon}-outline`}
                    disc={style[part]}
                    size={22}
                    onPress={() => onChange({ [part]: !style[part] })}
                />
            );
        }
        const opener = {
            label,
            'aria-expanded': opened === part,
            onPress: () => setOpened(opened === part ? null : part),
        };
        if (part === 'textSize')
            return <IconButton key={part} icon="text-outline" size={22} {...opener} />;
        if (part === 'tooltipPlacement')
            return <IconButton key={part} icon="move-outline" size={22} {...opener} />;
        return (
            <Tap key={part} style={tw`items-center justify-center`} {...opener}>
                {part === 'color' ? (
                    <View
                        style={[
                            tw`h-7 w-7 rounded-full border-2 border-ink`,
                            { backgroundColor: style.color },
                        ]}
                    />
                ) : (
                    strokeSample(style.strokeWidth)
                )}
            </Tap>
        );
    }

    return (
        <>
            {parts.map(button)}
            {opened && parts.includes(opened) && (
                <View
                    style={tw`absolute inset-0 z-10 flex-row items-center justify-center rounded-2xl bg-raised`}>
                    {opened === 'color' && <ColorSwatches {...picker('color')} />}
                    {opened === 'strokeWidth' && (
                        <Choices
                            choices={STROKE_WIDTHS}
                            sample={strokeSample}
                            {...picker('strokeWidth')}
                        />
                    )}
                    {opened === 'textSize' && (
                        <Choices choices={TEXT_SIZES} {...picker('textSize')} />
                    )}
                    {opened === 'tooltipPlacement' && (
                        <Choices choices={SIDES} {...picker('tooltipPlacement')} />
                    )}
                </View>
            )}
        </>
    );
}
