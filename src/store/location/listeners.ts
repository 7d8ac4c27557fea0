import { isAnyOf } from '@reduxjs/toolkit';
import { isFixRecent } from '../../domain/location';
import { selectIsForeground } from '../connection/selectors';
import { selectGrant, selectHasDroppedDowngrade } from '../consent/selectors';
import { consentReceived, upgradeConfirmed } from '../consent/slice';
import { appForegrounded, clockTicked, socketConnected, storeRestored } from '../events';
import { selectIsRecordingRoute } from '../stride/selectors';
import type { AppStartListening, RootState } from '../types';
import { publishLocation } from './publishLocation';
import { selectCurrentFix, selectTrackingMode } from './selectors';
import { publishAttemptCleared, recordingStopped } from './slice';
import { syncSharing } from './tasks';
import { refreshLocationPermission, syncTracking } from './thunks';

const SHARING_SYNC_INTERVAL_MS = 5_000;
const UPDATE_TIMEOUT_MS = 15_000;

function selectNeedsSharingSync(state: RootState): boolean {
  return selectGrant(state) !== null || selectHasDroppedDowngrade(state);
}

export function addLocationListeners(startListening: AppStartListening): void {
  startListening({
    predicate: (action, state, previousState) =>
      storeRestored.match(action) ||
      selectTrackingMode(state) !== selectTrackingMode(previousState),
    effect: (_action, { dispatch }) => dispatch(syncTracking()),
  });

  // The permission may have changed in the system settings, and Android starts updates only now.
  startListening({
    actionCreator: appForegrounded,
    effect: async (_action, { dispatch }) => {
      await dispatch(refreshLocationPermission());
      await dispatch(syncTracking());
    },
  });

  // Android ignores a start while its Location switch is off, and does not resume when it is on.
  startListening({
    predicate: (action, state) =>
      clockTicked.match(action) &&
      selectIsForeground(state) &&
      selectTrackingMode(state) === 'stride' &&
      !isFixRecent(selectCurrentFix(state), action.payload, UPDATE_TIMEOUT_MS),
    effect: (_action, { dispatch }) => dispatch(syncTracking()),
  });

  startListening({
    predicate: (_action, state, previousState) =>
      selectIsRecordingRoute(previousState) && !selectIsRecordingRoute(state),
    effect: (_action, { dispatch }) => {
      dispatch(recordingStopped());
    },
  });

  // Location updates drive publishing. This timer covers the periods in which none arrives.
  startListening({
    predicate: (_action, state, previousState) =>
      selectNeedsSharingSync(state) !== selectNeedsSharingSync(previousState),
    effect: async (_action, { cancelActiveListeners, delay, dispatch, getState, extra }) => {
      cancelActiveListeners();
      while (selectNeedsSharingSync(getState())) {
        await delay(SHARING_SYNC_INTERVAL_MS);
        await dispatch(syncSharing()).catch(extra.crashReporter.reportError);
      }
    },
  });

  startListening({
    matcher: isAnyOf(consentReceived, upgradeConfirmed),
    effect: (_action, { dispatch }) => dispatch(publishLocation()),
  });

  startListening({
    predicate: (action, state) =>
      socketConnected.match(action) && state.location.lastAttempt?.outcome === 'failed',
    effect: async (_action, { dispatch }) => {
      dispatch(publishAttemptCleared());
      await dispatch(publishLocation());
    },
  });
}
