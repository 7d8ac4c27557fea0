import { androidpublisher, type androidpublisher_v3, auth } from '@googleapis/androidpublisher';
import { OAuth2Client } from 'google-auth-library';
import { z } from 'zod';
import { findPlan } from './products.js';
import {
  type PurchaseVerifier,
  type StoreSubscription,
  VerificationError,
} from './PurchaseVerifier.js';
import type { SubscriptionStatus } from './schemas.js';

type PlaySubscription = androidpublisher_v3.Schema$SubscriptionPurchaseV2;

const PUBLISHER_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';

/** 400: malformed or another app's token. 404: unknown token. 410: expired over 60 days ago. */
const NOT_FOUND_STATUSES = [400, 404, 410];

const purchaseReferenceSchema = z.object({ purchaseToken: z.string() });
const developerNotificationSchema = z.object({
  packageName: z.string(),
  subscriptionNotification: purchaseReferenceSchema.optional(),
  voidedPurchaseNotification: purchaseReferenceSchema.optional(),
});

interface PlayStoreOptions {
  packageName: string;
  /** The service account that calls the Play Developer API. */
  clientEmail: string;
  privateKey: string;
  /** The service account and audience of the Pub/Sub push subscription's identity token. */
  notificationEmail: string;
  notificationAudience: string;
  fetchImplementation: typeof fetch;
}

/** A purchase id is the purchase token. */
export function createPlayStoreVerifier(options: PlayStoreOptions): PurchaseVerifier {
  const { packageName, fetchImplementation } = options;
  const identityClient = new OAuth2Client({ transporterOptions: { fetchImplementation } });
  const { purchases } = androidpublisher({
    version: 'v3',
    auth: new auth.JWT({
      email: options.clientEmail,
      key: options.privateKey,
      scopes: PUBLISHER_SCOPE,
      transporterOptions: { fetchImplementation },
    }),
  });

  return {
    // A purchase token has no signature. Only `fetchSubscription` can confirm it.
    verifyReceipt: (purchaseToken) => Promise.resolve(purchaseToken),

    async verifyNotification({ payload, authorizationHeader = '' }) {
      await verifyIdentityToken(
        identityClient,
        authorizationHeader.replace('Bearer ', ''),
        options,
      );
      return decodePurchaseToken(payload, packageName);
    },

    async fetchSubscription(purchaseToken) {
      const { status, data } = await purchases.subscriptionsv2.get(
        { packageName, token: purchaseToken },
        {
          retry: false,
          validateStatus: (code) => code === 200 || NOT_FOUND_STATUSES.includes(code),
        },
      );
      return status === 200 ? convertSubscription(data) : null;
    },
  };
}

async function verifyIdentityToken(
  client: OAuth2Client,
  idToken: string,
  { notificationAudience, notificationEmail }: PlayStoreOptions,
): Promise<void> {
  // `verifyIdToken` would report a failed certificate download and a forged token alike.
  const { certs } = await client.getFederatedSignonCertsAsync();
  const ticket = await client
    .verifySignedJwtWithCertsAsync(idToken, certs, notificationAudience, client.issuers)
    .catch(() => {
      // The library's message contains the token, so it is not passed on.
      throw new VerificationError('Authorization must hold an unexpired Google identity token');
    });
  const claims = ticket.getPayload();
  if (claims?.email !== notificationEmail || claims.email_verified !== true) {
    throw new VerificationError('The identity token belongs to another service account');
  }
}

/** A topic may also carry test messages and other apps' notifications. Both yield `null`. */
function decodePurchaseToken(payload: string, packageName: string): string | null {
  const json: unknown = JSON.parse(Buffer.from(payload, 'base64').toString());
  const notification = developerNotificationSchema.parse(json);
  const purchase = notification.subscriptionNotification ?? notification.voidedPurchaseNotification;
  return purchase && notification.packageName === packageName ? purchase.purchaseToken : null;
}

function convertSubscription(subscription: PlaySubscription): StoreSubscription | null {
  const lineItem = subscription.lineItems?.find((item) => item.expiryTime);
  const plan = findPlan(lineItem?.productId);
  if (plan === undefined || !lineItem?.expiryTime) {
    return null;
  }
  // A resubscription made in the Play Store app has only the expired subscription's identifiers.
  const identifiers =
    subscription.externalAccountIdentifiers ??
    subscription.outOfAppPurchaseContext?.expiredExternalAccountIdentifiers;
  return {
    plan,
    status: convertState(subscription.subscriptionState),
    expiresAt: new Date(lineItem.expiryTime),
    accountToken: identifiers?.obfuscatedExternalAccountId ?? null,
    replacedPurchaseId: subscription.linkedPurchaseToken,
  };
}

function convertState(state: PlaySubscription['subscriptionState']): SubscriptionStatus {
  switch (state) {
    case 'SUBSCRIPTION_STATE_ACTIVE':
      return 'renewing';
    case 'SUBSCRIPTION_STATE_CANCELED':
      return 'cancelled';
    case 'SUBSCRIPTION_STATE_IN_GRACE_PERIOD':
      return 'gracePeriod';
    default:
      return 'inactive';
  }
}
