import type { ReactElement } from 'react';
import type { PressableProps, StyleProp, ViewStyle } from 'react-native';
import { Pressable, StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE } from '../../theme';
import { playHaptic, type HapticEffect } from './haptics';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  haptic?: HapticEffect;
  style?: StyleProp<ViewStyle>;
}

/** Base of every control: a minimum touch size, a pressed state and an optional haptic. */
export function Touchable({
  onPress,
  haptic,
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  function handlePress(): void {
    if (haptic) playHaptic(haptic);
    onPress();
  }

  return (
    <Pressable
      role="button"
      onPress={handlePress}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
  pressed: { opacity: 0.65 },
});
