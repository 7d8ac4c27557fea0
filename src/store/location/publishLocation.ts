import { millisecondsInMinute } from 'date-fns/constants';
import { ApiError, isRetryableError } from '../../api/ApiError';
import { isFixRecent } from '../../domain/location';
import type { SharingMode } from '../../domain/sharing';
import { callApi } from '../connection/callApi';
import { selectIsForeground } from '../connection/selectors';
import { selectGrant, selectIsConsentSettled, selectIsPointFrozen } from '../consent/selectors';
import { fetchConsent, handlePublishRefusal } from '../consent/serverConsent';
import { createSerialThunk } from '../createSerialThunk';
import { selectStridePrompt } from '../stride/selectors';
import type { AppThunk, RootState } from '../types';
import { createOutgoingFix, selectPublishableFix } from './outgoingFix';
import { selectCurrentFix } from './selectors';
import { fixesReceived, publishAttempted, type PublishAttempt } from './slice';
import { refreshLocationPermission } from './thunks';

const PUBLISH_INTERVAL_MS: Record<SharingMode, number> = {
  stride: 30_000,
  continuous: 5 * millisecondsInMinute,
};
const RETRY_INTERVAL_MS = 30_000;
const PROVIDER_SILENCE_TIMEOUT_MS = 30_000;

function isPublishDue(state: RootState, time: number): boolean {
  const grant = selectGrant(state);
  if (!grant || !selectIsConsentSettled(state)) return false;
  // A heartbeat would turn Stale into Paused at a position that the walker may have left long ago.
  if (selectStridePrompt(state) === 'restoredPaused' && !selectIsForeground(state)) return false;

  // Absolute differences keep the intervals finite after the device clock is set back.
  const { arrival, version } = state.consent;
  if (arrival && Math.abs(time - arrival.arrivedAt) < PUBLISH_INTERVAL_MS.continuous) return false;

  const { lastAttempt } = state.location;
  if (lastAttempt?.consentVersion !== version) return true;
  if (lastAttempt.outcome === 'noFix' && selectPublishableFix(state, time)) return true;
  const intervalMs =
    lastAttempt.outcome === 'failed' ? RETRY_INTERVAL_MS : PUBLISH_INTERVAL_MS[grant.mode];
  return Math.abs(time - lastAttempt.time) >= intervalMs;
}

/** A provider can go silent while the walker stands still, which must not look like a lost fix. */
function confirmPosition(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { clock, location }) => {
    const state = getState();
    const hasRecentFix = isFixRecent(
      selectCurrentFix(state),
      clock.getTime(),
      PROVIDER_SILENCE_TIMEOUT_MS,
    );
    if (hasRecentFix || selectIsPointFrozen(state)) return;
    const fix = await location.getCurrentFix();
    if (fix) dispatch(fixesReceived([{ ...fix, time: clock.getTime() }]));
  };
}

function sendLocation(consentVersion: number): AppThunk<Promise<PublishAttempt['outcome']>> {
  return async (dispatch, getState) => {
    const fix = dispatch(createOutgoingFix());
    const { sequence, revision } = getState().consent;
    try {
      await dispatch(callApi({ route: 'PUT /location', body: { consentVersion, sequence, fix } }));
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      const isRefusal = error.status === 403 && !isRetryableError(error);
      // After a local consent change, a refusal of the old version is expected.
      if (isRefusal && getState().consent.revision === revision) {
        await dispatch(handlePublishRefusal(consentVersion));
      }
      // The rate limit applies only if the server holds a recent point.
      if (error.code !== 'rate_limited') return 'failed';
    }
    return fix ? 'published' : 'noFix';
  };
}

/** Publishes the current position if consent allows it and it is due. Points are never queued. */
export const publishLocation = createSerialThunk(async (dispatch, getState, { clock }) => {
  if (!isPublishDue(getState(), clock.getTime())) return;
  await dispatch(refreshLocationPermission());
  await dispatch(confirmPosition());
  if (getState().consent.version === null) await dispatch(fetchConsent());

  // Consent may have been lowered during the calls above.
  const time = clock.getTime();
  if (!isPublishDue(getState(), time)) return;
  const consentVersion = getState().consent.version;
  const outcome = consentVersion === null ? 'failed' : await dispatch(sendLocation(consentVersion));
  dispatch(publishAttempted({ time, consentVersion, outcome }));
});
