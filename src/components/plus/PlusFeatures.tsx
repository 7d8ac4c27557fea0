import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { spacing } from '../../theme';
import { Card, FeatureList, IconCircle, Row, Text, type Feature } from '../ui';

const FEATURES: Feature[] = [
  {
    icon: 'navigate',
    tone: 'precise',
    title: 'Precise location',
    description: 'Your exact position, when you choose',
  },
  {
    icon: 'infinite',
    tone: 'partner',
    title: 'Continuous sharing',
    description: 'Between walks too, if you turn it on',
  },
  {
    icon: 'stats-chart',
    tone: 'self',
    title: 'Full walking insights',
    description: 'Your days, weeks and months',
  },
  {
    icon: 'map',
    tone: 'success',
    title: 'Private route history',
    description: 'Kept only on this phone',
  },
  {
    icon: 'watch',
    tone: 'revoked',
    title: 'Watch app and widgets',
    description: 'On Apple Watch and your home screen',
  },
  {
    icon: 'notifications',
    tone: 'plus',
    title: 'Goal progress alerts',
    description: 'A nudge when you’re nearly there',
  },
];

/** Two columns fit a 320-point screen. Larger text gets one column. */
const MIN_COLUMN_WIDTH = 122;

/** Short enough to share the screen with the plans. */
export function PlusFeatureGrid(): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <Card style={styles.grid}>
      {FEATURES.map(({ icon, tone, title }) => (
        <Row
          key={title}
          gap="sm"
          style={[styles.cell, { minWidth: MIN_COLUMN_WIDTH * Math.min(fontScale, 2) }]}
        >
          <IconCircle icon={icon} tone={tone} size={36} />
          <Text variant="callout" weight="medium" style={styles.title}>
            {title}
          </Text>
        </Row>
      ))}
    </Card>
  );
}

export function PlusFeatureDetails(): ReactElement {
  return (
    <Card>
      <FeatureList features={FEATURES} />
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  cell: { flexGrow: 1, flexBasis: '40%' },
  title: { flex: 1 },
});
