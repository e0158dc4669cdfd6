import * as SecureStore from 'expo-secure-store';
import type { Vault } from './types';

const KEY = 'accessToken';

// An export keeps uploading after the screen locks.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const vault: Vault = {
    read: () => SecureStore.getItemAsync(KEY, OPTIONS),
    save: (token) => SecureStore.setItemAsync(KEY, token, OPTIONS),
    clear: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
