import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { localDataErased, signedIn, socketConnected } from '../events';
import type { SlicePersistence } from '../persistence';

export interface AccountState {
  isDeletionInFlight: boolean;
  /** A deletion request was sent, and the server may have applied it. */
  isDeletionUnconfirmed: boolean;
}

const initialState: AccountState = { isDeletionInFlight: false, isDeletionUnconfirmed: false };

const slice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    deletionStarted: () => ({ isDeletionInFlight: true, isDeletionUnconfirmed: true }),
    deletionFailed: (_state, { payload }: PayloadAction<{ isOutcomeUnknown: boolean }>) => ({
      isDeletionInFlight: false,
      isDeletionUnconfirmed: payload.isOutcomeUnknown,
    }),
  },
  extraReducers: (builder) => {
    builder
      .addCase(socketConnected, (state) => {
        // The server accepted the session, so the account still exists.
        if (!state.isDeletionInFlight) state.isDeletionUnconfirmed = false;
      })
      .addMatcher(isAnyOf(signedIn, localDataErased), () => initialState);
  },
});

export const { deletionStarted, deletionFailed } = slice.actions;
export const accountReducer = slice.reducer;
export const accountPersistence: SlicePersistence<AccountState> = {
  version: 1,
  migrations: {},
  excludedFields: ['isDeletionInFlight'],
};
