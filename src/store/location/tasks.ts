import type { LocationFix } from '../../domain/location';
import { selectIsForeground } from '../connection/selectors';
import { selectHasDroppedDowngrade } from '../consent/selectors';
import { fetchConsent } from '../consent/serverConsent';
import { selectPendingDowngrades } from '../outbox/selectors';
import { flushOutbox } from '../outbox/thunks';
import {
  BACKGROUND_STEP_REFRESH_INTERVAL_MS,
  recordStrideFixes,
  refreshStrideSteps,
} from '../stride/progress';
import { selectOpenRecord } from '../stride/selectors';
import type { AppThunk } from '../types';
import { publishLocation } from './publishLocation';
import { selectTrackingMode } from './selectors';
import { fixesReceived } from './slice';

/** Delivers unconfirmed downgrades first, and then a point if one is due. */
export function syncSharing(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (selectHasDroppedDowngrade(getState())) await dispatch(fetchConsent());
    // The outbox retries on a timer, and Android runs no timers in the background.
    if (!selectIsForeground(getState()) && selectPendingDowngrades(getState()).length > 0) {
      await dispatch(flushOutbox());
    }
    await dispatch(publishLocation());
  };
}

/** Receives every location update, in the foreground and in the background. */
export function handleLocationFixes(fixes: LocationFix[]): AppThunk<Promise<void>> {
  return async (dispatch, getState, { clock }) => {
    if (selectTrackingMode(getState())) {
      dispatch(fixesReceived(fixes));
      await dispatch(recordStrideFixes(fixes));
    }
    const record = selectOpenRecord(getState());
    const areStepsDue =
      record &&
      Math.abs(clock.getTime() - record.lastSeenAt) >= BACKGROUND_STEP_REFRESH_INTERVAL_MS;
    await Promise.all([dispatch(syncSharing()), areStepsDue && dispatch(refreshStrideSteps())]);
  };
}
