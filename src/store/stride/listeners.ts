import { isAnyOf } from '@reduxjs/toolkit';
import { millisecondsInMinute } from 'date-fns/constants';
import { selectIsForeground } from '../connection/selectors';
import { appForegrounded, signedIn, storeRestored } from '../events';
import { deleteDraft } from '../routes/draftStorage';
import { allRoutesDeleted } from '../routes/slice';
import type { AppStartListening, RootState } from '../types';
import { BACKGROUND_STEP_REFRESH_INTERVAL_MS, refreshStrideSteps } from './progress';
import { INACTIVITY_TIMEOUT_MS, selectFinishedStride, selectOpenRecord } from './selectors';
import { strideCleared, strideStarted } from './slice';
import { finishStride } from './thunks';

const FOREGROUND_STEP_REFRESH_INTERVAL_MS = 3_000;

function selectLastMovedMinute(state: RootState): number | null {
  const record = selectOpenRecord(state);
  return record && Math.floor(record.lastMovedAt / millisecondsInMinute);
}

export function addStrideListeners(startListening: AppStartListening): void {
  startListening({
    matcher: isAnyOf(strideStarted, storeRestored, appForegrounded),
    effect: async (_action, { cancelActiveListeners, delay, dispatch, getState }) => {
      cancelActiveListeners();
      while (selectOpenRecord(getState())) {
        await dispatch(refreshStrideSteps());
        await delay(
          selectIsForeground(getState())
            ? FOREGROUND_STEP_REFRESH_INTERVAL_MS
            : BACKGROUND_STEP_REFRESH_INTERVAL_MS,
        );
      }
    },
  });

  // The system holds the timer, because a stride without location does not keep the process running.
  startListening({
    predicate: (_action, state, previousState) =>
      selectLastMovedMinute(state) !== selectLastMovedMinute(previousState),
    effect: async (_action, { getState, extra: { clock, notifications } }) => {
      const record = selectOpenRecord(getState());
      if (!record) return notifications.cancelNotification('strideIdle');
      // Rehydration also runs this effect, and must not restart the timeout at every launch.
      const delayMs = record.lastMovedAt + INACTIVITY_TIMEOUT_MS - clock.getTime();
      if (delayMs <= 0) return;
      await notifications.scheduleNotification({
        kind: 'strideIdle',
        title: 'Still walking?',
        body: 'Your walk is still open. Tap to carry on or end it.',
        trigger: { delayMs, repeats: false },
      });
    },
  });

  // The draft of a route that storage refused is kept for a retry at launch, until the next stride.
  startListening({
    matcher: isAnyOf(strideStarted, strideCleared, allRoutesDeleted),
    effect: async (_action, { getOriginalState, extra: { storage } }) => {
      const previousStride = selectFinishedStride(getOriginalState());
      if (previousStride?.routeStatus === 'failed') await deleteDraft(storage, previousStride.id);
    },
  });

  startListening({
    actionCreator: signedIn,
    effect: async (
      { payload: { accountId, previousAccountId } },
      { dispatch, getOriginalState },
    ) => {
      if (previousAccountId === null || previousAccountId === accountId) return;
      const routeSave = dispatch(finishStride('stopped', getOriginalState()));
      dispatch(strideCleared());
      await routeSave;
    },
  });
}
