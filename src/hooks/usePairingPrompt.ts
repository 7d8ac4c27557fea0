import { useNavigation } from '@react-navigation/native';

import type { PairingPrompt } from '../components/home/PairingPromptCard';
import { selectPairing } from '../store/pairing/selectors';
import { selectHasSessionExpired, selectIsSignedIn } from '../store/session/selectors';
import { useAppSelector } from './useAppStore';

const DEFAULT_UNPAIRED_CONTENT: Omit<PairingPrompt, 'action'> = {
  icon: 'person-add',
  title: 'Better with two',
  message: 'Follow each other’s steps, send a cheer and build a streak together.',
};

/** Returns what a screen shows in place of the partner; `unpairedContent` if nothing is pending. */
export function usePairingPrompt(unpairedContent = DEFAULT_UNPAIRED_CONTENT): PairingPrompt {
  const navigation = useNavigation();
  const pairing = useAppSelector(selectPairing);
  const hasSessionExpired = useAppSelector(selectHasSessionExpired);
  // Signing out does not end the pairing, so the prompt must not suggest that there is none.
  const isSignedOutWhilePaired = useAppSelector(
    (state) => !selectIsSignedIn(state) && state.pairing.current?.status === 'active',
  );

  function openPairing(): void {
    navigation.navigate('Pairing');
  }

  if (hasSessionExpired || isSignedOutWhilePaired) {
    return {
      icon: 'key',
      title: 'You’re signed out',
      message: 'Your steps still count on this phone. Sign in to share them again.',
      action: { label: 'Sign in again', onPress: () => navigation.navigate('SignIn') },
    };
  }
  if (pairing?.status === 'invited') {
    return {
      icon: 'hourglass',
      title: 'Waiting for your partner',
      message: 'Once they enter your code, you’ll both be asked to confirm.',
      action: { label: 'Show invite', onPress: openPairing },
    };
  }
  if (pairing?.status === 'confirming') {
    const { isConfirmedBySelf, partnerName } = pairing;
    return {
      icon: isConfirmedBySelf ? 'hourglass' : 'people',
      title: isConfirmedBySelf ? `Waiting for ${partnerName}` : `Pair with ${partnerName}?`,
      message: 'Nothing is shared until you both confirm.',
      action: { label: 'Review request', onPress: openPairing },
    };
  }
  return {
    ...unpairedContent,
    action: { label: 'Invite a partner', onPress: openPairing },
  };
}
