import type { LocationFix, LocationPermission, TrackingMode } from '../../domain/location';
import { selectGrant, selectHasSharingPermission } from '../consent/selectors';
import { selectIsRecordingRoute, selectIsStridePaused } from '../stride/selectors';
import type { RootState } from '../types';

export function selectLocationPermission(state: RootState): LocationPermission {
  return state.location.permission;
}

export function selectCurrentFix(state: RootState): LocationFix | null {
  return state.location.positionFilter.acceptedFix;
}

/** Returns the mode in which the location provider must run, or null if it must be stopped. */
export function selectTrackingMode(state: RootState): TrackingMode | null {
  if (selectIsRecordingRoute(state) && !selectIsStridePaused(state)) return 'stride';
  // Updates continue while sharing is paused, because they keep the process alive for heartbeats.
  return selectHasSharingPermission(state) ? (selectGrant(state)?.mode ?? null) : null;
}
