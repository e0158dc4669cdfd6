import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { DARK } from '@/components/ui/look';

const { tw } = DARK;

// Below this height a sideways screen has no room for a picture above the controls.
const SHORT_SCREEN = 500;

interface Props {
    preview: ReactNode;
    /** Stays in view, above the keyboard. */
    footer?: ReactNode;
    children: ReactNode;
}

/** The picture takes what room the controls leave. With large text or a keyboard, they scroll. */
export function TakeLayout({ preview, footer, children }: Props): ReactNode {
    const { width, height } = useWindowDimensions();
    const sideBySide = width > height && height < SHORT_SCREEN;
    return (
        <KeyboardAvoidingView automaticOffset behavior="padding" style={tw`flex-1 flex-row`}>
            {sideBySide && <View style={tw`flex-1 pb-2`}>{preview}</View>}
            <View style={tw`flex-1`}>
                <ScrollView
                    bounces={false}
                    keyboardShouldPersistTaps="handled"
                    contentContainerStyle={tw`grow`}>
                    {!sideBySide && preview}
                    {children}
                </ScrollView>
                {footer && (
                    <View style={tw`w-full max-w-column gap-1.5 self-center px-4 pb-3 pt-2`}>
                        {footer}
                    </View>
                )}
            </View>
        </KeyboardAvoidingView>
    );
}
