import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing, useTheme } from '../../theme';
import { Icon, Text, Touchable } from '../ui';
import { TAB_ROLE } from './TabButton';

interface StrideButtonProps {
  /** The timer reading of the active stride, or null when there is none. */
  elapsedTime: string | null;
  onPress: () => void;
}

const CIRCLE_SIZE = 54;

export function StrideButton({ elapsedTime, onPress }: StrideButtonProps): ReactElement {
  const { colors, tones } = useTheme();
  const isActive = elapsedTime !== null;
  return (
    <Touchable
      role={TAB_ROLE}
      aria-label={isActive ? `Return to your walk, ${elapsedTime}` : undefined}
      haptic="medium"
      onPress={onPress}
      style={styles.button}
    >
      <View
        style={[
          styles.outline,
          {
            backgroundColor: colors.surface,
            borderColor: isActive ? tones.self.graphic : colors.surface,
          },
        ]}
      >
        <LinearGradient colors={[tones.self.graphic, colors.primary]} style={styles.circle}>
          <Icon name="walk" size={28} color={colors.onPrimary} />
        </LinearGradient>
      </View>
      <Text
        variant="micro"
        tone={isActive ? 'self' : undefined}
        maxFontSizeMultiplier={1.15}
        numberOfLines={1}
        style={styles.label}
      >
        {elapsedTime ?? 'Start Stride'}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, alignItems: 'center', minWidth: 76, marginTop: -spacing.xl },
  outline: { padding: 2, borderWidth: 2, borderRadius: radius.pill },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    borderRadius: CIRCLE_SIZE / 2,
  },
  label: { fontVariant: ['tabular-nums'] },
});
