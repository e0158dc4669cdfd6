import type { ReactNode } from 'react';
import { View } from 'react-native';
import { MARKUP_COLORS } from '@/core/markup/palette';
import { useLook } from './look';
import { Tap } from './Tap';

interface Props {
    label: string;
    value: string;
    onChange: (hex: string) => void;
}

/** The markup colours. They fit one line of a 360-point screen. */
export function ColorSwatches({ label, value, onChange }: Props): ReactNode {
    const { tw } = useLook();
    return (
        <View role="radiogroup" aria-label={label} style={tw`flex-row flex-wrap justify-center`}>
            {MARKUP_COLORS.map(({ name, hex }) => (
                <Tap
                    key={hex}
                    role="radio"
                    label={name}
                    aria-checked={hex === value}
                    onPress={() => onChange(hex)}
                    style={tw`items-center justify-center`}>
                    <View
                        style={tw.style(
                            'rounded-full border-2 p-0.5',
                            hex === value ? 'border-ink' : 'border-transparent',
                        )}>
                        <View
                            style={[
                                tw`h-7 w-7 rounded-full border border-gray-500/50`,
                                { backgroundColor: hex },
                            ]}
                        />
                    </View>
                </Tap>
            ))}
        </View>
    );
}
