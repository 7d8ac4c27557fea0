import type { Coordinates } from './coordinates';
import type { SharedLevel, SharingMode } from './sharing';

export type PartnerLocationState =
  | 'notSharing'
  | 'approximate'
  | 'precise'
  | 'paused'
  | 'stale'
  | 'unavailable'
  | 'revoked'
  | 'arrived'
  | 'ended';

export interface SharedPoint extends Coordinates {
  accuracyM: number;
  /** An `approximate` point is the center of a grid cell and must be drawn as an area. */
  level: SharedLevel;
}

export interface PartnerLocation {
  state: PartnerLocationState;
  mode: SharingMode | null;
  point: SharedPoint | null;
  /** When the point was recorded or the state was entered, on this device's clock. */
  updatedAt: number | null;
  liveRoutePoints: Coordinates[];
}

/** A location as the server reported it, with the times at which it changes by itself. */
export interface PartnerLocationReport {
  location: PartnerLocation;
  staleAt: number | null;
  expiresAt: number | null;
  stateAfterExpiry: 'notSharing' | 'unavailable';
}

const NOT_SHARING: PartnerLocation = {
  state: 'notSharing',
  mode: null,
  point: null,
  updatedAt: null,
  liveRoutePoints: [],
};

/** Applies staleness and expiry at `time`, so that both happen without a connection. */
export function resolvePartnerLocation(
  report: PartnerLocationReport | null,
  time: number,
): PartnerLocation {
  if (!report) return NOT_SHARING;
  const { location, staleAt, expiresAt, stateAfterExpiry } = report;
  if (expiresAt !== null && time >= expiresAt) return { ...NOT_SHARING, state: stateAfterExpiry };
  return staleAt !== null && time > staleAt ? { ...location, state: 'stale' } : location;
}
