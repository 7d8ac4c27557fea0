import type { NavigationContainerRef } from '@react-navigation/native';
import type { NotificationKind } from '../domain/notificationKinds';
import type { RootStackParamList } from './types';

/** Returns to a screen that is already on the stack instead of pushing a second copy. */
const OPTIONS = { pop: true };

export function openNotificationScreen(
  navigation: NavigationContainerRef<RootStackParamList>,
  kind: NotificationKind,
): void {
  switch (kind) {
    case 'encouragement':
    case 'partnerGoalMet':
      return navigation.navigate('Tabs', { screen: 'Together' }, OPTIONS);
    case 'goalProgress':
    case 'pairingConfirmed':
      return navigation.navigate('Tabs', { screen: 'Home' }, OPTIONS);
    case 'pairingRequest':
      return navigation.navigate('Pairing', undefined, OPTIONS);
    case 'partnerArrived':
      return navigation.navigate('PartnerLive', undefined, OPTIONS);
    case 'previewEnding':
      return navigation.navigate('Plus', undefined, OPTIONS);
    case 'strideIdle':
      return navigation.navigate('Stride', undefined, OPTIONS);
    case 'continuousReminder':
    case 'preciseDropped':
    case 'sharingFailed':
      return navigation.navigate('SharingSettings', undefined, OPTIONS);
  }
}
