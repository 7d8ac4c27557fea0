import { calculateDistanceM } from './coordinates';
import type { LocationFix } from './location';

/** Consecutive outliers after which they, and not the accepted fix, are taken as the position. */
const RELOCATION_FIX_COUNT = 3;
/** Displacement that measurement noise explains, whatever the time between two fixes. */
const MIN_NOISE_TOLERANCE_M = 20;

export interface OutlierFilter {
  acceptedFix: LocationFix | null;
  /** Fixes rejected since `acceptedFix`. */
  outliers: LocationFix[];
}

export interface FilterResult {
  filter: OutlierFilter;
  /** `relocated` accepts a fix that has no plausible path from the previous accepted fix. */
  verdict: 'accepted' | 'relocated' | 'rejected';
}

export const EMPTY_OUTLIER_FILTER: OutlierFilter = { acceptedFix: null, outliers: [] };

/** Receivers report (0, 0) before their first fix, and iOS marks a bad fix by negative accuracy. */
function isValidFix({ lat, lng, time, accuracyM }: LocationFix): boolean {
  const isInRange = Math.abs(lat) <= 90 && Math.abs(lng) <= 180;
  return isInRange && (lat !== 0 || lng !== 0) && Number.isFinite(time) && (accuracyM ?? 0) >= 0;
}

function isReachable(from: LocationFix, to: LocationFix, maxSpeedMps: number): boolean {
  const durationS = (to.time - from.time) / 1000;
  const toleranceM = Math.max(MIN_NOISE_TOLERANCE_M, (from.accuracyM ?? 0) + (to.accuracyM ?? 0));
  return durationS >= 0 && calculateDistanceM(from, to) <= maxSpeedMps * durationS + toleranceM;
}

/** Rejects `fix` if it is invalid or implies a speed above `maxSpeedMps`. */
export function filterFix(
  filter: OutlierFilter,
  fix: LocationFix,
  maxSpeedMps: number,
): FilterResult {
  if (!isValidFix(fix)) {
    return { filter, verdict: 'rejected' };
  }
  const { acceptedFix, outliers } = filter;
  const filterAfterAccept = { acceptedFix: fix, outliers: [] };
  if (!acceptedFix) {
    return { filter: filterAfterAccept, verdict: 'relocated' };
  }
  // Without this check, any jump would become reachable once enough time had passed.
  const lastOutlier = outliers.at(-1);
  const continuesOutlier =
    lastOutlier !== undefined &&
    calculateDistanceM(lastOutlier, fix) < calculateDistanceM(acceptedFix, fix);
  if (!continuesOutlier && isReachable(acceptedFix, fix, maxSpeedMps)) {
    return { filter: filterAfterAccept, verdict: 'accepted' };
  }
  if (outliers.length + 1 >= RELOCATION_FIX_COUNT) {
    return { filter: filterAfterAccept, verdict: 'relocated' };
  }
  return { filter: { acceptedFix, outliers: [...outliers, fix] }, verdict: 'rejected' };
}
