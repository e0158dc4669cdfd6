import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { TYPE } from '@/constants/type';
import { keepVisible, visibleLength } from '@/core/text';
import { useLook } from './look';
import { Words } from './Words';

interface Props extends Omit<TextInputProps, 'maxLength'> {
    label: string;
    value: string;
    onChangeText: (text: string) => void;
    /** In characters as a reader sees them. It adds a counter. */
    limit?: number;
    error?: string | null;
    /** A control inside the field's right end. */
    trailing?: ReactNode;
    ref?: Ref<TextInput>;
}

export function Field({
    label,
    limit,
    error,
    trailing,
    onChangeText,
    onFocus,
    onBlur,
    style,
    ...input
}: Props): ReactNode {
    const { tw, colors, dark } = useLook();
    const [focused, setFocused] = useState(false);
    const edge = error ? 'border-danger' : focused ? 'border-muted' : 'border-fill';
    return (
        <View style={tw`gap-1.5`}>
            <View style={tw`flex-row items-baseline justify-between gap-2`}>
                <Words variant="label">{label}</Words>
                {limit !== undefined && (
                    <Words variant="meta" tone="muted">
                        {`${visibleLength(input.value)}/${limit}`}
                    </Words>
                )}
            </View>
            <View style={tw`flex-row items-center rounded-xl border bg-fill ${edge}`}>
                <TextInput
                    aria-label={label}
                    keyboardAppearance={dark ? 'dark' : 'light'}
                    placeholderTextColor={colors.muted}
                    maxFontSizeMultiplier={2}
                    textAlignVertical={input.multiline ? 'top' : 'center'}
                    onChangeText={(text) => onChangeText(limit ? keepVisible(text, limit) : text)}
                    onFocus={(event) => {
                        setFocused(true);
                        onFocus?.(event);
                    }}
                    onBlur={(event) => {
                        setFocused(false);
                        onBlur?.(event);
                    }}
                    style={[TYPE.body, tw`min-h-12 min-w-0 flex-1 px-3.5 py-3 text-ink`, style]}
                    {...input}
                />
                {trailing}
            </View>
            <ErrorLine message={error} />
        </View>
    );
}

export function ErrorLine({ message }: { message?: string | null }): ReactNode {
    if (!message) return null;
    return (
        <Words role="alert" aria-live="assertive" variant="secondary" tone="danger">
            {message}
        </Words>
    );
}
