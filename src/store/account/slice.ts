import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import { localDataErased, signedIn } from '../events';
import type { SlicePersistence } from '../persistence';

export interface AccountState {
  /** A deletion request was sent, and the server may have applied it. */
  isDeletionUnconfirmed: boolean;
}

const initialState: AccountState = { isDeletionUnconfirmed: false };

const slice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    deletionRequested: () => ({ isDeletionUnconfirmed: true }),
  },
  extraReducers: (builder) => {
    builder.addMatcher(isAnyOf(signedIn, localDataErased), () => initialState);
  },
});

export const { deletionRequested } = slice.actions;
export const accountReducer = slice.reducer;
export const accountPersistence: SlicePersistence<AccountState> = { version: 1, migrations: {} };
