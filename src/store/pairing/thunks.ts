import { ignoreApiError } from '../../api/ApiError';
import type { ApiRequest, ApiSchemas } from '../../api/types';
import { getUtcOffsetMinutes } from '../../domain/timeZone';
import { callApi } from '../connection/callApi';
import { createSerialThunk } from '../createSerialThunk';
import { pairingEnded } from '../events';
import { selectPendingItems } from '../outbox/selectors';
import { enqueueRequest, requireDeliveredDowngrades } from '../outbox/thunks';
import { selectIsSignedIn } from '../session/selectors';
import type { AppThunk } from '../types';
import { selectPairing } from './selectors';
import {
  pairingFetchFailed,
  pairingLeft,
  pairingLost,
  pairingReceived,
  type Pairing,
} from './slice';

export const END_PAIRING_KIND = 'endPairing';

type PairingRequest = ApiRequest<
  'POST /pairings' | 'POST /pairings/join' | 'POST /pairings/{id}/confirm'
>;

function parsePairing(view: ApiSchemas['Pairing'], now: number): Pairing {
  const pendingStatus = view.partnerName === null ? 'invited' : 'confirming';
  return {
    id: view.id,
    status: view.status === 'pending' ? pendingStatus : view.status,
    inviteCode: view.inviteCode,
    expiresAt: view.expiresInMs === null ? null : now + view.expiresInMs,
    partnerName: view.partnerName,
    isConfirmedBySelf: view.isConfirmedBySelf,
    isConfirmedByPartner: view.isConfirmedByPartner,
  };
}

function enqueuePairingEnd(pairingId: string): AppThunk<Promise<void>> {
  return enqueueRequest({
    kind: END_PAIRING_KIND,
    priority: 'downgrade',
    request: { route: 'DELETE /pairings/{id}', params: { id: pairingId } },
    rejectionMessage: null,
  });
}

function receivePairing(view: ApiSchemas['Pairing'] | null): AppThunk {
  return (dispatch, getState, { clock }) => {
    // The pairing and the outbox are stored separately, so a crash can lose the queued request.
    const isEndPending = selectPendingItems(getState(), END_PAIRING_KIND).length > 0;
    if (view?.id === getState().pairing.endedPairingId && !isEndPending) {
      void dispatch(enqueuePairingEnd(view.id));
    }
    const previous = selectPairing(getState());
    if (previous?.status === 'active' && previous.id !== view?.id) {
      dispatch(pairingEnded({ pairingId: previous.id }));
    }
    if (previous?.partnerName && previous.status !== 'expired' && !view) {
      const reason = previous.status === 'active' ? 'ended' : 'declined';
      dispatch(pairingLost({ reason, partnerName: previous.partnerName }));
    }
    dispatch(pairingReceived(view && parsePairing(view, clock.getTime())));
  };
}

/** Keeps the stored pairing if the request fails. */
export const fetchPairing: () => AppThunk<Promise<void>> = createSerialThunk(
  async (dispatch, getState) => {
    if (!selectIsSignedIn(getState())) return;
    const pairingBeforeRequest = selectPairing(getState());
    const response = await dispatch(callApi({ route: 'GET /pairings/current' })).catch(
      ignoreApiError,
    );
    if (!response) {
      dispatch(pairingFetchFailed());
    } else if (selectPairing(getState()) === pairingBeforeRequest) {
      dispatch(receivePairing(response.pairing));
    } else {
      // A change made during the request can be newer than the response.
      void dispatch(fetchPairing());
    }
  },
);

function sendPairingRequest(request: PairingRequest): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(requireDeliveredDowngrades());
    dispatch(receivePairing(await dispatch(callApi(request))));
  };
}

export function createInvite(): AppThunk<Promise<void>> {
  return sendPairingRequest({ route: 'POST /pairings' });
}

export function joinPairing(inviteCode: string): AppThunk<Promise<void>> {
  return sendPairingRequest({ route: 'POST /pairings/join', body: { inviteCode } });
}

export function confirmPairing(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { clock }) => {
    const pairing = selectPairing(getState());
    if (!pairing) return;
    const body = { utcOffsetMinutes: getUtcOffsetMinutes(clock.getTime()) };
    await dispatch(
      sendPairingRequest({
        route: 'POST /pairings/{id}/confirm',
        params: { id: pairing.id },
        body,
      }),
    );
  };
}

/** Cancels an invite, declines a request or ends the active pairing. Works offline. */
export function endPairing(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const pairing = selectPairing(getState());
    if (!pairing) return;
    const delivery = dispatch(enqueuePairingEnd(pairing.id));
    if (pairing.status === 'active') dispatch(pairingEnded({ pairingId: pairing.id }));
    dispatch(pairingLeft(pairing.id));
    await delivery;
  };
}
