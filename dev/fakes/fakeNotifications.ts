import type { NotificationKind } from '../../src/domain/notificationKinds';
import type { Clock } from '../../src/services/clock/Clock';
import type {
  LocalNotification,
  NotificationPermission,
  Notifications,
} from '../../src/services/notifications/Notifications';
import { createEmitter } from './createEmitter';
import type { DeviceState } from './DeviceState';

export interface ScheduledNotification extends LocalNotification {
  deliveryTime: number;
}

export interface FakeNotifications extends Notifications {
  /** An `undetermined` permission becomes `granted` on request; any other value is kept. */
  setPermission(permission: NotificationPermission): void;
  /** Returns the notifications in the notification centre. */
  listDelivered(): ScheduledNotification[];
  listPending(): ScheduledNotification[];
  tapNotification(kind: NotificationKind): void;
  /** Makes the next launch start from a tap on a notification of `kind`. */
  setLaunchTap(kind: NotificationKind | null): void;
}

export function createFakeNotifications(clock: Clock, deviceState: DeviceState): FakeNotifications {
  const taps = createEmitter<NotificationKind>();
  const getPermission = (): NotificationPermission =>
    deviceState.getValue('notificationPermission', 'undetermined');
  const setPermission = (permission: NotificationPermission): void =>
    deviceState.setValue('notificationPermission', permission);
  const setLaunchTap = (kind: NotificationKind | null): void =>
    deviceState.setValue('launchTap', kind);
  const listAll = (): ScheduledNotification[] => deviceState.getValue('notifications', []);
  const listOtherKinds = (kind: NotificationKind): ScheduledNotification[] =>
    listAll().filter((notification) => notification.kind !== kind);

  return {
    getPermission: async () => getPermission(),
    async requestPermission() {
      if (getPermission() === 'undetermined') setPermission('granted');
      return getPermission();
    },
    openSettings: async () => setPermission('granted'),
    async scheduleNotification(notification) {
      const deliveryTime = clock.getTime() + (notification.trigger?.delayMs ?? 0);
      deviceState.setValue('notifications', [
        ...listOtherKinds(notification.kind),
        { ...notification, deliveryTime },
      ]);
    },
    cancelNotification: async (kind) => deviceState.setValue('notifications', listOtherKinds(kind)),
    onTap(listener) {
      const launchKind = deviceState.getValue<NotificationKind | null>('launchTap', null);
      setLaunchTap(null);
      if (launchKind) listener(launchKind);
      return taps.addListener(listener);
    },
    setLaunchTap,
    setPermission,
    listDelivered: () => listAll().filter(({ deliveryTime }) => deliveryTime <= clock.getTime()),
    listPending: () => listAll().filter(({ deliveryTime }) => deliveryTime > clock.getTime()),
    tapNotification: taps.emitValue,
  };
}
