import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, spacing } from '../../theme';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Text } from './Text';

export interface ScreenHeaderProps {
  title?: string;
  onBack?: () => void;
  onClose?: () => void;
  headerRight?: ReactNode;
}

/** A navigation bar when the screen can be left, otherwise a large title. */
export function ScreenHeader({
  title,
  onBack,
  onClose,
  headerRight,
}: ScreenHeaderProps): ReactElement | null {
  if (onBack || onClose) {
    return (
      <Row gap="sm" style={styles.bar}>
        {onBack && <IconButton icon="chevron-back" label="Back" onPress={onBack} />}
        {onClose && <IconButton icon="close" label="Close" onPress={onClose} />}
        <View style={styles.title}>
          {title !== undefined && (
            <Text role="heading" variant="label" weight="bold" align="center" numberOfLines={1}>
              {title}
            </Text>
          )}
        </View>
        <View style={styles.trailing}>{headerRight}</View>
      </Row>
    );
  }

  if (title === undefined) return null;
  return (
    <Row style={styles.largeBar}>
      <Text role="heading" variant="title" style={styles.title}>
        {title}
      </Text>
      {headerRight}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
  largeBar: { minHeight: 56, paddingHorizontal: spacing.lg },
  title: { flex: 1 },
  trailing: { minWidth: MIN_TOUCH_SIZE },
});
