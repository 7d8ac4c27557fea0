import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type { Offer } from '../../domain/offers';
import type { PurchaseStatus } from '../../domain/purchaseStatus';
import { localDataErased, sessionEnded } from '../events';

export interface BillingState {
  /** Null while loading. Empty if the store sells no plan or cannot be reached. */
  offers: Offer[] | null;
  purchaseStatus: PurchaseStatus;
}

/** A purchase with one of these statuses may still complete. */
const OPEN_STATUSES: PurchaseStatus[] = ['purchasing', 'restoring', 'pending', 'unrecorded'];

const initialState: BillingState = { offers: null, purchaseStatus: 'idle' };

const slice = createSlice({
  name: 'billing',
  initialState,
  reducers: {
    offersRequested(state) {
      state.offers = null;
    },
    offersReceived(state, action: PayloadAction<Offer[]>) {
      state.offers = action.payload;
    },
    purchaseStatusChanged(state, action: PayloadAction<PurchaseStatus>) {
      state.purchaseStatus = action.payload;
    },
    purchaseStatusDismissed(state) {
      if (!OPEN_STATUSES.includes(state.purchaseStatus)) state.purchaseStatus = 'idle';
    },
  },
  extraReducers: (builder) => {
    builder.addMatcher(isAnyOf(sessionEnded, localDataErased), (state) => {
      state.purchaseStatus = 'idle';
    });
  },
});

export const { offersReceived, offersRequested, purchaseStatusChanged, purchaseStatusDismissed } =
  slice.actions;
export const billingReducer = slice.reducer;
