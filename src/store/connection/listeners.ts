import { isAnyOf } from '@reduxjs/toolkit';
import { ignoreApiError } from '../../api/ApiError';
import { connectRealtime } from '../../api/connectRealtime';
import type { Unsubscribe } from '../../services/Unsubscribe';
import {
  appForegrounded,
  resourceChanged,
  signedIn,
  socketConnected,
  storeRestored,
} from '../events';
import { selectIsSignedIn } from '../session/selectors';
import { invalidateToken, readToken } from '../session/token';
import type { AppStartListening, AppThunk, RootState } from '../types';
import { selectIsForeground } from './selectors';
import { networkChanged, reachabilityChanged, realtimeMessageReceived } from './slice';

const TOKEN_RETRY_DELAY_MS = 5_000;

function selectShouldConnect(state: RootState): boolean {
  return (
    selectIsSignedIn(state) && selectIsForeground(state) && state.connection.isNetworkConnected
  );
}

function openRealtimeConnection(token: string): AppThunk<Unsubscribe> {
  return (dispatch, _getState, { transport, crashReporter }) =>
    connectRealtime({
      token,
      openSocket: transport.openSocket,
      onMessage(message) {
        dispatch(realtimeMessageReceived(message));
        if (message.type === 'ready') dispatch(socketConnected());
        if (message.type === 'changed') dispatch(resourceChanged(message.resource));
      },
      onDisconnect(failureCount) {
        // One lost connection is routine. A failed reconnect means that the server is unreachable.
        if (failureCount > 1) dispatch(reachabilityChanged(false));
      },
      onSessionEnd() {
        dispatch(invalidateToken(token)).catch(crashReporter.reportError);
      },
    });
}

function updateNetworkState(isConnected: boolean): AppThunk {
  return (dispatch, getState) => {
    if (isConnected !== getState().connection.isNetworkConnected) {
      dispatch(networkChanged(isConnected));
    }
  };
}

export function addConnectionListeners(startListening: AppStartListening): void {
  startListening({
    actionCreator: storeRestored,
    effect: (_action, { dispatch, extra: { network } }) => {
      network.onChange((isConnected) => dispatch(updateNetworkState(isConnected)));
    },
  });

  startListening({
    matcher: isAnyOf(storeRestored, appForegrounded),
    effect: async (_action, { dispatch, extra: { network } }) => {
      dispatch(updateNetworkState(await network.isConnected()));
    },
  });

  startListening({
    predicate: (action, state, previousState) =>
      signedIn.match(action) || selectShouldConnect(state) !== selectShouldConnect(previousState),
    effect: async (
      _action,
      { cancelActiveListeners, condition, delay, dispatch, getState, pause },
    ) => {
      cancelActiveListeners();
      if (!selectShouldConnect(getState())) return;

      let token: string | null | undefined;
      while (!(token = await pause(dispatch(readToken()).catch(ignoreApiError)))) {
        await delay(TOKEN_RETRY_DELAY_MS);
      }
      const closeConnection = dispatch(openRealtimeConnection(token));
      await condition((_nextAction, state) => !selectShouldConnect(state)).finally(closeConnection);
    },
  });
}
