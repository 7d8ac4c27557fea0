import { updateApplicationContext, watchEvents } from 'react-native-watch-connectivity';
import type { Watch } from './Watch';

/** Content travels as a JSON string, because WatchConnectivity rejects a payload with a null. */
export function createWatch(): Watch {
  let contentJson: string | undefined;

  function sendLatestContent(): void {
    if (contentJson) updateApplicationContext({ content: contentJson });
  }

  return {
    sendContent(content) {
      contentJson = JSON.stringify(content);
      sendLatestContent();
    },
    onMessage(handler) {
      // The first listener of any event flushes the native queue, so all are added together.
      const subscriptions = [
        watchEvents.addListener('message', async (message, sendReply) => {
          const { isApplied, content } = await handler(message);
          sendReply?.({ isApplied, content: JSON.stringify(content) });
        }),
        // An update fails until the session is active and the watch app is installed.
        watchEvents.addListener('paired', sendLatestContent),
        watchEvents.addListener('installed', sendLatestContent),
      ];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
