import { millisecondsInMinute, millisecondsInWeek } from 'date-fns/constants';
import type { SharingMode } from '../../domain/sharing';
import type { LocalNotification } from '../../services/notifications/Notifications';
import { selectIsForeground } from '../connection/selectors';
import { publishAttempted } from '../location/slice';
import { requestNotificationPermission } from '../notifications/thunks';
import type { AppStartListening, RootState } from '../types';
import { selectConsent, selectConsentNotice, selectGrant } from './selectors';
import { upgradeConfirmed, upgradeFailed } from './slice';

const FAILURE_NOTICE_DELAY_MS: Record<SharingMode, number> = {
  stride: 5 * millisecondsInMinute,
  continuous: 30 * millisecondsInMinute,
};

function selectIsContinuous(state: RootState): boolean {
  return selectConsent(state).continuousLevel !== 'off';
}

function hasSharingModeEnded(state: RootState, previousState: RootState): boolean {
  const previousGrant = selectGrant(previousState);
  return previousGrant !== null && previousGrant.mode !== selectGrant(state)?.mode;
}

function selectFailureNotification(state: RootState): LocalNotification | null {
  const grant = selectGrant(state);
  if (grant) {
    return {
      kind: 'sharingFailed',
      title: 'Your location isn’t updating',
      body: 'Your partner isn’t getting your latest location. Open Alongside to check.',
      trigger: { delayMs: FAILURE_NOTICE_DELAY_MS[grant.mode], repeats: false },
    };
  }
  if (selectConsentNotice(state) !== 'sharingStopped' || selectIsForeground(state)) return null;
  return {
    kind: 'sharingFailed',
    title: 'Location sharing has stopped',
    body: 'Your partner no longer gets your location. Open Alongside to check.',
  };
}

export function addReminderListeners(startListening: AppStartListening): void {
  startListening({
    predicate: (action, state) => upgradeConfirmed.match(action) && selectGrant(state) !== null,
    effect: (_action, { dispatch }) => dispatch(requestNotificationPermission()),
  });

  // Each published point postpones the notice, so it also appears if the process has been killed.
  startListening({
    predicate: (action, state, previousState) =>
      upgradeConfirmed.match(action) ||
      (publishAttempted.match(action) && action.payload.outcome === 'published') ||
      hasSharingModeEnded(state, previousState),
    effect: (_action, { getState, extra: { notifications } }) => {
      const notification = selectFailureNotification(getState());
      return notification
        ? notifications.scheduleNotification(notification)
        : notifications.cancelNotification('sharingFailed');
    },
  });

  // The walker may have locked the phone right after the tap, and would not see a toast.
  startListening({
    predicate: (action, state) => upgradeFailed.match(action) && !selectIsForeground(state),
    effect: (_action, { extra: { notifications } }) =>
      notifications.scheduleNotification({
        kind: 'sharingFailed',
        title: 'Your sharing didn’t change',
        body: 'What you just turned on or resumed didn’t go through. Open Alongside to try again.',
      }),
  });

  // Only an upgrade schedules the reminder. Rehydration would restart its week at every launch.
  startListening({
    predicate: (action, state, previousState) =>
      upgradeConfirmed.match(action) &&
      selectIsContinuous(state) &&
      !selectIsContinuous(previousState),
    effect: (_action, { extra: { notifications } }) =>
      notifications.scheduleNotification({
        kind: 'continuousReminder',
        title: 'Continuous sharing is still on',
        body: 'Your partner can see where you are, also between walks. You can turn it off any time.',
        trigger: { delayMs: millisecondsInWeek, repeats: true },
      }),
  });

  startListening({
    predicate: (_action, state, previousState) =>
      selectIsContinuous(previousState) && !selectIsContinuous(state),
    effect: (_action, { extra: { notifications } }) =>
      notifications.cancelNotification('continuousReminder'),
  });
}
