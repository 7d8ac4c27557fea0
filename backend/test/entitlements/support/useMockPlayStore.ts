import { randomUUID } from 'node:crypto';
import { createPlayStoreVerifier } from '../../../src/entitlements/playStoreVerifier.js';
import { APP_ID, DEFAULT_PURCHASE } from './purchases.js';
import { encodeJson, generatePemKeys, signToken } from './signing.js';
import { useStoreServer } from './useStoreServer.js';

export const ACCESS_TOKEN = 'play-access-token';

const NOTIFICATION_EMAIL = 'pubsub@alongside.test';
const NOTIFICATION_AUDIENCE = 'https://api.alongside.test/store-notifications/play-store';
const SUBSCRIPTION_PATH =
  '/androidpublisher/v3/applications/:appId/purchases/subscriptionsv2/tokens/:token';

const STATES = {
  active: 'SUBSCRIPTION_STATE_ACTIVE',
  cancelled: 'SUBSCRIPTION_STATE_CANCELED',
  gracePeriod: 'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  onHold: 'SUBSCRIPTION_STATE_ON_HOLD',
  paused: 'SUBSCRIPTION_STATE_PAUSED',
  pending: 'SUBSCRIPTION_STATE_PENDING',
  expired: 'SUBSCRIPTION_STATE_EXPIRED',
  refunded: 'SUBSCRIPTION_STATE_EXPIRED',
};

const googleKeys = generatePemKeys('rsa');
const serviceAccountKeys = generatePemKeys('rsa');

function describeSubscription(purchase) {
  return {
    subscriptionState: STATES[purchase.state],
    externalAccountIdentifiers: purchase.accountToken && {
      obfuscatedExternalAccountId: purchase.accountToken,
    },
    linkedPurchaseToken: purchase.linkedPurchaseToken,
    outOfAppPurchaseContext: purchase.outOfAppPurchaseContext,
    lineItems: [
      {
        productId: purchase.productId,
        expiryTime: purchase.gracePeriodEndsAt ?? purchase.expiresAt,
      },
    ],
  };
}

function signIdentityToken(privateKey, claims) {
  const issuedAtSeconds = Math.floor(Date.now() / 1000);
  const payload = {
    iss: 'https://accounts.google.com',
    aud: NOTIFICATION_AUDIENCE,
    email: NOTIFICATION_EMAIL,
    email_verified: true,
    iat: issuedAtSeconds,
    exp: issuedAtSeconds + 3600,
    ...claims,
  };
  return signToken({ alg: 'RS256', kid: 'googleKey' }, payload, privateKey);
}

/** Mocks Google's OAuth and Play APIs. Changing a returned purchase changes what the store reports. */
export function useMockPlayStore() {
  const storeServer = useStoreServer();
  const purchases = new Map();

  storeServer.app
    .post(['/token', '/oauth2/v4/token'], (_request, response) =>
      response.json({ access_token: ACCESS_TOKEN, expires_in: 3600 }),
    )
    .get('/oauth2/v1/certs', (_request, response) =>
      response.json({ googleKey: googleKeys.publicKey }),
    )
    .get(SUBSCRIPTION_PATH, ({ params, headers }, response) => {
      const purchase = purchases.get(params.token);
      if (headers.authorization !== `Bearer ${ACCESS_TOKEN}`) {
        response.status(401).json({ error: { code: 401, message: 'Invalid Credentials' } });
      } else if (purchase?.appId !== params.appId) {
        response.status(400).json({ error: { code: 400, message: 'Invalid Value' } });
      } else if (purchase.state === 'deleted') {
        response.status(410).json({ error: { code: 410, message: 'No longer available' } });
      } else {
        response.json(describeSubscription(purchase));
      }
    });

  return {
    storeServer,
    verifier: createPlayStoreVerifier({
      packageName: APP_ID,
      clientEmail: 'publisher@alongside.test',
      privateKey: serviceAccountKeys.privateKey,
      notificationEmail: NOTIFICATION_EMAIL,
      notificationAudience: NOTIFICATION_AUDIENCE,
      fetchImplementation: storeServer.fetchLoopback,
    }),

    createPurchase(fields = {}) {
      const purchase = {
        ...DEFAULT_PURCHASE,
        store: 'playStore',
        receipt: randomUUID(),
        ...fields,
      };
      purchases.set(purchase.receipt, purchase);
      return purchase;
    },

    forgeReceipt: () => randomUUID(),

    /** Without a purchase, creates the notification that tests the server's URL. */
    createNotification(purchase, { isForged = false, claims = {} } = {}) {
      const { privateKey } = isForged ? serviceAccountKeys : googleKeys;
      const notification = purchase
        ? {
            packageName: purchase.appId,
            subscriptionNotification: { purchaseToken: purchase.receipt },
          }
        : { packageName: APP_ID, testNotification: { version: '1.0' } };
      return {
        path: '/store-notifications/play-store',
        headers: { Authorization: `Bearer ${signIdentityToken(privateKey, claims)}` },
        body: { message: { data: encodeJson(notification, 'base64'), messageId: randomUUID() } },
      };
    },
  };
}
