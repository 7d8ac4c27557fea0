import { calculateDistanceM, normalizeLongitude } from './coordinates';
import type { LocationFix } from './location';
import { EMPTY_OUTLIER_FILTER, filterFix, type OutlierFilter } from './outlierFilter';
import type { RoutePoint } from './route';

/** A fast run. Anything faster is a vehicle or a positioning error. */
const MAX_SPEED_MPS = 7;
/** Fixes with a larger error come from Wi-Fi or cell towers and cannot trace a path. */
const MAX_ACCURACY_M = 50;
const SMOOTHING_TIME_CONSTANT_MS = 3000;
const MIN_POINT_SPACING_M = 10;
const SPACING_PER_ACCURACY = 2;
/** Slower displacement may be drift, so it must reach a multiple of the spacing to count. */
const DRIFT_SPEED_MPS = 0.4;
const DRIFT_SPACING_FACTOR = 2;

/** Constant-size state of a recording; the caller stores the points. */
export interface RouteRecorder {
  filter: OutlierFilter;
  nextSegment: number;
  openSegment: {
    /** The point from which displacement is measured. */
    anchor: RoutePoint;
    /** False until the walker moves, so that a wrong first fix never enters the route. */
    isAnchorEmitted: boolean;
    smoothedPoint: RoutePoint;
  } | null;
}

export interface RecordingStep {
  recorder: RouteRecorder;
  addedPoints: RoutePoint[];
  addedDistanceM: number;
}

export function createRouteRecorder(nextSegment = 0): RouteRecorder {
  return { filter: EMPTY_OUTLIER_FILTER, nextSegment, openSegment: null };
}

/** Disconnects the next fix from the previous ones, as Pause requires. */
export function closeSegment(recorder: RouteRecorder): RouteRecorder {
  return createRouteRecorder(recorder.nextSegment);
}

/** Exponential moving average weighted by time, so sparse fixes pass almost unchanged. */
function smoothPoint(previous: RoutePoint, fix: LocationFix): RoutePoint {
  const weight = 1 - Math.exp((previous.time - fix.time) / SMOOTHING_TIME_CONSTANT_MS);
  return {
    lat: previous.lat + weight * (fix.lat - previous.lat),
    lng: normalizeLongitude(previous.lng + weight * normalizeLongitude(fix.lng - previous.lng)),
    time: fix.time,
    segment: previous.segment,
  };
}

function isMovement(distanceM: number, durationMs: number, accuracyM: number | null): boolean {
  const spacingM = Math.max(MIN_POINT_SPACING_M, SPACING_PER_ACCURACY * (accuracyM ?? 0));
  const mayBeDrift = distanceM < (DRIFT_SPEED_MPS * durationMs) / 1000;
  return distanceM >= spacingM * (mayBeDrift ? DRIFT_SPACING_FACTOR : 1);
}

function createEmptyStep(recorder: RouteRecorder): RecordingStep {
  return { recorder, addedPoints: [], addedDistanceM: 0 };
}

function recordFix(recorder: RouteRecorder, fix: LocationFix): RecordingStep {
  if ((fix.accuracyM ?? 0) > MAX_ACCURACY_M) {
    return createEmptyStep(recorder);
  }
  const { filter, verdict } = filterFix(recorder.filter, fix, MAX_SPEED_MPS);
  if (verdict === 'rejected') {
    return createEmptyStep({ ...recorder, filter });
  }
  if (verdict === 'relocated' || !recorder.openSegment) {
    const anchor = { lat: fix.lat, lng: fix.lng, time: fix.time, segment: recorder.nextSegment };
    const openSegment = { anchor, isAnchorEmitted: false, smoothedPoint: anchor };
    return createEmptyStep({ ...recorder, filter, openSegment });
  }

  const { anchor, isAnchorEmitted } = recorder.openSegment;
  const smoothedPoint = smoothPoint(recorder.openSegment.smoothedPoint, fix);
  const distanceM = calculateDistanceM(anchor, smoothedPoint);
  if (!isMovement(distanceM, fix.time - anchor.time, fix.accuracyM)) {
    const openSegment = { anchor, isAnchorEmitted, smoothedPoint };
    return createEmptyStep({ ...recorder, filter, openSegment });
  }
  return {
    recorder: {
      filter,
      nextSegment: anchor.segment + 1,
      openSegment: { anchor: smoothedPoint, isAnchorEmitted: true, smoothedPoint },
    },
    addedPoints: isAnchorEmitted ? [smoothedPoint] : [anchor, smoothedPoint],
    addedDistanceM: distanceM,
  };
}

/** Filters `fixes` and returns the points and the distance that they add to the route. */
export function recordFixes(recorder: RouteRecorder, fixes: readonly LocationFix[]): RecordingStep {
  const total = createEmptyStep(recorder);
  for (const fix of fixes) {
    const step = recordFix(total.recorder, fix);
    total.recorder = step.recorder;
    total.addedPoints.push(...step.addedPoints);
    total.addedDistanceM += step.addedDistanceM;
  }
  return total;
}
