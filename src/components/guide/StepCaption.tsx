import { useRef, type ReactNode } from 'react';
import { TextInput, View } from 'react-native';
import { TYPE } from '@/constants/type';
import { TEXT_LIMITS, type Step } from '@/core/guide/model';
import { keepVisible, visibleLength } from '@/core/text';
import { useTypedText } from '@/hooks/useTypedText';
import { setCaption } from '@/services/steps';
import { useLook } from '../ui/look';
import { Words } from '../ui/Words';

interface Props {
    step: Step;
    writing: boolean;
    onWriting: (writing: boolean) => void;
}

// The card shrinks when the field closes, which must not move a button from under the tap.
const CLOSE_DELAY_MS = 400;

/** Reads as plain text on the card, and turns into a field under the finger. */
export function StepCaption({ step, writing, onWriting }: Props): ReactNode {
    const { tw, colors, dark } = useLook();
    const { value, error, onChangeText, onBlur } = useTypedText(step.caption, (typed) =>
        setCaption(step.id, typed),
    );
    const closing = useRef<ReturnType<typeof setTimeout>>(undefined);
    const edge = error ? 'border-danger' : writing ? 'border-muted bg-page' : 'border-transparent';
    return (
        <View style={tw`-ml-1.5 flex-1 rounded-lg border ${edge}`}>
            <TextInput
                multiline
                aria-label={`Caption of step ${step.order + 1}`}
                placeholder="Add a caption"
                placeholderTextColor={colors.muted}
                keyboardAppearance={dark ? 'dark' : 'light'}
                maxFontSizeMultiplier={2}
                textAlignVertical="top"
                scrollEnabled={writing}
                value={value}
                onChangeText={(typed) => onChangeText(keepVisible(typed, TEXT_LIMITS.caption))}
                onFocus={() => {
                    clearTimeout(closing.current);
                    onWriting(true);
                }}
                onBlur={() => {
                    onBlur();
                    closing.current = setTimeout(() => onWriting(false), CLOSE_DELAY_MS);
                }}
                style={[
                    TYPE.secondary,
                    tw.style('flex-1 px-1.5 py-0.5 text-ink', !writing && 'overflow-hidden'),
                ]}
            />
            {(writing || error) && (
                <Words
                    role={error ? 'alert' : undefined}
                    variant="meta"
                    tone={error ? 'danger' : 'muted'}
                    style={tw`px-1.5 pb-1 text-right`}>
                    {error ?? `${visibleLength(value)}/${TEXT_LIMITS.caption}`}
                </Words>
            )}
        </View>
    );
}
