import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Glyph, type GlyphName } from './Glyph';
import { useLook } from './look';
import { Words } from './Words';

interface Props {
    icon: GlyphName;
    title: string;
    message?: string;
    /** Buttons that say what to do next. */
    children?: ReactNode;
}

/** Fills a screen that is empty, refused or broken. */
export function Notice({ icon, title, message, children }: Props): ReactNode {
    const { tw } = useLook();
    return (
        <ScrollView contentContainerStyle={tw`grow items-center justify-center gap-2 px-8 py-8`}>
            <View style={tw`mb-2 h-20 w-20 items-center justify-center rounded-full bg-fill`}>
                <Glyph name={icon} size={40} tone="muted" />
            </View>
            <Words role="heading" variant="title" style={tw`text-center`}>
                {title}
            </Words>
            {message ? (
                <Words variant="secondary" tone="muted" style={tw`max-w-sm text-center`}>
                    {message}
                </Words>
            ) : null}
            {children ? <View style={tw`mt-4 gap-2`}>{children}</View> : null}
        </ScrollView>
    );
}
