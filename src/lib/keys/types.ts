/**
 * Calls `listener` with names such as "ArrowLeft" and "Mod+Shift+z", where Mod is Control or
 * Command, until the returned function is called. The listener says whether it used the key.
 */
export type OnKeyPress = (listener: (name: string) => boolean) => () => void;
