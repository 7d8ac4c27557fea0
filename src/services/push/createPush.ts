import { addNotificationReceivedListener, getDevicePushTokenAsync } from 'expo-notifications';
import { forwardNotificationKind } from '../notifications/notificationData';
import type { Push } from './Push';

export function createPush(): Push {
  return {
    async register() {
      const { type, data } = await getDevicePushTokenAsync();
      return { platform: type === 'ios' ? 'ios' : 'android', token: String(data) };
    },
    onMessage(listener) {
      const subscription = addNotificationReceivedListener((notification) =>
        forwardNotificationKind(notification, listener),
      );
      return () => subscription.remove();
    },
  };
}
