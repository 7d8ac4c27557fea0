import type { ButtonAction } from '../components/ui';
import { useServices } from '../contexts/ServicesContext';
import { refreshLocationPermission } from '../store/location/thunks';
import { useAppDispatch } from './useAppStore';

/** Returns the action that opens the system's location settings for the app. */
export function useLocationSettingsAction(): ButtonAction {
  const dispatch = useAppDispatch();
  const { location } = useServices();
  return {
    label: 'Open Settings',
    onPress: () => void location.openSettings().then(() => dispatch(refreshLocationPermission())),
  };
}
