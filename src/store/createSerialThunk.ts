import type { Services } from '../services/Services';
import type { AppThunk } from './types';

interface Runs {
  activeRun?: Promise<void>;
  queuedRun?: Promise<void>;
}

/**
 * Returns a thunk creator whose runs never overlap within one store. Calls made during a run share
 * one further run, so every caller awaits a run that started after its call.
 */
export function createSerialThunk(thunk: AppThunk<Promise<void>>): () => AppThunk<Promise<void>> {
  const runsByStore = new WeakMap<Services, Runs>();

  return () => (dispatch, _getState, services) => {
    const runs = runsByStore.get(services) ?? {};
    runsByStore.set(services, runs);

    function startRun(): Promise<void> {
      runs.activeRun = runs.queuedRun;
      runs.queuedRun = undefined;
      return dispatch(thunk);
    }

    runs.queuedRun ??= Promise.resolve(runs.activeRun).then(startRun, startRun);
    return runs.queuedRun;
  };
}
