import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { radius, spacing, useTheme, type ToneName } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone: ToneName;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

export function Badge({ label, tone, icon, style }: BadgeProps): ReactElement {
  const { tones } = useTheme();
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: tones[tone].tint }, style]}>
      {icon && <Icon name={icon} size={14} tone={tone} />}
      <Text variant="caption" weight="semibold" tone={tone} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

/** Marks a control that is locked without Plus. */
export function PlusBadge(): ReactElement {
  return <Badge label="Plus" tone="plus" icon="lock-closed" style={styles.compact} />;
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: 5,
    borderRadius: radius.pill,
  },
  compact: { paddingHorizontal: spacing.sm, paddingVertical: 2 },
  label: { flexShrink: 1 },
});
