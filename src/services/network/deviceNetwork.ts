import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import type { Network } from './Network';

/** An unknown state counts as connected, so that requests are still attempted. */
function isStateConnected(state: NetworkState): boolean {
  return state.isConnected ?? true;
}

export const deviceNetwork: Network = {
  isConnected: async () => isStateConnected(await getNetworkStateAsync()),
  onChange(listener) {
    let wasConnected: boolean | undefined;
    // Android also emits on each change of signal strength or bandwidth.
    const subscription = addNetworkStateListener((state) => {
      const isConnected = isStateConnected(state);
      if (isConnected === wasConnected) return;
      wasConnected = isConnected;
      listener(isConnected);
    });
    return () => subscription.remove();
  },
};
