import { createMMKV } from 'react-native-mmkv';
import { createJSONStorage, type PersistStorage } from 'zustand/middleware';

export const keyValues = createMMKV({ id: 'guide-creator' });

/** Lets a zustand store persist in MMKV, which reads at once, so the store starts hydrated. */
export function keptInKeyValues<State>(): PersistStorage<State> | undefined {
    return createJSONStorage(() => ({
        getItem: (key) => keyValues.getString(key) ?? null,
        setItem: (key, value) => keyValues.set(key, value),
        removeItem: (key) => void keyValues.remove(key),
    }));
}
