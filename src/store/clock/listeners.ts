import { appBackgrounded, appForegrounded } from '../events';
import type { AppStartListening } from '../types';
import { TICK_INTERVAL_MS, updateCurrentTime } from './thunks';

export function addClockListeners(startListening: AppStartListening): void {
  startListening({
    actionCreator: appForegrounded,
    effect: async (_action, { cancelActiveListeners, condition, dispatch }) => {
      cancelActiveListeners();
      do {
        dispatch(updateCurrentTime());
      } while (!(await condition(appBackgrounded.match, TICK_INTERVAL_MS)));
    },
  });
}
