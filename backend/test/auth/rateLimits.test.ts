import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { MINUTE_MS } from '../support/location.js';
import { useTestServer } from '../support/useTestServer.js';

const PHONE_NUMBER = '+12025550142';
const OWNER_IP = '203.0.113.1';
const OTHER_IP = '203.0.113.2';

const server = useTestServer({ settings: { trustedProxyCount: 1 } });

// rate-limiter-flexible reads the system time.
beforeEach(() => {
  vi.useFakeTimers({ toFake: ['Date'] });
});

afterEach(() => {
  vi.useRealTimers();
});

function requestCode(clientAddress) {
  return server.anonymous
    .post('/auth/phone')
    .set('X-Forwarded-For', clientAddress)
    .send({ phoneNumber: PHONE_NUMBER });
}

function verifyCode(clientAddress, code) {
  return server.anonymous
    .post('/auth/verify')
    .set('X-Forwarded-For', clientAddress)
    .send({ method: 'phone', phoneNumber: PHONE_NUMBER, code });
}

function repeatRequest(count, sendRequest) {
  return Promise.all(Array.from({ length: count }, (_, index) => sendRequest(index)));
}

it('sends one client at most 5 codes for a recipient in 15 minutes', async () => {
  await repeatRequest(7, () => requestCode(OTHER_IP));

  expect(server.smsMessages).toHaveLength(5);
});

it('sends a recipient at most 20 codes a day, whichever clients ask', async () => {
  await repeatRequest(25, (index) => requestCode(`198.51.100.${index}`));

  expect(server.smsMessages).toHaveLength(20);
});

it('sends the owner a code after another client has requested codes for 2 hours', async () => {
  for (let windowIndex = 0; windowIndex < 8; windowIndex += 1) {
    vi.advanceTimersByTime(15 * MINUTE_MS);
    await repeatRequest(5, () => requestCode(OTHER_IP));
  }

  await requestCode(OWNER_IP).expect(204);
});

it("keeps the owner's code valid once another client has made 20 guesses in a day", async () => {
  await repeatRequest(20, () => verifyCode(OTHER_IP, '000000'));
  await requestCode(OWNER_IP).expect(204);
  const [code] = server.smsMessages[0].text.match(/\d{6}/);

  await repeatRequest(5, () => verifyCode(OTHER_IP, '000000'));

  await verifyCode(OWNER_IP, code).expect(200);
});
