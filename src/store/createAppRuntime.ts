import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import type { Persistor } from 'redux-persist';
import type { Services } from '../services/Services';
import { addListeners } from './addListeners';
import { updateCurrentTimeIfDue } from './clock/thunks';
import { appBackgrounded, toastRequested } from './events';
import { restoreStore } from './lifecycle';
import { handleLocationFixes } from './location/tasks';
import { createPersistence } from './persistence';
import { createRootReducer } from './rootReducer';
import type { AppDispatch, AppStartListening, AppStore, AppThunk, RootState } from './types';

/** The store and its life cycle. It exists outside React, because background tasks have no tree. */
export interface AppRuntime {
  store: AppStore;
  startListening: AppStartListening;
  /**
   * Rejects while storage is unreadable, as it is before an iPhone's first unlock. The next call,
   * or the next task, tries again.
   */
  waitUntilRestored(): Promise<unknown>;
  /** Stores pending changes at once. Otherwise a timer does, and Android pauses timers in the background. */
  flushState(): Promise<void>;
  /** Runs `thunk` on the restored store and resolves once the resulting state is stored. */
  runTask(thunk: AppThunk<unknown>): Promise<void>;
}

const WRITE_ERROR_REPORT_INTERVAL_MS = 5 * 60_000;
const STORAGE_ERROR_MESSAGE =
  'Alongside couldn’t save to this phone. Free up some space so that nothing is lost.';

export function createAppRuntime(services: Services): AppRuntime {
  const listeners = createListenerMiddleware<RootState, AppDispatch, Services>({
    extra: services,
    onError: (error) => services.crashReporter.reportError(error),
  });
  addListeners(listeners.startListening);

  let nextWriteErrorReportTime = 0;
  function handleWriteError(error: Error): void {
    const currentTime = services.clock.getTime();
    if (currentTime < nextWriteErrorReportTime) return;
    nextWriteErrorReportTime = currentTime + WRITE_ERROR_REPORT_INTERVAL_MS;
    services.crashReporter.reportError(error);
    store.dispatch(toastRequested({ message: STORAGE_ERROR_MESSAGE, tone: 'error' }));
  }

  const { persistSlice, rehydrateStore } = createPersistence(services.storage, handleWriteError);
  const store: AppStore = configureStore({
    reducer: createRootReducer(persistSlice),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both checks traverse years of day records on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(listeners.middleware),
  });

  async function restoreState(): Promise<Persistor> {
    const persistor = await rehydrateStore(store);
    await store.dispatch(restoreStore());
    return persistor;
  }

  let restoration: Promise<Persistor> | null = null;
  function ensureRestored(): Promise<Persistor> {
    restoration ??= restoreState().catch((error: unknown) => {
      restoration = null;
      throw error;
    });
    return restoration;
  }
  ensureRestored().catch((error: unknown) => services.crashReporter.reportError(error));

  async function flushState(): Promise<void> {
    const persistor = await ensureRestored();
    await persistor.flush();
  }
  listeners.startListening({ actionCreator: appBackgrounded, effect: flushState });

  async function runTask(thunk: AppThunk<unknown>): Promise<void> {
    await ensureRestored();
    store.dispatch(updateCurrentTimeIfDue());
    try {
      await store.dispatch(thunk);
    } finally {
      await flushState();
    }
  }
  services.location.setFixHandler((fixes) => runTask(handleLocationFixes(fixes)));

  return {
    store,
    startListening: listeners.startListening,
    waitUntilRestored: ensureRestored,
    flushState,
    runTask,
  };
}
