import { clockTicked } from '../events';
import type { AppThunk } from '../types';
import { selectCurrentTime } from './slice';

export const TICK_INTERVAL_MS = 10_000;

export function updateCurrentTime(): AppThunk {
  return (dispatch, _getState, { clock }) => {
    dispatch(clockTicked(clock.getTime()));
  };
}

/** For frequent callers, such as the location task: every tick runs listeners and renders screens. */
export function updateCurrentTimeIfDue(): AppThunk {
  return (dispatch, getState, { clock }) => {
    const differenceMs = Math.abs(clock.getTime() - selectCurrentTime(getState()));
    if (differenceMs >= TICK_INTERVAL_MS) dispatch(updateCurrentTime());
  };
}
