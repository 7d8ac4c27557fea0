import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** For screens that a link can open before onboarding, when no screen lies underneath. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return useCallback(() => {
    if (navigation.canGoBack()) navigation.goBack();
    else navigation.dispatch(StackActions.replace('Welcome'));
  }, [navigation]);
}
