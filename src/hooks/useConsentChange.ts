import { useNavigation } from '@react-navigation/native';
import { showToast } from '../components/ui';
import type { ConsentResult } from '../domain/sharing';
import type { AppThunk } from '../store/types';
import { useAppDispatch } from './useAppStore';

export const CONSENT_ERROR_MESSAGES: Partial<Record<ConsentResult, string>> = {
  permissionRequired: 'Alongside isn’t allowed to use your location, so sharing didn’t change.',
  offline: 'Sharing more needs a connection. Try again when you’re back online.',
  failed: 'That didn’t go through, so sharing didn’t change. Please try again.',
};

/** Returns a function that dispatches a consent change, and explains it if it is refused. */
export function useConsentChange(): (change: AppThunk<Promise<ConsentResult>>) => Promise<void> {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();

  return async (change) => {
    const result = await dispatch(change);
    const errorMessage = CONSENT_ERROR_MESSAGES[result];
    if (errorMessage) showToast(errorMessage, 'error');
    if (result === 'plusRequired') navigation.navigate('Plus');
    if (result === 'pairingRequired') navigation.navigate('Pairing');
  };
}
