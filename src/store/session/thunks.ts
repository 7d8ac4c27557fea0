import type { ApiRequest, ApiResponse } from '../../api/types';
import { callPublicApi } from '../connection/callApi';
import { sessionEnded, signedIn } from '../events';
import { SIGN_OUT_KIND } from '../outbox/slice';
import { enqueueRequest, requireDeliveredDowngrades } from '../outbox/thunks';
import { fetchPairing } from '../pairing/thunks';
import { mergeAccountProfile } from '../profile/thunks';
import { mergeAccountHistory } from '../steps/history';
import type { AppThunk } from '../types';
import { selectAccountId, selectIsSignedIn, selectIsSignOutPending } from './selectors';
import { addressReceived } from './slice';
import { saveToken } from './token';

type SignInAddress = ApiRequest<'POST /auth/email' | 'POST /auth/phone'>['body'];
type SignInCredentials = ApiRequest<'POST /auth/verify'>['body'];

export function fetchSignInMethods(): AppThunk<Promise<ApiResponse<'GET /auth/methods'>>> {
  return callPublicApi({ route: 'GET /auth/methods' });
}

export function requestSignInCode(address: SignInAddress): AppThunk<Promise<unknown>> {
  return 'email' in address
    ? callPublicApi({ route: 'POST /auth/email', body: address })
    : callPublicApi({ route: 'POST /auth/phone', body: address });
}

/** Resolves once the goals, the history and the pairing are restored, or their requests failed. */
export function completeSignIn({
  token,
  account,
}: ApiResponse<'POST /auth/verify'>): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    await dispatch(saveToken({ accountId: account.id, token }));
    dispatch(signedIn({ accountId: account.id, previousAccountId: selectAccountId(getState()) }));
    dispatch(addressReceived(account.email ?? account.phoneNumber));
    dispatch(mergeAccountProfile(account));
    await Promise.all([dispatch(fetchPairing()), dispatch(mergeAccountHistory())]);
  };
}

/** Signs in with a code or a link token. A link never replaces a session that is signed in. */
export function verifySignIn(credentials: SignInCredentials): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (selectIsSignedIn(getState())) return;
    // A new token would replace the one that the pending downgrades need.
    if (selectIsSignOutPending(getState())) await dispatch(requireDeliveredDowngrades());
    const response = await dispatch(
      callPublicApi({ route: 'POST /auth/verify', body: credentials }),
    );
    await dispatch(completeSignIn(response));
  };
}

export function enqueueSignOut(): AppThunk<Promise<void>> {
  return enqueueRequest({
    kind: SIGN_OUT_KIND,
    key: SIGN_OUT_KIND,
    priority: 'downgrade',
    request: { route: 'DELETE /auth/session' },
    rejectionMessage: null,
  });
}

/** Takes effect on the phone at once. The promise resolves after the first attempt to send it. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (!selectIsSignedIn(getState())) return;
    dispatch(sessionEnded({ reason: 'signOut' }));
    await dispatch(enqueueSignOut());
  };
}
