import { once } from 'node:events';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { MAX_SOCKETS_PER_USER } from '../../src/realtime/SocketRegistry.js';
import { connectSocket, openSocket } from '../support/socket.js';
import { createUser } from '../support/users.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();

it.each([
  ['an unknown token', 4401, JSON.stringify({ type: 'authenticate', token: 'unknown' })],
  ['no token', 4400, JSON.stringify({ type: 'authenticate' })],
  ['invalid JSON', 4400, '{'],
  ['over 1,024 bytes', 1009, 'a'.repeat(1025)],
])('closes a socket whose first message holds %s with code %i', async (_name, code, message) => {
  const socket = await openSocket(server);

  socket.webSocket.send(message);

  expect(await socket.waitForClose()).toBe(code);
  expect(socket.messages).toEqual([]);
});

it('closes the oldest socket of a user who exceeds the socket limit', async () => {
  const user = await createUser(server);
  const oldestSocket = await connectSocket(server, user.token);

  for (let index = 0; index < MAX_SOCKETS_PER_USER; index += 1) {
    await connectSocket(server, user.token);
  }

  expect(await oldestSocket.waitForClose()).toBe(4429);
});

it('unregisters a socket that the client closes', async () => {
  const user = await createUser(server);
  const socket = await connectSocket(server, user.token);

  socket.webSocket.close();

  await expect.poll(() => server.context.sockets.has(user.id)).toBe(false);
});

describe('heartbeat', () => {
  beforeEach(() => {
    vi.useFakeTimers({ toFake: ['setInterval'] });
  });

  afterEach(() => {
    vi.useRealTimers();
  });

  /** Resolves once the server has read everything that the client has sent. */
  async function exchangePing({ webSocket }) {
    webSocket.ping();
    await once(webSocket, 'pong');
  }

  async function triggerHeartbeat(socket) {
    vi.advanceTimersByTime(server.context.settings.socketHeartbeatIntervalMs);
    await socket.waitForMessage({ type: 'heartbeat' });
    await exchangePing(socket);
  }

  it('keeps sending heartbeats to a client that answers pings', async () => {
    const socket = await connectSocket(server, (await createUser(server)).token);

    await triggerHeartbeat(socket);
    await triggerHeartbeat(socket);

    expect(socket.messages.map(({ type }) => type)).toEqual(['ready', 'heartbeat', 'heartbeat']);
  });

  it('terminates a client that does not answer a ping', async () => {
    const { token } = await createUser(server);
    const socket = await connectSocket(server, token, { autoPong: false });
    await triggerHeartbeat(socket);

    vi.advanceTimersByTime(server.context.settings.socketHeartbeatIntervalMs);

    expect(await socket.waitForClose()).toBe(1006);
  });
});
