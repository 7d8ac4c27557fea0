import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type { ApiSchemas } from '../../api/types';
import { clockTicked, localDataErased, pairingEnded, sessionEnded } from '../events';

/** Never persisted, because it holds the partner's coordinates. */
export interface PartnerLocationState {
  view: ApiSchemas['PartnerLocation'] | null;
  /** The instant to which the durations in `view` are relative. */
  receivedAt: number;
  lastTickAt: number;
}

const initialState: PartnerLocationState = { view: null, receivedAt: 0, lastTickAt: 0 };

const slice = createSlice({
  name: 'partnerLocation',
  initialState,
  reducers: {
    partnerLocationReceived: (
      _state,
      {
        payload: { view, time },
      }: PayloadAction<{ view: ApiSchemas['PartnerLocation']; time: number }>,
    ) => ({ view, receivedAt: time, lastTickAt: time }),
  },
  extraReducers: (builder) => {
    builder
      .addCase(clockTicked, (state, { payload: time }) => {
        // Setting the device clock back must not postpone staleness or expiry.
        state.receivedAt += Math.min(0, time - state.lastTickAt);
        state.lastTickAt = time;
      })
      .addMatcher(isAnyOf(pairingEnded, sessionEnded, localDataErased), () => initialState);
  },
});

export const { partnerLocationReceived } = slice.actions;
export const partnerLocationReducer = slice.reducer;
