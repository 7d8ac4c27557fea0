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
