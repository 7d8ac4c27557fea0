import { millisecondsInDay } from 'date-fns/constants';
import type { MockServer } from './mockServer';

export const OWN_SUBSCRIPTION = {
  store: 'appStore',
  plan: 'monthly',
  status: 'renewing',
  periodEndsAt: '2027-02-12T12:00:00.000Z',
  remainingMs: 30 * millisecondsInDay,
};

export const PARTNER_SUBSCRIPTION = { pairingId: 'pairing-1', remainingMs: 30 * millisecondsInDay };

/** Makes both entitlement routes respond with `entitlements`, and returns that response. */
export function mockEntitlements(server: MockServer, entitlements = {}) {
  const response = { body: { own: null, partner: null, preview: null, ...entitlements } };
  server.setResponse('GET /entitlement', response);
  server.setResponse('PUT /entitlement/preview', response);
  return response;
}
