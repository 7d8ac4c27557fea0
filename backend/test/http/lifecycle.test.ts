import { describe, expect, it, vi } from 'vitest';
import { findTablesContaining } from '../support/database.js';
import { expectError } from '../support/errors.js';
import { MINUTE_MS } from '../support/location.js';
import { lockTable, waitForBlockedQueries } from '../support/locks.js';
import { requestEmailCode } from '../support/signIn.js';
import { connectSocket } from '../support/socket.js';
import { createDay, listDays, START_DATE, uploadDay } from '../support/steps.js';
import { createClient, createUser } from '../support/users.js';
import { useTestServer } from '../support/useTestServer.js';

describe('health check', () => {
  const server = useTestServer();

  it('responds with 200 while the database answers', async () => {
    await server.anonymous.get('/health').expect(200, { status: 'ok' });
  });

  it('responds with 503 when the database query fails', async () => {
    vi.spyOn(server.pool, 'query').mockRejectedValueOnce(new Error('Connection refused'));

    await expectError(server.anonymous.get('/health'), 503, 'database_unavailable');
  });
});

describe('shutdown', () => {
  const server = useTestServer();

  it('completes a request in progress', async () => {
    const user = await createUser(server);
    const peer = await server.startPeer();
    const releaseLock = await lockTable(server.pool, 'daily_steps');
    const day = createDay(START_DATE, 8000);
    const upload = Promise.resolve(uploadDay({ client: createClient(peer, user.token) }, day));
    await waitForBlockedQueries(server.pool, 1);

    await Promise.all([peer.close(), releaseLock(), upload]);

    expect(await listDays(user)).toEqual([day]);
  });

  it('closes sockets with code 1001', async () => {
    const socket = await connectSocket(server, (await createUser(server)).token);

    await server.close();

    expect(await socket.waitForClose()).toBe(1001);
  });
});

describe('sweeps', () => {
  const server = useTestServer({ settings: { sweepIntervalMs: 20 } });

  it('deletes the address of an unused sign-in code once it has expired', async () => {
    await requestEmailCode(server, 'maya@example.com');

    server.clock.advance(10 * MINUTE_MS);

    await expect.poll(() => findTablesContaining(server.pool, 'maya@example.com')).toEqual([]);
  });
});
