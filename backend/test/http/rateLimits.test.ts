import { describe, expect, it } from 'vitest';
import { findTablesContaining } from '../support/database.js';
import { expectError } from '../support/errors.js';
import { useTestServer } from '../support/useTestServer.js';

const SMS_LIMIT_PER_IP = 20;

function requestSms(server, index, forwardedFor) {
  return server.anonymous
    .post('/auth/phone')
    .set('X-Forwarded-For', forwardedFor)
    .send({ phoneNumber: `+12025550${100 + index}` });
}

async function exhaustSmsLimit(server, getForwardedFor) {
  for (let index = 1; index <= SMS_LIMIT_PER_IP; index += 1) {
    await requestSms(server, index, getForwardedFor(index)).expect(204);
  }
}

describe('behind one proxy', () => {
  const server = useTestServer({ settings: { trustedProxyCount: 1 } });

  it('refuses a client that has reached the limit, with Retry-After', async () => {
    await exhaustSmsLimit(server, () => '203.0.113.1');

    await requestSms(server, 0, '203.0.113.1').expect(429).expect('Retry-After', /^\d+$/);
  });

  it('serves another client of the same proxy', async () => {
    await exhaustSmsLimit(server, () => '203.0.113.1');

    await requestSms(server, 0, '203.0.113.2').expect(204);
  });

  it('ignores the addresses that a client puts before the one from the proxy', async () => {
    await exhaustSmsLimit(server, (index) => `198.51.100.${index}, 203.0.113.1`);

    await expectError(requestSms(server, 0, '198.51.100.99, 203.0.113.1'), 429, 'rate_limited');
  });

  it('counts an IPv6 /64 as one client', async () => {
    await exhaustSmsLimit(server, (index) => `2001:db8::${index}`);

    await requestSms(server, 0, '2001:db8:0:0:1:2:3:4').expect(429);
    await requestSms(server, 0, '2001:db8:0:1::1').expect(204);
  });

  it('shares the count between processes', async () => {
    await exhaustSmsLimit(server, () => '203.0.113.1');

    await requestSms(await server.startPeer(), 0, '203.0.113.1').expect(429);
  });

  it('stores no client address', async () => {
    await requestSms(server, 0, '203.0.113.1').expect(204);

    expect(await findTablesContaining(server.pool, '203.0.113.1')).toEqual([]);
  });
});

describe('without a proxy', () => {
  const server = useTestServer();

  it('ignores X-Forwarded-For', async () => {
    await exhaustSmsLimit(server, (index) => `198.51.100.${index}`);

    await expectError(requestSms(server, 0, '198.51.100.99'), 429, 'rate_limited');
  });
});
