import { syncUnfinishedPurchase } from './billing/thunks';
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

/** Completes a rehydrated store. Makes no request, because the first screen waits for it. */
export function restoreStore(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    dispatch(updateCurrentTime());
    await dispatch(restoreStride());
    dispatch(storeRestored());
  };
}

/** The periodic background task. Its requests run concurrently, because the system limits its time. */
export function syncInBackground(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await Promise.all([
      dispatch(flushOutbox()),
      dispatch(syncSharing()),
      dispatch(syncSteps()),
      dispatch(fetchPartner()),
      dispatch(fetchEntitlement()),
      dispatch(syncUnfinishedPurchase()),
    ]);
    await dispatch(showGoalAlert());
    await dispatch(publishCompanionSnapshot());
  };
}
