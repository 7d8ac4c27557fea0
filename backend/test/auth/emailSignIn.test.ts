import { describe, expect, it } from 'vitest';
import { findTablesContaining } from '../support/database.js';
import { expectError } from '../support/errors.js';
import { MINUTE_MS } from '../support/location.js';
import { requestEmailCode, signIn, verifyEmailCode } from '../support/signIn.js';
import { createClient } from '../support/users.js';
import { useTestServer } from '../support/useTestServer.js';

const EMAIL = 'maya@example.com';
const server = useTestServer();

function verifyLink(token) {
  return server.anonymous.post('/auth/verify').send({ method: 'link', token });
}

function submitWrongCodes(correctCode, count) {
  const wrongCode = correctCode === '000000' ? '000001' : '000000';
  return Promise.all(
    Array.from({ length: count }, () => verifyEmailCode(server, EMAIL, wrongCode)),
  );
}

describe('code', () => {
  it('creates an account without a name or goals on the first sign-in', async () => {
    const { token } = await signIn(server, EMAIL);

    const { body } = await createClient(server, token).get('/account').expect(200);
    expect(body).toMatchObject({ email: EMAIL, displayName: null, dailyGoal: null });
  });

  it('finds the same account whatever the case and padding of the address', async () => {
    const first = await signIn(server, EMAIL);

    const second = await signIn(server, ' Maya@Example.COM ');

    expect(second.account.id).toBe(first.account.id);
  });

  it('accepts a code typed with spaces and a hyphen', async () => {
    const { code } = await requestEmailCode(server, EMAIL);

    await verifyEmailCode(server, EMAIL, ` ${code.slice(0, 3)}-${code.slice(3)} `).expect(200);
  });

  it('refuses a used code', async () => {
    const { code } = await requestEmailCode(server, EMAIL);
    await verifyEmailCode(server, EMAIL, code).expect(200);

    await expectError(verifyEmailCode(server, EMAIL, code), 410, 'code_expired', 'code');
  });

  it('accepts one of several concurrent uses of a code', async () => {
    const { code } = await requestEmailCode(server, EMAIL);

    const responses = await Promise.all([1, 2, 3].map(() => verifyEmailCode(server, EMAIL, code)));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 410, 410]);
  });

  it('accepts a code just under 10 minutes old', async () => {
    const { code } = await requestEmailCode(server, EMAIL);
    server.clock.advance(10 * MINUTE_MS - 1);

    await verifyEmailCode(server, EMAIL, code).expect(200);
  });

  it('refuses a code after 10 minutes', async () => {
    const { code } = await requestEmailCode(server, EMAIL);
    server.clock.advance(10 * MINUTE_MS);

    await expectError(verifyEmailCode(server, EMAIL, code), 410, 'code_expired');
  });

  it('accepts the correct code after 4 wrong ones', async () => {
    const { code } = await requestEmailCode(server, EMAIL);
    await submitWrongCodes(code, 4);

    await verifyEmailCode(server, EMAIL, code).expect(200);
  });

  it('refuses the correct code after 5 wrong ones', async () => {
    const { code } = await requestEmailCode(server, EMAIL);
    await submitWrongCodes(code, 5);

    await expectError(verifyEmailCode(server, EMAIL, code), 410, 'too_many_attempts');
  });

  it('compares only 5 of 30 concurrent guesses', async () => {
    const { code } = await requestEmailCode(server, EMAIL);

    const responses = await submitWrongCodes(code, 30);

    expect(responses.filter(({ body }) => body.code === 'code_incorrect')).toHaveLength(5);
  });

  it('accepts a new code after the previous one was disabled', async () => {
    await submitWrongCodes((await requestEmailCode(server, EMAIL)).code, 5);

    const { code } = await requestEmailCode(server, EMAIL);

    await verifyEmailCode(server, EMAIL, code).expect(200);
  });

  it('refuses the code of another address', async () => {
    const { code } = await requestEmailCode(server, 'jonah@example.com');

    await expectError(verifyEmailCode(server, EMAIL, code), 410, 'code_expired');
  });
});

describe('link', () => {
  it('serves a page that opens the app with the token', async () => {
    const { link, token } = await requestEmailCode(server, EMAIL);

    const page = await server.anonymous.get(link.pathname + link.search).expect(200);

    expect(page.text).toContain(`href="alongside://sign-in?token=${token}"`);
  });

  it('signs in after the link has been fetched', async () => {
    const { link, token } = await requestEmailCode(server, EMAIL);
    await server.anonymous.get(link.pathname + link.search).expect(200);

    const { body } = await verifyLink(token).expect(200);

    expect(body.account.email).toBe(EMAIL);
  });

  it('refuses the link once its code has been used', async () => {
    const { code, token } = await requestEmailCode(server, EMAIL);
    await verifyEmailCode(server, EMAIL, code).expect(200);

    await expectError(verifyLink(token), 410, 'code_expired', 'token');
  });

  it('refuses the link once a newer one has been sent', async () => {
    const { token } = await requestEmailCode(server, EMAIL);
    await requestEmailCode(server, EMAIL);

    await expectError(verifyLink(token), 410, 'code_expired');
  });

  it('accepts the link after wrong codes have disabled the code', async () => {
    const { code, token } = await requestEmailCode(server, EMAIL);
    await submitWrongCodes(code, 5);

    await verifyLink(token).expect(200);
  });

  it('renders no page for a token that holds markup', async () => {
    const token = '"><script>'.padEnd(43, 'a');

    await expectError(server.anonymous.get('/auth/link').query({ token }), 400, 'invalid_request');
  });
});

it('stores neither a link token nor a session token in readable form', async () => {
  const session = await signIn(server, EMAIL);
  const link = await requestEmailCode(server, EMAIL);

  for (const { token } of [session, link]) {
    expect(await findTablesContaining(server.pool, token)).toEqual([]);
    expect(await findTablesContaining(server.pool, Buffer.from(token).toString('hex'))).toEqual([]);
  }
});

it('logs no address and no token', async () => {
  const { link, token } = await requestEmailCode(server, EMAIL);
  await server.anonymous.get(link.pathname + link.search).expect(200);
  const { body: session } = await verifyLink(token).expect(200);
  await createClient(server, session.token).get('/account').expect(200);

  const log = server.logLines.join('');

  expect(log).toContain('/auth/link');
  expect([EMAIL, token, session.token].filter((secret) => log.includes(secret))).toEqual([]);
});
