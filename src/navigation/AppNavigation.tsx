import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { useServices } from '../contexts/ServicesContext';
import { useTheme } from '../theme';
import { linking } from './linking';
import { openNotificationScreen } from './openNotificationScreen';
import { RootNavigator } from './RootNavigator';
import type { RootStackParamList } from './types';
import { useDeferredInvite } from './useDeferredInvite';

export function AppNavigation(): ReactElement {
  const { notifications } = useServices();
  const { colors, isDark } = useTheme();
  const navigationRef = useNavigationContainerRef<RootStackParamList>();
  const [isReady, setIsReady] = useState(false);

  const theme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [colors, isDark]);

  useDeferredInvite(navigationRef);
  useEffect(() => {
    if (isReady) return notifications.onTap((kind) => openNotificationScreen(navigationRef, kind));
  }, [isReady, navigationRef, notifications]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      linking={linking}
      onReady={() => setIsReady(true)}
    >
      <RootNavigator />
    </NavigationContainer>
  );
}
