import type { Consent, LatestLocation } from './consent.js';
import { POINT_TTL_MS, PUBLISH_INTERVAL_MS } from './limits.js';
import type { Coordinates, PointLevel } from './schemas.js';

export const MAX_LIVE_ROUTE_POINTS = POINT_TTL_MS / PUBLISH_INTERVAL_MS.stride;

interface LiveRoutePoint extends Coordinates {
  expiresAtMs: number;
}

interface LiveRoute {
  liveRouteVersion: number;
  level: PointLevel;
  points: LiveRoutePoint[];
}

/** Holds live routes in this process's memory. They are never written anywhere else. */
export interface LiveRouteRelay {
  /** Appends the walker's latest point, or deletes the route if `consent` no longer covers it. */
  updateRoute(consent: Consent, location: LatestLocation | null): void;
  getPoints(consent: Consent, now: Date): Coordinates[];
  deleteRoute(userId: string): void;
  deleteExpiredPoints(now: Date): void;
  countPoints(): number;
  clear(): void;
}

function getUnexpiredPoints(route: LiveRoute, now: Date): LiveRoutePoint[] {
  return route.points.filter((point) => point.expiresAtMs > now.getTime());
}

export function createLiveRouteRelay(): LiveRouteRelay {
  const routesByUserId = new Map<string, LiveRoute>();

  function findRoute(consent: Consent): LiveRoute | undefined {
    const route = routesByUserId.get(consent.userId);
    return route?.liveRouteVersion === consent.liveRouteVersion ? route : undefined;
  }

  return {
    updateRoute(consent, location) {
      if (
        !consent.stride?.liveRoute ||
        !location ||
        location.consentVersion < consent.liveRouteVersion
      ) {
        routesByUserId.delete(consent.userId);
        return;
      }
      if (!location.point) {
        return;
      }
      const { latitude, longitude, level } = location.point;
      const route = findRoute(consent);
      // The level also changes without a consent write, when the OS reduces location accuracy.
      const points = route?.level === level ? route.points : [];
      const lastPoint = points.at(-1);
      if (lastPoint?.latitude === latitude && lastPoint.longitude === longitude) {
        points.pop();
      }
      points.push({
        latitude,
        longitude,
        expiresAtMs: location.recordedAt.getTime() + POINT_TTL_MS,
      });
      routesByUserId.set(consent.userId, {
        liveRouteVersion: consent.liveRouteVersion,
        level,
        points: points.slice(-MAX_LIVE_ROUTE_POINTS),
      });
    },

    getPoints(consent, now) {
      const route = findRoute(consent);
      const points = route ? getUnexpiredPoints(route, now) : [];
      return points.map(({ latitude, longitude }) => ({ latitude, longitude }));
    },

    deleteRoute(userId) {
      routesByUserId.delete(userId);
    },

    deleteExpiredPoints(now) {
      for (const [userId, route] of routesByUserId) {
        route.points = getUnexpiredPoints(route, now);
        if (route.points.length === 0) {
          routesByUserId.delete(userId);
        }
      }
    },

    countPoints() {
      return [...routesByUserId.values()].reduce((count, route) => count + route.points.length, 0);
    },

    clear() {
      routesByUserId.clear();
    },
  };
}
