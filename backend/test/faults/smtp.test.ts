import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { afterEach, beforeEach, expect, it } from 'vitest';
import { startInbox } from '../../dev/inbox.js';
import { createSmtpSender } from '../../src/auth/smtpSender.js';
import { useTestServer } from '../support/useTestServer.js';

const EMAIL = 'maya@example.com';

let inbox;
let proxy;
let isSmtpDown;

beforeEach(async () => {
  isSmtpDown = false;
  inbox = await startInbox();
  const { hostname, port } = new URL(inbox.smtpOptions.url);
  proxy = createServer((socket) => {
    if (isSmtpDown) {
      socket.resetAndDestroy();
    } else {
      socket.pipe(connect(Number(port), hostname)).pipe(socket);
    }
  });
  await once(proxy.listen(0, hostname), 'listening');
});

afterEach(async () => {
  proxy.close();
  await inbox.close();
});

const server = useTestServer(() => ({
  emailSender: createSmtpSender({
    ...inbox.smtpOptions,
    url: `smtp://127.0.0.1:${proxy.address().port}`,
  }),
}));

function requestEmailCode() {
  return server.anonymous.post('/auth/email').send({ email: EMAIL });
}

function verifyNewestCode() {
  const { code } = inbox.messages[0];
  return server.anonymous.post('/auth/verify').send({ method: 'email', email: EMAIL, code });
}

it('reports delivery_failed while SMTP is down', async () => {
  isSmtpDown = true;

  const response = await requestEmailCode().expect(503);

  expect(response.body.code).toBe('delivery_failed');
});

it('keeps a delivered code valid when a later send fails', async () => {
  await requestEmailCode().expect(204);
  isSmtpDown = true;

  await requestEmailCode().expect(503);

  await verifyNewestCode().expect(200);
});

it('signs in after the outage, however many sends failed during it', async () => {
  isSmtpDown = true;
  for (let attemptIndex = 0; attemptIndex < 6; attemptIndex += 1) {
    await requestEmailCode().expect(503);
  }
  isSmtpDown = false;

  await requestEmailCode().expect(204);

  await verifyNewestCode().expect(200);
});
