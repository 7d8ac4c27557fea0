import type { Notification } from 'expo-notifications';
import { parseNotificationKind, type NotificationKind } from '../../domain/notificationKinds';

/** Calls `listener` with the kind of `notification`, unless this release does not know the kind. */
export function forwardNotificationKind(
  notification: Notification,
  listener: (kind: NotificationKind) => void,
): void {
  const kind = parseNotificationKind(notification.request.content.data?.kind);
  if (kind) listener(kind);
}
