import type { ReactNode } from 'react';
import { Animated, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { GlyphName } from './Glyph';
import { IconButton } from './IconButton';
import { useLook } from './look';
import { Overlay } from './Overlay';
import { Row } from './Row';
import { useEntrance } from './useEntrance';
import { Words } from './Words';

interface SheetProps {
    title: string;
    onClose: () => void;
    /** False when the content is a list that scrolls by itself. */
    scrolls?: boolean;
    children: ReactNode;
}

/** A bottom sheet, shown for as long as it is rendered. */
export function Sheet({ title, onClose, scrolls = true, children }: SheetProps): ReactNode {
    const { tw } = useLook();
    const insets = useSafeAreaInsets();
    const entrance = useEntrance(120);
    return (
        <Overlay label={title} place="bottom" onClose={onClose}>
            <Animated.View
                style={[
                    tw`z-10 w-full max-w-column shrink rounded-t-3xl bg-raised`,
                    { marginTop: insets.top + 48, paddingBottom: insets.bottom + 12 },
                    entrance,
                ]}>
                <View style={tw`mt-2.5 h-1.5 w-10 self-center rounded-full bg-line`} />
                <View style={tw`flex-row items-center gap-2 pl-5 pr-2`}>
                    <Words role="heading" variant="title" numberOfLines={2} style={tw`flex-1 py-2`}>
                        {title}
                    </Words>
                    <IconButton label="Close" icon="close" tone="muted" onPress={onClose} />
                </View>
                {scrolls ? (
                    <ScrollView keyboardShouldPersistTaps="handled">{children}</ScrollView>
                ) : (
                    children
                )}
            </Animated.View>
        </Overlay>
    );
}

export interface MenuChoice {
    label: string;
    icon: GlyphName;
    detail?: string;
    destructive?: boolean;
    disabled?: boolean;
    onPress: () => unknown;
}

interface MenuSheetProps extends Pick<SheetProps, 'title' | 'onClose'> {
    choices: readonly (MenuChoice | false)[];
}

/** A sheet of actions. Choosing one closes it first. */
export function MenuSheet({ choices, ...sheet }: MenuSheetProps): ReactNode {
    return (
        <Sheet {...sheet}>
            {choices
                .filter((choice) => choice !== false)
                .map(({ destructive, onPress, ...row }, index) => (
                    <Row
                        key={index}
                        tone={destructive ? 'danger' : 'ink'}
                        onPress={() => {
                            sheet.onClose();
                            onPress();
                        }}
                        {...row}
                    />
                ))}
        </Sheet>
    );
}
