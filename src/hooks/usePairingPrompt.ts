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
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const hasSessionExpired = useAppSelector(selectHasSessionExpired);
  // Signing out does not end the pairing, so the prompt must not suggest that there is none.
  const isSignedOutWhilePaired = useAppSelector(
    (state) => !isSignedIn && state.pairing.current?.status === 'active',
  );

  function openPairing(): void {
    navigation.navigate('Pairing');
  }

  function openSignIn(): void {
    navigation.navigate('SignIn');
  }

  if (hasSessionExpired || isSignedOutWhilePaired) {
    return {
      icon: 'key',
      title: 'You’re signed out',
      message: hasSessionExpired
        ? 'This can happen after signing in on another phone. Your steps still count here, and this phone shares nothing.'
        : 'Your steps still count on this phone. Sign in to share them again.',
      action: { label: 'Sign in again', onPress: openSignIn },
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
    secondaryAction: isSignedIn ? undefined : { label: 'I have an account', onPress: openSignIn },
  };
}
