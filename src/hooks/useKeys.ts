import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { onKeyPress } from '@/lib/keys';

/** Keyboard shortcuts of the screen in front, by names such as "ArrowLeft" and "Mod+Shift+z". */
export function useKeys(actions: Readonly<Record<string, () => unknown>>): void {
    const inFront = useIsFocused();
    const act = useEffectEvent((name: string): boolean => {
        actions[name]?.();
        return name in actions;
    });
    useEffect(() => (inFront ? onKeyPress((name) => act(name)) : undefined), [inFront]);
}
