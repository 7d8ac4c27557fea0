import { ignoreApiError } from '../../api/ApiError';
import type { ApiSchemas } from '../../api/types';
import { PREVIEW_DURATION_MS } from '../../domain/entitlement';
import { selectCurrentTime } from '../clock/slice';
import { updateCurrentTime } from '../clock/thunks';
import { callApi } from '../connection/callApi';
import { createSerialThunk } from '../createSerialThunk';
import type { AppThunk } from '../types';
import { entitlementsReceived, previewReported, previewStarted, type Entitlements } from './slice';

/** Ticks the clock first, so that stored expiries already account for a clock that was set back. */
function readCurrentTime(): AppThunk<number> {
  return (dispatch, getState) => {
    dispatch(updateCurrentTime());
    return selectCurrentTime(getState());
  };
}

/** Starts the preview on the first call of an installation. Later calls change nothing. */
export function startPreview(): AppThunk {
  return (dispatch) => {
    dispatch(previewStarted(dispatch(readCurrentTime())));
  };
}

function convertEntitlements(
  { own, partner, preview }: ApiSchemas['Entitlements'],
  receivedAt: number,
): Entitlements {
  return {
    own: own && {
      source: 'own',
      store: own.store,
      plan: own.plan,
      status: own.status,
      periodEndsAt: Date.parse(own.periodEndsAt),
      expiresAt: receivedAt + own.remainingMs,
    },
    partner: partner && {
      source: 'partner',
      pairingId: partner.pairingId,
      expiresAt: receivedAt + partner.remainingMs,
    },
    preview: preview && { source: 'preview', expiresAt: receivedAt + preview.remainingMs },
  };
}

/**
 * Reports the preview once per sign-in. After that the server's clock decides, so a phone clock
 * that jumps ahead by mistake does not end the account's preview.
 */
function requestEntitlements(): AppThunk<Promise<ApiSchemas['Entitlements']>> {
  return async (dispatch, getState) => {
    const time = dispatch(readCurrentTime());
    const { preview, isPreviewReported } = getState().entitlement;
    if (!preview || isPreviewReported) return dispatch(callApi({ route: 'GET /entitlement' }));

    const elapsedMs = Math.max(0, Math.round(time - (preview.expiresAt - PREVIEW_DURATION_MS)));
    const response = await dispatch(
      callApi({ route: 'PUT /entitlement/preview', body: { elapsedMs } }),
    );
    dispatch(previewReported());
    return response;
  };
}

/** Loads the account's entitlements, or rejects with an `ApiError`. */
export const loadEntitlements = createSerialThunk(async (dispatch) => {
  const response = await dispatch(requestEntitlements());
  const receivedAt = dispatch(readCurrentTime());
  dispatch(entitlementsReceived({ ...convertEntitlements(response, receivedAt), receivedAt }));
});

/** Like `loadEntitlements`, but keeps the known entitlements if the request fails. */
export function fetchEntitlement(): AppThunk<Promise<void>> {
  return (dispatch) => dispatch(loadEntitlements()).catch(ignoreApiError);
}
