import { expect } from '@playwright/test';
import type { Backend } from './backend';
import type { Environment } from './environment';
import { openPartnerLive, startSharedStride } from './strides';

export const NO_LOCATION_DATA = { locationRowCount: 0, liveRoutePointCount: 0 };
export const PENDING_NOTICE = /may still see your last location$/;

export async function getLocationCounts(backend: Backend) {
  return (await backend.http.get('/dev/location-counts')).data;
}

/** Returns a walker on Home and a partner on Partner Live. */
export async function createWalkerAndPartner(environment: Environment) {
  const { maya, jonah } = await environment.createCouple();
  await openPartnerLive(jonah);
  return { walker: maya, partner: jonah };
}

export async function createSharedStride(
  environment: Environment,
  level: 'Approximate' | 'Precise',
) {
  const { walker, partner } = await createWalkerAndPartner(environment);
  await startSharedStride(walker, level);
  await expect(partner.findText(level)).toBeVisible();
  return { walker, partner };
}
