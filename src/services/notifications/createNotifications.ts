import * as ExpoNotifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { forwardNotificationKind } from './notificationData';
import type { LocalNotification, NotificationPermission, Notifications } from './Notifications';

/** The backend's FCM messages name the same channel. */
const CHANNEL_ID = 'default';

/** Android 13 and later show the permission prompt only once a channel exists. */
async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Partner and walk updates',
    importance: ExpoNotifications.AndroidImportance.HIGH,
  });
}

/** Ignores `status`, which Android reports as `denied` before the first prompt. */
function convertPermission(
  response: ExpoNotifications.NotificationPermissionsStatus,
): NotificationPermission {
  if (response.granted) return 'granted';
  return response.canAskAgain ? 'undetermined' : 'denied';
}

function convertTrigger({
  trigger,
}: LocalNotification): ExpoNotifications.NotificationTriggerInput {
  if (!trigger) return { channelId: CHANNEL_ID };
  return {
    type: ExpoNotifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
    channelId: CHANNEL_ID,
    // iOS raises an exception for an interval that is not positive.
    seconds: Math.max(1, Math.round(trigger.delayMs / 1000)),
    repeats: trigger.repeats,
  };
}

export function createNotifications(): Notifications {
  ExpoNotifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // Android omits the banner of a silent notification.
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: async () => convertPermission(await ExpoNotifications.getPermissionsAsync()),
    async requestPermission() {
      await createChannel();
      return convertPermission(await ExpoNotifications.requestPermissionsAsync());
    },
    openSettings: () => Linking.openSettings(),
    async scheduleNotification(notification) {
      const { kind, title, body } = notification;
      await createChannel();
      await ExpoNotifications.scheduleNotificationAsync({
        identifier: kind,
        content: { title, body, data: { kind }, sound: true },
        trigger: convertTrigger(notification),
      });
    },
    async cancelNotification(kind) {
      await Promise.all([
        ExpoNotifications.cancelScheduledNotificationAsync(kind),
        ExpoNotifications.dismissNotificationAsync(kind),
      ]);
    },
    onTap(listener) {
      function handleResponse(response: ExpoNotifications.NotificationResponse): void {
        ExpoNotifications.clearLastNotificationResponse();
        forwardNotificationKind(response.notification, listener);
      }
      const subscription =
        ExpoNotifications.addNotificationResponseReceivedListener(handleResponse);
      const launchResponse = ExpoNotifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      return () => subscription.remove();
    },
  };
}
