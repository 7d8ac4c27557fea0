import type { NotificationKind } from '../../src/domain/notificationKinds';
import type {
  LocalNotification,
  Notifications,
} from '../../src/services/notifications/Notifications';
import type { Push } from '../../src/services/push/Push';
import { createEmitter } from './createEmitter';

export interface FakePush extends Push {
  token: string;
  /** Shows `message` in the notification centre and passes it to the app's listeners. */
  deliverMessage(message: LocalNotification): Promise<void>;
}

export function createFakePush(phoneId: string, notifications: Notifications): FakePush {
  const messages = createEmitter<NotificationKind>();
  const token = `fake-push-token-${phoneId}`;
  return {
    token,
    register: async () => ({ platform: 'android', token }),
    onMessage: messages.addListener,
    async deliverMessage(message) {
      await notifications.scheduleNotification(message);
      messages.emitValue(message.kind);
    },
  };
}
