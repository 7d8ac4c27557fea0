import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import type { SignInReason } from '../navigation/types';
import { selectProfile } from '../store/profile/selectors';
import { selectIsSignedIn } from '../store/session/selectors';
import { useAppSelector } from './useAppStore';

/**
 * Returns a function that runs `action` as a signed-in user with a display name. If necessary it
 * opens Sign In first and runs `action` on return, unless the user left without finishing.
 */
export function useRequireSignIn(reason: SignInReason): (action: () => void) => void {
  const navigation = useNavigation();
  const isReady = useAppSelector(
    (state) => selectIsSignedIn(state) && selectProfile(state).displayName !== null,
  );
  const deferredAction = useRef<(() => void) | null>(null);

  useFocusEffect(
    useCallback(() => {
      if (isReady) deferredAction.current?.();
      deferredAction.current = null;
    }, [isReady]),
  );

  return (action) => {
    if (isReady) {
      action();
    } else {
      deferredAction.current = action;
      navigation.navigate('SignIn', { reason });
    }
  };
}
