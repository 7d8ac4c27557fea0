import type { NotificationKind } from '../../domain/notificationKinds';
import type { Unsubscribe } from '../Unsubscribe';

/** `denied` means that the system will not prompt again, so only its settings can grant it. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface LocalNotification {
  /** Also the identifier: a notification replaces the pending or shown one of the same kind. */
  kind: NotificationKind;
  title: string;
  body: string;
  /** Omit to show the notification immediately. */
  trigger?: { delayMs: number; repeats: boolean };
}

export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  openSettings(): Promise<void>;
  scheduleNotification(notification: LocalNotification): Promise<void>;
  /** Cancels the pending notification of `kind` and dismisses the shown one. */
  cancelNotification(kind: NotificationKind): Promise<void>;
  /** Calls `listener` when a local or push notification is tapped, one that launched the app included. */
  onTap(listener: (kind: NotificationKind) => void): Unsubscribe;
}
