import { ApiError, NO_RESPONSE } from '../../api/ApiError';
import { sessionEnded } from '../events';
import type { AppThunk } from '../types';
import { selectAccountId, selectIsSignedIn, selectIsSignOutPending } from './selectors';
import { signOutCompleted } from './slice';

const TOKEN_KEY = 'sessionToken';

/** Stored with its account, because a failed write can leave the session slice on an older one. */
interface StoredToken {
  accountId: string;
  token: string;
}

/** Rejects like an unanswered request while the keychain is locked, so that callers retry. */
export function readToken(): AppThunk<Promise<string | null>> {
  return async (_dispatch, getState, { secureStorage }) => {
    const accountId = selectAccountId(getState());
    const json = await secureStorage.getItem(TOKEN_KEY).catch((error: unknown) => {
      throw new ApiError({ code: NO_RESPONSE, message: `${TOKEN_KEY} is unreadable: ${error}` });
    });
    const storedToken = json === null ? null : (JSON.parse(json) as StoredToken);
    return storedToken?.accountId === accountId ? storedToken.token : null;
  };
}

export function saveToken(storedToken: StoredToken): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { secureStorage }) =>
    secureStorage.setItem(TOKEN_KEY, JSON.stringify(storedToken));
}

export function deleteToken(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { secureStorage }) => secureStorage.removeItem(TOKEN_KEY);
}

/** Ends the local session of `token`, unless a later sign-in has replaced that token. */
export function invalidateToken(token: string | null): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if ((await dispatch(readToken())) !== token) return;
    if (selectIsSignedIn(getState())) {
      dispatch(sessionEnded({ reason: 'unauthorized' }));
    } else if (selectIsSignOutPending(getState())) {
      dispatch(signOutCompleted());
    }
    await dispatch(deleteToken());
  };
}
