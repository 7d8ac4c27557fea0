import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import {
  type OwnEntitlement,
  type PartnerEntitlement,
  PREVIEW_DURATION_MS,
  type PreviewEntitlement,
} from '../../domain/entitlement';
import { clockTicked, localDataErased, pairingEnded, sessionEnded, signedIn } from '../events';
import { pairingEndRejected } from '../pairing/slice';
import type { SlicePersistence } from '../persistence';

export interface Entitlements {
  own: OwnEntitlement | null;
  partner: PartnerEntitlement | null;
  /** Null until the preview starts. An expired preview is kept, so that it cannot start again. */
  preview: PreviewEntitlement | null;
}

export interface EntitlementState extends Entitlements {
  /** Whether the signed-in account has been sent this phone's preview start. */
  isPreviewReported: boolean;
  /** The server reports this pairing's entitlement until it has been told of the pairing's end. */
  endedPairingId: string | null;
  /** A recent reading of the phone's clock. An earlier reading means that it was set back. */
  observedAt: number;
}

/** Limits how often a clock tick changes this slice, and so writes it to storage. */
const OBSERVATION_INTERVAL_MS = 60_000;

const initialState: EntitlementState = {
  own: null,
  partner: null,
  preview: null,
  isPreviewReported: false,
  endedPairingId: null,
  observedAt: 0,
};

/** Moves every expiry back with the clock, so that the remaining time keeps counting down. */
function applyClockRollback(state: EntitlementState, time: number): void {
  for (const entitlement of [state.own, state.partner, state.preview]) {
    if (entitlement) entitlement.expiresAt -= state.observedAt - time;
  }
  state.observedAt = time;
}

const slice = createSlice({
  name: 'entitlement',
  initialState,
  reducers: {
    previewStarted(state, { payload: startedAt }: PayloadAction<number>) {
      state.preview ??= { source: 'preview', expiresAt: startedAt + PREVIEW_DURATION_MS };
    },
    previewReported(state) {
      state.isPreviewReported = true;
    },
    entitlementsReceived(state, { payload }: PayloadAction<Entitlements & { receivedAt: number }>) {
      state.own = payload.own;
      state.partner = payload.partner?.pairingId === state.endedPairingId ? null : payload.partner;
      state.observedAt = payload.receivedAt;
      // Before the report, the server's preview may have started later than this phone's.
      if (state.isPreviewReported) state.preview = payload.preview ?? state.preview;
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(clockTicked, (state, { payload: time }) => {
        if (time < state.observedAt) applyClockRollback(state, time);
        if (time >= state.observedAt + OBSERVATION_INTERVAL_MS) state.observedAt = time;
      })
      .addCase(pairingEnded, (state, { payload }) => {
        state.partner = null;
        state.endedPairingId = payload.pairingId;
      })
      .addCase(pairingEndRejected, (state) => {
        state.endedPairingId = null;
      })
      .addMatcher(isAnyOf(signedIn, sessionEnded, localDataErased), ({ preview, observedAt }) => ({
        ...initialState,
        preview,
        observedAt,
      }));
  },
});

export const { entitlementsReceived, previewReported, previewStarted } = slice.actions;
export const entitlementReducer = slice.reducer;
export const entitlementPersistence: SlicePersistence<EntitlementState> = {
  version: 1,
  migrations: {},
};
