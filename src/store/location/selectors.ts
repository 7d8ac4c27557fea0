import {
  isModePermitted,
  type LocationFix,
  type LocationPermission,
  type TrackingMode,
} from '../../domain/location';
import { getGrant } from '../../domain/sharing';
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
  // Neither system reliably starts updates once the screen is locked, so an upgrade starts them early.
  const { current, pendingUpgrade } = state.consent;
  const grant = getGrant({ ...current, ...pendingUpgrade?.changes });
  // Updates continue while sharing is paused, because they keep the process alive for heartbeats.
  return grant && isModePermitted(selectLocationPermission(state), grant.mode) ? grant.mode : null;
}
