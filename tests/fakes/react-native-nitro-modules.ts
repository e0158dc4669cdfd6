// Only imported: MMKV swaps in its own memory store under Jest.
export const NitroModules = {};
