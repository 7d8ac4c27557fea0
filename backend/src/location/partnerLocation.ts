import type { AppContext } from '../AppContext.js';
import type { LocationEvent } from './events.js';
import { commitDueExpiry, findDueExpiry } from './expiry.js';
import { findPartnerSnapshot, type SharingSnapshot } from './locationQueries.js';
import type { PartnerLocation } from './schemas.js';
import { getVisibleLocation, NOT_SHARING } from './visibility.js';

interface CurrentSnapshot extends SharingSnapshot {
  now: Date;
}

/** Takes no lock unless an expiry is due. */
async function findCurrentSnapshot(
  context: AppContext,
  viewerId: string,
): Promise<CurrentSnapshot | null> {
  const snapshot = await findPartnerSnapshot(context.pool, context.settings.locationKey, viewerId);
  if (!snapshot) {
    return null;
  }
  const now = context.clock.getDate();
  if (await findDueExpiry(context.pool, snapshot.consent, now)) {
    await commitDueExpiry(context, snapshot.consent.userId);
    return findCurrentSnapshot(context, viewerId);
  }
  return { ...snapshot, now };
}

function createView(context: AppContext, snapshot: CurrentSnapshot | null): PartnerLocation {
  if (!snapshot) {
    return NOT_SHARING;
  }
  const { consent, location, now } = snapshot;
  return getVisibleLocation(consent, location, context.liveRouteRelay.getPoints(consent, now), now);
}

/** Returns what `viewerId` may see of their current partner's location. */
export async function getPartnerLocation(
  context: AppContext,
  viewerId: string,
): Promise<PartnerLocation> {
  return createView(context, await findCurrentSnapshot(context, viewerId));
}

/** Runs in every process, because any of them may serve the partner's next read of the route. */
export async function handleLocationEvent(
  context: AppContext,
  { walkerId, recipientId, hasLiveRoute }: LocationEvent,
): Promise<void> {
  const { liveRouteRelay, sockets } = context;
  if (!hasLiveRoute) {
    liveRouteRelay.deleteRoute(walkerId);
  }
  if (!hasLiveRoute && !sockets.has(recipientId)) {
    return;
  }
  const snapshot = await findCurrentSnapshot(context, recipientId);
  if (snapshot) {
    liveRouteRelay.updateRoute(snapshot.consent, snapshot.location);
  }
  sockets.send(recipientId, { type: 'partnerLocation', location: createView(context, snapshot) });
}
