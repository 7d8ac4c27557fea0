import type { WatchContent } from '../../src/domain/companionContent';
import type { Watch, WatchMessageHandler } from '../../src/services/watch/Watch';

export interface FakeWatch extends Watch {
  getContent(): WatchContent | undefined;
  /** Sends `message` as the watch would, and resolves to the phone's reply. */
  sendMessage: WatchMessageHandler;
}

export function createFakeWatch(): FakeWatch {
  let latestContent: WatchContent | undefined;
  let messageHandler: WatchMessageHandler | undefined;
  return {
    sendContent(content) {
      latestContent = content;
    },
    onMessage(handler) {
      messageHandler = handler;
      return () => {
        messageHandler = undefined;
      };
    },
    getContent: () => latestContent,
    async sendMessage(message) {
      if (!messageHandler) throw new Error('sendMessage requires a handler set by onMessage');
      return messageHandler(message);
    },
  };
}
