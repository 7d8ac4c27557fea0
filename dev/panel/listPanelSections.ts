import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import type { DevPhone } from '../DevPhone';

export interface PanelSection {
  title: string;
  actions: Record<string, () => unknown>;
}

export function listPanelSections({ controls, devApi, services }: DevPhone): PanelSection[] {
  const { billing, location, network, notifications, stepSources } = services;

  /** Permissions change in the system settings, so the app leaves the foreground and returns. */
  function changePermission(applyChange: () => void): void {
    controls.setForeground(false);
    applyChange();
    controls.setForeground(true);
  }

  return [
    {
      title: 'Steps',
      actions: {
        '+500': () => controls.addSteps(500),
        '+2,500': () => controls.addSteps(2500),
        'Background sync': controls.syncInBackground,
      },
    },
    {
      title: 'Location',
      actions: {
        'Walk the route': () => location.setMoving(true),
        'Stand still': () => location.setMoving(false),
        'Lose GPS': () => location.setSignal(false),
        'Find GPS': () => location.setSignal(true),
      },
    },
    {
      title: 'Deny a permission',
      actions: {
        Steps: () =>
          changePermission(() =>
            Object.values(stepSources).forEach((source) => source.setPermission('denied')),
          ),
        Location: () =>
          changePermission(() => location.setPermission({ status: 'denied', canAskAgain: false })),
        Notifications: () => changePermission(() => notifications.setPermission('denied')),
      },
    },
    {
      title: 'Network',
      actions: {
        'Go offline': () => network.setConnected(false),
        'Go online': () => network.setConnected(true),
      },
    },
    {
      title: 'Clock of the server and every phone',
      actions: {
        '+11 min': () => devApi.advanceClock(11 * millisecondsInMinute),
        '+1 hour': () => devApi.advanceClock(millisecondsInHour),
        '+1 day': () => devApi.advanceClock(millisecondsInDay),
      },
    },
    {
      title: 'Next purchase',
      actions: {
        Grant: () => billing.setPurchaseBehavior('grant'),
        Refuse: () => billing.setPurchaseBehavior('refuse'),
        Stall: () => billing.setPurchaseBehavior('stall'),
        'Leave pending': () => billing.setPurchaseBehavior('pend'),
        'Approve pending': billing.approvePendingPurchase,
      },
    },
  ];
}
