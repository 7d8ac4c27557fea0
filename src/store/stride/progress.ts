import { millisecondsInMinute } from 'date-fns/constants';
import { isFixRecent, type LocationFix } from '../../domain/location';
import { recordFixes } from '../../domain/routeRecorder';
import { selectProfile } from '../profile/selectors';
import { selectHasPlus } from '../entitlement/selectors';
import { appendToDraft } from '../routes/draftStorage';
import type { AppThunk, RootState } from '../types';
import { selectIsRecordingRoute, selectOpenRecord, selectStrideRecord } from './selectors';
import {
  fixesRecorded,
  strideStepsRead,
  strideTicked,
  type ActiveInterval,
  type StrideRecord,
} from './slice';

const MAX_MEASUREMENT_GAP_MS = millisecondsInMinute;

function isDistanceMeasured(state: RootState, record: StrideRecord, time: number): boolean {
  // Steps that a source reports late, after a pause or the finish, follow the rest of the stride.
  if (record.timer.resumedAt === null) return record.measuredDistanceM > record.estimatedDistanceM;
  return isFixRecent(state.location.recorder.filter.acceptedFix, time, MAX_MEASUREMENT_GAP_MS);
}

function readIntervalSteps({
  startedAt,
  endedAt,
}: ActiveInterval): AppThunk<Promise<number | null>> {
  return async (_dispatch, getState, { clock, stepSources }) => {
    const { stepSource } = selectProfile(getState());
    // A health store rejects reads in the background. A later read covers the same interval.
    const readSteps = (sourceName: 'health' | 'pedometer'): Promise<number | null> =>
      stepSources[sourceName].readSteps(startedAt, endedAt ?? clock.getTime()).catch(() => null);
    // The pedometer is preferred, because a health store lags by minutes.
    return (await readSteps('pedometer')) ?? (stepSource === 'health' ? readSteps('health') : null);
  };
}

export function refreshStrideSteps(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { clock }) => {
    dispatch(strideTicked(clock.getTime()));
    const record = selectStrideRecord(getState());
    if (!record) return;
    const stepCounts = await Promise.all(
      record.intervals.map((interval) => dispatch(readIntervalSteps(interval))),
    );
    const time = clock.getTime();
    dispatch(
      strideStepsRead({
        strideId: record.id,
        stepCounts,
        isDistanceMeasured: isDistanceMeasured(getState(), record, time),
        time,
      }),
    );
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
