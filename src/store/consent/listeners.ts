import { isAnyOf } from '@reduxjs/toolkit';
import { selectHasPlus } from '../entitlement/selectors';
import { entitlementsReceived } from '../entitlement/slice';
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
import { addReminderListeners } from './reminders';
import { selectArrival, selectConsentNotice } from './selectors';
import { fetchConsent } from './serverConsent';
import { LOCATION_DOWNGRADE_KIND, noticeDismissed } from './slice';

const isReconnectEvent = isAnyOf(appForegrounded, signedIn, socketConnected);

export function addConsentListeners(startListening: AppStartListening): void {
  addReminderListeners(startListening);

  // Entitlement expiry also arrives this way, because only the server can rule out a renewal.
  startListening({
    predicate: (action, state, previousState) =>
      isReconnectEvent(action) ||
      (resourceChanged.match(action) && action.payload === 'consent') ||
      (requestDelivered.match(action) && action.payload.item.priority === 'downgrade') ||
      // After a refused location downgrade, a timer reloads, so that a repeated refusal cannot loop.
      (requestRejected.match(action) && action.payload.item.kind !== LOCATION_DOWNGRADE_KIND) ||
      // A continuous point replaces the held arrival.
      (publishAttempted.match(action) && selectArrival(state) !== null) ||
      // A device clock that is set ahead expires the arrival before the server does.
      (clockTicked.match(action) && selectArrival(state) !== selectArrival(previousState)),
    effect: (_action, { dispatch }) => dispatch(fetchConsent()),
  });

  startListening({
    predicate: (action, state, previousState) =>
      entitlementsReceived.match(action) && selectHasPlus(state) && !selectHasPlus(previousState),
    effect: (_action, { dispatch, getState }) => {
      if (selectConsentNotice(getState()) === 'plusExpired') dispatch(noticeDismissed());
    },
  });
}
