import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import type { DiscardSheetProps } from '../components/ui';

/**
 * Holds back any navigation away from the screen, the back gesture and Android's back button
 * included, while `hasUnsavedChanges` is true. Returns the props of the `DiscardSheet`.
 */
export function useDiscardConfirmation(hasUnsavedChanges: boolean): DiscardSheetProps {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    Keyboard.dismiss();
    setPendingAction(data.action);
  });

  return {
    isVisible: pendingAction !== null,
    onCancel: () => setPendingAction(null),
    onConfirm: () => {
      setPendingAction(null);
      if (pendingAction) navigation.dispatch(pendingAction);
    },
  };
}
