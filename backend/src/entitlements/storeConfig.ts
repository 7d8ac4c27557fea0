import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { AppStoreServerAPIClient } from '@apple/app-store-server-library';
import { z } from 'zod';
import { createAppStoreVerifier } from './appStoreVerifier.js';
import { createPlayStoreVerifier } from './playStoreVerifier.js';
import type { PurchaseVerifier } from './PurchaseVerifier.js';

export const appStoreConfigSchema = z.object({
  APP_STORE_BUNDLE_ID: z.string().min(1),
  APP_STORE_APPLE_ID: z.coerce.number().int().positive(),
  APP_STORE_ISSUER_ID: z.guid(),
  APP_STORE_KEY_ID: z.string().min(1),
  APP_STORE_KEY_FILE: z.string().min(1),
  APP_STORE_ROOT_CERTIFICATE_FILE: z.string().min(1),
});

export const playStoreConfigSchema = z.object({
  PLAY_STORE_PACKAGE_NAME: z.string().min(1),
  PLAY_STORE_SERVICE_ACCOUNT_FILE: z.string().min(1),
  PLAY_STORE_NOTIFICATION_EMAIL: z.email(),
  PLAY_STORE_NOTIFICATION_AUDIENCE: z.string().min(1),
});

const serviceAccountSchema = z.object({ client_email: z.email(), private_key: z.string() });

/** Throws on a malformed key, which the client libraries would report only at the first purchase. */
function validatePrivateKey(pem: string): string {
  createPrivateKey(pem);
  return pem;
}

export function loadAppStoreVerifier(
  config: z.infer<typeof appStoreConfigSchema>,
): PurchaseVerifier {
  const signingKey = validatePrivateKey(readFileSync(config.APP_STORE_KEY_FILE, 'utf8'));
  const rootCertificate = new X509Certificate(readFileSync(config.APP_STORE_ROOT_CERTIFICATE_FILE));
  return createAppStoreVerifier({
    bundleId: config.APP_STORE_BUNDLE_ID,
    appAppleId: config.APP_STORE_APPLE_ID,
    rootCertificates: [rootCertificate.raw],
    enableOnlineChecks: true,
    createApiClient: (environment) =>
      new AppStoreServerAPIClient(
        signingKey,
        config.APP_STORE_KEY_ID,
        config.APP_STORE_ISSUER_ID,
        config.APP_STORE_BUNDLE_ID,
        environment,
      ),
  });
}

export function loadPlayStoreVerifier(
  config: z.infer<typeof playStoreConfigSchema>,
): PurchaseVerifier {
  const serviceAccount = serviceAccountSchema.parse(
    JSON.parse(readFileSync(config.PLAY_STORE_SERVICE_ACCOUNT_FILE, 'utf8')),
  );
  return createPlayStoreVerifier({
    packageName: config.PLAY_STORE_PACKAGE_NAME,
    clientEmail: serviceAccount.client_email,
    privateKey: validatePrivateKey(serviceAccount.private_key),
    notificationEmail: config.PLAY_STORE_NOTIFICATION_EMAIL,
    notificationAudience: config.PLAY_STORE_NOTIFICATION_AUDIENCE,
    fetchImplementation: fetch,
  });
}
