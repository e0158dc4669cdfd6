import { useRef, type ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { hapticPress } from '@/lib/haptics';

export interface TapProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
    /** The accessible name. */
    label: string;
    onPress: () => unknown;
    style?: StyleProp<ViewStyle>;
    children?: ReactNode;
}

const THUMB_SIZED: ViewStyle = { minWidth: 44, minHeight: 44 };

/** Whatever can be tapped: named, large enough for a thumb, and visibly pressed. */
export function Tap({
    label,
    onPress,
    onLongPress,
    style,
    disabled,
    ...pressable
}: TapProps): ReactNode {
    const held = useRef(false);
    return (
        <Pressable
            role="button"
            aria-label={label}
            disabled={disabled}
            onPress={() => {
                hapticPress();
                onPress();
            }}
            onLongPress={
                onLongPress &&
                ((event) => {
                    held.current = true;
                    onLongPress(event);
                })
            }
            // A browser clicks where the finger lifts, which is on whatever a long press opened.
            onTouchEnd={(event) => {
                if (held.current) event.preventDefault();
            }}
            onPressIn={() => {
                held.current = false;
            }}
            style={({ pressed }) => [
                THUMB_SIZED,
                style,
                disabled ? { opacity: 0.4 } : pressed && { opacity: 0.6 },
            ]}
            {...pressable}
        />
    );
}
