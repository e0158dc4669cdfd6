import { nativeRecorder } from './native/screenRecorder';

// MMKV swaps in its own memory store under Jest, so only the recorder asks for an object.
export const NitroModules = { createHybridObject: () => nativeRecorder };
