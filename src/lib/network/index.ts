import NetInfo from '@react-native-community/netinfo';
import type { OnNetworkChange } from './types';

// Left alone, NetInfo pings Google. Only our own server's answer says whether an export can run.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const onNetworkChange: OnNetworkChange = (listener) => NetInfo.addEventListener(listener);
