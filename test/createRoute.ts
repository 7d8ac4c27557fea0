import { randomUUID } from 'node:crypto';
import { offsetCoordinates } from '../src/domain/coordinates';
import type { Route } from '../src/domain/route';
import { ORIGIN } from './createFixes';

export function createRoute({ startedAt = Date.UTC(2027, 0, 1), pointCount = 3 } = {}): Route {
  const points = Array.from({ length: pointCount }, (_, index) => ({
    ...offsetCoordinates(ORIGIN, index * 10, index * 5),
    time: startedAt + index * 8000,
    segment: 0,
  }));
  const durationMs = pointCount * 8000;
  return {
    points,
    summary: {
      id: randomUUID(),
      startedAt,
      endedAt: startedAt + durationMs,
      durationMs,
      steps: pointCount * 15,
      distanceM: pointCount * 11,
      outcome: 'ended',
      pointCount,
      thumbnail: [],
    },
  };
}
