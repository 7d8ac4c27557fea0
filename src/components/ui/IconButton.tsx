import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { DISABLED_OPACITY, radius, useTheme, type ToneName } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** `raised` stays legible over a map. */
  variant?: 'plain' | 'raised';
  tone?: ToneName;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  tone,
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const { colors, shadows } = useTheme();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        variant === 'raised' && { backgroundColor: colors.surface, boxShadow: shadows.raised },
        isDisabled && styles.disabled,
      ]}
    >
      <Icon name={icon} size={24} tone={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  disabled: { opacity: DISABLED_OPACITY },
});
