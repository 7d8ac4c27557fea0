import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { DISABLED_OPACITY, radius, spacing, useTheme } from '../../theme';
import { RowLabel } from './RowLabel';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  title: string;
  description?: string;
  badge?: ReactNode;
  value: boolean;
  onValueChange: (value: boolean) => void;
  isDisabled?: boolean;
}

const TRACK_WIDTH = 52;
const TRACK_PADDING = 3;
const THUMB_SIZE = 26;
const THUMB_OFFSET = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;

/**
 * The thumb follows `value` only. The platform switch moves on touch, which would show a consent
 * as changed before its confirmation sheet or the server has accepted it.
 */
export function SwitchRow({
  value,
  onValueChange,
  isDisabled = false,
  ...labelProps
}: SwitchRowProps): ReactElement {
  const { colors, isDark } = useTheme();
  const thumbColor = isDark && !value ? colors.text : colors.onPrimary;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_OFFSET : 0, { duration: 160 }) }],
  }));

  return (
    <Touchable
      role="switch"
      aria-checked={value}
      disabled={isDisabled}
      haptic="selection"
      onPress={() => onValueChange(!value)}
      style={styles.row}
    >
      <RowLabel {...labelProps} />
      <View
        style={[
          styles.track,
          { backgroundColor: value ? colors.primary : colors.control },
          isDisabled && styles.disabled,
        ]}
      >
        <Animated.View style={[styles.thumb, { backgroundColor: thumbColor }, thumbStyle]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 2 },
  track: { width: TRACK_WIDTH, padding: TRACK_PADDING, borderRadius: radius.pill },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radius.pill },
  disabled: { opacity: DISABLED_OPACITY },
});
