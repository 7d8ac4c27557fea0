import type { Pool } from 'pg';
import type { TaskQueue } from '../TaskQueue.js';
import { formatNotification, PREFERENCE_GROUPS, type Notification } from './notifications.js';
import type { PushSender } from './PushSender.js';
import { deletePushToken, findPushRecipient } from './queries.js';

export interface Notifier {
  /** Sends a push in the background, so that a failure fails no request. Call it after commit. */
  notify(recipientId: string, notification: Notification): void;
}

export function createNotifier(pool: Pool, pushSender: PushSender, tasks: TaskQueue): Notifier {
  async function sendNotification(recipientId: string, notification: Notification): Promise<void> {
    const { kind } = notification;
    const recipient = await findPushRecipient(pool, recipientId);
    if (!recipient || recipient.preferences[PREFERENCE_GROUPS[kind]] === false) {
      return;
    }
    const { platform, token, partnerName } = recipient;
    const text = formatNotification(notification, partnerName ?? 'Your partner');
    const result = await pushSender.send({ platform, token, ...text, data: { kind } });
    if (result === 'invalidToken') {
      await deletePushToken(pool, token);
    }
  }

  return {
    notify(recipientId, notification) {
      tasks.enqueue(`push:${recipientId}`, () => sendNotification(recipientId, notification));
    },
  };
}
