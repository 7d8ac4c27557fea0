import { randomUUID } from 'node:crypto';
import { APIError, AppStoreServerAPIClient, Status } from '@apple/app-store-server-library';
import { createAppStoreVerifier } from '../../../src/entitlements/appStoreVerifier.js';
import { APP_ID, DEFAULT_PURCHASE } from './purchases.js';
import { createCertificateChain, generatePemKeys } from './signing.js';
import { useStoreServer } from './useStoreServer.js';

const APP_APPLE_ID = 1234567890;

const STATUSES = {
  active: Status.ACTIVE,
  cancelled: Status.ACTIVE,
  gracePeriod: Status.BILLING_GRACE_PERIOD,
  onHold: Status.BILLING_RETRY,
  expired: Status.EXPIRED,
  refunded: Status.REVOKED,
};

const trustedChain = createCertificateChain();
const untrustedChain = createCertificateChain();
const apiKey = generatePemKeys('ec').privateKey;

function signTransaction(purchase, chain = trustedChain) {
  return chain.signPayload({
    originalTransactionId: purchase.id,
    bundleId: purchase.appId,
    productId: purchase.productId,
    appAccountToken: purchase.accountToken,
    expiresDate: Date.parse(purchase.expiresAt),
    environment: purchase.environment,
  });
}

function describeStatus(purchase) {
  return {
    originalTransactionId: purchase.id,
    status: STATUSES[purchase.state],
    signedTransactionInfo: signTransaction(purchase),
    signedRenewalInfo: trustedChain.signPayload({
      autoRenewStatus: purchase.state === 'cancelled' ? 0 : 1,
      gracePeriodExpiresDate: purchase.gracePeriodEndsAt && Date.parse(purchase.gracePeriodEndsAt),
      environment: purchase.environment,
    }),
  };
}

/** Mocks the App Store Server API. Changing a returned purchase changes what the store reports. */
export function useMockAppStore() {
  const storeServer = useStoreServer();
  const purchases = [];

  storeServer.app.get('/:environment/inApps/v1/subscriptions/:id', ({ params }, response) => {
    const purchase = purchases.find(
      ({ id, environment }) => id === params.id && environment === params.environment,
    );
    if (purchase && purchase.state !== 'deleted') {
      response.json({ data: [{ lastTransactions: [describeStatus(purchase)] }] });
    } else {
      response.status(404).json({ errorCode: APIError.TRANSACTION_ID_NOT_FOUND });
    }
  });

  function createApiClient(environment) {
    class LoopbackApiClient extends AppStoreServerAPIClient {
      makeFetchRequest(path, _query, method, body, headers) {
        return storeServer.fetchLoopback(`/${environment}${path}`, { method, body, headers });
      }
    }
    return new LoopbackApiClient(apiKey, 'KEY_ID', randomUUID(), APP_ID, environment);
  }

  return {
    storeServer,
    verifier: createAppStoreVerifier({
      bundleId: APP_ID,
      appAppleId: APP_APPLE_ID,
      rootCertificates: [trustedChain.rootCertificate],
      enableOnlineChecks: false,
      createApiClient,
    }),

    createPurchase(fields = {}) {
      const id = String(2000000000 + purchases.length);
      const purchase = {
        ...DEFAULT_PURCHASE,
        id,
        store: 'appStore',
        environment: 'Production',
        ...fields,
      };
      purchase.receipt = signTransaction(purchase);
      purchases.push(purchase);
      return purchase;
    },

    forgeReceipt: (purchase) => signTransaction(purchase, untrustedChain),

    /** Without a purchase, creates the notification that tests the server's URL. */
    createNotification(purchase, { isForged = false } = {}) {
      const signedPayload = (isForged ? untrustedChain : trustedChain).signPayload({
        notificationType: purchase ? 'DID_RENEW' : 'TEST',
        data: {
          appAppleId: purchase?.environment === 'Sandbox' ? undefined : APP_APPLE_ID,
          bundleId: purchase?.appId ?? APP_ID,
          environment: purchase?.environment ?? 'Production',
          ...(purchase && describeStatus(purchase)),
        },
      });
      return { path: '/store-notifications/app-store', headers: {}, body: { signedPayload } };
    },
  };
}
