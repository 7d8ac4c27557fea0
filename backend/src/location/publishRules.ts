import { addMilliseconds } from 'date-fns/addMilliseconds';
import { differenceInMilliseconds } from 'date-fns/differenceInMilliseconds';
import { subMilliseconds } from 'date-fns/subMilliseconds';
import type { Grant, LatestLocation } from './consent.js';
import { JITTER_TOLERANCE_MS, POINT_TTL_MS, PUBLISH_INTERVAL_MS } from './limits.js';
import { limitPointLevel } from './point.js';
import type { LocationUpdate } from './schemas.js';

type PublishDecision =
  | { action: 'store'; location: LatestLocation }
  | { action: 'ignore' }
  | { action: 'throttle'; retryAfterMs: number };

export function createLocation(update: LocationUpdate, grant: Grant, now: Date): LatestLocation {
  const fix = update.fix && update.fix.ageMs < POINT_TTL_MS ? update.fix : null;
  return {
    point: fix && limitPointLevel(fix, grant.level),
    recordedAt: subMilliseconds(now, fix?.ageMs ?? 0),
    consentVersion: update.consentVersion,
    sequence: update.sequence,
    nextPublishAt: addMilliseconds(now, PUBLISH_INTERVAL_MS[grant.mode]),
  };
}

// `recordedAt` is stamped on receipt, so only `sequence` can detect a request delayed in transit.
function isOutOfOrder(received: LatestLocation, stored: LatestLocation): boolean {
  if (received.consentVersion === stored.consentVersion && received.sequence <= stored.sequence) {
    return true;
  }
  return (
    stored.point !== null &&
    differenceInMilliseconds(stored.recordedAt, received.recordedAt) > JITTER_TOLERANCE_MS
  );
}

/** While paused, a publish is a heartbeat: it refreshes `recordedAt` and does not move the point. */
export function freezePoint(
  received: LatestLocation,
  stored: LatestLocation,
  now: Date,
): LatestLocation {
  // If the phone went offline before the pause, the stored point is not where the walker paused.
  const isStoredOutdated =
    stored.consentVersion !== received.consentVersion &&
    differenceInMilliseconds(now, stored.nextPublishAt) > JITTER_TOLERANCE_MS;
  if (!received.point || !stored.point || isStoredOutdated) {
    return received;
  }
  const isLevelRaised = received.point.level === 'precise' && stored.point.level === 'approximate';
  return isLevelRaised
    ? received
    : { ...received, point: limitPointLevel(stored.point, received.point.level) };
}

export function decidePublish(
  received: LatestLocation,
  stored: LatestLocation | null,
  now: Date,
): PublishDecision {
  if (stored && isOutOfOrder(received, stored)) {
    return { action: 'ignore' };
  }
  const isStateChange =
    stored?.consentVersion !== received.consentVersion ||
    stored.point?.level !== received.point?.level;
  if (isStateChange) {
    return { action: 'store', location: received };
  }
  const earlyByMs = Math.max(0, differenceInMilliseconds(stored.nextPublishAt, now));
  if (earlyByMs > JITTER_TOLERANCE_MS) {
    return { action: 'throttle', retryAfterMs: earlyByMs };
  }
  // An early publish postpones the next one, so the tolerance does not raise the average rate.
  const nextPublishAt = addMilliseconds(received.nextPublishAt, earlyByMs);
  return { action: 'store', location: { ...received, nextPublishAt } };
}
