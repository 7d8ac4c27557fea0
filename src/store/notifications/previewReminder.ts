import { millisecondsInDay } from 'date-fns/constants';
import { createSerialThunk } from '../createSerialThunk';
import { selectEntitlement } from '../entitlement/selectors';
import type { AppThunk, RootState } from '../types';
import { selectNotificationPreferences } from './selectors';

/** Returns the time one day before the preview ends, or null if no reminder is needed. */
export function selectPreviewReminderTime(state: RootState): number | null {
  const entitlement = selectEntitlement(state);
  const isNeeded = entitlement?.source === 'preview' && selectNotificationPreferences(state).plus;
  return isNeeded ? entitlement.expiresAt - millisecondsInDay : null;
}

const updatePreviewReminder = createSerialThunk(
  async (_dispatch, getState, { clock, notifications }) => {
    const reminderTime = selectPreviewReminderTime(getState());
    if (reminderTime === null) return notifications.cancelNotification('previewEnding');

    const delayMs = reminderTime - clock.getTime();
    if (delayMs <= 0 || (await notifications.getPermission()) !== 'granted') return;
    await notifications.scheduleNotification({
      kind: 'previewEnding',
      title: 'Your Plus preview ends tomorrow',
      body: 'Nothing will be charged. Steps, streaks and pairing stay free.',
      trigger: { delayMs, repeats: false },
    });
  },
);

/** Cancels the reminder for `previousTime` only if it is pending, so that a delivered one stays. */
export function replacePreviewReminder(previousTime: number | null): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { clock, notifications }) => {
    if (previousTime !== null && previousTime > clock.getTime()) {
      await notifications.cancelNotification('previewEnding');
    }
    await dispatch(updatePreviewReminder());
  };
}
