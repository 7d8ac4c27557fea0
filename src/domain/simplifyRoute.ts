import { normalizeLongitude } from './coordinates';
import type { RoutePoint } from './route';

/**
 * Returns a value proportional to the area that the route loses without `points[index]`. Degrees
 * need no projection, because it would scale every area of one route by the same factor.
 */
function calculateEffectiveArea(points: readonly RoutePoint[], index: number): number {
  const previous = points[index - 1];
  const point = points[index];
  const next = points[index + 1];
  if (!previous || !point || !next || previous.segment !== next.segment) return Infinity;
  return Math.abs(
    normalizeLongitude(previous.lng - point.lng) * (next.lat - point.lat) -
      normalizeLongitude(next.lng - point.lng) * (previous.lat - point.lat),
  );
}

function removeLeastSignificantPoint(points: RoutePoint[]): void {
  const areas = points.map((_point, index) => calculateEffectiveArea(points, index));
  const minArea = Math.min(...areas);
  if (minArea < Infinity) points.splice(areas.indexOf(minArea), 1);
}

/**
 * Reduces `points` to `maxPointCount` by a streaming form of the Visvalingam-Whyatt algorithm. Both
 * ends of every segment are kept, even if they alone exceed `maxPointCount`.
 */
export function simplifyRoute(points: readonly RoutePoint[], maxPointCount: number): RoutePoint[] {
  const keptPoints: RoutePoint[] = [];
  for (const point of points) {
    keptPoints.push(point);
    if (keptPoints.length > maxPointCount) removeLeastSignificantPoint(keptPoints);
  }
  return keptPoints;
}
