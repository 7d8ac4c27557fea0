import { localDataErased, sessionEnded } from '../events';
import type { AppStartListening } from '../types';
import { completeAccountDeletion } from './deletion';

export function addAccountListeners(startListening: AppStartListening): void {
  startListening({
    actionCreator: sessionEnded,
    effect: async ({ payload }, { dispatch, getState }) => {
      const { isDeletionUnconfirmed, isDeletionInFlight } = getState().account;
      if (payload.reason === 'unauthorized' && isDeletionUnconfirmed && !isDeletionInFlight) {
        await dispatch(completeAccountDeletion());
      }
    },
  });

  startListening({
    actionCreator: localDataErased,
    effect: (_action, { extra: { fileSharing } }) => fileSharing.deleteFiles(),
  });
}
