import type { ReactNode } from 'react';
import { TextInput, View } from 'react-native';
import { useStore } from 'zustand';
import { TYPE } from '@/constants/type';
import { TEXT_LIMITS } from '@/core/guide/model';
import { keepVisible, visibleLength } from '@/core/text';
import type { MarkupSession } from '@/services/MarkupSession';
import { DARK } from '../ui/look';
import { Words } from '../ui/Words';

const { tw, colors } = DARK;
/** The counter shows once this few characters remain. */
const NEARLY_FULL = 40;

export function CaptionBar({
    session,
    children,
}: {
    session: MarkupSession;
    children: ReactNode;
}): ReactNode {
    const caption = useStore(session.store, (state) => state.caption);
    const length = visibleLength(caption);
    return (
        <View style={tw`flex-row items-center gap-2 px-3 pb-2`}>
            <View style={tw`flex-1 flex-row items-center rounded-xl bg-fill`}>
                <TextInput
                    aria-label="Caption"
                    placeholder="Add a caption"
                    placeholderTextColor={colors.muted}
                    keyboardAppearance="dark"
                    returnKeyType="done"
                    maxFontSizeMultiplier={1.4}
                    value={caption}
                    onChangeText={(text) =>
                        session.setCaption(keepVisible(text, TEXT_LIMITS.caption))
                    }
                    style={[TYPE.body, tw`h-11 min-w-0 flex-1 px-3.5 py-0 text-ink`]}
                />
                {length > TEXT_LIMITS.caption - NEARLY_FULL && (
                    <Words variant="meta" tone="muted" style={tw`pr-3`}>
                        {`${length}/${TEXT_LIMITS.caption}`}
                    </Words>
                )}
            </View>
            {children}
        </View>
    );
}
