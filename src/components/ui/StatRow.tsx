import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, useTheme, type ToneName } from '../../theme';
import { Text } from './Text';
import { useIsCompact } from './useIsCompact';
import { useIsLargeText } from './useIsLargeText';

export interface Stat {
  label: string;
  /** Pass a `StatValue` inside a component of its own for a value that re-renders often. */
  value: string | ReactElement;
  tone?: ToneName;
}

interface StatRowProps {
  stats: Stat[];
  size?: 'regular' | 'large';
}

interface StatValueProps extends Pick<StatRowProps, 'size'> {
  tone?: ToneName;
  children: string;
}

export function StatValue({ size = 'regular', tone, children }: StatValueProps): ReactElement {
  const variants = useIsCompact()
    ? ({ regular: 'heading', large: 'stat' } as const)
    : ({ regular: 'stat', large: 'title' } as const);
  return (
    <Text
      variant={variants[size]}
      tone={tone}
      align="center"
      numberOfLines={1}
      adjustsFontSizeToFit
    >
      {children}
    </Text>
  );
}

export function StatRow({ stats, size }: StatRowProps): ReactElement {
  const { colors } = useTheme();
  const isStacked = useIsLargeText();
  return (
    <View style={isStacked ? styles.stack : styles.row}>
      {stats.map(({ label, value, tone }, index) => (
        <View
          key={label}
          accessible
          style={
            isStacked
              ? styles.stackedStat
              : [styles.stat, index > 0 && styles.divided, { borderColor: colors.border }]
          }
        >
          {typeof value === 'string' ? (
            <StatValue size={size} tone={tone}>
              {value}
            </StatValue>
          ) : (
            value
          )}
          <Text variant="caption" color="textSecondary" align="center">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  stat: { flex: 1, gap: 2, paddingHorizontal: spacing.xs },
  stack: { gap: spacing.xs, paddingHorizontal: spacing.sm },
  stackedStat: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'center',
    columnGap: spacing.sm,
  },
  divided: { borderLeftWidth: StyleSheet.hairlineWidth },
});
