import { clockTicked } from '../events';
import type { AppThunk } from '../types';

export function updateCurrentTime(): AppThunk {
  return (dispatch, _getState, { clock }) => {
    dispatch(clockTicked(clock.getTime()));
  };
}
