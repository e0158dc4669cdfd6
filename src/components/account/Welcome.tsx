import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { DARK } from '../ui/look';
import { Stage } from '../ui/Stage';
import { Words } from '../ui/Words';

const MARK = require('../../../assets/mark.png');

/** The dark frame, with the wordmark, around the forms that come before signing in. */
export function Welcome({
    heading,
    children,
}: {
    heading: string;
    children: ReactNode;
}): ReactNode {
    const { tw } = DARK;
    return (
        <Stage>
            <LinearGradient
                colors={['#000000', '#24060E', '#000000']}
                locations={[0, 0.25, 0.8]}
                style={tw`absolute inset-0`}
            />
            <KeyboardAwareScrollView
                bottomOffset={96}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={tw`grow items-center justify-center p-6`}>
                <View style={tw`w-full max-w-sm gap-4`}>
                    <View style={tw`mb-2 items-center gap-1`}>
                        <Image source={MARK} alt="" style={tw`mb-1 h-16 w-16`} />
                        <Words variant="display" maxFontSizeMultiplier={1.2}>
                            Guide Creator
                        </Words>
                        <Words role="heading" tone="muted" style={tw`text-center`}>
                            {heading}
                        </Words>
                    </View>
                    {children}
                </View>
            </KeyboardAwareScrollView>
        </Stage>
    );
}
