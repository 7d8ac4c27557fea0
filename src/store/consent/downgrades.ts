import { findExceededLimits, NO_LOCATION_SHARING, type Consent } from '../../domain/sharing';
import type { StrideOutcome } from '../../domain/stride';
import { createOutgoingFix } from '../location/outgoingFix';
import { selectActivePairingId } from '../pairing/selectors';
import { selectActiveStrideId, selectIsStridePaused } from '../stride/selectors';
import type { AppThunk, RootState } from '../types';
import {
  enqueueLimits,
  enqueueRevoke,
  enqueueStrideState,
  type DowngradeScope,
} from './downgradeRequests';
import { selectArrival, selectConsent } from './selectors';
import { arrivalRemoved, consentLowered, strideSharingFinished, upgradeCancelled } from './slice';

function selectScope(state: RootState): DowngradeScope {
  return { strideId: selectActiveStrideId(state), pairingId: selectActivePairingId(state) };
}

/** Abandons the pending upgrade and, if it was sent, lowers the server to the previous consent. */
export function cancelUpgrade(): AppThunk {
  return (dispatch, getState) => {
    const { pendingUpgrade, current } = getState().consent;
    if (!pendingUpgrade) return;
    const limits = findExceededLimits({ ...current, ...pendingUpgrade.changes }, current);
    if (pendingUpgrade.isSent && limits) dispatch(enqueueLimits(limits, selectScope(getState())));
    dispatch(upgradeCancelled());
  };
}

/** Applies `limits` on the phone at once and queues them for the server. */
export function lowerConsent(limits: Partial<Consent>): AppThunk {
  return (dispatch, getState) => {
    dispatch(cancelUpgrade());
    const exceededLimits = findExceededLimits(selectConsent(getState()), limits);
    if (!exceededLimits) return;
    const scope = selectScope(getState());
    dispatch(enqueueLimits(exceededLimits, scope));
    dispatch(consentLowered({ limits, strideId: scope.strideId }));
  };
}

export function revokeLocation(): AppThunk {
  return (dispatch, getState) => {
    const { pairingId, strideId } = selectScope(getState());
    if (pairingId !== null) dispatch(enqueueRevoke(pairingId));
    dispatch(cancelUpgrade());
    dispatch(consentLowered({ limits: NO_LOCATION_SHARING, strideId }));
    dispatch(arrivalRemoved());
  };
}

export function removeArrivalPoint(): AppThunk {
  return (dispatch, getState) => {
    const arrival = selectArrival(getState());
    if (!arrival) return;
    dispatch(
      enqueueLimits({ strideLevel: 'off' }, { strideId: arrival.strideId, pairingId: null }),
    );
    dispatch(arrivalRemoved());
  };
}

/** Sends nothing if the server has never learned of the stride. */
export function finishStrideSharing(strideId: string, outcome: StrideOutcome): AppThunk {
  return (dispatch, getState, { clock }) => {
    dispatch(cancelUpgrade());
    const { strideLevel: level, isPaused } = selectConsent(getState());
    const arrival =
      outcome === 'arrived' && level !== 'off'
        ? { strideId, level, arrivedAt: clock.getTime() }
        : null;
    if (level !== 'off') {
      const finalFix = arrival && dispatch(createOutgoingFix({ isArrival: true }));
      dispatch(enqueueStrideState(strideId, outcome, finalFix ?? undefined));
    } else if (isPaused) {
      // This only ends the pause of continuous sharing, so an arrival must not be announced.
      dispatch(enqueueStrideState(strideId, 'ended'));
    }
    dispatch(strideSharingFinished(arrival));
  };
}

/** Settles the consent changes that the end of the previous process interrupted. */
export function restoreConsent(): AppThunk {
  return (dispatch, getState) => {
    dispatch(cancelUpgrade());
    // Slices are stored separately, so consent can be older than the stride's pause or finish.
    const { strideId } = getState().consent;
    if (strideId !== null && strideId !== selectActiveStrideId(getState())) {
      dispatch(finishStrideSharing(strideId, 'ended'));
    }
    if (selectIsStridePaused(getState())) dispatch(lowerConsent({ isPaused: true }));
  };
}
