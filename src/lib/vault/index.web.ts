import type { Vault } from './types';

const KEY = 'accessToken';

// A browser has no keychain; its storage is private to this address.
export const vault: Vault = {
    read: async () => localStorage.getItem(KEY),
    save: async (token) => localStorage.setItem(KEY, token),
    clear: async () => localStorage.removeItem(KEY),
};
