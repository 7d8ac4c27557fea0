import { offsetCoordinates } from '../src/domain/coordinates';
import type { LocationFix } from '../src/domain/location';

export const ORIGIN = { lat: 51.50735, lng: -0.12776 };
export const WALKING_SPEED_MPS = 1.4;

export function createFix({ time = 0, northM = 0, eastM = 0, accuracyM = 5 } = {}): LocationFix {
  return { ...offsetCoordinates(ORIGIN, northM, eastM), time, accuracyM };
}

/** Returns one fix per second along a straight line northwards. */
export function createTrack({
  durationS = 100,
  startTime = 0,
  startNorthM = 0,
  speedMps = WALKING_SPEED_MPS,
} = {}) {
  return Array.from({ length: durationS + 1 }, (_, second) =>
    createFix({ time: startTime + second * 1000, northM: startNorthM + second * speedMps }),
  );
}
