/** Calls back when it is worth trying the server again. Returns a way to stop. */
export type OnNetworkChange = (listener: () => void) => () => void;
