import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { radius, spacing, useTheme } from '../../theme';
import { Icon, Text, Touchable } from '../ui';

interface UndoBarProps {
  message: string;
  onUndo: () => void;
}

export function UndoBar({ message, onUndo }: UndoBarProps): ReactElement {
  const { colors, shadows } = useTheme();
  const color = colors.background;
  return (
    <Animated.View
      entering={FadeInDown.duration(180)}
      style={[styles.bar, { backgroundColor: colors.text, boxShadow: shadows.raised }]}
    >
      <Text variant="callout" weight="medium" style={[styles.message, { color }]}>
        {message}
      </Text>
      <Touchable haptic="light" onPress={onUndo} style={styles.action}>
        <Icon name="arrow-undo" size={17} color={color} />
        <Text variant="callout" weight="bold" style={{ color }}>
          Undo
        </Text>
      </Touchable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.xxl,
    left: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.button,
  },
  message: { flex: 1, paddingLeft: spacing.lg },
  action: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.lg },
});
