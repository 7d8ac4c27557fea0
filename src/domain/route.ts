import type { Coordinates } from './coordinates';
import type { StrideOutcome } from './stride';

export interface RoutePoint extends Coordinates {
  time: number;
  /** Increases after a pause or a relocation. Points of different segments are not connected. */
  segment: number;
}

/** One polyline per segment, as `[x, y]` integers in a square of `THUMBNAIL_SIZE`; y points down. */
export type RouteThumbnail = [x: number, y: number][][];

export const THUMBNAIL_SIZE = 100;

/** Everything the route list shows; the points are stored separately. */
export interface RouteSummary {
  /** The id of the stride that recorded the route. */
  id: string;
  startedAt: number;
  endedAt: number;
  durationMs: number;
  steps: number;
  distanceM: number;
  outcome: StrideOutcome;
  pointCount: number;
  thumbnail: RouteThumbnail;
}

export interface Route {
  summary: RouteSummary;
  points: RoutePoint[];
}

/** Groups consecutive `points` by `segment`. */
export function splitSegments(points: readonly RoutePoint[]): RoutePoint[][] {
  const segments: RoutePoint[][] = [];
  for (const point of points) {
    const lastSegment = segments.at(-1);
    if (lastSegment?.[0]?.segment === point.segment) {
      lastSegment.push(point);
    } else {
      segments.push([point]);
    }
  }
  return segments;
}
