import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing, useTheme } from '../../theme';
import { Divider } from '../ui';

interface CardListItemProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One item of a virtualized list whose items together look like a single card. */
export function CardListItem({ isFirst, isLast, children }: CardListItemProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.item,
        { backgroundColor: colors.surface },
        isFirst && styles.first,
        isLast && styles.last,
      ]}
    >
      {!isFirst && <Divider />}
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: spacing.lg },
  first: {
    paddingTop: spacing.xs,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  last: {
    paddingBottom: spacing.xs,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  content: { paddingVertical: spacing.sm },
});
