import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import type { Network } from './Network';

/** An unknown state counts as connected, so that requests are still attempted. */
function isStateConnected(state: NetworkState): boolean {
  return state.isConnected ?? true;
}

export const deviceNetwork: Network = {
  isConnected: async () => isStateConnected(await getNetworkStateAsync()),
  onChange(listener) {
    const subscription = addNetworkStateListener((state) => listener(isStateConnected(state)));
    return () => subscription.remove();
  },
};
