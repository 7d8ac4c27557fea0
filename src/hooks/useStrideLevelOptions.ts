import type { LevelOptionsProps } from '../components/sharing/LevelOptions';
import { PERMISSION_NOTICES } from '../components/sharing/locationNotices';
import type { NoticeContent } from '../components/sharing/NoticeList';
import type { ButtonAction } from '../components/ui';
import { isLocationGranted, type LocationPermission } from '../domain/location';
import {
  selectConsent,
  selectPreferredLevel,
  selectSharingStatus,
} from '../store/consent/selectors';
import { setStrideLevel } from '../store/consent/thunks';
import { selectHasPlus } from '../store/entitlement/selectors';
import { selectLocationPermission } from '../store/location/selectors';
import { selectProfile } from '../store/profile/selectors';
import { selectStrideTimer } from '../store/stride/selectors';
import { useAppSelector } from './useAppStore';
import { useConsentChange } from './useConsentChange';
import { useLocationSettingsAction } from './useLocationSettingsAction';

interface StrideLevelOptions {
  optionsProps: LevelOptionsProps;
  /** Outside a stride, a level is only the choice offered on the next one. */
  isStrideRunning: boolean;
  permissionNotice: NoticeContent | null;
}

function getPermissionNotice(
  permission: LocationPermission,
  action: ButtonAction,
): NoticeContent | null {
  if (isLocationGranted(permission)) {
    return permission.isPrecise ? null : { ...PERMISSION_NOTICES.reducedAccuracy, action };
  }
  return permission.canAskAgain
    ? PERMISSION_NOTICES.foreground
    : { ...PERMISSION_NOTICES.denied, action };
}

/** Connects the level choice that the Stride screen and Sharing Settings have in common. */
export function useStrideLevelOptions(): StrideLevelOptions {
  const changeConsent = useConsentChange();
  const settingsAction = useLocationSettingsAction();
  const isStrideRunning = useAppSelector(selectStrideTimer) !== null;
  const { strideLevel, continuousLevel } = useAppSelector(selectConsent);
  const { pendingUpgrade } = useAppSelector(selectSharingStatus);
  const preferredLevel = useAppSelector(selectPreferredLevel);
  const permission = useAppSelector(selectLocationPermission);
  const hasPlus = useAppSelector(selectHasPlus);
  const { units } = useAppSelector(selectProfile);

  return {
    optionsProps: {
      label: 'Stride location',
      selectedLevel: isStrideRunning ? strideLevel : preferredLevel,
      pendingLevel: pendingUpgrade?.strideLevel,
      isContinuousOn: continuousLevel !== 'off',
      hasPlus,
      units,
      onSelect: (level) => changeConsent(setStrideLevel(level)),
    },
    isStrideRunning,
    permissionNotice: isStrideRunning ? getPermissionNotice(permission, settingsAction) : null,
  };
}
