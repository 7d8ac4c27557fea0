import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { spacing, type ToneName } from '../../theme';
import { Card, IconCircle, Row, Text, useIsCompact, type IconName } from '../ui';

const FEATURES: { icon: IconName; tone: ToneName; title: string }[] = [
  { icon: 'navigate', tone: 'precise', title: 'Precise location' },
  { icon: 'infinite', tone: 'partner', title: 'Continuous sharing' },
  { icon: 'stats-chart', tone: 'self', title: 'Full walking insights' },
  { icon: 'map', tone: 'success', title: 'Private route history' },
  { icon: 'watch', tone: 'revoked', title: 'Widgets and Apple Watch' },
  { icon: 'notifications', tone: 'plus', title: 'Goal progress alerts' },
];

const MAX_TWO_COLUMN_FONT_SCALE = 1.15;

export function PlusFeatures(): ReactElement {
  const isCompact = useIsCompact();
  const { fontScale } = useWindowDimensions();
  const flexBasis = fontScale > MAX_TWO_COLUMN_FONT_SCALE ? '100%' : '40%';
  return (
    <Card style={[styles.grid, isCompact && styles.compactGrid]}>
      {FEATURES.map(({ icon, tone, title }) => (
        <Row key={title} gap="sm" style={[styles.cell, { flexBasis }]}>
          <IconCircle icon={icon} tone={tone} size={isCompact ? 30 : 36} />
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
