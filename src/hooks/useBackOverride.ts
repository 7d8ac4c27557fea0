import { useNavigation, usePreventRemove } from '@react-navigation/native';

/** Android's back button dispatches the first, and the iOS back gesture the second. */
const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** Calls `onBack` instead of leaving the screen while `isEnabled` is true. */
export function useBackOverride(isEnabled: boolean, onBack: () => void): void {
  const navigation = useNavigation();
  usePreventRemove(isEnabled, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) onBack();
    else navigation.dispatch(action);
  });
}
