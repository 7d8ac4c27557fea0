import {
  isLocationGranted,
  type LocationPermission,
  type PermissionScope,
} from '../../domain/location';
import { createSerialThunk } from '../createSerialThunk';
import type { AppThunk } from '../types';
import { selectTrackingMode } from './selectors';
import { permissionRead, trackingStopped } from './slice';

export function refreshLocationPermission(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { location }) => {
    dispatch(permissionRead(await location.getPermission()));
  };
}

/** Shows the system prompt, unless `scope` is granted already or the system will not ask again. */
export function requestLocationPermission(
  scope: PermissionScope,
): AppThunk<Promise<LocationPermission>> {
  return async (dispatch, _getState, { location }) => {
    let permission = await location.getPermission();
    // Android would ask a user who chose approximate location for precise location again.
    if (!isLocationGranted(permission, scope)) permission = await location.requestPermission(scope);
    dispatch(permissionRead(permission));
    return permission;
  };
}

/** Brings the location provider into the mode that the state requires. */
export const syncTracking = createSerialThunk(async (dispatch, getState, { location }) => {
  const mode = selectTrackingMode(getState());
  if (mode) return location.startUpdates(mode);
  dispatch(trackingStopped());
  await location.stopUpdates();
});
