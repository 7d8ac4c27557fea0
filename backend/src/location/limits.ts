import { hoursToMilliseconds, minutesToMilliseconds, secondsToMilliseconds } from 'date-fns';

export type SharingMode = 'stride' | 'continuous';

export const PUBLISH_INTERVAL_MS: Record<SharingMode, number> = {
  stride: secondsToMilliseconds(30),
  continuous: minutesToMilliseconds(5),
};

export const STALE_AFTER_MS: Record<SharingMode, number> = {
  stride: minutesToMilliseconds(10),
  continuous: minutesToMilliseconds(30),
};

/** Equals the app's request timeout, which bounds the delay of a request that succeeds. */
export const JITTER_TOLERANCE_MS = secondsToMilliseconds(10);

export const POINT_TTL_MS = hoursToMilliseconds(2);
export const STRIDE_CONSENT_TTL_MS = hoursToMilliseconds(12);

/** How long the arrived, ended and revoked states stay visible. */
export const FINAL_STATE_TTL_MS = hoursToMilliseconds(1);

/** How long a downgradeId is kept for deduplication. A later replay can still only lower consent. */
export const DOWNGRADE_ID_TTL_MS = hoursToMilliseconds(24);
