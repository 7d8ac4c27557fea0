import { randomUUID } from 'expo-crypto';
import type { ApiRequest, ApiSchemas } from '../../api/types';
import type { Consent } from '../../domain/sharing';
import { enqueueRequest } from '../outbox/thunks';
import type { AppThunk } from '../types';
import { LOCATION_DOWNGRADE_KIND, STEPS_DOWNGRADE_KIND } from './slice';

// A refused location downgrade shows no notice, because it is sent again after consent is reloaded.
const LOCATION_ITEM = {
  kind: LOCATION_DOWNGRADE_KIND,
  priority: 'downgrade',
  rejectionMessage: null,
} as const;

/** What a downgrade names, so that a late delivery cannot affect a later stride or pairing. */
export interface DowngradeScope {
  strideId: string | null;
  pairingId: string | null;
}

function createDowngradeRequest(
  limits: Omit<ApiSchemas['ConsentDowngrade'], 'downgradeId'>,
): ApiRequest {
  return { route: 'POST /consent/downgrades', body: { downgradeId: randomUUID(), ...limits } };
}

/** `finalFix` is sent with the first attempt only, so that no coordinates are stored in the outbox. */
export function enqueueStrideState(
  strideId: string,
  state: ApiSchemas['StrideStateChange']['state'],
  finalFix?: ApiSchemas['LocationFix'],
): AppThunk {
  return (dispatch, _getState, { clock }) => {
    const request = {
      route: 'PUT /strides/{strideId}/state',
      params: { strideId },
      body: { downgradeId: randomUUID(), state },
    } as const;
    void dispatch(
      enqueueRequest(
        { ...LOCATION_ITEM, request, occurredAt: clock.getTime() },
        { ...request, body: { ...request.body, fix: finalFix } },
      ),
    );
  };
}

export function enqueueRevoke(pairingId: string): AppThunk {
  return (dispatch) => {
    const query = { downgradeId: randomUUID(), pairingId };
    void dispatch(
      enqueueRequest({ ...LOCATION_ITEM, request: { route: 'DELETE /location', query } }),
    );
  };
}

/** Queues the requests that lower the server's consent to `limits`. */
export function enqueueLimits(
  limits: Partial<Consent>,
  { strideId, pairingId }: DowngradeScope,
): AppThunk {
  return (dispatch) => {
    const { strideLevel, liveRoute, continuousLevel, isPaused, shareSteps } = limits;
    const limitsStride = strideLevel !== undefined || liveRoute !== undefined;
    const stride =
      strideId && limitsStride ? { strideId, level: strideLevel, liveRoute } : undefined;
    const continuous =
      pairingId && continuousLevel ? { pairingId, level: continuousLevel } : undefined;
    if (stride || continuous) {
      const request = createDowngradeRequest({ stride, continuous });
      void dispatch(enqueueRequest({ ...LOCATION_ITEM, request }));
    }
    if (strideId && isPaused) dispatch(enqueueStrideState(strideId, 'paused'));
    if (shareSteps === false) {
      const request = createDowngradeRequest({ shareSteps });
      void dispatch(enqueueRequest({ kind: STEPS_DOWNGRADE_KIND, priority: 'downgrade', request }));
    }
  };
}
