import type { RootState } from '../types';

/** Returns the account that owns the phone's data, also while it is signed out. */
export function selectAccountId(state: RootState): string | null {
  return state.session.accountId;
}

export function selectIsSignedIn(state: RootState): boolean {
  return state.session.status === 'signedIn';
}

/** The server has not confirmed the sign-out, so the partner may still see the last location. */
export function selectIsSignOutPending(state: RootState): boolean {
  return state.session.status === 'signingOut';
}

export function selectHasSessionExpired(state: RootState): boolean {
  return state.session.status === 'expired';
}

export function selectAccountAddress(state: RootState): string | null {
  return state.session.address;
}
