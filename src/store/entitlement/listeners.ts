import { isAnyOf, type UnknownAction } from '@reduxjs/toolkit';
import {
  appForegrounded,
  clockTicked,
  resourceChanged,
  signedIn,
  socketConnected,
} from '../events';
import { selectActivePairingId } from '../pairing/selectors';
import { pairingReceived } from '../pairing/slice';
import { selectIsSignedIn } from '../session/selectors';
import type { AppStartListening, RootState } from '../types';
import { selectEntitlement } from './selectors';
import { previewStarted } from './slice';
import { fetchEntitlement } from './thunks';

const isRefetchEvent = isAnyOf(appForegrounded, previewStarted, signedIn, socketConnected);

function shouldFetchEntitlement(
  action: UnknownAction,
  state: RootState,
  previousState: RootState,
): boolean {
  if (resourceChanged.match(action)) return action.payload === 'entitlement';
  if (pairingReceived.match(action)) {
    return selectActivePairingId(state) !== selectActivePairingId(previousState);
  }
  // An expiry or a clock change on the phone is checked against the server's remaining time.
  if (clockTicked.match(action)) {
    return selectEntitlement(state) !== selectEntitlement(previousState);
  }
  return isRefetchEvent(action);
}

export function addEntitlementListeners(startListening: AppStartListening): void {
  startListening({
    predicate: shouldFetchEntitlement,
    effect: async (_action, { dispatch, getState }) => {
      if (selectIsSignedIn(getState())) await dispatch(fetchEntitlement());
    },
  });
}
