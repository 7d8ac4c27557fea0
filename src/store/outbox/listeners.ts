import { isAnyOf } from '@reduxjs/toolkit';
import { calculateBackoffMs } from '../../api/backoff';
import { networkChanged } from '../connection/slice';
import { appForegrounded, signedIn, socketConnected } from '../events';
import type { AppStartListening } from '../types';
import { selectPendingDowngrades } from './selectors';
import { requestFailed } from './slice';
import { flushOutbox } from './thunks';

const MAX_DOWNGRADE_RETRY_DELAY_MS = 5_000;
const MAX_NORMAL_RETRY_DELAY_MS = 5 * 60_000;

const isFlushEvent = isAnyOf(appForegrounded, signedIn, socketConnected);

export function addOutboxListeners(startListening: AppStartListening): void {
  startListening({
    predicate: (action) => isFlushEvent(action) || (networkChanged.match(action) && action.payload),
    effect: (_action, { dispatch }) => dispatch(flushOutbox()),
  });

  startListening({
    actionCreator: requestFailed,
    effect: async ({ payload }, { cancelActiveListeners, delay, dispatch, getState }) => {
      cancelActiveListeners();
      const state = getState();
      const hasDowngrade = selectPendingDowngrades(state).length > 0;
      const maxDelayMs = hasDowngrade ? MAX_DOWNGRADE_RETRY_DELAY_MS : MAX_NORMAL_RETRY_DELAY_MS;
      const backoffMs = calculateBackoffMs(state.outbox.failureCount, maxDelayMs);
      await delay(Math.min(Math.max(backoffMs, payload.retryAfterMs ?? 0), maxDelayMs));
      await dispatch(flushOutbox());
    },
  });
}
