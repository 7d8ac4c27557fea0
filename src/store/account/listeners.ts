import { isAnyOf } from '@reduxjs/toolkit';
import { localDataErased, sessionEnded, storeRestored } from '../events';
import { allRoutesDeleted, routeDeleted } from '../routes/slice';
import { selectHasSessionExpired } from '../session/selectors';
import type { AppStartListening } from '../types';
import { completeAccountDeletion } from './deletion';

export function addAccountListeners(startListening: AppStartListening): void {
  startListening({
    matcher: isAnyOf(sessionEnded, storeRestored),
    effect: async (_action, { dispatch, getState }) => {
      const { isDeletionUnconfirmed, isDeletionInFlight } = getState().account;
      if (selectHasSessionExpired(getState()) && isDeletionUnconfirmed && !isDeletionInFlight) {
        await dispatch(completeAccountDeletion());
      }
    },
  });

  // The last export remains in the cache, and may hold the deleted routes.
  startListening({
    matcher: isAnyOf(localDataErased, allRoutesDeleted, routeDeleted),
    effect: (_action, { extra: { fileSharing } }) => fileSharing.deleteFiles(),
  });
}
