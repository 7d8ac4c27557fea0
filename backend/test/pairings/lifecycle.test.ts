import { describe, expect, it } from 'vitest';
import { sweepPairings } from '../../src/pairings/service.js';
import { findTablesContaining } from '../support/database.js';
import { expectError } from '../support/errors.js';
import { HOUR_MS } from '../support/location.js';
import { createInvite, getCurrentPairing, joinPairing } from '../support/pairings.js';
import { connectSocket } from '../support/socket.js';
import { getPartnerView, START_DATE } from '../support/steps.js';
import {
  confirmPairing,
  createPairedUsers,
  createPendingPairing,
  createUser,
  pairUsers,
} from '../support/users.js';
import { useTestServer } from '../support/useTestServer.js';

const RACE_OPTIONS = { repeats: 9 };
const server = useTestServer();

function createUsers(count) {
  return Promise.all(Array.from({ length: count }, () => createUser(server)));
}

async function createPendingCouple() {
  const [inviter, invitee] = await createUsers(2);
  return { inviter, invitee, pairingId: await createPendingPairing(inviter, invitee) };
}

function endPairing(user, pairingId) {
  return user.client.delete(`/pairings/${pairingId}`).expect(204);
}

describe('confirmation', () => {
  it.each(['inviter', 'invitee'])('shares nothing when only the %s has confirmed', async (role) => {
    const couple = await createPendingCouple();

    const { body } = await confirmPairing(couple[role], couple.pairingId).expect(200);

    expect(body).toMatchObject({ isConfirmedBySelf: true, isConfirmedByPartner: false });
    await expectError(couple.inviter.client.get('/partner'), 403, 'not_paired');
    await expectError(couple.invitee.client.get('/partner'), 403, 'not_paired');
  });

  it('activates the pairing on the second confirmation and tells the first user', async () => {
    const { inviter, invitee, pairingId } = await createPendingCouple();
    await confirmPairing(invitee, pairingId).expect(200);
    const socket = await connectSocket(server, invitee.token);

    await confirmPairing(inviter, pairingId).expect(200);

    await socket.waitForMessage({ type: 'changed', resource: 'pairing' });
    expect(await getCurrentPairing(invitee)).toMatchObject({ status: 'active' });
  });

  it('changes nothing when an active pairing is confirmed again', async () => {
    const { walker, partner, pairingId } = await createPairedUsers(server);
    const pairing = await getCurrentPairing(walker);
    server.clock.advance(48 * HOUR_MS);

    await confirmPairing(walker, pairingId).expect(200, pairing);

    expect((await getPartnerView(partner)).startDate).toBe(START_DATE);
  });

  it('refuses a pairing that the other user has declined', async () => {
    const { inviter, invitee, pairingId } = await createPendingCouple();
    await endPairing(inviter, pairingId);

    await expectError(confirmPairing(invitee, pairingId), 410, 'pairing_ended');
  });

  it('refuses a pairing 24 hours after the join', async () => {
    const { inviter, pairingId } = await createPendingCouple();
    server.clock.advance(24 * HOUR_MS);

    await expectError(confirmPairing(inviter, pairingId), 410, 'invite_expired');
  });

  it('refuses an invite that nobody has joined', async () => {
    const inviter = await createUser(server);
    const invite = await createInvite(inviter);

    await expectError(confirmPairing(inviter, invite.id), 409, 'pairing_not_joined');
  });

  it("cancels both users' other invites and requests on activation", async () => {
    const [inviter, invitee, unpairedUser] = await createUsers(3);
    const unusedInvite = await createInvite(invitee);
    await createPendingPairing(unpairedUser, inviter);

    await pairUsers(inviter, invitee);

    expect(await getCurrentPairing(unpairedUser)).toBeNull();
    await expectError(joinPairing(unpairedUser, unusedInvite.inviteCode), 404, 'invite_not_found');
  });
});

describe('races', () => {
  it('admits one of two users who race for one code', RACE_OPTIONS, async () => {
    const [inviter, ...invitees] = await createUsers(3);
    const { inviteCode } = await createInvite(inviter);

    const responses = await Promise.all(invitees.map((user) => joinPairing(user, inviteCode)));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 410]);
  });

  it('gives one pairing for crossed invites', RACE_OPTIONS, async () => {
    const users = await createUsers(2);
    const invites = await Promise.all(users.toReversed().map(createInvite));

    const joins = await Promise.all(
      users.map((user, index) => joinPairing(user, invites[index].inviteCode).expect(200)),
    );
    await Promise.all(
      users.map((user, index) => confirmPairing(user, joins[index].body.id).expect(200)),
    );

    const expectedPairing = { id: joins[0].body.id, status: 'active' };
    expect(await Promise.all(users.map(getCurrentPairing))).toMatchObject([
      expectedPairing,
      expectedPairing,
    ]);
  });

  it('activates one of two pairings that a user confirms at once', RACE_OPTIONS, async () => {
    const [invitee, ...inviters] = await createUsers(3);
    const pairingIds = [];
    for (const inviter of inviters) {
      pairingIds.push(await createPendingPairing(inviter, invitee));
      await confirmPairing(inviter, pairingIds.at(-1)).expect(200);
    }

    const responses = await Promise.all(pairingIds.map((id) => confirmPairing(invitee, id)));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 410]);
  });
});

describe('ending', () => {
  it.each(['walker', 'partner'])('removes access for both when the %s ends it', async (role) => {
    const couple = await createPairedUsers(server);

    await endPairing(couple[role], couple.pairingId);

    await expectError(couple.walker.client.get('/partner'), 403, 'not_paired');
    await expectError(couple.partner.client.get('/partner'), 403, 'not_paired');
  });

  it('leaves a later pairing active when the end of an earlier one is repeated', async () => {
    const { walker, partner, pairingId } = await createPairedUsers(server);
    await endPairing(walker, pairingId);
    const laterId = await pairUsers(walker, partner);

    await endPairing(walker, pairingId);

    expect(await getCurrentPairing(walker)).toMatchObject({ id: laterId, status: 'active' });
  });

  it('deletes an ended pairing after 30 days and keeps an active one', async () => {
    const ended = await createPairedUsers(server);
    const active = await createPairedUsers(server);
    await endPairing(ended.walker, ended.pairingId);
    server.clock.advance(31 * 24 * HOUR_MS);

    await sweepPairings(server.context);

    expect(await findTablesContaining(server.pool, ended.pairingId)).toEqual([]);
    expect(await getCurrentPairing(active.walker)).toMatchObject({ status: 'active' });
  });
});
