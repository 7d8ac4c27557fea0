import type { SharingLevel } from './sharing';

export type StrideOutcome = 'arrived' | 'ended' | 'stopped';

/** A stopwatch that holds instants, so it keeps running while the process does not. */
export interface StrideTimer {
  /** Active time before `resumedAt`. */
  accumulatedMs: number;
  /** Start of the current active interval, or null while paused. */
  resumedAt: number | null;
}

export interface StrideTotals {
  id: string;
  startedAt: number;
  steps: number;
  distanceM: number;
  /** True when most of `distanceM` comes from the step count and not from a route. */
  isDistanceEstimated: boolean;
}

/** The stride in progress. */
export interface Stride extends StrideTotals {
  state: 'active' | 'paused';
  timer: StrideTimer;
}

export interface FinishedStride extends StrideTotals {
  state: StrideOutcome;
  endedAt: number;
  /** Active time, without pauses. */
  durationMs: number;
  /** The stride level at the moment the stride finished. */
  sharingLevel: SharingLevel;
  routeStatus: 'saving' | 'saved' | 'empty' | 'plusRequired' | 'failed';
}

const AVERAGE_STEP_LENGTH_M = 0.72;

export function calculateElapsedMs(
  { accumulatedMs, resumedAt }: StrideTimer,
  time: number,
): number {
  // The lower bound applies when the device clock is set back during a stride.
  return accumulatedMs + (resumedAt === null ? 0 : Math.max(0, time - resumedAt));
}

export function pauseTimer(timer: StrideTimer, time: number): StrideTimer {
  return { accumulatedMs: calculateElapsedMs(timer, time), resumedAt: null };
}

export function estimateDistanceM(steps: number): number {
  return steps * AVERAGE_STEP_LENGTH_M;
}
