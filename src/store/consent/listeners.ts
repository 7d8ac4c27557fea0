import { isAnyOf } from '@reduxjs/toolkit';
import { requiresPlus } from '../../domain/sharing';
import { selectHasPlus } from '../entitlement/selectors';
import {
  appForegrounded,
  clockTicked,
  resourceChanged,
  signedIn,
  socketConnected,
} from '../events';
import { publishAttempted } from '../location/slice';
import { requestDelivered, requestRejected } from '../outbox/slice';
import type { AppStartListening } from '../types';
import { lowerConsent } from './downgrades';
import { addReminderListeners } from './reminders';
import { selectArrival, selectConsent } from './selectors';
import { fetchConsent } from './serverConsent';
import { LOCATION_DOWNGRADE_KIND, noticeRaised } from './slice';

const isReconnectEvent = isAnyOf(appForegrounded, signedIn, socketConnected);

export function addConsentListeners(startListening: AppStartListening): void {
  addReminderListeners(startListening);

  startListening({
    predicate: (action, state) =>
      isReconnectEvent(action) ||
      (resourceChanged.match(action) && action.payload === 'consent') ||
      (requestDelivered.match(action) && action.payload.item.priority === 'downgrade') ||
      // After a refused location downgrade, a timer reloads, so that a repeated refusal cannot loop.
      (requestRejected.match(action) && action.payload.item.kind !== LOCATION_DOWNGRADE_KIND) ||
      // A continuous point replaces the held arrival.
      (publishAttempted.match(action) && selectArrival(state) !== null),
    effect: (_action, { dispatch }) => dispatch(fetchConsent()),
  });

  // The server applies the same limits and sends the push. This covers a phone that is offline.
  startListening({
    actionCreator: clockTicked,
    effect: (_action, { dispatch, getState }) => {
      if (selectHasPlus(getState()) || !requiresPlus(selectConsent(getState()))) return;
      dispatch(lowerConsent({ strideLevel: 'approximate', continuousLevel: 'off' }));
      dispatch(noticeRaised('plusExpired'));
    },
  });
}
