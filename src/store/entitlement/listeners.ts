import { isAnyOf, type UnknownAction } from '@reduxjs/toolkit';
import { clockTicked, resourceChanged, signedIn, socketConnected } from '../events';
import { selectIsSignedIn } from '../session/selectors';
import type { AppStartListening, RootState } from '../types';
import { selectEntitlement } from './selectors';
import { fetchEntitlement } from './thunks';

function shouldFetchEntitlement(
  action: UnknownAction,
  state: RootState,
  previousState: RootState,
): boolean {
  if (resourceChanged.match(action)) return ['entitlement', 'pairing'].includes(action.payload);
  // The entitlement expired, or the clock was set back. The server may know better in both cases.
  if (clockTicked.match(action))
    return selectEntitlement(state) !== selectEntitlement(previousState);
  return isAnyOf(signedIn, socketConnected)(action);
}

export function addEntitlementListeners(startListening: AppStartListening): void {
  startListening({
    predicate: shouldFetchEntitlement,
    effect: async (_action, { dispatch, getState }) => {
      if (selectIsSignedIn(getState())) await dispatch(fetchEntitlement());
    },
  });
}
