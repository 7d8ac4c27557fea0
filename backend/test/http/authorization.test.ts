import { describe, expect, it } from 'vitest';
import { expectError } from '../support/errors.js';
import { createClient, createUser, pairUsers } from '../support/users.js';
import { useTestServer } from '../support/useTestServer.js';
import { generateInput, operationTable, sendInput } from './support/openApi.js';
import { createScenario } from './support/scenario.js';

const READ_PATHS = [
  '/account',
  '/consent',
  '/encouragements?utcOffsetMinutes=0',
  '/entitlement',
  '/pairings/current',
  '/partner',
  '/steps',
];

const server = useTestServer();

async function readUserData(user) {
  const responses = await Promise.all(READ_PATHS.map((path) => user.client.get(path).expect(200)));
  return responses.map(({ body }) => body);
}

async function createUserOfOtherCouple() {
  const user = await createUser(server, { displayName: 'Sam' });
  await pairUsers(user, await createUser(server, { displayName: 'Alex' }));
  return user;
}

it('has no public route other than health, sign-in, account status and store notifications', () => {
  const publicNames = operationTable.filter(([, { isPublic }]) => isPublic).map(([name]) => name);

  expect(publicNames).toEqual([
    'GET /health',
    'GET /auth/methods',
    'POST /auth/email',
    'POST /auth/phone',
    'GET /auth/link',
    'POST /auth/verify',
    'GET /accounts/{accountId}/status',
    'POST /store-notifications/app-store',
    'POST /store-notifications/play-store',
  ]);
});

it("returns neither the account id nor the email address of a user's partner", async () => {
  const { walker, partner } = await createScenario(server);

  const text = JSON.stringify(await readUserData(partner));

  expect([walker.id, walker.email].filter((value) => text.includes(value))).toEqual([]);
});

describe.each(operationTable.filter(([, { isPublic }]) => !isPublic))('%s', (_name, operation) => {
  it('refuses a missing or unknown token', async () => {
    for (const client of [server.anonymous, createClient(server, 'unknown')]) {
      const request = sendInput(client, operation, generateInput(operation, {}));

      await expectError(request, 401, 'unauthorized');
    }
  });

  it("neither reveals nor changes a couple's data when another user sends their ids", async () => {
    const { walker, partner, knownValues } = await createScenario(server);
    const otherUser = await createUserOfOtherCouple();
    const dataBefore = await Promise.all([walker, partner].map(readUserData));

    const { text } = await sendInput(
      otherUser.client,
      operation,
      generateInput(operation, knownValues),
    );

    const privateValues = [
      knownValues.pairingId,
      knownValues.throughId,
      walker.id,
      'Maya',
      'Jonah',
    ];
    expect(privateValues.filter((value) => text.includes(value))).toEqual([]);
    expect(await Promise.all([walker, partner].map(readUserData))).toEqual(dataBefore);
  });
});

it.each([
  ['POST /pairings/{id}/confirm', 404, 'pairing_not_found'],
  ['DELETE /pairings/{id}', 404, 'pairing_not_found'],
  ['POST /encouragements', 403, 'not_paired'],
  ['POST /encouragements/read', 404, 'encouragement_not_found'],
])("refuses %s with another couple's id", async (name, status, code) => {
  const { knownValues } = await createScenario(server);
  const operation = new Map(operationTable).get(name);
  const { client } = await createUserOfOtherCouple();

  await expectError(
    sendInput(client, operation, generateInput(operation, knownValues)),
    status,
    code,
  );
});
