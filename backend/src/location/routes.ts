import { defineRoute, type Route } from '../http/route.js';
import { downgradeConsent, getConsent, revokeLocation, upgradeConsent } from './consentService.js';
import { publishLocation } from './publish.js';
import {
  consentDowngradeSchema,
  consentSchema,
  consentUpgradeSchema,
  locationUpdateSchema,
  revokeQuerySchema,
  strideParamsSchema,
  strideStateChangeSchema,
} from './schemas.js';
import { changeStrideState } from './strideService.js';

export const locationRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/consent',
    operationId: 'getConsent',
    summary: 'Returns what the user currently shares',
    response: consentSchema,
    handle: ({ context, session }) => getConsent(context, session.userId),
  }),
  defineRoute({
    method: 'put',
    path: '/consent',
    operationId: 'upgradeConsent',
    summary: 'Shares more, if consentVersion is current',
    body: consentUpgradeSchema,
    response: consentSchema,
    errors: { 403: ['consent_outdated', 'not_paired', 'stride_finished', 'plus_required'] },
    handle: ({ context, session, body }) => upgradeConsent(context, session.userId, body),
  }),
  defineRoute({
    method: 'post',
    path: '/consent/downgrades',
    operationId: 'downgradeConsent',
    summary: 'Lowers consent to at most the given values, once per downgradeId',
    body: consentDowngradeSchema,
    response: consentSchema,
    handle: ({ context, session, body }) => downgradeConsent(context, session.userId, body),
  }),
  defineRoute({
    method: 'put',
    path: '/strides/:strideId/state',
    operationId: 'changeStrideState',
    summary: 'Pauses or finishes a stride, once per downgradeId',
    params: strideParamsSchema,
    body: strideStateChangeSchema,
    response: consentSchema,
    handle: ({ context, session, params, body }) =>
      changeStrideState(context, session.userId, params.strideId, body),
  }),
  defineRoute({
    method: 'put',
    path: '/location',
    operationId: 'publishLocation',
    summary: 'Overwrites the latest location, if consentVersion is current',
    body: locationUpdateSchema,
    errors: { 403: ['consent_outdated', 'not_sharing'], 429: ['rate_limited'] },
    handle: ({ context, session, body }) => publishLocation(context, session.userId, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/location',
    operationId: 'revokeLocation',
    summary: 'Revokes stride and continuous sharing, and deletes the location and the live route',
    query: revokeQuerySchema,
    handle: ({ context, session, query }) => revokeLocation(context, session.userId, query),
  }),
];
