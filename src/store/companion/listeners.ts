import { createSelector } from '@reduxjs/toolkit';
import { storeRestored } from '../events';
import type { AppStartListening } from '../types';
import { selectCompanionSnapshot } from './selectors';
import { handleWatchMessage, publishCompanionSnapshot } from './thunks';

/** Compares by value, so that clock ticks and GPS fixes spend none of WidgetKit's reload budget. */
const selectSnapshotJson = createSelector([selectCompanionSnapshot], (snapshot) =>
  JSON.stringify(snapshot),
);

export function addCompanionListeners(startListening: AppStartListening): void {
  // Nothing is published before the restore, when the snapshot would be locked and empty.
  startListening({
    actionCreator: storeRestored,
    effect: (_action, { dispatch, extra: { watch } }) => {
      watch.onMessage((message) => dispatch(handleWatchMessage(message)));
      startListening({
        predicate: (_nextAction, state, previousState) =>
          selectSnapshotJson(state) !== selectSnapshotJson(previousState),
        effect: () => dispatch(publishCompanionSnapshot()),
      });
      return dispatch(publishCompanionSnapshot());
    },
  });
}
