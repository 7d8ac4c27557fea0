import { selectCurrentTime } from '../clock/slice';
import { updateCurrentTime } from '../clock/thunks';
import type { AppThunk } from '../types';
import { previewStarted } from './slice';

/** Starts the preview on the first call of an installation. Later calls change nothing. */
export function startPreview(): AppThunk {
  return (dispatch, getState) => {
    dispatch(updateCurrentTime());
    dispatch(previewStarted(selectCurrentTime(getState())));
  };
}
