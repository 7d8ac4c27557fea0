import type { NotificationPermission } from '../../services/notifications/Notifications';
import type { RootState } from '../types';
import type { NotificationPreferences } from './slice';

export function selectNotificationPreferences(state: RootState): NotificationPreferences {
  return state.notifications.preferences;
}

export function selectNotificationPermission(state: RootState): NotificationPermission | null {
  return state.notifications.permission;
}

/** The app offers notifications once. After that only the settings screen asks again. */
export function selectShouldOfferNotifications({ notifications }: RootState): boolean {
  return notifications.permission === 'undetermined' && !notifications.hasRequestedPermission;
}
