import { useEffect, useState } from 'react';
import { Animated, Easing, Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

const ENTRANCE_MS = 180;

/** A style that fades a view in while it rises by `distance`. */
export function useEntrance(
    distance: number,
): Animated.WithAnimatedObject<{ opacity: number; transform: { translateY: number }[] }> {
    const still = useReducedMotion();
    const [shown] = useState(() => new Animated.Value(still ? 1 : 0));
    useEffect(() => {
        const entrance = Animated.timing(shown, {
            toValue: 1,
            duration: ENTRANCE_MS,
            easing: Easing.out(Easing.cubic),
            useNativeDriver: Platform.OS !== 'web',
        });
        entrance.start();
        return () => entrance.stop();
    }, [shown]);
    return {
        opacity: shown,
        transform: [
            { translateY: shown.interpolate({ inputRange: [0, 1], outputRange: [distance, 0] }) },
        ],
    };
}
