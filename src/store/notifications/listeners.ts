import { isAnyOf } from '@reduxjs/toolkit';
import type { NotificationKind } from '../../domain/notificationKinds';
import {
  appForegrounded,
  resourceChanged,
  signedIn,
  socketConnected,
  storeRestored,
  type Resource,
} from '../events';
import { allDaysChanged, recentDaysChanged } from '../steps/slice';
import type { AppStartListening } from '../types';
import { showGoalAlert } from './goalAlerts';
import { replacePreviewReminder, selectPreviewReminderTime } from './previewReminder';
import { permissionRead } from './slice';
import { readNotificationPermission, syncNotificationSettings } from './thunks';

/** A push also updates the app on a network that blocks the WebSocket. */
const CHANGED_RESOURCES: Partial<Record<NotificationKind, Resource>> = {
  encouragement: 'encouragements',
  pairingRequest: 'pairing',
  pairingConfirmed: 'pairing',
  preciseDropped: 'consent',
};

export function addNotificationsListeners(startListening: AppStartListening): void {
  startListening({
    actionCreator: storeRestored,
    effect: (_action, { dispatch, extra: { push } }) => {
      push.onMessage((kind) => {
        const resource = CHANGED_RESOURCES[kind];
        if (resource) dispatch(resourceChanged(resource));
      });
    },
  });

  startListening({
    actionCreator: appForegrounded,
    effect: (_action, { dispatch }) => dispatch(readNotificationPermission()),
  });

  startListening({
    matcher: isAnyOf(signedIn, socketConnected, permissionRead),
    effect: (_action, { dispatch }) => dispatch(syncNotificationSettings()),
  });

  startListening({
    matcher: isAnyOf(recentDaysChanged, allDaysChanged),
    effect: (_action, { dispatch }) => dispatch(showGoalAlert()),
  });

  startListening({
    predicate: (action, state, previousState) =>
      permissionRead.match(action) ||
      selectPreviewReminderTime(state) !== selectPreviewReminderTime(previousState),
    effect: (_action, { dispatch, getOriginalState }) =>
      dispatch(replacePreviewReminder(selectPreviewReminderTime(getOriginalState()))),
  });
}
