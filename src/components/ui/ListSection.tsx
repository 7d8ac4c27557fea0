import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Card } from './Card';
import { Divider } from './Divider';
import { Text } from './Text';

interface ListSectionProps {
  title?: string;
  footnote?: string;
  children: ReactNode;
}

/** A card of rows with a divider between each two. */
export function ListSection({ title, footnote, children }: ListSectionProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.section}>
      {title !== undefined && (
        <Text
          role="heading"
          variant="callout"
          weight="semibold"
          color="textSecondary"
          style={styles.title}
        >
          {title}
        </Text>
      )}
      <Card style={styles.card}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
      {footnote !== undefined && (
        <Text variant="caption" color="textSecondary" style={styles.footnote}>
          {footnote}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  title: { marginTop: spacing.sm, paddingHorizontal: spacing.xs },
  card: { gap: spacing.sm, paddingVertical: spacing.sm },
  footnote: { paddingHorizontal: spacing.xs },
});
