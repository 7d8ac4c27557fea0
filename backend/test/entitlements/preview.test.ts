import { millisecondsInDay } from 'date-fns/constants';
import { expect, it } from 'vitest';
import { hasPlus } from '../../src/entitlements/entitlement.js';
import { createUser } from '../support/users.js';
import { useTestServer } from '../support/useTestServer.js';
import { fetchEntitlements, reportPreview } from './support/purchases.js';

const server = useTestServer();

it('gives a new account no entitlement', async () => {
  const user = await createUser(server);

  expect(await fetchEntitlements(user)).toEqual({ own: null, partner: null, preview: null });
});

it.each([
  [true, 7 * millisecondsInDay - 1],
  [false, 7 * millisecondsInDay],
])('hasPlus is %s %i ms after the preview start', async (expected, elapsedMs) => {
  const user = await createUser(server);
  await reportPreview(user, 0).expect(200);

  server.clock.advance(elapsedMs);

  expect(await hasPlus(server.pool, user.id, server.clock.getDate())).toBe(expected);
});

it('ignores a later start from a new installation', async () => {
  const user = await createUser(server);
  await reportPreview(user, 3 * millisecondsInDay).expect(200);

  const response = await reportPreview(user, 0).expect(200);

  expect(response.body.preview).toEqual({ remainingMs: 4 * millisecondsInDay });
});

it('takes an earlier start from another installation', async () => {
  const user = await createUser(server);
  await reportPreview(user, 0).expect(200);

  const response = await reportPreview(user, 5 * millisecondsInDay).expect(200);

  expect(response.body.preview).toEqual({ remainingMs: 2 * millisecondsInDay });
});

it('treats the largest elapsedMs as an expired preview', async () => {
  const user = await createUser(server);

  const response = await reportPreview(user, Number.MAX_SAFE_INTEGER).expect(200);

  expect(response.body.preview).toEqual({ remainingMs: 0 });
});

it('refuses a start in the future', async () => {
  const user = await createUser(server);

  const response = await reportPreview(user, -1).expect(400);

  expect(response.body).toMatchObject({ code: 'invalid_request', field: 'elapsedMs' });
});
