import { randomUUID } from 'expo-crypto';
import {
  canReplaceCount,
  listDaysToRead,
  MAX_DAILY_STEPS,
  rollOverDays,
  type DayRecord,
} from '../../domain/days';
import { deviceTimeZone } from '../../domain/timeZone';
import type { StepSource } from '../../services/steps/StepSource';
import { createSerialThunk } from '../createSerialThunk';
import { selectIsOnboarded, selectProfile } from '../profile/selectors';
import type { AppThunk } from '../types';
import { selectDays, selectOwnerKey, selectRecentDays } from './selectors';
import {
  allDaysChanged,
  installationCreated,
  permissionChecked,
  readCompleted,
  recentDaysChanged,
  type AccountSwitch,
} from './slice';
import { assignRevisions, enqueueStepUpload } from './upload';

/** Replaces the whole history, and numbers its changes from above `lastRevision`. */
export function saveAllDays(days: DayRecord[], lastRevision: number): AppThunk {
  return (dispatch, getState) => {
    const ownerKey = selectOwnerKey(getState());
    dispatch(allDaysChanged({ ownerKey, days: assignRevisions(days, lastRevision) }));
  };
}

/** Makes the last day the current one, with the current goal. Returns whether any day changed. */
export function updateToday(): AppThunk<boolean> {
  return (dispatch, getState, { clock }) => {
    const state = getState();
    const now = clock.getTime();
    const { dailyGoal } = selectProfile(state);
    const lastDay = selectRecentDays(state).at(-1);
    const isCurrent = lastDay && lastDay.startsAt <= now && now < lastDay.endsAt;
    if (!selectIsOnboarded(state) || (isCurrent && lastDay.goal === dailyGoal)) return false;

    const days = rollOverDays(selectDays(state), now, dailyGoal, deviceTimeZone);
    if (days.at(-1) === lastDay) return false;
    dispatch(saveAllDays(days, state.steps.lastRevision));
    dispatch(enqueueStepUpload());
    return true;
  };
}

async function readDay(
  source: StepSource,
  day: DayRecord,
  accountSwitch: AccountSwitch | null,
): Promise<number | null> {
  // Steps from before an account switch belong to the previous account.
  const isCutBySwitch = accountSwitch !== null && day.startsAt < accountSwitch.time;
  const startTime = isCutBySwitch ? accountSwitch.time : day.startsAt;
  const steps = startTime < day.endsAt ? await source.readSteps(startTime, day.endsAt) : null;
  if (steps === null) return null;
  const earlierSteps = isCutBySwitch ? accountSwitch.earlierSteps : 0;
  return Math.min(earlierSteps + Math.round(steps), MAX_DAILY_STEPS);
}

/** Stores the counts of `days`. Resolves to whether some count was found and no read failed. */
function readDays(days: DayRecord[]): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { stepSources }) => {
    const { stepSource: source } = selectProfile(getState());
    if (source === 'none' || days.length === 0) return false;
    const installationId =
      getState().steps.installationId ?? dispatch(installationCreated(randomUUID())).payload;

    const results = await Promise.allSettled(
      days.map((day) => readDay(stepSources[source], day, getState().steps.accountSwitch)),
    );
    const { recentDays, lastRevision } = getState().steps;
    // An account switch or an erasure during the reads resets the installation.
    if (getState().steps.installationId !== installationId) return false;

    const counts = results.map((result) => (result.status === 'fulfilled' ? result.value : null));
    const updatedDays = recentDays.map((day) => {
      const index = days.findIndex(
        ({ startsAt, endsAt }) => startsAt === day.startsAt && endsAt === day.endsAt,
      );
      const reading = { steps: counts[index] ?? null, installationId, source };
      return canReplaceCount(day, reading) ? { ...day, ...reading, revision: 0 } : day;
    });
    if (updatedDays.some((day, index) => day !== recentDays[index])) {
      dispatch(recentDaysChanged(assignRevisions(updatedDays, lastRevision)));
      dispatch(enqueueStepUpload());
    }
    return (
      results.every(({ status }) => status === 'fulfilled') &&
      counts.some((count) => count !== null)
    );
  };
}

export const refreshToday = createSerialThunk(async (dispatch, getState) => {
  await dispatch(readDays(selectRecentDays(getState()).slice(-1)));
});

/** Re-reads the last 7 days and any gap since the last read, and queues the changes for upload. */
export const refreshSteps = createSerialThunk(
  async (dispatch, getState, { clock, stepSources }) => {
    dispatch(updateToday());
    const { stepSource } = selectProfile(getState());
    if (stepSource === 'none' || !selectIsOnboarded(getState())) return;

    const startedAt = clock.getTime();
    const { recentDays, lastReadAt, mergeId } = getState().steps;
    const isComplete = await dispatch(readDays(listDaysToRead(recentDays, lastReadAt)));
    // A merge or a new source during the reads makes every day due again, and starts another run.
    const state = getState();
    if (state.steps.mergeId !== mergeId || selectProfile(state).stepSource !== stepSource) return;
    if (isComplete) dispatch(readCompleted(startedAt));
    const permission = await stepSources[stepSource]
      .getPermission()
      .catch(() => 'unavailable' as const);
    dispatch(permissionChecked(permission));
  },
);
