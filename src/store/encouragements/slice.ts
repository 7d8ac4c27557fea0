import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type { ApiSchemas } from '../../api/types';
import type { IsoDate } from '../../domain/dates';
import { localDataErased, pairingEnded, sessionEnded, storeRestored } from '../events';
import type { SlicePersistence } from '../persistence';

export const OUTBOX_KIND = 'encouragement';
export const PAGE_SIZE = 20;

export interface EncouragementsState {
  /** Confirmed by the server, newest first. Queued encouragements are in the outbox. */
  items: ApiSchemas['Encouragement'][];
  hasOlderItems: boolean;
  unreadCount: number;
  allowance: { date: IsoDate; remainingCount: number } | null;
}

type Dated<Payload> = PayloadAction<Payload & { date: IsoDate }>;

const initialState: EncouragementsState = {
  items: [],
  hasOlderItems: false,
  unreadCount: 0,
  allowance: null,
};

const slice = createSlice({
  name: 'encouragements',
  initialState,
  reducers: {
    newestPageReceived: (_state, { payload }: Dated<ApiSchemas['EncouragementPage']>) => ({
      items: payload.encouragements,
      hasOlderItems: payload.nextBefore !== null,
      unreadCount: payload.unreadCount,
      allowance: { date: payload.date, remainingCount: payload.remainingToday },
    }),
    olderPageReceived(
      state,
      { payload }: PayloadAction<ApiSchemas['EncouragementPage'] & { before: string }>,
    ) {
      // The list was replaced or extended while the page was loading.
      if (state.items.at(-1)?.id !== payload.before) return;
      state.items.push(...payload.encouragements);
      state.hasOlderItems = payload.nextBefore !== null;
    },
    receiptReceived(state, { payload }: Dated<ApiSchemas['EncouragementReceipt']>) {
      if (state.items.every(({ id }) => id !== payload.encouragement.id)) {
        state.items.unshift(payload.encouragement);
      }
      state.allowance = { date: payload.date, remainingCount: payload.remainingToday };
    },
    encouragementsRead(state) {
      state.unreadCount = 0;
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(storeRestored, (state) => {
        if (state.items.splice(PAGE_SIZE).length > 0) state.hasOlderItems = true;
      })
      .addMatcher(isAnyOf(pairingEnded, sessionEnded, localDataErased), () => initialState);
  },
});

export const { newestPageReceived, olderPageReceived, receiptReceived, encouragementsRead } =
  slice.actions;
export const encouragementsReducer = slice.reducer;
export const encouragementsPersistence: SlicePersistence<EncouragementsState> = {
  version: 1,
  migrations: {},
};
