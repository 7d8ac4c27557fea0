import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { radius, spacing, useTheme, type ToneName } from '../../theme';
import { Icon, Text, Touchable, type ButtonAction, type IconName } from '../ui';
import type { HapticEffect } from '../ui/haptics';

export interface MapButtonProps extends ButtonAction {
  icon?: IconName;
  trailingIcon?: IconName;
  tone?: ToneName;
  /** Shows a spinner in place of `icon`. The button stays enabled. */
  isBusy?: boolean;
  haptic?: HapticEffect;
  accessibilityHint?: string;
  style?: StyleProp<ViewStyle>;
}

/** A raised pill that stays legible over a map. */
export function MapButton({
  label,
  icon,
  trailingIcon,
  tone,
  isBusy = false,
  style,
  ...touchableProps
}: MapButtonProps): ReactElement {
  const { colors, shadows } = useTheme();
  return (
    <Touchable
      style={[styles.button, { backgroundColor: colors.surface, boxShadow: shadows.raised }, style]}
      {...touchableProps}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors.textSecondary} />}
      {icon && <Icon name={icon} size={17} tone={tone} />}
      <Text
        variant="callout"
        weight="semibold"
        tone={tone}
        maxFontSizeMultiplier={1.3}
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={14} tone={tone} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1, lineHeight: 17 },
});
