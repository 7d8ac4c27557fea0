import { describe, expect, it } from 'vitest';
import { sendEncouragement } from '../support/encouragements.js';
import { observePushKinds } from '../support/location.js';
import { requestEmailCode } from '../support/signIn.js';
import { getPartnerView } from '../support/steps.js';
import { createPairedUsers } from '../support/users.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();

async function createCoupleWithName(displayName) {
  const couple = await createPairedUsers(server);
  await couple.walker.client.patch('/account').send({ displayName }).expect(200);
  return couple;
}

describe.each([
  ['HTML', '<b>Maya</b> & "co"', '<b>Maya</b> & "co"'],
  ['a newline', 'Maya\r\nBcc: x@example.com', 'Maya Bcc: x@example.com'],
  ['emoji', 'Maya 🚶🏽‍♀️', 'Maya 🚶🏽‍♀️'],
  ['a leading =', '=Maya(1,2)', '=Maya(1,2)'],
  ['SQL', "Maya'); DROP TABLE users;--", "Maya'); DROP TABLE users;--"],
])('a display name with %s', (_description, displayName, expectedName) => {
  it('is text in the partner view', async () => {
    const { partner } = await createCoupleWithName(displayName);

    expect(await getPartnerView(partner)).toMatchObject({ displayName: expectedName });
  });

  it('is text in the pairing', async () => {
    const { partner } = await createCoupleWithName(displayName);

    const { body } = await partner.client.get('/pairings/current').expect(200);

    expect(body.pairing.partnerName).toBe(expectedName);
  });

  it('is text in a push', async () => {
    const { walker, partner, pairingId } = await createCoupleWithName(displayName);
    await observePushKinds(server, partner);

    await sendEncouragement(walker, pairingId).expect(200);

    await expect.poll(() => server.pushMessages.at(-1)?.title).toBe(expectedName);
  });
});

it('puts no display name in the sign-in email', async () => {
  const { walker } = await createCoupleWithName('<b>Maya</b>');

  await requestEmailCode(server, walker.email);

  expect(JSON.stringify(server.emails)).not.toContain('Maya<');
});
