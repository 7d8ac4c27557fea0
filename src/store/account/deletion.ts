import { ApiError, NO_RESPONSE, UNEXPECTED_RESPONSE } from '../../api/ApiError';
import { callWithStoredToken } from '../connection/callApi';
import { localDataErased, toastRequested } from '../events';
import { requireDeliveredDowngrades } from '../outbox/thunks';
import { removeRoutesOfAllOwners } from '../routes/routeStorage';
import { deleteAllRoutes } from '../routes/thunks';
import {
  selectHasSessionExpired,
  selectIsSignedIn,
  selectIsSignOutPending,
} from '../session/selectors';
import type { AppThunk } from '../types';
import { selectIsDeletionUnconfirmed } from './selectors';
import { deletionFailed, deletionStarted } from './slice';

export function completeAccountDeletion(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { crashReporter }) => {
    // The routes are removed first, because the erasure discards the id of their owner.
    await dispatch(deleteAllRoutes()).catch(crashReporter.reportError);
    dispatch(localDataErased());
    dispatch(toastRequested({ message: 'Your account has been deleted.', tone: 'success' }));
  };
}

/** Resolves once the account is known to be deleted. Rejects with an `ApiError` otherwise. */
function requestAccountDeletion(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const wasUnconfirmed = selectIsDeletionUnconfirmed(getState());
    dispatch(deletionStarted());
    try {
      // The socket can report the end of the session before this response arrives.
      await dispatch(callWithStoredToken({ route: 'DELETE /account' }));
    } catch (error) {
      const isResponseLost =
        error instanceof ApiError && [NO_RESPONSE, UNEXPECTED_RESPONSE].includes(error.code);
      const isOutcomeUnknown = wasUnconfirmed || isResponseLost;
      // A deleted account leaves no record, so the end of its session is the only confirmation.
      if (isOutcomeUnknown && selectHasSessionExpired(getState())) return;
      dispatch(deletionFailed({ isOutcomeUnknown }));
      throw error;
    }
  };
}

/** Deletes the account and then its data on the phone. On rejection the phone's data is intact. */
export function deleteAccount(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { network }) => {
    if (!selectIsSignedIn(getState())) {
      throw new ApiError({
        code: 'signed_out',
        status: 401,
        message: 'deleteAccount requires a session',
      });
    }
    if (!(await network.isConnected())) {
      throw new ApiError({ code: NO_RESPONSE, message: 'deleteAccount requires a connection' });
    }
    await dispatch(requestAccountDeletion());
    await dispatch(completeAccountDeletion());
  };
}

/** Erasing discards the outbox and the token, so sharing has to end on the server first. */
function endServerSession(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (selectIsSignedIn(getState()) || selectIsSignOutPending(getState())) {
      await dispatch(requireDeliveredDowngrades());
    }
    if (!selectIsSignedIn(getState())) return;
    try {
      await dispatch(callWithStoredToken({ route: 'DELETE /auth/session' }));
    } catch (error) {
      if (!selectHasSessionExpired(getState())) throw error;
    }
  };
}

/** Signs out and removes the data of every account from the phone. On rejection nothing is removed. */
export function eraseLocalData(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { storage }) => {
    await dispatch(endServerSession());
    await removeRoutesOfAllOwners(storage);
    dispatch(localDataErased());
    dispatch(toastRequested({ message: 'This phone’s data has been erased.', tone: 'success' }));
  };
}
