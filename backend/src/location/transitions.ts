import { addMilliseconds } from 'date-fns/addMilliseconds';
import { type Consent, getGrant, getOpenStride, type LatestLocation } from './consent.js';
import { FINAL_STATE_TTL_MS, STRIDE_CONSENT_TTL_MS } from './limits.js';
import { limitPointLevel } from './point.js';
import type { ConsentDowngrade, ConsentUpgrade, SharingLevel } from './schemas.js';

const LEVEL_RANKS: Record<SharingLevel, number> = { off: 0, approximate: 1, precise: 2 };

function getMinLevel(first: SharingLevel, second: SharingLevel): SharingLevel {
  return LEVEL_RANKS[first] <= LEVEL_RANKS[second] ? first : second;
}

/** An unshared stride is stored only while its pause freezes continuous sharing. */
function dropUnsharedStride(consent: Consent): Consent {
  const { stride } = consent;
  if (stride?.level !== 'off' || stride.state === 'ended') {
    return consent;
  }
  const isPausingContinuous = stride.state === 'paused' && consent.continuousLevel !== 'off';
  return {
    ...consent,
    stride: isPausingContinuous ? { ...stride, liveRoute: false, expiresAt: null } : null,
  };
}

function limitStride(consent: Consent, maxLevel: SharingLevel, allowsLiveRoute = true): Consent {
  const { stride } = consent;
  return dropUnsharedStride({
    ...consent,
    stride: stride && {
      ...stride,
      level: getMinLevel(stride.level, maxLevel),
      liveRoute: stride.liveRoute && allowsLiveRoute,
    },
  });
}

export function applyUpgrade(consent: Consent, upgrade: ConsentUpgrade, now: Date): Consent {
  if (!upgrade.stride && !upgrade.continuousLevel) {
    return consent;
  }
  // A level change or a resume does not extend the opt-in.
  const isSameStride = consent.stride?.strideId === upgrade.stride?.strideId;
  const expiresAt =
    (isSameStride ? consent.stride?.expiresAt : null) ??
    addMilliseconds(now, STRIDE_CONSENT_TTL_MS);
  return dropUnsharedStride({
    ...consent,
    stride: upgrade.stride ? { ...upgrade.stride, expiresAt } : consent.stride,
    continuousLevel: upgrade.continuousLevel ?? consent.continuousLevel,
    revokedAt: null,
    plusExpiredAt: null,
  });
}

export function applyDowngrade(consent: Consent, downgrade: ConsentDowngrade): Consent {
  const { stride, continuous } = downgrade;
  const continuousLevel =
    continuous?.pairingId === consent.pairingId
      ? getMinLevel(consent.continuousLevel, continuous.level)
      : consent.continuousLevel;
  const strideLimit = stride?.strideId === consent.stride?.strideId ? stride : undefined;
  return limitStride(
    { ...consent, continuousLevel },
    strideLimit?.level ?? 'precise',
    strideLimit?.liveRoute,
  );
}

export function applyPause(consent: Consent, strideId: string): Consent {
  const openStride = getOpenStride(consent);
  if (openStride?.strideId === strideId) {
    return { ...consent, stride: { ...openStride, state: 'paused' } };
  }
  if (openStride || consent.continuousLevel === 'off') {
    return consent;
  }
  return {
    ...consent,
    stride: { strideId, state: 'paused', level: 'off', liveRoute: false, expiresAt: null },
  };
}

interface StrideFinish {
  strideId: string;
  state: 'arrived' | 'ended';
  finishedAt: Date;
}

export function applyFinish(consent: Consent, finish: StrideFinish): Consent {
  const { strideId, state, finishedAt } = finish;
  const openStride = getOpenStride(consent);
  if (openStride?.strideId !== strideId) {
    return consent;
  }
  if (openStride.level === 'off') {
    return { ...consent, stride: null };
  }
  const level = state === 'arrived' ? openStride.level : 'off';
  const expiresAt = addMilliseconds(finishedAt, FINAL_STATE_TTL_MS);
  return { ...consent, stride: { strideId, state, level, liveRoute: false, expiresAt } };
}

export function clearConsent(consent: Consent): Consent {
  return { ...consent, stride: null, continuousLevel: 'off', revokedAt: null };
}

export function applyRevoke(consent: Consent, now: Date): Consent {
  return { ...clearConsent(consent), revokedAt: now };
}

export function limitToFreeTier(consent: Consent, now: Date): Consent {
  return limitStride({ ...consent, continuousLevel: 'off', plusExpiredAt: now }, 'approximate');
}

/** Returns the same object if nothing in `consent` has expired at `now`. */
export function applyTimeExpiry(consent: Consent, now: Date): Consent {
  const { stride, revokedAt } = consent;
  if (revokedAt && addMilliseconds(revokedAt, FINAL_STATE_TTL_MS) <= now) {
    return { ...consent, revokedAt: null };
  }
  if (stride?.expiresAt && stride.expiresAt <= now) {
    return getOpenStride(consent) ? limitStride(consent, 'off') : { ...consent, stride: null };
  }
  return consent;
}

/** Gives `next` the version after `previous`, and clears the live route if its terms changed. */
export function incrementVersion(previous: Consent, next: Consent): Consent {
  const version = previous.version + 1;
  const keepsLiveRoute =
    previous.stride?.strideId === next.stride?.strideId &&
    previous.stride?.level === next.stride?.level &&
    previous.stride?.liveRoute === next.stride?.liveRoute;
  return {
    ...next,
    version,
    liveRouteVersion: keepsLiveRoute ? previous.liveRouteVersion : version,
  };
}

/** Returns what remains of `location`, stored under `previous`, once consent becomes `next`. */
export function restrictLocation(
  location: LatestLocation,
  previous: Consent,
  next: Consent,
): LatestLocation | null {
  const grant = getGrant(next);
  if (!grant) {
    return null;
  }
  // A stride's point never outlives that stride's sharing, even if continuous sharing is on.
  const isSameSharedStride =
    grant.mode === 'stride' &&
    previous.stride?.strideId === next.stride?.strideId &&
    getOpenStride(previous)?.strideId === getOpenStride(next)?.strideId;
  if (getGrant(previous)?.mode === 'stride' && !isSameSharedStride) {
    return null;
  }
  return { ...location, point: location.point && limitPointLevel(location.point, grant.level) };
}
