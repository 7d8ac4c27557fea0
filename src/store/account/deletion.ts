import { ApiError, ignoreApiError, NO_RESPONSE } from '../../api/ApiError';
import { callPublicApi, callWithStoredToken } from '../connection/callApi';
import { localDataErased, toastRequested } from '../events';
import { requireDeliveredDowngrades } from '../outbox/thunks';
import { removeRoutesOfAllOwners } from '../routes/routeStorage';
import { deleteAllRoutes } from '../routes/thunks';
import {
  selectAccountId,
  selectHasSessionExpired,
  selectIsSignedIn,
  selectIsSignOutPending,
} from '../session/selectors';
import type { AppThunk } from '../types';
import { deletionRequested } from './slice';

function completeAccountDeletion(accountId: string | null): AppThunk<Promise<void>> {
  return async (dispatch, getState, { crashReporter }) => {
    if (selectAccountId(getState()) !== accountId) return;
    // The routes are removed first, because the erasure discards the id of their owner.
    await dispatch(deleteAllRoutes()).catch(crashReporter.reportError);
    dispatch(localDataErased());
    dispatch(toastRequested({ message: 'Your account has been deleted.', tone: 'success' }));
  };
}

/** Erases the phone if the server no longer has its account. Resolves to whether it did. */
export function confirmAccountDeletion(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const accountId = selectAccountId(getState());
    // A concurrent confirmation has erased the phone already.
    if (accountId === null) return true;
    const status = await dispatch(
      callPublicApi({ route: 'GET /accounts/{accountId}/status', params: { accountId } }),
    ).catch(ignoreApiError);
    if (!status?.isDeleted) return false;
    await dispatch(completeAccountDeletion(accountId));
    return true;
  };
}

/** Deletes the account and then its data on the phone. On rejection the phone's data is intact. */
export function deleteAccount(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { network }) => {
    if (!(await network.isConnected())) {
      throw new ApiError({ code: NO_RESPONSE, message: 'deleteAccount requires a connection' });
    }
    const accountId = selectAccountId(getState());
    dispatch(deletionRequested());
    try {
      // The socket can report the end of the session before this response arrives.
      await dispatch(callWithStoredToken({ route: 'DELETE /account' }));
    } catch (error) {
      if (await dispatch(confirmAccountDeletion())) return;
      throw error;
    }
    await dispatch(completeAccountDeletion(accountId));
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
