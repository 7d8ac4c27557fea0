import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RecordingStep } from '../../domain/routeRecorder';
import type { SharingLevel } from '../../domain/sharing';
import {
  estimateDistanceM,
  pauseTimer,
  type FinishedStride,
  type Stride,
  type StrideOutcome,
  type StrideTimer,
} from '../../domain/stride';
import { localDataErased } from '../events';
import type { SlicePersistence } from '../persistence';

/** A period between a start or resume and the next pause or finish. */
export interface ActiveInterval {
  startedAt: number;
  endedAt: number | null;
  steps: number;
}

export interface StrideRecord {
  id: string;
  startedAt: number;
  timer: StrideTimer;
  intervals: ActiveInterval[];
  measuredDistanceM: number;
  /** Distance of the steps that were taken while no route was being measured. */
  estimatedDistanceM: number;
  /** The last time at which the process is known to have been running. */
  lastSeenAt: number;
  lastMovedAt: number;
  result: Pick<FinishedStride, 'state' | 'endedAt' | 'sharingLevel' | 'routeStatus'> | null;
}

export type StridePrompt = 'restored' | 'restoredPaused' | 'inactive';

export interface StrideState {
  /** The stride in progress or, once it has a `result`, the last finished one. */
  record: StrideRecord | null;
  restorePrompt: Exclude<StridePrompt, 'inactive'> | null;
  isMapEnabled: boolean;
  isBatteryTipDismissed: boolean;
}

interface StepReading {
  strideId: string;
  /** The count of each interval, or null where it is unknown. */
  stepCounts: (number | null)[];
  isDistanceMeasured: boolean;
  time: number;
}

const initialState: StrideState = {
  record: null,
  restorePrompt: null,
  isMapEnabled: false,
  isBatteryTipDismissed: false,
};

function openInterval(record: StrideRecord, time: number): void {
  record.timer.resumedAt = time;
  record.intervals.push({ startedAt: time, endedAt: null, steps: 0 });
  record.lastSeenAt = time;
  record.lastMovedAt = time;
}

function closeInterval(record: StrideRecord, time: number): void {
  const interval = record.intervals.at(-1);
  // `time` precedes `lastSeenAt` if the device clock was set back.
  const endedAt = Math.max(time, record.lastSeenAt);
  if (interval) interval.endedAt ??= endedAt;
  record.timer = pauseTimer(record.timer, endedAt);
}

const slice = createSlice({
  name: 'stride',
  initialState,
  reducers: {
    strideStarted(state, { payload }: PayloadAction<Pick<Stride, 'id' | 'startedAt'>>) {
      state.restorePrompt = null;
      state.record = {
        ...payload,
        timer: { accumulatedMs: 0, resumedAt: null },
        intervals: [],
        measuredDistanceM: 0,
        estimatedDistanceM: 0,
        lastSeenAt: payload.startedAt,
        lastMovedAt: payload.startedAt,
        result: null,
      };
      openInterval(state.record, payload.startedAt);
    },
    stridePaused({ record }, { payload: time }: PayloadAction<number>) {
      if (record) closeInterval(record, time);
    },
    strideResumed(state, { payload: time }: PayloadAction<number>) {
      state.restorePrompt = null;
      if (state.record) openInterval(state.record, time);
    },
    strideFinished(
      state,
      {
        payload,
      }: PayloadAction<{ outcome: StrideOutcome; sharingLevel: SharingLevel; time: number }>,
    ) {
      if (!state.record) return;
      const { outcome, sharingLevel, time } = payload;
      closeInterval(state.record, time);
      const endedAt = state.record.intervals.at(-1)?.endedAt ?? time;
      state.record.result = { state: outcome, endedAt, sharingLevel, routeStatus: 'saving' };
      state.restorePrompt = null;
    },
    strideTicked({ record }, { payload: time }: PayloadAction<number>) {
      if (!record) return;
      const wasClockSetBack = time < record.lastSeenAt;
      if (wasClockSetBack && record.timer.resumedAt !== null) {
        closeInterval(record, time);
        openInterval(record, time);
      }
      record.lastSeenAt = time;
    },
    strideStepsRead({ record }, { payload }: PayloadAction<StepReading>) {
      if (record?.id !== payload.strideId) return;
      for (const [index, interval] of record.intervals.entries()) {
        const addedSteps = (payload.stepCounts[index] ?? 0) - interval.steps;
        if (addedSteps <= 0) continue;
        interval.steps += addedSteps;
        record.lastMovedAt = payload.time;
        if (!payload.isDistanceMeasured) record.estimatedDistanceM += estimateDistanceM(addedSteps);
      }
    },
    fixesRecorded({ record }, { payload }: PayloadAction<RecordingStep>) {
      const lastPoint = payload.addedPoints.at(-1);
      if (!record || !lastPoint) return;
      record.measuredDistanceM += payload.addedDistanceM;
      record.lastMovedAt = lastPoint.time;
    },
    routeSaveSettled(
      { record },
      { payload }: PayloadAction<Pick<FinishedStride, 'id' | 'routeStatus'>>,
    ) {
      if (record?.id === payload.id && record.result)
        record.result.routeStatus = payload.routeStatus;
    },
    strideRestored(state, { payload }: PayloadAction<StrideState['restorePrompt']>) {
      // A launch in the background may have paused the stride without the walker seeing it.
      if (state.restorePrompt !== 'restoredPaused') state.restorePrompt = payload;
    },
    stridePromptDismissed(state, { payload: time }: PayloadAction<number>) {
      state.restorePrompt = null;
      if (state.record) state.record.lastMovedAt = time;
    },
    strideCleared(state) {
      state.record = null;
    },
    mapToggled(state, { payload }: PayloadAction<boolean>) {
      state.isMapEnabled = payload;
    },
    batteryTipDismissed(state) {
      state.isBatteryTipDismissed = true;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(localDataErased, () => initialState);
  },
});

export const {
  strideStarted,
  stridePaused,
  strideResumed,
  strideFinished,
  strideTicked,
  strideStepsRead,
  fixesRecorded,
  routeSaveSettled,
  strideRestored,
  stridePromptDismissed,
  strideCleared,
  mapToggled,
  batteryTipDismissed,
} = slice.actions;
export const strideReducer = slice.reducer;
export const stridePersistence: SlicePersistence<StrideState> = { version: 1, migrations: {} };
