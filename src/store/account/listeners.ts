import { isAnyOf } from '@reduxjs/toolkit';
import { appForegrounded, localDataErased, sessionEnded } from '../events';
import { allRoutesDeleted, routeDeleted } from '../routes/slice';
import { selectIsSignedIn } from '../session/selectors';
import type { AppStartListening } from '../types';
import { confirmAccountDeletion } from './deletion';
import { selectIsDeletionUnconfirmed } from './selectors';

export function addAccountListeners(startListening: AppStartListening): void {
  // A 401 does not prove a deletion, because a sign-in on another phone also ends the session.
  startListening({
    matcher: isAnyOf(sessionEnded, appForegrounded),
    effect: async (_action, { dispatch, getState }) => {
      if (selectIsDeletionUnconfirmed(getState()) && !selectIsSignedIn(getState())) {
        await dispatch(confirmAccountDeletion());
      }
    },
  });

  // The last export remains in the cache, and may hold the deleted routes.
  startListening({
    matcher: isAnyOf(localDataErased, allRoutesDeleted, routeDeleted),
    effect: (_action, { extra: { fileSharing } }) => fileSharing.deleteFiles(),
  });
}
