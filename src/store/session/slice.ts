import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { localDataErased, sessionEnded, signedIn } from '../events';
import type { SlicePersistence } from '../persistence';

export interface SessionState {
  /**
   * `signingOut`: the token is kept only to deliver consent downgrades and the sign-out itself.
   * `expired`: the server ended the session, for example after a sign-in on another phone.
   */
  status: 'signedOut' | 'signedIn' | 'signingOut' | 'expired';
  /** The account that owns the phone's data. It outlives the session. */
  accountId: string | null;
  /** The account's email address or phone number. */
  address: string | null;
}

const initialState: SessionState = { status: 'signedOut', accountId: null, address: null };

const slice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    addressReceived(state, action: PayloadAction<string | null>) {
      state.address = action.payload;
    },
    signOutCompleted(state) {
      state.status = 'signedOut';
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(signedIn, (state, action) => {
        state.status = 'signedIn';
        state.accountId = action.payload.accountId;
      })
      .addCase(sessionEnded, (state, action) => {
        state.status = action.payload.reason === 'signOut' ? 'signingOut' : 'expired';
        state.address = null;
      })
      .addCase(localDataErased, () => initialState);
  },
});

export const { addressReceived, signOutCompleted } = slice.actions;
export const sessionReducer = slice.reducer;
export const sessionPersistence: SlicePersistence<SessionState> = { version: 1, migrations: {} };
