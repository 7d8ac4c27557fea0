import type { NavigationContainerRef } from '@react-navigation/native';
import { parse as parseUrl, useLinkingURL } from 'expo-linking';
import { useEffect, useRef } from 'react';
import { useAppSelector } from '../hooks/useAppStore';
import { selectIsOnboarded } from '../store/profile/selectors';
import type { RootStackParamList } from './types';

/** Opens an invite link that arrived during onboarding, when Pairing was not yet registered. */
export function useDeferredInvite(navigation: NavigationContainerRef<RootStackParamList>): void {
  const url = useLinkingURL();
  const isOnboarded = useAppSelector(selectIsOnboarded);
  const isDeferring = useRef(!isOnboarded);

  useEffect(() => {
    if (!isOnboarded || !isDeferring.current) return;
    isDeferring.current = false;
    const code = url ? parseUrl(url).queryParams?.code : undefined;
    if (typeof code === 'string') navigation.navigate('Pairing', { code });
  }, [isOnboarded, navigation, url]);
}
