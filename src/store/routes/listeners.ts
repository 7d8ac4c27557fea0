import { localDataErased, signedIn } from '../events';
import { selectAccountId } from '../session/selectors';
import type { AppStartListening } from '../types';
import { deleteAllDrafts } from './draftStorage';
import { removeAllRoutes } from './routeStorage';
import { routeDeleted, routeStored, undoExpired } from './slice';
import { loadRoutes } from './thunks';

export const UNDO_TIMEOUT_MS = 60_000;

export function addRoutesListeners(startListening: AppStartListening): void {
  // Loading also assigns the routes recorded before the first sign-in to the account.
  startListening({
    actionCreator: signedIn,
    effect: (_action, { dispatch }) => dispatch(loadRoutes()),
  });

  startListening({
    actionCreator: routeDeleted,
    effect: async ({ payload: { summary } }, { condition, dispatch }) => {
      const isUndone = await condition(
        (action) => routeStored.match(action) && action.payload.id === summary.id,
        UNDO_TIMEOUT_MS,
      );
      if (!isUndone) dispatch(undoExpired(summary.id));
    },
  });

  startListening({
    actionCreator: localDataErased,
    effect: async (_action, { getOriginalState, extra: { storage } }) => {
      await removeAllRoutes(storage, selectAccountId(getOriginalState()));
      await deleteAllDrafts(storage);
    },
  });
}
