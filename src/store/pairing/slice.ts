import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { localDataErased, pairingEnded, signedIn } from '../events';
import type { SlicePersistence } from '../persistence';

export interface Pairing {
  id: string;
  /** `invited`: nobody has entered the code. `confirming`: at least one confirmation is missing. */
  status: 'invited' | 'confirming' | 'expired' | 'active';
  /** `null` once somebody has joined. */
  inviteCode: string | null;
  /** `null` once active or expired. */
  expiresAt: number | null;
  partnerName: string | null;
  isConfirmedBySelf: boolean;
  isConfirmedByPartner: boolean;
}

/** How the last pairing ended, if the user did not end it. */
export interface PairingOutcome {
  reason: 'declined' | 'ended';
  partnerName: string | null;
}

export interface PairingState {
  current: Pairing | null;
  hasFetchFailed: boolean;
  /** The server keeps reporting this pairing until the queued request to end it is delivered. */
  endedPairingId: string | null;
  outcome: PairingOutcome | null;
}

const initialState: PairingState = {
  current: null,
  hasFetchFailed: false,
  endedPairingId: null,
  outcome: null,
};

const slice = createSlice({
  name: 'pairing',
  initialState,
  reducers: {
    pairingReceived(state, { payload: pairing }: PayloadAction<Pairing | null>) {
      const previous = state.current?.id === pairing?.id ? state.current : null;
      state.hasFetchFailed = false;
      if (!pairing || pairing.id === state.endedPairingId) {
        state.current = null;
        return;
      }
      // The response to the user's confirmation can arrive after the news of the activation.
      if (previous?.status === 'active' && pairing.status !== 'active') return;
      state.current = pairing;
      state.outcome = null;
    },
    pairingFetchFailed(state) {
      state.hasFetchFailed = true;
    },
    pairingLeft(state, action: PayloadAction<string>) {
      state.current = null;
      state.endedPairingId = action.payload;
    },
    pairingEndRejected(state) {
      state.endedPairingId = null;
    },
    pairingLost(state, action: PayloadAction<PairingOutcome>) {
      state.outcome = action.payload;
    },
    pairingOutcomeDismissed(state) {
      state.outcome = null;
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(pairingEnded, (state) => {
        state.current = null;
      })
      .addCase(signedIn, (state, { payload }) =>
        payload.accountId === payload.previousAccountId ? state : initialState,
      )
      .addCase(localDataErased, () => initialState);
  },
});

export const {
  pairingReceived,
  pairingFetchFailed,
  pairingLeft,
  pairingEndRejected,
  pairingLost,
  pairingOutcomeDismissed,
} = slice.actions;
export const pairingReducer = slice.reducer;
export const pairingPersistence: SlicePersistence<PairingState> = {
  version: 1,
  migrations: {},
  excludedFields: ['hasFetchFailed'],
};
