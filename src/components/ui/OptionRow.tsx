import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { DISABLED_OPACITY, radius, spacing, useTheme } from '../../theme';
import { Icon, type IconName } from './Icon';
import { RowLabel } from './RowLabel';
import { Touchable } from './Touchable';

interface OptionRowProps {
  title: string;
  description?: string;
  badge?: ReactNode;
  icon?: IconName;
  trailing?: ReactNode;
  isSelected: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

export function OptionRow({
  icon,
  trailing,
  isSelected,
  isDisabled = false,
  onPress,
  ...labelProps
}: OptionRowProps): ReactElement {
  const { colors, tones } = useTheme();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      haptic="selection"
      onPress={onPress}
      style={[
        styles.row,
        isSelected
          ? { backgroundColor: tones.self.tint, borderColor: tones.self.graphic }
          : { backgroundColor: colors.surfaceAlt, borderColor: colors.surfaceAlt },
        isDisabled && styles.disabled,
      ]}
    >
      {icon && <Icon name={icon} size={22} tone={isSelected ? 'self' : undefined} />}
      <RowLabel {...labelProps} />
      {trailing}
      {isSelected && <Icon name="checkmark-circle" size={24} tone="self" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1.5,
    borderRadius: radius.row,
  },
  disabled: { opacity: DISABLED_OPACITY },
});
