import { syncPurchase } from './billing/thunks';
import { updateCurrentTime } from './clock/thunks';
import { publishCompanionSnapshot } from './companion/thunks';
import { fetchEntitlement } from './entitlement/thunks';
import { storeRestored } from './events';
import { syncSharing } from './location/tasks';
import { showGoalAlert } from './notifications/goalAlerts';
import { flushOutbox } from './outbox/thunks';
import { fetchPartner } from './partner/thunks';
import { syncSteps } from './steps/history';
import { restoreStride } from './stride/thunks';
import type { AppThunk } from './types';

/** Reports a failure of `thunk` instead of rejecting, so that the remaining work still runs. */
function runIsolated(thunk: AppThunk<Promise<void>>): AppThunk<Promise<void>> {
  return (dispatch, _getState, { crashReporter }) =>
    dispatch(thunk).catch(crashReporter.reportError);
}

/** Completes a rehydrated store. Awaits no request, because the first screen waits for it. */
export function restoreStore(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    dispatch(updateCurrentTime());
    await dispatch(runIsolated(restoreStride()));
    dispatch(storeRestored());
  };
}

/** The periodic background task. Its requests run concurrently, because the system limits its time. */
export function syncInBackground(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const syncThunks = [
      flushOutbox(),
      syncSharing(),
      syncSteps(),
      fetchPartner(),
      fetchEntitlement(),
      syncPurchase(),
    ];
    await Promise.all(syncThunks.map((thunk) => dispatch(runIsolated(thunk))));
    await dispatch(runIsolated(showGoalAlert()));
    await dispatch(publishCompanionSnapshot());
  };
}
