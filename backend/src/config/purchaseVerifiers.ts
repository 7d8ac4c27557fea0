import { AppStoreServerAPIClient } from '@apple/app-store-server-library';
import { z } from 'zod';
import { createAppStoreVerifier } from '../entitlements/appStoreVerifier.js';
import { createPlayStoreVerifier } from '../entitlements/playStoreVerifier.js';
import type { PurchaseVerifier, PurchaseVerifiers } from '../entitlements/PurchaseVerifier.js';
import {
  certificateFileSchema,
  parseOptionalVariables,
  privateKeyFileSchema,
  serviceAccountFileSchema,
} from './environment.js';

const appStoreSchema = z.object({
  APP_STORE_BUNDLE_ID: z.string(),
  APP_STORE_APPLE_ID: z.coerce.number().int().positive(),
  APP_STORE_ISSUER_ID: z.guid(),
  APP_STORE_KEY_ID: z.string(),
  APP_STORE_KEY_FILE: privateKeyFileSchema,
  APP_STORE_ROOT_CERTIFICATE_FILE: certificateFileSchema,
});

const playStoreSchema = z.object({
  PLAY_STORE_PACKAGE_NAME: z.string(),
  PLAY_STORE_SERVICE_ACCOUNT_FILE: serviceAccountFileSchema,
  PLAY_STORE_NOTIFICATION_EMAIL: z.email(),
  PLAY_STORE_NOTIFICATION_AUDIENCE: z.string(),
});

function configureAppStoreVerifier(variables: z.output<typeof appStoreSchema>): PurchaseVerifier {
  return createAppStoreVerifier({
    bundleId: variables.APP_STORE_BUNDLE_ID,
    appAppleId: variables.APP_STORE_APPLE_ID,
    rootCertificates: [variables.APP_STORE_ROOT_CERTIFICATE_FILE],
    enableOnlineChecks: true,
    createApiClient: (environment) =>
      new AppStoreServerAPIClient(
        variables.APP_STORE_KEY_FILE,
        variables.APP_STORE_KEY_ID,
        variables.APP_STORE_ISSUER_ID,
        variables.APP_STORE_BUNDLE_ID,
        environment,
      ),
  });
}

function configurePlayStoreVerifier(variables: z.output<typeof playStoreSchema>): PurchaseVerifier {
  const { clientEmail, privateKey } = variables.PLAY_STORE_SERVICE_ACCOUNT_FILE;
  return createPlayStoreVerifier({
    packageName: variables.PLAY_STORE_PACKAGE_NAME,
    clientEmail,
    privateKey,
    notificationEmail: variables.PLAY_STORE_NOTIFICATION_EMAIL,
    notificationAudience: variables.PLAY_STORE_NOTIFICATION_AUDIENCE,
    fetchImplementation: fetch,
  });
}

export function loadPurchaseVerifiers(environment: NodeJS.ProcessEnv): PurchaseVerifiers {
  const appStoreVariables = parseOptionalVariables(appStoreSchema, environment);
  const playStoreVariables = parseOptionalVariables(playStoreSchema, environment);
  return {
    ...(appStoreVariables && { appStore: configureAppStoreVerifier(appStoreVariables) }),
    ...(playStoreVariables && { playStore: configurePlayStoreVerifier(playStoreVariables) }),
  };
}
