import { expect, it } from 'vitest';
import { deriveInviteCode } from '../../src/pairings/inviteCodes.js';
import { findTablesContaining } from '../support/database.js';
import { expectError } from '../support/errors.js';
import { HOUR_MS } from '../support/location.js';
import { createInvite, getCurrentPairing, joinPairing } from '../support/pairings.js';
import { signIn } from '../support/signIn.js';
import { createClient, createPairedUsers, createUser } from '../support/users.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();

async function createInviteScenario() {
  const inviter = await createUser(server, { displayName: 'Maya' });
  const invitee = await createUser(server, { displayName: 'Jonah' });
  return { inviter, invitee, ...(await createInvite(inviter)) };
}

it('derives 6-character codes without look-alike characters', () => {
  const { hashKey } = server.context.settings;

  const codes = Array.from({ length: 500 }, (_, index) => deriveInviteCode(hashKey, `${index}`));

  expect(codes.filter((code) => !/^[A-HJKMNP-Z2-9]{6}$/.test(code))).toEqual([]);
});

it('returns the code to the inviter again without storing it', async () => {
  const { inviter, inviteCode } = await createInviteScenario();

  expect(await getCurrentPairing(inviter)).toMatchObject({ inviteCode, expiresInMs: 24 * HOUR_MS });
  expect(await findTablesContaining(server.pool, inviteCode)).toEqual([]);
});

it('returns the unused invite when it is requested again', async () => {
  const { inviter, inviteCode } = await createInviteScenario();

  expect(await createInvite(inviter)).toMatchObject({ inviteCode });
});

it("shows each user the other's name after a join", async () => {
  const { inviter, invitee, inviteCode } = await createInviteScenario();

  const { body } = await joinPairing(invitee, inviteCode).expect(200);

  expect(body).toMatchObject({ status: 'pending', partnerName: 'Maya', inviteCode: null });
  expect(await getCurrentPairing(inviter)).toMatchObject({
    status: 'pending',
    partnerName: 'Jonah',
  });
});

it('ignores case and spaces in a code', async () => {
  const { invitee, inviteCode } = await createInviteScenario();

  await joinPairing(invitee, ` ${[...inviteCode.toLowerCase()].join(' ')}\n`).expect(200);
});

it('returns the same pairing for a repeated join', async () => {
  const { invitee, inviteCode } = await createInviteScenario();
  const { body } = await joinPairing(invitee, inviteCode).expect(200);

  await joinPairing(invitee, inviteCode).expect(200, body);
});

it('refuses a used code', async () => {
  const { invitee, inviteCode } = await createInviteScenario();
  await joinPairing(invitee, inviteCode).expect(200);

  await expectError(joinPairing(await createUser(server), inviteCode), 410, 'invite_used');
});

it('refuses a code after 24 hours', async () => {
  const { invitee, inviteCode } = await createInviteScenario();
  server.clock.advance(24 * HOUR_MS);

  await expectError(joinPairing(invitee, inviteCode), 410, 'invite_expired', 'inviteCode');
});

it('shows the inviter that the invite has expired', async () => {
  const { inviter } = await createInviteScenario();

  server.clock.advance(24 * HOUR_MS);

  expect(await getCurrentPairing(inviter)).toMatchObject({ status: 'expired', expiresInMs: null });
});

it('replaces an expired invite with a new one', async () => {
  const { inviter, id: expiredId } = await createInviteScenario();
  server.clock.advance(24 * HOUR_MS);

  const invite = await createInvite(inviter);

  expect(invite.id).not.toBe(expiredId);
  expect(await getCurrentPairing(inviter)).toEqual(invite);
});

it('refuses a cancelled code', async () => {
  const { inviter, invitee, id, inviteCode } = await createInviteScenario();
  await inviter.client.delete(`/pairings/${id}`).expect(204);

  await expectError(joinPairing(invitee, inviteCode), 404, 'invite_not_found');
});

it('refuses the correct code after 10 wrong guesses', async () => {
  const { invitee, inviteCode } = await createInviteScenario();
  for (let digit = 0; digit < 10; digit += 1) {
    await joinPairing(invitee, `00000${digit}`).expect(404);
  }

  await expectError(joinPairing(invitee, inviteCode), 429, 'rate_limited');
});

it("refuses the user's own code", async () => {
  const { inviter, inviteCode } = await createInviteScenario();

  await expectError(joinPairing(inviter, inviteCode), 409, 'own_invite');
});

it('refuses a join by a paired user and leaves the code usable', async () => {
  const { invitee, inviteCode } = await createInviteScenario();
  const { walker } = await createPairedUsers(server);

  await expectError(joinPairing(walker, inviteCode), 409, 'already_paired');

  await joinPairing(invitee, inviteCode).expect(200);
});

it('refuses an invite by a paired user', async () => {
  const { walker } = await createPairedUsers(server);

  await expectError(walker.client.post('/pairings'), 409, 'already_paired');
});

it('refuses an invite by a user without a display name', async () => {
  const { token } = await signIn(server, 'maya@example.com');

  await expectError(createClient(server, token).post('/pairings'), 409, 'display_name_required');
});
