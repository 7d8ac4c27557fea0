import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, it } from 'vitest';
import { createServerEnvironment } from '../../dev/serverProcess.js';
import { loadConfig } from '../../src/config/config.js';
import { createCertificateChain, generatePemKeys } from '../entitlements/support/signing.js';

const ENVIRONMENT = createServerEnvironment(
  'postgres://database.test/alongside',
  'smtp://mail.test',
);
const keyDirectory = mkdtempSync(join(tmpdir(), 'alongside-config-'));

afterAll(() => rmSync(keyDirectory, { recursive: true }));

function writeKeyFile(content) {
  const path = join(keyDirectory, randomUUID());
  writeFileSync(path, content);
  return path;
}

function loadConfigWith(overrides) {
  return loadConfig({ ...ENVIRONMENT, ...overrides });
}

it.each([
  'DATABASE_URL',
  'PUBLIC_URL',
  'TRUSTED_PROXY_COUNT',
  'LOCATION_KEY',
  'HASH_KEY',
  'SMTP_URL',
  'EMAIL_FROM',
])('has no default for %s', (name) => {
  expect(() => loadConfigWith({ [name]: '' })).toThrow(`${name}: must be set`);
});

it.each([
  ['LOCATION_KEY', 'c2hvcnQ='],
  ['DATABASE_URL', 'mysql://user:secret@database.test'],
  ['SMS_GATEWAY_ADDRESS', 'sms@gateway.test'],
  ['PORT', 'eighty'],
])('names an invalid %s without quoting its value', (name, value) => {
  expect(() => loadConfigWith({ [name]: value })).toThrow(`${name}: `);
  expect(() => loadConfigWith({ [name]: value })).not.toThrow(value);
});

it('removes a trailing slash from PUBLIC_URL', () => {
  const { dependencies } = loadConfigWith({ PUBLIC_URL: 'https://alongside.test/api/' });

  expect(dependencies.settings.publicUrl).toBe('https://alongside.test/api');
});

it('disables SMS, push and purchases when their variables are unset', async () => {
  const { smsSender, pushSender, purchaseVerifiers } = loadConfig(ENVIRONMENT).dependencies;

  expect(smsSender).toBeNull();
  expect(purchaseVerifiers).toEqual({});
  await expect(pushSender.send({ platform: 'ios' })).rejects.toThrow('not configured');
});

it('refuses a group of variables that is partly set', () => {
  expect(() => loadConfigWith({ APNS_KEY_ID: 'KEY' })).toThrow('APNS_TEAM_ID: must be set');
});

it('refuses a key file that holds no key', () => {
  expect(() => loadConfigWith({ FCM_SERVICE_ACCOUNT_FILE: writeKeyFile('{}') })).toThrow(
    'FCM_SERVICE_ACCOUNT_FILE: must be the path of a readable service account key',
  );
});

it('accepts a configuration with every optional group', () => {
  const appleKeyFile = writeKeyFile(generatePemKeys('ec').privateKey);
  const serviceAccountFile = writeKeyFile(
    JSON.stringify({
      project_id: 'alongside-test',
      client_email: 'server@alongside.test',
      private_key: generatePemKeys('rsa').privateKey,
    }),
  );

  const { dependencies } = loadConfigWith({
    SMS_GATEWAY_ADDRESS: '+{number}@gateway.test',
    APNS_BUNDLE_ID: 'app.alongside.test',
    APNS_TEAM_ID: 'TEAM',
    APNS_KEY_ID: 'KEY',
    APNS_KEY_FILE: appleKeyFile,
    FCM_SERVICE_ACCOUNT_FILE: serviceAccountFile,
    APP_STORE_BUNDLE_ID: 'app.alongside.test',
    APP_STORE_APPLE_ID: '1234',
    APP_STORE_ISSUER_ID: randomUUID(),
    APP_STORE_KEY_ID: 'KEY',
    APP_STORE_KEY_FILE: appleKeyFile,
    APP_STORE_ROOT_CERTIFICATE_FILE: writeKeyFile(createCertificateChain().rootCertificate),
    PLAY_STORE_PACKAGE_NAME: 'app.alongside.test',
    PLAY_STORE_SERVICE_ACCOUNT_FILE: serviceAccountFile,
    PLAY_STORE_NOTIFICATION_EMAIL: 'pubsub@alongside.test',
    PLAY_STORE_NOTIFICATION_AUDIENCE: 'https://api.alongside.test',
  });

  expect(Object.keys(dependencies.purchaseVerifiers)).toEqual(['appStore', 'playStore']);
  expect(dependencies.smsSender).not.toBeNull();
});
