import { millisecondsInHour, millisecondsInMinute, millisecondsInSecond } from 'date-fns/constants';

export type SharingMode = 'stride' | 'continuous';

export const PUBLISH_INTERVAL_MS: Record<SharingMode, number> = {
  stride: 30 * millisecondsInSecond,
  continuous: 5 * millisecondsInMinute,
};

export const STALE_AFTER_MS: Record<SharingMode, number> = {
  stride: 10 * millisecondsInMinute,
  continuous: 30 * millisecondsInMinute,
};

/** Equals the app's request timeout, which bounds the delay of a request that succeeds. */
export const JITTER_TOLERANCE_MS = 10 * millisecondsInSecond;

export const POINT_TTL_MS = 2 * millisecondsInHour;
export const STRIDE_CONSENT_TTL_MS = 12 * millisecondsInHour;

/** How long the arrived, ended and revoked states stay visible. */
export const FINAL_STATE_TTL_MS = millisecondsInHour;

/** How long a downgradeId is kept for deduplication. A later replay can still only lower consent. */
export const DOWNGRADE_ID_TTL_MS = 24 * millisecondsInHour;
