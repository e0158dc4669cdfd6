import type { NativeStackNavigationOptions } from 'expo-router';
import { useLook } from './look';

/** Screens draw their own headers. */
export function useStackOptions(): NativeStackNavigationOptions {
    const { tw } = useLook();
    return { headerShown: false, fullScreenGestureEnabled: false, contentStyle: tw`bg-page` };
}
