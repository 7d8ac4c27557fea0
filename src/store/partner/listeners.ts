import { isAnyOf } from '@reduxjs/toolkit';
import { selectIsForeground } from '../connection/selectors';
import { realtimeMessageReceived } from '../connection/slice';
import { appForegrounded, clockTicked, socketConnected } from '../events';
import { selectActivePairingId } from '../pairing/selectors';
import { pairingReceived } from '../pairing/slice';
import { allDaysChanged } from '../steps/slice';
import type { AppStartListening } from '../types';
import { selectPartnerToday } from './selectors';
import { fetchPartner, receivePartner } from './thunks';

export function addPartnerListeners(startListening: AppStartListening): void {
  startListening({
    matcher: isAnyOf(appForegrounded, socketConnected),
    effect: (_action, { dispatch }) => dispatch(fetchPartner()),
  });

  startListening({
    predicate: (action, state, previousState) =>
      pairingReceived.match(action) &&
      selectActivePairingId(state) !== selectActivePairingId(previousState),
    effect: (_action, { dispatch }) => dispatch(fetchPartner()),
  });

  // The socket does not repeat a change that it missed, such as a revoke.
  startListening({
    predicate: (action, state) =>
      clockTicked.match(action) && selectIsForeground(state) && state.partner.hasFetchFailed,
    effect: (_action, { dispatch }) => dispatch(fetchPartner()),
  });

  // The end of either person's day can reset a streak without any message from the server.
  startListening({
    predicate: (action, state, previousState) =>
      selectIsForeground(state) &&
      (allDaysChanged.match(action) ||
        (clockTicked.match(action) &&
          selectPartnerToday(state) !== selectPartnerToday(previousState))),
    effect: (_action, { dispatch }) => dispatch(fetchPartner()),
  });

  startListening({
    actionCreator: realtimeMessageReceived,
    effect: ({ payload: message }, { dispatch }) => {
      if (message.type === 'partner') dispatch(receivePartner(message.partner));
    },
  });
}
