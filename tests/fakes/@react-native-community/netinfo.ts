const listeners = new Set();
let settings = { reachabilityShouldRun: () => true };

export const network = {
    connected: true,
    /** Whether the real library would now be asking Google if it is online. */
    pingsElsewhere: () => settings.reachabilityShouldRun(),
    set(connected: boolean) {
        network.connected = connected;
        listeners.forEach((listener) => listener({ isConnected: connected }));
    },
};

export default {
    configure: (changes) => (settings = { ...settings, ...changes }),
    addEventListener(listener) {
        listeners.add(listener);
        listener({ isConnected: network.connected });
        return () => listeners.delete(listener);
    },
};
