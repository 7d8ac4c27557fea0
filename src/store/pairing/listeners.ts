import { isAnyOf } from '@reduxjs/toolkit';
import { appForegrounded, clockTicked, resourceChanged, socketConnected } from '../events';
import { requestRejected } from '../outbox/slice';
import type { AppStartListening } from '../types';
import { selectPairing } from './selectors';
import { pairingEndRejected } from './slice';
import { END_PAIRING_KIND, fetchPairing } from './thunks';

const isRefetchEvent = isAnyOf(appForegrounded, socketConnected, pairingEndRejected);

export function addPairingListeners(startListening: AppStartListening): void {
  startListening({
    predicate: (action, state) =>
      isRefetchEvent(action) ||
      (resourceChanged.match(action) && action.payload === 'pairing') ||
      (clockTicked.match(action) &&
        action.payload >= (selectPairing(state)?.expiresAt ?? Infinity)),
    effect: (_action, { dispatch }) => dispatch(fetchPairing()),
  });

  startListening({
    actionCreator: requestRejected,
    effect: (action, { dispatch }) => {
      if (action.payload.item.kind === END_PAIRING_KIND) dispatch(pairingEndRejected());
    },
  });
}
