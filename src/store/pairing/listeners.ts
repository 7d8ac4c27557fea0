import { isAnyOf } from '@reduxjs/toolkit';
import { selectCurrentTime } from '../clock/slice';
import { selectIsForeground } from '../connection/selectors';
import { appForegrounded, clockTicked, resourceChanged, socketConnected } from '../events';
import { requestRejected } from '../outbox/slice';
import type { AppStartListening, RootState } from '../types';
import { selectPairing } from './selectors';
import { pairingEndRejected } from './slice';
import { END_PAIRING_KIND, fetchPairing } from './thunks';

const isRefetchEvent = isAnyOf(appForegrounded, socketConnected, pairingEndRejected);

function selectIsRefetchDue(state: RootState): boolean {
  const expiresAt = selectPairing(state)?.expiresAt ?? Infinity;
  return state.pairing.hasFetchFailed || selectCurrentTime(state) >= expiresAt;
}

export function addPairingListeners(startListening: AppStartListening): void {
  startListening({
    predicate: (action, state) =>
      isRefetchEvent(action) ||
      (resourceChanged.match(action) && action.payload === 'pairing') ||
      (clockTicked.match(action) && selectIsForeground(state) && selectIsRefetchDue(state)),
    effect: (_action, { dispatch }) => dispatch(fetchPairing()),
  });

  startListening({
    actionCreator: requestRejected,
    effect: (action, { dispatch }) => {
      if (action.payload.item.kind === END_PAIRING_KIND) dispatch(pairingEndRejected());
    },
  });
}
