import {
  findExceededLimits,
  type Consent,
  type ConsentResult,
  type SharingLevel,
} from '../../domain/sharing';
import { selectHasPlus } from '../entitlement/selectors';
import { selectActiveStrideId } from '../stride/selectors';
import type { AppThunk } from '../types';
import { lowerConsent } from './downgrades';
import { selectConsent } from './selectors';
import { preferredLevelChanged } from './slice';
import { upgradeConsent } from './upgradeConsent';

export { removeArrivalPoint, revokeLocation } from './downgrades';
export { noticeDismissed as dismissConsentNotice } from './slice';

type ConsentThunk = AppThunk<Promise<ConsentResult>>;

/** `change` holds one field, so it is either an upgrade or a downgrade. */
function changeConsent(change: Partial<Consent>): ConsentThunk {
  return async (dispatch, getState) => {
    const consent = selectConsent(getState());
    const isUpgrade = findExceededLimits({ ...consent, ...change }, consent) !== null;
    if (isUpgrade) return dispatch(upgradeConsent(change));
    dispatch(lowerConsent(change));
    return 'applied';
  };
}

/** Outside a stride, sets only the level that the next stride offers. */
export function setStrideLevel(level: SharingLevel): ConsentThunk {
  return async (dispatch, getState) => {
    if (level === 'precise' && !selectHasPlus(getState())) return 'plusRequired';
    if (selectActiveStrideId(getState())) return dispatch(changeConsent({ strideLevel: level }));
    dispatch(preferredLevelChanged(level));
    return 'applied';
  };
}

export function setLiveRoute(liveRoute: boolean): ConsentThunk {
  return changeConsent({ liveRoute });
}

export function setContinuousLevel(continuousLevel: SharingLevel): ConsentThunk {
  return changeConsent({ continuousLevel });
}

export function setShareSteps(shareSteps: boolean): ConsentThunk {
  return changeConsent({ shareSteps });
}

export function resumeSharing(): ConsentThunk {
  return async (dispatch, getState) => {
    // An upgrade that began during the pause would be confirmed as paused, so it is sent again.
    const { current, pendingUpgrade } = getState().consent;
    if (!current.isPaused && !pendingUpgrade) return 'applied';
    return dispatch(upgradeConsent({ isPaused: false }));
  };
}
