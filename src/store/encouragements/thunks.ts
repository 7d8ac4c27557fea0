import { randomUUID } from 'expo-crypto';
import { ignoreApiError } from '../../api/ApiError';
import type { ApiSchemas } from '../../api/types';
import { DAILY_ENCOURAGEMENT_LIMIT, type EncouragementKind } from '../../domain/encouragements';
import { deviceTimeZone, getUtcOffsetMinutes } from '../../domain/timeZone';
import { callApi } from '../connection/callApi';
import { createSerialThunk } from '../createSerialThunk';
import { toastRequested } from '../events';
import { enqueueRequest } from '../outbox/thunks';
import { selectActivePairingId } from '../pairing/selectors';
import type { AppThunk } from '../types';
import { selectRemainingEncouragementCount } from './selectors';
import {
  OUTBOX_KIND,
  encouragementsRead,
  newestPageReceived,
  olderPageReceived,
  PAGE_SIZE,
} from './slice';

export const READ_RECEIPT_KIND = 'encouragementReadReceipt';
const MAX_PAGE_SIZE = 100;
const LIMIT_MESSAGE = `That’s ${DAILY_ENCOURAGEMENT_LIMIT} kind words today. You can send more tomorrow.`;

/** Resolves to undefined if the request fails or the pairing ends before the response arrives. */
function fetchPage(query: {
  limit: number;
  before?: string;
}): AppThunk<Promise<ApiSchemas['EncouragementPage'] | undefined>> {
  return async (dispatch, getState, { clock }) => {
    const pairingId = selectActivePairingId(getState());
    if (pairingId === null) return undefined;
    const utcOffsetMinutes = getUtcOffsetMinutes(clock.getTime());
    const page = await dispatch(
      callApi({ route: 'GET /encouragements', query: { ...query, utcOffsetMinutes } }),
    ).catch(ignoreApiError);
    return selectActivePairingId(getState()) === pairingId ? page : undefined;
  };
}

/** Reloads as many items as are loaded, so that the list keeps its scroll position. */
export const fetchEncouragements = createSerialThunk(async (dispatch, getState, { clock }) => {
  const date = deviceTimeZone.getDate(clock.getTime());
  const loadedCount = getState().encouragements.items.length;
  const limit = Math.min(Math.max(loadedCount, PAGE_SIZE), MAX_PAGE_SIZE);
  const page = await dispatch(fetchPage({ limit }));
  if (page) dispatch(newestPageReceived({ ...page, date }));
});

export function fetchOlderEncouragements(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { items, hasOlderItems } = getState().encouragements;
    const before = items.at(-1)?.id;
    if (!hasOlderItems || !before) return;
    const page = await dispatch(fetchPage({ limit: PAGE_SIZE, before }));
    if (page) dispatch(olderPageReceived({ ...page, before }));
  };
}

/** Returns whether the encouragement was queued. */
export function sendEncouragement(kind: EncouragementKind): AppThunk<boolean> {
  return (dispatch, getState, { clock }) => {
    const pairingId = selectActivePairingId(getState());
    if (pairingId === null) return false;
    if (selectRemainingEncouragementCount(getState()) === 0) {
      dispatch(toastRequested({ message: LIMIT_MESSAGE, tone: 'info' }));
      return false;
    }
    const utcOffsetMinutes = getUtcOffsetMinutes(clock.getTime());
    const body = { id: randomUUID(), pairingId, kind, utcOffsetMinutes };
    void dispatch(
      enqueueRequest({
        kind: OUTBOX_KIND,
        priority: 'normal',
        request: { route: 'POST /encouragements', body },
        pairingId,
        rejectionMessage: null,
      }),
    );
    return true;
  };
}

/** Tells the user why the server refused a queued encouragement with the error `code`. */
export function reportRejection(code: string): AppThunk {
  return (dispatch) => {
    const message =
      code === 'daily_limit_reached' ? LIMIT_MESSAGE : 'Your encouragement couldn’t be sent.';
    dispatch(toastRequested({ message, tone: 'info' }));
  };
}

export function markEncouragementsRead(): AppThunk {
  return (dispatch, getState) => {
    const pairingId = selectActivePairingId(getState());
    const { items, unreadCount } = getState().encouragements;
    const throughId = items[0]?.id;
    if (pairingId === null || unreadCount === 0 || !throughId) return;
    dispatch(encouragementsRead());
    void dispatch(
      enqueueRequest({
        kind: READ_RECEIPT_KIND,
        key: READ_RECEIPT_KIND,
        priority: 'normal',
        request: { route: 'POST /encouragements/read', body: { throughId } },
        pairingId,
        rejectionMessage: null,
      }),
    );
  };
}
