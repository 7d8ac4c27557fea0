import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { Theme, ToneName } from '../../theme';
import { DISABLED_OPACITY, radius, spacing, useTheme } from '../../theme';
import type { HapticEffect } from './haptics';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'filled' | 'tinted' | 'plain';

export interface ButtonAction {
  label: string;
  onPress: () => void;
}

interface ButtonProps extends ButtonAction {
  variant?: ButtonVariant;
  tone?: ToneName;
  size?: 'regular' | 'small';
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  haptic?: HapticEffect;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

function getButtonColors(
  { colors, tones }: Theme,
  variant: ButtonVariant,
  tone: ToneName,
): { backgroundColor: string; color: string } {
  if (variant === 'filled') {
    const backgroundColor = tone === 'self' ? colors.primary : tones[tone].text;
    return { backgroundColor, color: colors.onPrimary };
  }
  return {
    backgroundColor: variant === 'tinted' ? tones[tone].tint : 'transparent',
    color: tone === 'neutral' ? colors.text : tones[tone].text,
  };
}

export function Button({
  label,
  variant = 'filled',
  tone = 'self',
  size = 'regular',
  icon,
  isLoading = false,
  isDisabled = false,
  style,
  ...touchableProps
}: ButtonProps): ReactElement {
  const { backgroundColor, color } = getButtonColors(useTheme(), variant, tone);
  return (
    <Touchable
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      style={[
        styles.button,
        size === 'regular' && variant !== 'plain' && styles.regular,
        { backgroundColor },
        isDisabled && styles.disabled,
        style,
      ]}
      {...touchableProps}
    >
      {isLoading && <ActivityIndicator aria-hidden color={color} />}
      {icon && !isLoading && <Icon name={icon} size={size === 'small' ? 17 : 20} color={color} />}
      <Text
        variant={size === 'small' ? 'callout' : 'label'}
        weight="semibold"
        align="center"
        style={[styles.label, { color }]}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
  },
  regular: { minHeight: 54 },
  disabled: { opacity: DISABLED_OPACITY },
  label: { flexShrink: 1 },
});
