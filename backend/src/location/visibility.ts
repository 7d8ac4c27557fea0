import { differenceInMilliseconds } from 'date-fns/differenceInMilliseconds';
import { type Consent, getGrant, type LatestLocation } from './consent.js';
import { FINAL_STATE_TTL_MS, POINT_TTL_MS, STALE_AFTER_MS } from './limits.js';
import { limitPointLevel } from './point.js';
import type { Coordinates, LocationFix, PartnerLocation, PointLevel } from './schemas.js';

export const NOT_SHARING: PartnerLocation = {
  state: 'notSharing',
  mode: null,
  point: null,
  liveRoutePoints: [],
  eventAgeMs: null,
  staleInMs: null,
  expiresInMs: null,
  stateAfterExpiry: 'notSharing',
};

function getVisiblePoint(
  location: LatestLocation | null,
  maxLevel: PointLevel,
  now: Date,
): LocationFix | null {
  if (!location?.point) {
    return null;
  }
  // The process that stamped `recordedAt` may have a clock that is slightly ahead.
  const ageMs = Math.max(0, differenceInMilliseconds(now, location.recordedAt));
  return ageMs < POINT_TTL_MS ? { ...limitPointLevel(location.point, maxLevel), ageMs } : null;
}

function createFinalStateView(
  state: 'arrived' | 'ended' | 'revoked',
  expiresInMs: number,
  consent: Consent,
): PartnerLocation {
  return {
    ...NOT_SHARING,
    state,
    eventAgeMs: Math.max(0, FINAL_STATE_TTL_MS - expiresInMs),
    expiresInMs,
    stateAfterExpiry: consent.continuousLevel === 'off' ? 'notSharing' : 'unavailable',
  };
}

/**
 * Decides what the partner may see. Every read, over HTTP or the WebSocket, goes through it.
 * `consent` must belong to the viewer's current partner and have expiry applied at `now`.
 */
export function getVisibleLocation(
  consent: Consent,
  location: LatestLocation | null,
  liveRoutePoints: Coordinates[],
  now: Date,
): PartnerLocation {
  const { stride, revokedAt } = consent;
  if (revokedAt) {
    const expiresInMs = FINAL_STATE_TTL_MS - differenceInMilliseconds(now, revokedAt);
    return createFinalStateView('revoked', expiresInMs, consent);
  }

  const grant = getGrant(consent);
  const point = grant && getVisiblePoint(location, grant.level, now);
  if (stride?.expiresAt && (stride.state === 'arrived' || stride.state === 'ended')) {
    const expiresInMs = differenceInMilliseconds(stride.expiresAt, now);
    return {
      ...createFinalStateView(stride.state, expiresInMs, consent),
      mode: 'stride',
      point: stride.state === 'arrived' ? point : null,
    };
  }
  if (!grant) {
    return NOT_SHARING;
  }
  if (!point) {
    return { ...NOT_SHARING, state: 'unavailable', mode: grant.mode };
  }

  const staleInMs = STALE_AFTER_MS[grant.mode] - point.ageMs;
  const currentState = stride?.state === 'paused' ? 'paused' : point.level;
  return {
    state: staleInMs < 0 ? 'stale' : currentState,
    mode: grant.mode,
    point,
    liveRoutePoints: stride?.liveRoute ? liveRoutePoints : [],
    eventAgeMs: null,
    staleInMs: Math.max(0, staleInMs),
    expiresInMs: POINT_TTL_MS - point.ageMs,
    stateAfterExpiry: 'unavailable',
  };
}
