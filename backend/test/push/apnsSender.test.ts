import { verify } from 'node:crypto';
import { once } from 'node:events';
import { createSecureServer } from 'node:http2';
import { json } from 'node:stream/consumers';
import { KJUR } from 'jsrsasign';
import { expect, it, onTestFinished } from 'vitest';
import { createApnsSender } from '../../src/push/apnsSender.js';
import { generatePemKeys } from '../entitlements/support/signing.js';

const HOST = '127.0.0.1';
const MESSAGE = {
  platform: 'ios',
  token: 'ab12',
  title: '<b>Maya</b> 🚶',
  body: 'Proud of you.',
  data: { kind: 'encouragement' },
};
const CLOCK = { getDate: () => new Date(1_800_000_000_000) };

const signingKeys = generatePemKeys('ec');
const tlsKeys = generatePemKeys('ec');
const certificate = new KJUR.asn1.x509.Certificate({
  serial: { int: 1 },
  issuer: { str: '/CN=APNs mock' },
  subject: { str: '/CN=APNs mock' },
  notbefore: '200101000000Z',
  notafter: '491231000000Z',
  sbjpubkey: tlsKeys.publicKey,
  ext: [{ extname: 'subjectAltName', array: [{ ip: HOST }] }],
  sigalg: 'SHA256withECDSA',
  cakey: tlsKeys.privateKey,
}).getPEM();

/** Starts an APNs mock on loopback, and returns a real sender that is connected to it. */
async function startMockApns(sendResponse, providerOptions = {}) {
  const requests = [];
  const connections = [];
  const mockServer = createSecureServer({ key: tlsKeys.privateKey, cert: certificate })
    .on('connection', (connection) => connections.push(connection))
    .on('request', async (request, response) => {
      requests.push({ headers: request.headers, body: await json(request).catch(() => null) });
      sendResponse(response);
    });
  await once(mockServer.listen(0, HOST), 'listening');
  onTestFinished(async () => {
    connections.forEach((connection) => connection.destroy());
    await new Promise((resolve) => mockServer.close(resolve));
  });

  const options = {
    token: { key: signingKeys.privateKey, keyId: 'KEY', teamId: 'TEAM' },
    address: HOST,
    port: mockServer.address().port,
    ca: [Buffer.from(certificate)],
    ...providerOptions,
  };
  return { sender: createApnsSender('app.alongside.test', options, CLOCK), requests, connections };
}

function startRefusingMock(status, reason) {
  return startMockApns((response) => response.writeHead(status).end(JSON.stringify({ reason })));
}

it('sends an alert with its data under the top-level body key', async () => {
  const { sender, requests } = await startMockApns((response) => response.end());

  expect(await sender.send(MESSAGE)).toBe('sent');

  expect(requests[0].body).toEqual({
    aps: { alert: { title: MESSAGE.title, body: MESSAGE.body }, sound: 'default' },
    body: { kind: 'encouragement' },
  });
  expect(requests[0].headers).toMatchObject({
    ':path': '/3/device/ab12',
    'apns-topic': 'app.alongside.test',
    'apns-push-type': 'alert',
    'apns-expiration': '1800003600',
  });
});

it('signs the provider token with the configured key', async () => {
  const { sender, requests } = await startMockApns((response) => response.end());

  await sender.send(MESSAGE);

  const [, content, signature] = requests[0].headers.authorization.match(/^bearer (.+)\.(.+)$/);
  const key = { key: signingKeys.publicKey, dsaEncoding: 'ieee-p1363' };
  expect(verify('sha256', Buffer.from(content), key, Buffer.from(signature, 'base64url'))).toBe(
    true,
  );
});

it.each([
  [410, 'Unregistered'],
  [400, 'BadDeviceToken'],
])('reports an invalid token on %i %s', async (status, reason) => {
  const { sender } = await startRefusingMock(status, reason);

  expect(await sender.send(MESSAGE)).toBe('invalidToken');
});

it.each([
  [403, 'InvalidProviderToken'],
  [503, 'ServiceUnavailable'],
])('rejects on %i %s', async (status, reason) => {
  const { sender } = await startRefusingMock(status, reason);

  await expect(sender.send(MESSAGE)).rejects.toThrow(reason);
});

it('times out without a response and uses a new connection for the next push', async () => {
  const { sender, connections } = await startMockApns(() => undefined, { requestTimeout: 200 });

  await expect(sender.send(MESSAGE)).rejects.toThrow('timeout');
  await expect(sender.send(MESSAGE)).rejects.toThrow('timeout');

  await expect.poll(() => connections.length).toBe(2);
});
