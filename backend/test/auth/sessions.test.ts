import { describe, expect, it } from 'vitest';
import { findTablesContaining } from '../support/database.js';
import { expectError } from '../support/errors.js';
import { countLocationRows, createSharedStride } from '../support/location.js';
import { signIn } from '../support/signIn.js';
import { connectSocket } from '../support/socket.js';
import { getPartnerView } from '../support/steps.js';
import { createClient, createPairedUsers, createUser } from '../support/users.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();

describe.each([
  ['sign-out', (user) => user.client.delete('/auth/session').expect(204)],
  ['a newer sign-in', (user) => signIn(server, user.email)],
])('%s', (_name, endSession) => {
  it('invalidates the token', async () => {
    const user = await createUser(server);

    await endSession(user);

    await expectError(user.client.get('/account'), 401, 'unauthorized');
  });

  it('closes the socket on another process with code 4401', async () => {
    const user = await createUser(server);
    const socket = await connectSocket(await server.startPeer(), user.token);

    await endSession(user);

    expect(await socket.waitForClose()).toBe(4401);
  });

  it('removes the push token', async () => {
    const user = await createUser(server);
    await user.client.put('/push-token').send({ platform: 'ios', token: 'device' }).expect(204);

    await endSession(user);

    expect(await findTablesContaining(server.pool, 'device')).toEqual([]);
  });

  it('deletes the latest location', async () => {
    const { walker } = await createSharedStride(server);

    await endSession(walker);

    expect(await countLocationRows(server)).toBe(0);
  });
});

it('keeps the pairing for a new phone', async () => {
  const { walker, pairingId } = await createPairedUsers(server);

  const { token } = await signIn(server, walker.email);

  expect(await getPartnerView({ client: createClient(server, token) })).toMatchObject({
    pairingId,
  });
});
