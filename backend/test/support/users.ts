import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { generateToken, hashToken } from '../../src/auth/secrets.js';
import { createInvite, joinPairing } from './pairings.js';

export function createClient(server, token) {
  return supertest.agent(server.url).auth(token, { type: 'bearer' });
}

export async function createUser(server, { displayName = 'Maya' } = {}) {
  const id = randomUUID();
  const email = `${randomUUID()}@example.com`;
  const token = generateToken();
  const now = server.clock.getDate();
  await server.pool.query(
    'INSERT INTO users (id, email, display_name, created_at) VALUES ($1, $2, $3, $4)',
    [id, email, displayName, now],
  );
  await server.pool.query(
    'INSERT INTO sessions (user_id, token_hash, created_at) VALUES ($1, $2, $3)',
    [id, hashToken(token), now],
  );
  return { id, email, token, client: createClient(server, token) };
}

export function confirmPairing(user, pairingId, utcOffsetMinutes = 0) {
  return user.client.post(`/pairings/${pairingId}/confirm`).send({ utcOffsetMinutes });
}

/** Returns the id of a pairing that `invitee` has joined and neither user has confirmed. */
export async function createPendingPairing(inviter, invitee) {
  const invite = await createInvite(inviter);
  await joinPairing(invitee, invite.inviteCode).expect(200);
  return invite.id;
}

/** Returns the id of the active pairing. */
export async function pairUsers(inviter, invitee) {
  const pairingId = await createPendingPairing(inviter, invitee);
  await confirmPairing(invitee, pairingId).expect(200);
  await confirmPairing(inviter, pairingId).expect(200);
  return pairingId;
}

export async function createPairedUsers(server) {
  const walker = await createUser(server, { displayName: 'Maya' });
  const partner = await createUser(server, { displayName: 'Jonah' });
  const pairingId = await pairUsers(walker, partner);
  // Keeps the pairing's pushes from reaching a token that the test registers next.
  await server.context?.tasks.waitUntilIdle();
  return { walker, partner, pairingId };
}
