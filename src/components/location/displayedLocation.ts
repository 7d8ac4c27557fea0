import type { PartnerLocation } from '../../domain/partnerLocation';

/** The partner's location is never stored, so it is unknown from launch until the server answers. */
export const UNKNOWN_LOCATION = {
  state: 'unknown',
  mode: null,
  point: null,
  updatedAt: null,
} as const;

export type DisplayedLocation = PartnerLocation | typeof UNKNOWN_LOCATION;
export type DisplayedLocationState = DisplayedLocation['state'];
