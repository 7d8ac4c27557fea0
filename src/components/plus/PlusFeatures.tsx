import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { Card, IconCircle, Row, Text, useIsCompact, useIsLargeText, type IconName } from '../ui';

const FEATURES: { icon: IconName; title: string }[] = [
  { icon: 'navigate', title: 'Precise location' },
  { icon: 'infinite', title: 'Continuous sharing' },
  { icon: 'stats-chart', title: 'Full walking insights' },
  { icon: 'map', title: 'Private route history' },
  Platform.OS === 'android'
    ? { icon: 'grid', title: 'Home screen widgets' }
    : { icon: 'watch', title: 'Widgets and Apple Watch' },
  { icon: 'notifications', title: 'Goal progress alerts' },
];

export function PlusFeatures(): ReactElement {
  const isCompact = useIsCompact();
  const flexBasis = useIsLargeText() ? '100%' : '40%';
  return (
    <Card style={[styles.grid, isCompact && styles.compactGrid]}>
      {FEATURES.map(({ icon, title }) => (
        <Row key={title} gap="sm" style={[styles.cell, { flexBasis }]}>
          <IconCircle icon={icon} tone="plus" size={isCompact ? 30 : 36} />
          <Text variant={isCompact ? 'caption' : 'callout'} weight="medium" style={styles.title}>
            {title}
          </Text>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  compactGrid: { rowGap: spacing.sm, padding: spacing.md },
  cell: { flexGrow: 1 },
  title: { flex: 1 },
});
