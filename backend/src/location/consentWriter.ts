import { isDeepStrictEqual } from 'node:util';
import type { ClientBase } from 'pg';
import type { AppContext } from '../AppContext.js';
import { emitEvent } from '../realtime/events.js';
import { type Consent, getGrant } from './consent.js';
import { saveConsent } from './consentQueries.js';
import { createLocationEvent } from './events.js';
import { deleteLocation, findLocation, saveLocation } from './locationQueries.js';
import { incrementVersion, restrictLocation } from './transitions.js';

/** Saves `next`, and deletes or snaps the stored point if `next` no longer covers it. */
export async function replaceConsent(
  { settings }: AppContext,
  client: ClientBase,
  previous: Consent,
  next: Consent,
): Promise<void> {
  await saveConsent(client, next);

  const location =
    getGrant(next) && (await findLocation(client, settings.locationKey, next.userId));
  const remainingLocation = location && restrictLocation(location, previous, next);
  if (!remainingLocation) {
    await deleteLocation(client, next.userId);
  } else if (!isDeepStrictEqual(remainingLocation, location)) {
    await saveLocation(client, settings.locationKey, next.userId, remainingLocation);
  }

  // An event without a change would tell the partner that a request was made.
  const hasChanged = !isDeepStrictEqual({ ...next, version: previous.version }, previous);
  if (hasChanged && next.partnerId) {
    await emitEvent(client, createLocationEvent(next, next.partnerId));
  }
}

/**
 * Saves `next` under a new version. The version increases even if nothing else changes, which
 * invalidates every upgrade and publish that is still in transit.
 */
export async function writeConsent(
  context: AppContext,
  client: ClientBase,
  previous: Consent,
  next: Consent,
): Promise<Consent> {
  const consent = incrementVersion(previous, next);
  await replaceConsent(context, client, previous, consent);
  return consent;
}
