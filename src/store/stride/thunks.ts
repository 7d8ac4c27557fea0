import { millisecondsInMinute } from 'date-fns/constants';
import { randomUUID } from 'expo-crypto';
import { isLocationGranted, type LocationPermission } from '../../domain/location';
import type { ConsentResult } from '../../domain/sharing';
import type { StrideOutcome } from '../../domain/stride';
import {
  finishStrideSharing,
  lowerConsent,
  removeArrivalPoint,
  restoreConsent,
} from '../consent/downgrades';
import { selectConsent } from '../consent/selectors';
import { resumeSharing } from '../consent/thunks';
import { draftLoaded } from '../location/slice';
import { refreshLocationPermission, requestLocationPermission } from '../location/thunks';
import { readDraft } from '../routes/draftStorage';
import type { AppThunk, RootState } from '../types';
import { pauseAtEndOfSteps } from './progress';
import { saveFinishedRoute } from './saveRoute';
import {
  selectActiveStride,
  selectActiveStrideId,
  selectIsStridePaused,
  selectOpenRecord,
  selectStrideRecord,
} from './selectors';
import {
  mapToggled,
  strideFinished,
  stridePaused,
  stridePromptDismissed,
  strideRestored,
  strideResumed,
  strideStarted,
} from './slice';

export { batteryTipDismissed as dismissBatteryTip } from './slice';

const MAX_DOWNTIME_MS = 30 * millisecondsInMinute;

/** Starts an unshared stride, unless one is in progress. */
export function startStride(): AppThunk {
  return (dispatch, getState, { clock }) => {
    if (selectActiveStrideId(getState()) !== null) return;
    dispatch(removeArrivalPoint());
    dispatch(strideStarted({ id: randomUUID(), startedAt: clock.getTime() }));
  };
}

export function pauseStride(): AppThunk {
  return (dispatch, getState, { clock }) => {
    if (selectActiveStride(getState())?.state !== 'active') return;
    dispatch(lowerConsent({ isPaused: true }));
    dispatch(stridePaused(clock.getTime()));
  };
}

/** Resumes the stride at once. The result tells whether its sharing resumed too. */
export function resumeStride(): AppThunk<Promise<ConsentResult>> {
  return async (dispatch, getState, { clock }) => {
    if (selectActiveStride(getState())?.state !== 'paused') return 'superseded';
    dispatch(strideResumed(clock.getTime()));
    return dispatch(resumeSharing());
  };
}

/**
 * Finishes the stride and its sharing synchronously, and resolves once the route is saved.
 * `ownerState` is the state before an account switch that caused the finish.
 */
export function finishStride(
  outcome: StrideOutcome,
  ownerState?: RootState,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { clock }) => {
    const strideId = selectActiveStrideId(getState());
    if (strideId === null) return;
    const sharingLevel = selectConsent(getState()).strideLevel;
    dispatch(finishStrideSharing(strideId, outcome));
    dispatch(strideFinished({ outcome, sharingLevel, time: clock.getTime() }));
    await dispatch(saveFinishedRoute(ownerState ?? getState()));
  };
}

export function setMapEnabled(isEnabled: boolean): AppThunk<Promise<LocationPermission>> {
  return async (dispatch, getState) => {
    if (isEnabled) await dispatch(requestLocationPermission('foreground'));
    const { permission } = getState().location;
    dispatch(mapToggled(isEnabled && isLocationGranted(permission)));
    return permission;
  };
}

export function dismissStridePrompt(): AppThunk {
  return (dispatch, _getState, { clock }) => {
    dispatch(stridePromptDismissed(clock.getTime()));
  };
}

function restoreRoute(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { storage }) => {
    const record = selectStrideRecord(getState());
    const isSavePending = ['saving', 'failed'].includes(record?.result?.routeStatus ?? '');
    if (!record || (record.result && !isSavePending)) return;
    dispatch(draftLoaded(await readDraft(storage, record.id)));
    if (isSavePending) await dispatch(saveFinishedRoute(getState()));
  };
}

/** Continues the stride that the end of the previous process interrupted. */
export function restoreStride(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { clock, crashReporter }) => {
    dispatch(restoreConsent());
    const record = selectOpenRecord(getState());
    if (record) {
      const downtimeMs = clock.getTime() - record.lastSeenAt;
      const mustPause = downtimeMs >= MAX_DOWNTIME_MS && !selectIsStridePaused(getState());
      if (mustPause) {
        dispatch(lowerConsent({ isPaused: true }));
        await dispatch(pauseAtEndOfSteps(record.lastSeenAt));
      }
      dispatch(strideRestored(mustPause ? 'restoredPaused' : 'restored'));
    }
    await dispatch(refreshLocationPermission()).catch(crashReporter.reportError);
    await dispatch(restoreRoute());
  };
}
