import { useState } from 'react';
import type { LocationPermissionSheetProps } from '../components/stride/LocationPermissionSheet';
import { isLocationGranted } from '../domain/location';
import { selectLocationPermission } from '../store/location/selectors';
import { selectIsMapEnabled } from '../store/stride/selectors';
import { setMapEnabled } from '../store/stride/thunks';
import { useAppDispatch, useAppSelector } from './useAppStore';
import { useLocationSettingsAction } from './useLocationSettingsAction';

interface MapSwitch {
  isEnabled: boolean;
  isPermissionDenied: boolean;
  /** Explains a missing permission before the system asks for it. */
  setEnabled: (isEnabled: boolean) => void;
  permissionSheetProps: LocationPermissionSheetProps;
}

export function useMapSwitch(): MapSwitch {
  const dispatch = useAppDispatch();
  const settingsAction = useLocationSettingsAction();
  const permission = useAppSelector(selectLocationPermission);
  const isMapEnabled = useAppSelector(selectIsMapEnabled);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const isGranted = isLocationGranted(permission);

  function setEnabled(isEnabled: boolean): void {
    if (isEnabled && !isGranted) return setIsSheetVisible(true);
    void dispatch(setMapEnabled(isEnabled));
  }

  function requestPermission(): void {
    setIsSheetVisible(false);
    if (permission.canAskAgain) void dispatch(setMapEnabled(true));
    else settingsAction.onPress();
  }

  return {
    isEnabled: isMapEnabled && isGranted,
    isPermissionDenied: permission.status === 'denied',
    setEnabled,
    permissionSheetProps: {
      isVisible: isSheetVisible,
      canAskAgain: permission.canAskAgain,
      onConfirm: requestPermission,
      onCancel: () => setIsSheetVisible(false),
    },
  };
}
