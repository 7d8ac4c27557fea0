import { randomUUID } from 'expo-crypto';
import { ignoreApiError } from '../../api/ApiError';
import { parseDay } from '../../api/days';
import type { IsoDate } from '../../domain/dates';
import type { DayRecord } from '../../domain/days';
import { mergeDays } from '../../domain/mergeDays';
import { deviceTimeZone } from '../../domain/timeZone';
import { callApi } from '../connection/callApi';
import { createSerialThunk } from '../createSerialThunk';
import { flushOutbox } from '../outbox/thunks';
import { selectProfile } from '../profile/selectors';
import { selectIsSignedIn } from '../session/selectors';
import type { AppThunk, RootState } from '../types';
import { recordEarlierSteps } from './accountSwitch';
import { selectDays } from './selectors';
import { findMaxRevision, historyMerged } from './slice';
import { refreshSteps, saveAllDays, updateToday } from './thunks';
import { enqueueStepUpload } from './upload';

const PAGE_SIZE = 500;

function selectNeedsHistoryMerge(state: RootState): boolean {
  const { uploadedRevision, mergeId } = state.steps;
  const isMerged = uploadedRevision !== null && mergeId === state.stepHistory.mergeId;
  return selectIsSignedIn(state) && !isMerged;
}

function downloadDays(from?: IsoDate): AppThunk<Promise<DayRecord[]>> {
  return async (dispatch) => {
    const page = await dispatch(
      callApi({ route: 'GET /steps', query: { from, limit: PAGE_SIZE } }),
    );
    const laterDays = page.nextFrom ? await dispatch(downloadDays(page.nextFrom)) : [];
    return [...page.days.map(parseDay), ...laterDays];
  };
}

/** Merges the account's history into the phone's once per sign-in. Uploads wait for it. */
export const mergeAccountHistory = createSerialThunk(async (dispatch, getState) => {
  if (!selectNeedsHistoryMerge(getState())) return;
  const accountDays = await dispatch(downloadDays()).catch(ignoreApiError);
  if (!accountDays) return;

  const state = getState();
  const { installationId, lastRevision, mergeId: previousMergeId } = state.steps;
  const days = mergeDays(selectDays(state), accountDays, {
    goal: selectProfile(state).dailyGoal,
    installationId,
    timeZone: deviceTimeZone,
  });
  const uploadedRevision = findMaxRevision(accountDays, lastRevision);
  dispatch(saveAllDays(days, uploadedRevision));
  dispatch(historyMerged({ mergeId: randomUUID(), uploadedRevision }));
  // In a later merge, the account's count can include steps from after the switch.
  if (previousMergeId === null) dispatch(recordEarlierSteps(accountDays));
  dispatch(updateToday());
  dispatch(enqueueStepUpload());
  await dispatch(refreshSteps());
});

/** Reads and uploads the steps. A background task awaits it, so that it is not suspended early. */
export function syncSteps(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(refreshSteps());
    await dispatch(mergeAccountHistory());
    await dispatch(flushOutbox());
  };
}
