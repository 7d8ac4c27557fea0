import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { radius, spacing, useTheme, type ToneName } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface LinkBannerProps {
  icon: IconName;
  tone?: ToneName;
  onPress: () => void;
  children: ReactNode;
}

/** One tinted line of text that opens another screen or a system prompt. */
export function LinkBanner({ icon, tone, onPress, children }: LinkBannerProps): ReactElement {
  const { colors, tones } = useTheme();
  const backgroundColor = tone ? tones[tone].tint : colors.surfaceAlt;
  return (
    <Touchable onPress={onPress} style={[styles.banner, { backgroundColor }]}>
      <Icon name={icon} tone={tone} />
      <Text variant="callout" tone={tone} style={styles.text}>
        {children}
      </Text>
      <Icon name="chevron-forward" size={16} tone={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.row,
  },
  text: { flex: 1, minWidth: 0 },
});
