import express from 'express';
import { beforeEach, expect, it } from 'vitest';
import { createLogger } from '../../src/logger.js';
import { createFcmSender } from '../../src/push/fcmSender.js';
import { generatePemKeys } from '../entitlements/support/signing.js';
import { useStoreServer } from '../entitlements/support/useStoreServer.js';

const ACCESS_TOKEN = 'fcm-access-token';
const MESSAGE = {
  platform: 'android',
  token: 'instance:device',
  title: '<b>Maya</b> 🚶',
  body: 'Proud of you.',
  data: { kind: 'encouragement' },
};

const { privateKey } = generatePemKeys('rsa');
const mockServer = useStoreServer();
let handlers;
let requests;

mockServer.app
  .post('/token', (_request, response) => handlers.sendToken(response))
  .post('/v1/projects/alongside-test/messages\\:send', express.json(), (request, response) => {
    requests.push(request);
    handlers.sendResult(response);
  });

beforeEach(() => {
  requests = [];
  handlers = {
    sendToken: (response) => response.json({ access_token: ACCESS_TOKEN, expires_in: 3600 }),
    sendResult: (response) => response.json({ name: 'projects/alongside-test/messages/1' }),
  };
});

function sendMessage(timeoutMs?) {
  return createFcmSender({
    projectId: 'alongside-test',
    clientEmail: 'push@alongside.test',
    privateKey,
    fetchImplementation: mockServer.fetchLoopback,
    timeoutMs,
  }).send(MESSAGE);
}

function refuseMessages(code, details) {
  handlers.sendResult = (response) =>
    response.status(code).json({ error: { code, message: 'Refused', details } });
}

function createArgumentDetails(field) {
  return [{ errorCode: 'INVALID_ARGUMENT' }, { fieldViolations: [{ field }] }];
}

it('sends an authorized data message with the keys that expo-notifications reads', async () => {
  expect(await sendMessage()).toBe('sent');

  expect(requests[0].headers.authorization).toBe(`Bearer ${ACCESS_TOKEN}`);
  expect(requests[0].body.message).toEqual({
    token: MESSAGE.token,
    android: { priority: 'HIGH', ttl: '3600s' },
    data: {
      title: MESSAGE.title,
      message: MESSAGE.body,
      body: '{"kind":"encouragement"}',
      channelId: 'default',
    },
  });
});

it.each([
  ['an unregistered token', 404, [{ errorCode: 'UNREGISTERED' }]],
  ['a malformed token', 400, createArgumentDetails('message.token')],
])('reports %s as invalid', async (_name, status, details) => {
  refuseMessages(status, details);

  expect(await sendMessage()).toBe('invalidToken');
});

it.each([
  ['a malformed payload', 400, createArgumentDetails('message.data')],
  ['an unknown project', 404, undefined],
  ['an outage', 503, [{ errorCode: 'UNAVAILABLE' }]],
])('rejects on %s', async (_name, status, details) => {
  refuseMessages(status, details);

  await expect(sendMessage()).rejects.toMatchObject({ status });
});

it.each(['sendToken', 'sendResult'])('times out when %s never responds', async (handlerName) => {
  handlers[handlerName] = () => undefined;

  await expect(sendMessage(200)).rejects.toThrow('timeout');
});

it('logs a failure without the access token, the device token or the text', async () => {
  const logLines = [];
  const logger = createLogger('error', { write: (line) => logLines.push(line) });
  refuseMessages(503, []);

  await sendMessage().catch((error) => logger.error({ err: error }));

  expect(logLines[0]).toContain('Refused');
  expect(logLines[0]).not.toMatch(/fcm-access-token|instance:device|Maya/);
});
