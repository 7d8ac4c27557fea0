import { ignoreApiError } from '../../api/ApiError';
import type { ApiSchemas } from '../../api/types';
import {
  findExceededLimits,
  getGrant,
  limitConsent,
  NO_LOCATION_SHARING,
  requiresPlus,
  type Consent,
} from '../../domain/sharing';
import { callApi } from '../connection/callApi';
import { createSerialThunk } from '../createSerialThunk';
import { selectActiveStrideId } from '../stride/selectors';
import type { AppThunk } from '../types';
import { enqueueLimits, enqueueStrideState } from './downgradeRequests';
import { lowerConsent } from './downgrades';
import { ARRIVAL_DURATION_MS, selectConsent, selectIsConsentSettled } from './selectors';
import { consentReceived, noticeRaised, type Arrival, type ConsentNotice } from './slice';

type ConsentView = ApiSchemas['Consent'];

function getOpenStride({ stride }: ConsentView): ConsentView['stride'] {
  return stride?.state === 'active' || stride?.state === 'paused' ? stride : null;
}

/** Returns the server's consent as it applies to the stride `strideId`. */
export function convertToConsent(view: ConsentView, strideId: string | null): Consent {
  const stride = view.stride?.strideId === strideId ? getOpenStride(view) : null;
  return {
    strideLevel: stride?.level ?? 'off',
    liveRoute: stride?.liveRoute ?? false,
    isPaused: stride?.state === 'paused',
    continuousLevel: view.continuousLevel,
    shareSteps: view.shareSteps,
  };
}

function convertToArrival({ stride }: ConsentView, time: number): Arrival | null {
  if (stride?.state !== 'arrived' || stride.level === 'off') return null;
  const arrivedAt = time + (stride.expiresInMs ?? 0) - ARRIVAL_DURATION_MS;
  return { strideId: stride.strideId, level: stride.level, arrivedAt };
}

function getNotice(previous: Consent, next: Consent, view: ConsentView): ConsentNotice | null {
  const { strideLevel, continuousLevel } = next;
  if (!findExceededLimits(previous, { strideLevel, continuousLevel })) return null;
  if (view.plusExpiredAt && requiresPlus(previous)) return 'plusExpired';
  return getGrant(next) ? null : 'sharingStopped';
}

/** Lowers each side to the other, so that neither shares a location that the other does not. */
function reconcileConsent(view: ConsentView): AppThunk {
  return (dispatch, getState, { clock }) => {
    const state = getState();
    const strideId = selectActiveStrideId(state);
    const serverConsent = convertToConsent(view, strideId);
    // Step sharing belongs to the account and outlives a session, so the server's value wins.
    const current = {
      ...limitConsent(selectConsent(state), serverConsent),
      shareSteps: view.shareSteps,
    };
    const arrival = convertToArrival(view, clock.getTime());
    const isArrivalExpected = arrival?.strideId === state.consent.arrival?.strideId;
    dispatch(
      consentReceived({
        current,
        version: view.consentVersion,
        arrival: isArrivalExpected ? arrival : null,
        notice: getNotice(selectConsent(state), current, view),
      }),
    );

    const { pairingId } = view;
    const exceededLimits = findExceededLimits(serverConsent, current);
    if (exceededLimits) dispatch(enqueueLimits(exceededLimits, { strideId, pairingId }));
    if (arrival && !isArrivalExpected) {
      dispatch(enqueueLimits({ strideLevel: 'off' }, { strideId: arrival.strideId, pairingId }));
    }
    const openStride = getOpenStride(view);
    if (openStride && openStride.strideId !== strideId) {
      dispatch(enqueueStrideState(openStride.strideId, 'ended'));
    }
  };
}

/** Does nothing while a consent change is unanswered. Rejects with an `ApiError`. */
export const loadConsent = createSerialThunk(async (dispatch, getState) => {
  if (!selectIsConsentSettled(getState())) return;
  const { revision } = getState().consent;
  const view = await dispatch(callApi({ route: 'GET /consent' }));
  if (getState().consent.revision === revision) dispatch(reconcileConsent(view));
});

/** Like `loadConsent`, for callers that a later event repeats. */
export function fetchConsent(): AppThunk<Promise<void>> {
  return (dispatch) => dispatch(loadConsent()).catch(ignoreApiError);
}

/** Ends location sharing after a 403, unless a newer consent explains it and still allows some. */
export function handlePublishRefusal(refusedVersion: number): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    await dispatch(fetchConsent());
    if (getState().consent.version !== refusedVersion) return;
    dispatch(noticeRaised('sharingStopped'));
    dispatch(lowerConsent(NO_LOCATION_SHARING));
  };
}
