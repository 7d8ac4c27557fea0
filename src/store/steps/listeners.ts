import { isAnyOf } from '@reduxjs/toolkit';
import type { CountSource } from '../../domain/days';
import { selectIsForeground } from '../connection/selectors';
import { appForegrounded, clockTicked, signedIn, socketConnected, storeRestored } from '../events';
import { requestDelivered, requestRejected } from '../outbox/slice';
import { selectProfile } from '../profile/selectors';
import type { AppStartListening, AppThunk, RootState } from '../types';
import { switchDaysOwner } from './accountSwitch';
import { mergeAccountHistory } from './history';
import { refreshSteps, refreshToday, updateToday } from './thunks';
import {
  discardStepUpload,
  enqueueStepUpload,
  handleAcceptedUpload,
  handleRejectedUpload,
} from './upload';

/** Between full reads only today is read, because Health Connect limits the rate of reads. */
const FULL_READ_INTERVAL_MS = 5 * 60_000;

function selectObservedSource(state: RootState): CountSource | 'none' {
  return selectIsForeground(state) ? selectProfile(state).stepSource : 'none';
}

function handleSourceChange(): AppThunk<Promise<void>> {
  return (dispatch, getState, { clock }) => {
    const hasDayChanged = dispatch(updateToday());
    const lastReadAgeMs = Math.abs(clock.getTime() - (getState().steps.lastReadAt ?? 0));
    return dispatch(
      hasDayChanged || lastReadAgeMs > FULL_READ_INTERVAL_MS ? refreshSteps() : refreshToday(),
    );
  };
}

export function addStepsListeners(startListening: AppStartListening): void {
  startListening({
    matcher: isAnyOf(storeRestored, signedIn),
    effect: (_action, { dispatch }) => dispatch(switchDaysOwner()),
  });

  // The history merge of each sign-in decides anew which days the server lacks.
  startListening({
    actionCreator: signedIn,
    effect: (_action, { dispatch }) => dispatch(discardStepUpload()),
  });

  startListening({
    actionCreator: appForegrounded,
    effect: async (_action, { dispatch }) => {
      // The days and the outbox are stored separately, so a crash can lose the queued request.
      dispatch(enqueueStepUpload());
      await dispatch(refreshSteps());
    },
  });

  startListening({
    actionCreator: clockTicked,
    effect: async (_action, { dispatch }) => {
      if (dispatch(updateToday())) await dispatch(refreshSteps());
    },
  });

  startListening({
    predicate: (action, state) =>
      socketConnected.match(action) || (clockTicked.match(action) && selectIsForeground(state)),
    effect: (_action, { dispatch }) => dispatch(mergeAccountHistory()),
  });

  startListening({
    predicate: (_action, state, previousState) =>
      selectObservedSource(state) !== selectObservedSource(previousState),
    effect: async (
      _action,
      { condition, dispatch, getState, extra: { stepSources, crashReporter } },
    ) => {
      const source = selectObservedSource(getState());
      if (source === 'none') return;
      const unsubscribe = stepSources[source].onChange(() => {
        dispatch(handleSourceChange()).catch(crashReporter.reportError);
      });
      await condition((_nextAction, state) => selectObservedSource(state) !== source);
      unsubscribe();
    },
  });

  startListening({
    actionCreator: requestDelivered,
    effect: ({ payload: { item, response } }, { dispatch }) => {
      if (item.request.route === 'PUT /steps')
        dispatch(handleAcceptedUpload(item.request, response));
    },
  });

  startListening({
    actionCreator: requestRejected,
    effect: ({ payload: { item } }, { dispatch }) => {
      if (item.request.route === 'PUT /steps') dispatch(handleRejectedUpload(item.request));
    },
  });
}
