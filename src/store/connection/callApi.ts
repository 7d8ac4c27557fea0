import { ApiError } from '../../api/ApiError';
import { sendRequest } from '../../api/sendRequest';
import type { ApiRequest, ApiResponse } from '../../api/types';
import { selectAccountId, selectIsSignedIn } from '../session/selectors';
import { invalidateToken, readToken } from '../session/token';
import type { AppThunk } from '../types';
import { networkChanged, reachabilityChanged } from './slice';

type ApiThunk<Request extends ApiRequest> = AppThunk<Promise<ApiResponse<Request['route']>>>;

function callWithToken<Request extends ApiRequest>(
  request: Request,
  token: string | null,
): ApiThunk<Request> {
  return async (dispatch, getState, { transport }) => {
    const wasNetworkConnected = getState().connection.isNetworkConnected;
    try {
      const response = await sendRequest(transport.http, request, token);
      // A response corrects a wrong report of no network, which would keep the socket closed.
      dispatch(wasNetworkConnected ? reachabilityChanged(true) : networkChanged(true));
      return response as ApiResponse<Request['route']>;
    } catch (error) {
      if (error instanceof ApiError) dispatch(reachabilityChanged(error.status !== null));
      throw error;
    }
  };
}

/** Calls a route that needs no session. Rejects with an `ApiError`. */
export function callPublicApi<Request extends ApiRequest>(request: Request): ApiThunk<Request> {
  return callWithToken(request, null);
}

/** Calls a route with the stored token, also during a pending sign-out. For the outbox only. */
export function callWithStoredToken<Request extends ApiRequest>(
  request: Request,
): ApiThunk<Request> {
  return async (dispatch) => {
    const token = await dispatch(readToken());
    try {
      const response = await dispatch(callWithToken(request, token));
      if (request.route === 'DELETE /auth/session') await dispatch(invalidateToken(token));
      return response;
    } catch (error) {
      if (error instanceof ApiError && error.status === 401) await dispatch(invalidateToken(token));
      throw error;
    }
  };
}

/**
 * Calls a route as the signed-in account. Rejects with an `ApiError`, whose status is 401 if the
 * session is over before the request is sent or by the time the response arrives.
 */
export function callApi<Request extends ApiRequest>(request: Request): ApiThunk<Request> {
  return async (dispatch, getState) => {
    const accountId = selectAccountId(getState());
    function assertSignedIn(): void {
      if (selectIsSignedIn(getState()) && selectAccountId(getState()) === accountId) return;
      throw new ApiError({
        code: 'signed_out',
        status: 401,
        message: `${request.route} requires a session`,
      });
    }

    assertSignedIn();
    const response = await dispatch(callWithStoredToken(request));
    assertSignedIn();
    return response;
  };
}
