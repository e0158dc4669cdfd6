import type { OnNetworkChange } from './types';

// NetInfo's browser build does not listen for this event where the Network Information API exists.
export const onNetworkChange: OnNetworkChange = (listener) => {
    window.addEventListener('online', listener);
    return () => window.removeEventListener('online', listener);
};
