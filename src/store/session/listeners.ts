import { localDataErased, storeRestored } from '../events';
import type { AppStartListening } from '../types';
import { selectIsSignOutPending } from './selectors';
import { enqueueSignOut } from './thunks';
import { deleteToken } from './token';

export function addSessionListeners(startListening: AppStartListening): void {
  // The session and the outbox are stored separately, so a crash can lose the queued request.
  startListening({
    predicate: (action, state) => storeRestored.match(action) && selectIsSignOutPending(state),
    effect: (_action, { dispatch }) => dispatch(enqueueSignOut()),
  });

  startListening({
    actionCreator: localDataErased,
    effect: (_action, { dispatch }) => dispatch(deleteToken()),
  });
}
