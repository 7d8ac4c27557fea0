import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '../../theme';

interface RowProps extends ViewProps {
  gap?: keyof typeof spacing;
  /** Pushes the children to both ends, and wraps them when large text leaves no room. */
  isSpread?: boolean;
}

export function Row({ gap = 'md', isSpread = false, style, ...viewProps }: RowProps): ReactElement {
  return (
    <View
      style={[styles.row, { columnGap: spacing[gap] }, isSpread && styles.spread, style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { flexWrap: 'wrap', justifyContent: 'space-between', rowGap: spacing.xs },
});
