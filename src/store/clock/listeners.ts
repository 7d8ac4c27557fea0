import { appBackgrounded, appForegrounded } from '../events';
import type { AppStartListening } from '../types';
import { updateCurrentTime } from './thunks';

const TICK_INTERVAL_MS = 10_000;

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
