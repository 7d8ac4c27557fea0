import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type ToneName } from '../../theme';
import { Text } from './Text';

interface RowLabelProps {
  title: string;
  description?: string;
  badge?: ReactNode;
  tone?: ToneName;
}

/** The title and description of a row; takes the width that the row's other children leave. */
export function RowLabel({ title, description, badge, tone }: RowLabelProps): ReactElement {
  return (
    <View style={styles.label}>
      <View style={styles.titleLine}>
        <Text variant="label" tone={tone} style={styles.title}>
          {title}
        </Text>
        {badge}
      </View>
      {description !== undefined && (
        <Text variant="caption" color="textSecondary">
          {description}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1, paddingVertical: 2 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  title: { maxWidth: '100%' },
});
