import { selectIsSignedIn } from '../session/selectors';
import type { RootState } from '../types';

/** For display only. It lags behind the network, so it must not stop a request from being tried. */
export function selectIsOffline(state: RootState): boolean {
  const { isNetworkConnected, isServerReachable } = state.connection;
  // Without a session nothing contacts the server, so `isServerReachable` is out of date.
  return !isNetworkConnected || (selectIsSignedIn(state) && !isServerReachable);
}

export function selectIsForeground(state: RootState): boolean {
  return state.connection.isForeground;
}
