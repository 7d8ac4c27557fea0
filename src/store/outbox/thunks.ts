import { randomUUID } from 'expo-crypto';
import { ApiError, isRetryableError, NO_RESPONSE } from '../../api/ApiError';
import type { ApiRequest } from '../../api/types';
import { callWithStoredToken } from '../connection/callApi';
import { createSerialThunk } from '../createSerialThunk';
import { toastRequested } from '../events';
import { selectAccountId } from '../session/selectors';
import type { AppThunk } from '../types';
import {
  selectPendingDowngrades,
  selectSendableDowngrades,
  selectSendableNormalItems,
} from './selectors';
import {
  backoffEnded,
  requestDelivered,
  requestEnqueued,
  requestFailed,
  requestRejected,
  type OutboxItem,
  type OutboxRequest,
} from './slice';

const DEFAULT_REJECTION_MESSAGE = 'One of your changes couldn’t be saved to your account.';

/** Resolves to the error if the item remains queued, and to `null` otherwise. */
type Delivery = Promise<ApiError | null>;

const activeDeliveries = new WeakMap<OutboxItem, Delivery>();

function addAge(request: ApiRequest, occurredAt: number | undefined, now: number): ApiRequest {
  if (occurredAt === undefined) return request;
  const ageMs = Math.max(0, Math.round(now - occurredAt));
  return { ...request, body: { ...request.body, ageMs } } as ApiRequest;
}

function sendItem(item: OutboxItem, request: ApiRequest): AppThunk<Delivery> {
  return async (dispatch, getState, { clock }) => {
    try {
      const response = await dispatch(
        callWithStoredToken(addAge(request, item.occurredAt, clock.getTime())),
      );
      // A response for the previous account must not reach the slices. The item is sent again.
      if (item.accountId === selectAccountId(getState()))
        dispatch(requestDelivered({ item, response }));
      return null;
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      if (isRetryableError(error)) {
        dispatch(requestFailed({ item, retryAfterMs: error.retryAfterMs }));
        return error;
      }
      dispatch(requestRejected({ item, status: error.status, code: error.code }));
      const { rejectionMessage: message = DEFAULT_REJECTION_MESSAGE } = item;
      if (message !== null) dispatch(toastRequested({ message, tone: 'error' }));
      return null;
    }
  };
}

/** Sends `item`, or joins the attempt that is already in flight. */
function deliverItem(item: OutboxItem, request = item.request): AppThunk<Delivery> {
  return (dispatch) => {
    const delivery =
      activeDeliveries.get(item) ??
      dispatch(sendItem(item, request)).finally(() => activeDeliveries.delete(item));
    activeDeliveries.set(item, delivery);
    return delivery;
  };
}

const drainOutbox = createSerialThunk(async (dispatch, getState) => {
  const failedItems: OutboxItem[] = [];
  const findNextItem = (): OutboxItem | undefined =>
    selectSendableDowngrades(getState()).find(({ id }) =>
      failedItems.every((item) => item.id !== id),
    ) ??
    selectSendableNormalItems(getState()).find(({ kind }) =>
      failedItems.every((item) => item.kind !== kind),
    );

  if (getState().outbox.isBackingOff) return;
  for (let item = findNextItem(); item; item = findNextItem()) {
    const error = await dispatch(deliverItem(item));
    if (!error) continue;
    // Only a 500 can be specific to one request. Any other failure would repeat for the rest.
    if (error.status !== 500) return;
    failedItems.push(item);
  }
});

/** Ends any backoff and sends the pending items, downgrades first. Failed items remain queued. */
export function flushOutbox(): AppThunk<Promise<void>> {
  return (dispatch) => {
    dispatch(backoffEnded());
    return dispatch(drainOutbox());
  };
}

/** Sends the pending downgrades, and rejects like an unanswered request if one remains. */
export function requireDeliveredDowngrades(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (selectPendingDowngrades(getState()).length > 0) await dispatch(flushOutbox());
    const [item] = selectPendingDowngrades(getState());
    if (item)
      throw new ApiError({ code: NO_RESPONSE, message: `${item.request.route} is pending` });
  };
}

/**
 * Queues a request synchronously. The promise resolves after the first attempt, or without one if
 * the request has to wait. It does not reject when the attempt fails. A downgrade's first attempt
 * sends `firstAttemptRequest` instead, which is never stored and so may hold coordinates.
 */
export function enqueueRequest(
  outboxRequest: OutboxRequest,
  firstAttemptRequest?: ApiRequest,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const id = randomUUID();
    const accountId = selectAccountId(getState());
    dispatch(requestEnqueued({ ...outboxRequest, id, accountId, failureCount: 0 }));

    if (outboxRequest.priority === 'normal') return dispatch(drainOutbox());

    const downgrade = selectSendableDowngrades(getState()).find((item) => item.id === id);
    if (!downgrade) return dispatch(flushOutbox());
    const error = await dispatch(deliverItem(downgrade, firstAttemptRequest));
    if (!error) void dispatch(flushOutbox());
  };
}
