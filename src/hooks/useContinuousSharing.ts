import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { ContinuousSheetProps } from '../components/sharing/ContinuousSheet';
import { PERMISSION_NOTICES } from '../components/sharing/locationNotices';
import type { NoticeContent } from '../components/sharing/NoticeList';
import { isLocationGranted } from '../domain/location';
import type { ConsentResult, SharingLevel } from '../domain/sharing';
import { selectConsent, selectSharingStatus } from '../store/consent/selectors';
import { setContinuousLevel } from '../store/consent/thunks';
import { selectHasPlus } from '../store/entitlement/selectors';
import { selectLocationPermission } from '../store/location/selectors';
import { useAppDispatch, useAppSelector } from './useAppStore';
import { CONSENT_ERROR_MESSAGES } from './useConsentChange';
import { useLocationSettingsAction } from './useLocationSettingsAction';

interface ContinuousSharing {
  level: SharingLevel;
  /** Opens the confirmation sheet, or the Plus screen without Plus. */
  openSheet: () => void;
  disableSharing: () => void;
  /** Null while the sheet is closed. */
  sheetProps: Omit<ContinuousSheetProps, 'partnerName' | 'units'> | null;
}

export function useContinuousSharing(): ContinuousSharing {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const settingsAction = useLocationSettingsAction();
  const level = useAppSelector(selectConsent).continuousLevel;
  const { pendingUpgrade } = useAppSelector(selectSharingStatus);
  const permission = useAppSelector(selectLocationPermission);
  const hasPlus = useAppSelector(selectHasPlus);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [lastResult, setLastResult] = useState<ConsentResult | null>(null);
  const isPending = pendingUpgrade?.continuousLevel !== undefined;

  function getNotice(): NoticeContent | null {
    const message = lastResult && CONSENT_ERROR_MESSAGES[lastResult];
    if (message && lastResult !== 'permissionRequired') {
      return { tone: 'danger', title: 'Nothing has changed', message };
    }
    if (isLocationGranted(permission, 'always')) return null;
    return lastResult === null && permission.canAskAgain
      ? PERMISSION_NOTICES.always
      : { ...PERMISSION_NOTICES.alwaysDenied, action: settingsAction };
  }

  function openSheet(): void {
    if (!hasPlus) return navigation.navigate('Plus');
    setLastResult(null);
    setIsSheetOpen(true);
  }

  async function confirmLevel(newLevel: SharingLevel): Promise<void> {
    const result = await dispatch(setContinuousLevel(newLevel));
    setLastResult(result);
    if (result === 'applied' || result === 'plusRequired') setIsSheetOpen(false);
    if (result === 'plusRequired') navigation.navigate('Plus');
  }

  function cancelSheet(): void {
    setIsSheetOpen(false);
    // Requesting the current level withdraws the upgrade that is in flight.
    if (isPending) void dispatch(setContinuousLevel(level));
  }

  return {
    level,
    openSheet,
    disableSharing: () => void dispatch(setContinuousLevel('off')),
    sheetProps: isSheetOpen
      ? {
          initialLevel: level === 'off' ? 'approximate' : level,
          notice: getNotice(),
          isPending,
          onConfirm: confirmLevel,
          onCancel: cancelSheet,
        }
      : null,
  };
}
