import type { SharingMode } from './limits.js';
import type { Point } from './point.js';
import type { PointLevel, SharingLevel } from './schemas.js';

export interface StrideConsent {
  strideId: string;
  state: 'active' | 'paused' | 'arrived' | 'ended';
  /** 'off' for an ended stride, and for an unshared stride that pauses continuous sharing. */
  level: SharingLevel;
  liveRoute: boolean;
  /** The end of the opt-in, or of the arrived or ended state. Null while there is neither. */
  expiresAt: Date | null;
}

export interface Consent {
  userId: string;
  version: number;
  pairingId: string | null;
  partnerId: string | null;
  stride: StrideConsent | null;
  continuousLevel: SharingLevel;
  /** The `version` at which the live route was last cleared. */
  liveRouteVersion: number;
  revokedAt: Date | null;
  plusExpiredAt: Date | null;
}

export interface LatestLocation {
  /** Null if the phone reported that it has no fix. */
  point: Point | null;
  recordedAt: Date;
  consentVersion: number;
  sequence: number;
  nextPublishAt: Date;
}

/** The one consent, stride or continuous, that covers the stored point. */
export interface Grant {
  mode: SharingMode;
  level: PointLevel;
}

export function getGrant({ stride, continuousLevel }: Consent): Grant | null {
  if (stride && stride.level !== 'off') {
    return { mode: 'stride', level: stride.level };
  }
  return continuousLevel === 'off' ? null : { mode: 'continuous', level: continuousLevel };
}

export function getOpenStride({ stride }: Consent): StrideConsent | null {
  return stride?.state === 'active' || stride?.state === 'paused' ? stride : null;
}

export function requiresPlus({ stride, continuousLevel }: Consent): boolean {
  return stride?.level === 'precise' || continuousLevel !== 'off';
}
