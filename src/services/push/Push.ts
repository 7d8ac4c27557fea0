import type { NotificationKind } from '../../domain/notificationKinds';
import type { Unsubscribe } from '../Unsubscribe';

export interface PushRegistration {
  platform: 'ios' | 'android';
  token: string;
}

export interface Push {
  /** Resolves to this phone's APNs or FCM token. Rejects when the push service is unreachable. */
  register(): Promise<PushRegistration>;
  /** Calls `listener` for each message that arrives while the app is in the foreground. */
  onMessage(listener: (kind: NotificationKind) => void): Unsubscribe;
}
