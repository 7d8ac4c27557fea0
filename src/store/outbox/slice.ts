import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ApiRequest } from '../../api/types';
import { networkChanged } from '../connection/slice';
import { localDataErased, pairingEnded, signedIn } from '../events';
import type { SlicePersistence } from '../persistence';
import { signOutCompleted } from '../session/slice';

export const SIGN_OUT_KIND = 'signOut';

export interface OutboxRequest {
  /** Names the feature that queued the request. Normal requests of one kind are sent in order. */
  kind: string;
  /** A downgrade is sent at once. Normal requests wait for every downgrade, and for backoff. */
  priority: 'downgrade' | 'normal';
  /** Must be idempotent, because it is sent again after a lost response. */
  request: ApiRequest;
  /** The request replaces a pending one with the same key. */
  key?: string;
  /** The request is discarded when this pairing ends. */
  pairingId?: string;
  /** On each attempt, the body's `ageMs` is set to the time since this instant. */
  occurredAt?: number;
  /** Replaces the default notice shown after a permanent refusal. `null` shows none. */
  rejectionMessage?: string | null;
}

export interface OutboxItem extends OutboxRequest {
  id: string;
  /** Only this account sees and sends the item. `null` until the phone's first sign-in. */
  accountId: string | null;
  failureCount: number;
}

export interface OutboxState {
  items: OutboxItem[];
  /** Whether a backoff delay is running. */
  isBackingOff: boolean;
  /** Failed attempts since the last delivery or network change. */
  failureCount: number;
}

interface Rejection {
  item: OutboxItem;
  status: number | null;
  code: string;
}

const initialState: OutboxState = { items: [], isBackingOff: false, failureCount: 0 };

function removeItems(state: OutboxState, predicate: (item: OutboxItem) => boolean): void {
  state.items = state.items.filter((item) => !predicate(item));
}

const slice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    requestEnqueued(state, { payload }: PayloadAction<OutboxItem>) {
      if (payload.key !== undefined) {
        removeItems(
          state,
          (item) => item.key === payload.key && item.accountId === payload.accountId,
        );
      }
      state.items.push(payload);
    },
    requestDelivered(state, { payload }: PayloadAction<{ item: OutboxItem; response: unknown }>) {
      removeItems(state, (item) => item.id === payload.item.id);
      state.failureCount = 0;
    },
    requestRejected(state, { payload }: PayloadAction<Rejection>) {
      removeItems(state, (item) => item.id === payload.item.id);
    },
    requestDiscarded(state, { payload: itemId }: PayloadAction<string>) {
      removeItems(state, (item) => item.id === itemId);
    },
    requestFailed(
      state,
      { payload }: PayloadAction<{ item: OutboxItem; retryAfterMs: number | null }>,
    ) {
      const failedItem = state.items.find((item) => item.id === payload.item.id);
      if (failedItem) failedItem.failureCount += 1;
      state.isBackingOff = true;
      state.failureCount += 1;
    },
    backoffEnded(state) {
      state.isBackingOff = false;
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(signedIn, (state, action) => {
        removeItems(state, (item) => item.kind === SIGN_OUT_KIND);
        for (const item of state.items) item.accountId ??= action.payload.accountId;
      })
      .addCase(networkChanged, (state) => {
        state.failureCount = 0;
      })
      .addCase(signOutCompleted, (state) => {
        removeItems(state, (item) => item.kind === SIGN_OUT_KIND);
      })
      .addCase(pairingEnded, (state, action) => {
        removeItems(state, (item) => item.pairingId === action.payload.pairingId);
      })
      .addCase(localDataErased, () => initialState);
  },
});

export const {
  requestEnqueued,
  requestDelivered,
  requestRejected,
  requestDiscarded,
  requestFailed,
  backoffEnded,
} = slice.actions;
export const outboxReducer = slice.reducer;
export const outboxPersistence: SlicePersistence<OutboxState> = {
  version: 1,
  migrations: {},
  excludedFields: ['isBackingOff', 'failureCount'],
};
