import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { radius, spacing, useTheme } from '../../theme';

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const { colors, shadows } = useTheme();
  return (
    <View
      style={[styles.card, { backgroundColor: colors.surface, boxShadow: shadows.card }, style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg, borderRadius: radius.card },
});
