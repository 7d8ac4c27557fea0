import { millisecondsInMinute } from 'date-fns/constants';
import { isFixRecent, type LocationFix } from '../../domain/location';
import { recordFixes } from '../../domain/routeRecorder';
import { selectProfile } from '../profile/selectors';
import { selectHasPlus } from '../entitlement/selectors';
import { appendToDraft } from '../routes/draftStorage';
import type { AppThunk, RootState } from '../types';
import { selectIsRecordingRoute, selectOpenRecord, selectStrideRecord } from './selectors';
import { fixesRecorded, stridePaused, strideStepsRead, strideTicked } from './slice';

export const BACKGROUND_STEP_REFRESH_INTERVAL_MS = 15_000;

const MAX_MEASUREMENT_GAP_MS = millisecondsInMinute;
const ACTIVITY_WINDOW_MS = 5 * millisecondsInMinute;
const MIN_STEPS_PER_ACTIVE_WINDOW = 100;

function selectIsDistanceMeasured(state: RootState, time: number): boolean {
  const record = selectStrideRecord(state);
  if (!record) return false;
  // Steps that a source reports late, after a pause or the finish, follow the rest of the stride.
  if (record.timer.resumedAt === null) return record.measuredDistanceM > record.estimatedDistanceM;
  return isFixRecent(state.location.recorder.filter.acceptedFix, time, MAX_MEASUREMENT_GAP_MS);
}

function readIntervalSteps(startTime: number, endTime: number): AppThunk<Promise<number | null>> {
  return async (_dispatch, getState, { stepSources }) => {
    const { stepSource } = selectProfile(getState());
    // A health store rejects reads in the background. A later read covers the same interval.
    const readSteps = (sourceName: 'health' | 'pedometer'): Promise<number | null> =>
      stepSources[sourceName].readSteps(startTime, endTime).catch(() => null);
    // The pedometer is preferred, because a health store lags by minutes.
    return (await readSteps('pedometer')) ?? (stepSource === 'health' ? readSteps('health') : null);
  };
}

function readStrideSteps({
  isDistanceMeasured,
}: {
  isDistanceMeasured: boolean;
}): AppThunk<Promise<void>> {
  return async (dispatch, getState, { clock }) => {
    const record = selectStrideRecord(getState());
    if (!record) return;
    const time = clock.getTime();
    const stepCounts = await Promise.all(
      record.intervals.map(({ startedAt, endedAt }) =>
        dispatch(readIntervalSteps(startedAt, endedAt ?? time)),
      ),
    );
    dispatch(strideStepsRead({ strideId: record.id, stepCounts, isDistanceMeasured, time }));
  };
}

export function refreshStrideSteps(): AppThunk<Promise<void>> {
  return (dispatch, getState, { clock }) => {
    const time = clock.getTime();
    dispatch(strideTicked(time));
    return dispatch(
      readStrideSteps({ isDistanceMeasured: selectIsDistanceMeasured(getState(), time) }),
    );
  };
}

/** Pauses a stride whose process ended at `lastSeenAt`, and keeps the walking that continued. */
export function pauseAtEndOfSteps(lastSeenAt: number): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { clock }) => {
    const time = clock.getTime();
    let pausedAt = lastSeenAt;
    while (pausedAt < time) {
      const windowEndTime = Math.min(pausedAt + ACTIVITY_WINDOW_MS, time);
      const steps = await dispatch(readIntervalSteps(pausedAt, windowEndTime));
      if ((steps ?? 0) < MIN_STEPS_PER_ACTIVE_WINDOW) break;
      pausedAt = windowEndTime;
    }
    dispatch(stridePaused(pausedAt));
    await dispatch(readStrideSteps({ isDistanceMeasured: false }));
  };
}

export function recordStrideFixes(fixes: LocationFix[]): AppThunk<Promise<void>> {
  return async (dispatch, getState, { storage }) => {
    const state = getState();
    const record = selectOpenRecord(state);
    const resumedAt = record?.timer.resumedAt ?? null;
    if (!record || resumedAt === null || !selectIsRecordingRoute(state)) return;

    // The system delivers in batches, so a batch can begin before the start or the resume.
    const step = recordFixes(
      state.location.recorder,
      fixes.filter(({ time }) => time >= resumedAt),
    );
    dispatch(fixesRecorded(step));
    if (step.addedPoints.length === 0 || !selectHasPlus(state)) return;
    // The route is saved from memory at the finish, which reports a storage failure if it persists.
    await appendToDraft(storage, record.id, step.addedPoints).catch(() => null);
  };
}
