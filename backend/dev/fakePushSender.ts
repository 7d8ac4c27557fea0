import type { PushMessage, PushSender } from '../src/push/PushSender.js';

export interface FakePushSender extends PushSender {
  setDown(isDown: boolean): void;
  /** Removes and returns the messages for `token`. */
  drainMessages(token: string): PushMessage[];
  reset(): void;
}

export function createFakePushSender(): FakePushSender {
  let messages: PushMessage[] = [];
  let isDown = false;

  return {
    async send(message) {
      if (isDown) {
        throw new Error('The fake push service is down');
      }
      messages.push(message);
      return 'sent';
    },
    setDown(value) {
      isDown = value;
    },
    drainMessages(token) {
      const drainedMessages = messages.filter((message) => message.token === token);
      messages = messages.filter((message) => message.token !== token);
      return drainedMessages;
    },
    reset() {
      messages = [];
      isDown = false;
    },
  };
}
