import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { millisecondsInMinute } from 'date-fns/constants';
import { shallowEqual } from 'react-redux';
import { isLocationGranted } from '../../domain/location';
import type { RoutePoint } from '../../domain/route';
import type { FinishedStride, Stride, StrideTimer, StrideTotals } from '../../domain/stride';
import type { RootState } from '../types';
import type { StridePrompt, StrideRecord } from './slice';

export const INACTIVITY_TIMEOUT_MS = 45 * millisecondsInMinute;

function calculateTotals(record: StrideRecord): StrideTotals {
  const { id, startedAt, intervals, measuredDistanceM, estimatedDistanceM } = record;
  return {
    id,
    startedAt,
    steps: intervals.reduce((total, { steps }) => total + steps, 0),
    distanceM: measuredDistanceM + estimatedDistanceM,
    isDistanceEstimated: estimatedDistanceM > measuredDistanceM,
  };
}

export function selectStrideRecord(state: RootState): StrideRecord | null {
  return state.stride.record;
}

export function selectOpenRecord({ stride: { record } }: RootState): StrideRecord | null {
  return record?.result ? null : record;
}

export function selectActiveStrideId(state: RootState): string | null {
  return selectOpenRecord(state)?.id ?? null;
}

export function selectStrideTimer(state: RootState): StrideTimer | null {
  return selectOpenRecord(state)?.timer ?? null;
}

export function selectIsStridePaused(state: RootState): boolean {
  return selectStrideTimer(state)?.resumedAt === null;
}

/** The result keeps its identity while only the record's bookkeeping fields change. */
export const selectActiveStride = createSelector(
  [selectOpenRecord, selectIsStridePaused],
  (record, isPaused): Stride | null =>
    record && {
      ...calculateTotals(record),
      timer: record.timer,
      state: isPaused ? 'paused' : 'active',
    },
  { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

export const selectFinishedStride = createSelector(
  [selectStrideRecord],
  (record): FinishedStride | null =>
    record?.result
      ? { ...calculateTotals(record), ...record.result, durationMs: record.timer.accumulatedMs }
      : null,
);

/** Returns the simplified route of the stride in progress, or of the one that just finished. */
export function selectStridePoints(state: RootState): RoutePoint[] {
  return state.location.mapPoints;
}

export function selectStridePrompt(state: RootState): StridePrompt | null {
  const record = selectOpenRecord(state);
  if (!record) return null;
  const isInactive = record.lastSeenAt - record.lastMovedAt >= INACTIVITY_TIMEOUT_MS;
  const { restorePrompt } = state.stride;
  return isInactive && restorePrompt !== 'restoredPaused' ? 'inactive' : restorePrompt;
}

export function selectIsMapEnabled(state: RootState): boolean {
  return state.stride.isMapEnabled;
}

/** Returns whether the stride in progress uses location, for the walker's map or for sharing. */
export function selectIsRecordingRoute(state: RootState): boolean {
  const usesLocation = selectIsMapEnabled(state) || state.consent.current.strideLevel !== 'off';
  return (
    selectOpenRecord(state) !== null && usesLocation && isLocationGranted(state.location.permission)
  );
}

export function selectIsBatteryTipDismissed(state: RootState): boolean {
  return state.stride.isBatteryTipDismissed;
}
