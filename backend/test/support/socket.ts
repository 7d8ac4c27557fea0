import { once } from 'node:events';
import { expect, vi } from 'vitest';
import { WebSocket } from 'ws';

const WAIT_OPTIONS = { timeout: 15_000, interval: 5 };

function matchesObject(message, expected) {
  try {
    expect(message).toMatchObject(expected);
    return true;
  } catch {
    return false;
  }
}

/** Opens a socket without authenticating it. */
export async function openSocket(server, options?) {
  const webSocket = new WebSocket(`${server.url.replace('http', 'ws')}/realtime`, options);
  const messages = [];
  let nextIndex = 0;
  const closeCode = new Promise((resolve) => webSocket.once('close', resolve));
  webSocket.on('message', (data) => messages.push(JSON.parse(data.toString())));
  await once(webSocket, 'open');

  return {
    webSocket,
    messages,
    /** Resolves with the first match that follows the message returned by the previous call. */
    waitForMessage: (expected) =>
      vi.waitFor(() => {
        const matchIndex = messages.findIndex(
          (message, index) => index >= nextIndex && matchesObject(message, expected),
        );
        if (matchIndex === -1) {
          const received = JSON.stringify(messages.slice(nextIndex));
          throw new Error(`Expected message ${JSON.stringify(expected)}, received ${received}`);
        }
        nextIndex = matchIndex + 1;
        return messages[matchIndex];
      }, WAIT_OPTIONS),
    /** Resolves with the close code. */
    waitForClose: () => closeCode,
  };
}

export async function connectSocket(server, token, options?) {
  const socket = await openSocket(server, options);
  socket.webSocket.send(JSON.stringify({ type: 'authenticate', token }));
  await socket.waitForMessage({ type: 'ready' });
  return socket;
}
