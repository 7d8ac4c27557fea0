import type { AppContext } from '../AppContext.js';
import type { RateLimit } from '../http/rateLimiter.js';
import { definePublicRoute, defineRoute, type Route } from '../http/route.js';
import { getEntitlements } from './entitlement.js';
import { recordPreview } from './preview.js';
import {
  appStoreNotificationSchema,
  entitlementsSchema,
  playStoreNotificationSchema,
  previewReportSchema,
  purchaseSchema,
  type Entitlements,
} from './schemas.js';
import { handleStoreNotification, recordPurchase } from './subscriptions.js';

/** Each purchase costs a request from the app's quota at the store. */
const PURCHASES_PER_USER: RateLimit = { name: 'purchases', maxCount: 30, windowSeconds: 3600 };

const STORE_ERRORS = {
  400: ['verification_failed', 'store_not_configured'],
  503: ['store_unavailable'],
};

function getCurrentEntitlements(context: AppContext, userId: string): Promise<Entitlements> {
  return getEntitlements(context.pool, userId, context.clock.getDate());
}

export const entitlementRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/entitlement',
    operationId: 'getEntitlements',
    summary: 'Returns the Plus entitlement of each source',
    response: entitlementsSchema,
    handle: ({ context, session }) => getCurrentEntitlements(context, session.userId),
  }),
  defineRoute({
    method: 'put',
    path: '/entitlement/preview',
    operationId: 'recordPreview',
    summary: "Records the phone's preview start. The earliest start wins",
    body: previewReportSchema,
    response: entitlementsSchema,
    async handle({ context, session, body }) {
      await recordPreview(context, session.userId, body.elapsedMs);
      return getCurrentEntitlements(context, session.userId);
    },
  }),
  defineRoute({
    method: 'post',
    path: '/purchases',
    operationId: 'recordPurchase',
    summary: 'Verifies a purchase with its store and binds it to the account',
    body: purchaseSchema,
    response: entitlementsSchema,
    errors: { ...STORE_ERRORS, 409: ['purchase_owned_by_another_account'], 429: ['rate_limited'] },
    async handle({ context, session, body }) {
      await context.rateLimiter.consume(PURCHASES_PER_USER, session.userId);
      await recordPurchase(context, session.userId, body);
      return getCurrentEntitlements(context, session.userId);
    },
  }),
  definePublicRoute({
    method: 'post',
    path: '/store-notifications/app-store',
    operationId: 'handleAppStoreNotification',
    summary: 'Receives App Store Server Notifications, version 2',
    body: appStoreNotificationSchema,
    errors: STORE_ERRORS,
    handle: ({ context, body }) =>
      handleStoreNotification(context, 'appStore', { payload: body.signedPayload }),
  }),
  definePublicRoute({
    method: 'post',
    path: '/store-notifications/play-store',
    operationId: 'handlePlayStoreNotification',
    summary: "Receives Google Play's developer notifications from an authenticated Pub/Sub push",
    body: playStoreNotificationSchema,
    errors: STORE_ERRORS,
    handle: ({ context, request, body }) =>
      handleStoreNotification(context, 'playStore', {
        payload: body.message.data,
        authorizationHeader: request.get('Authorization'),
      }),
  }),
];
