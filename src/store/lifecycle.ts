import { updateCurrentTime } from './clock/thunks';
import { storeRestored } from './events';
import type { AppThunk } from './types';

/** Completes a rehydrated store. Makes no request, because the first screen waits for it. */
export function restoreStore(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    dispatch(updateCurrentTime());
    dispatch(storeRestored());
  };
}
