import { addNetworkStateListener } from 'expo-network';
import type { Connectivity } from '../types';

export const connectivity: Connectivity = {
  subscribe(listener) {
    // Not `isInternetReachable`: the server may be on the local network.
    const subscription = addNetworkStateListener(({ isConnected }) =>
      listener(isConnected === true),
    );
    return () => subscription.remove();
  },
};
