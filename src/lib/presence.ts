import { AppState } from 'react-native';

/**
 * Reports leaving the app, or its browser tab, and coming back. On iOS, Control Centre and system
 * sheets make the app only "inactive", which is not leaving.
 */
export function onPresence(listener: (inFront: boolean) => void): () => void {
    const subscription = AppState.addEventListener('change', (state) => {
        if (state === 'active' || state === 'background') listener(state === 'active');
    });
    return () => subscription.remove();
}

export function untilInFront(): Promise<void> {
    if (AppState.currentState !== 'background') return Promise.resolve();
    return new Promise((resolve) => {
        const stop = onPresence((inFront) => {
            if (!inFront) return;
            stop();
            resolve();
        });
    });
}
