import type { ReactNode } from 'react';
import { TextInput, View } from 'react-native';
import { TYPE } from '@/constants/type';
import { Glyph } from '../ui/Glyph';
import { IconButton } from '../ui/IconButton';
import { useLook } from '../ui/look';

interface Props {
    label: string;
    value: string;
    autoFocus?: boolean;
    onChangeText: (text: string) => void;
}

export function SearchBox({ label, ...input }: Props): ReactNode {
    const { tw, colors, dark } = useLook();
    return (
        <View style={tw`mx-4 mb-1 flex-row items-center rounded-xl bg-fill pl-3`}>
            <Glyph name="search" size={18} tone="muted" />
            <TextInput
                role="searchbox"
                aria-label={label}
                placeholder={label}
                placeholderTextColor={colors.muted}
                keyboardAppearance={dark ? 'dark' : 'light'}
                autoCapitalize="none"
                autoCorrect={false}
                returnKeyType="search"
                maxFontSizeMultiplier={2}
                style={[TYPE.body, tw`min-h-12 min-w-0 flex-1 px-2 text-ink`]}
                {...input}
            />
            {input.value ? (
                <IconButton
                    label="Clear"
                    icon="close-circle"
                    size={20}
                    tone="muted"
                    onPress={() => input.onChangeText('')}
                />
            ) : null}
        </View>
    );
}
