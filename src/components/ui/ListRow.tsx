import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MIN_TOUCH_SIZE, spacing, useTheme, type ToneName } from '../../theme';
import { Icon, type IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { RowLabel } from './RowLabel';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  description?: string;
  icon?: IconName;
  /** Colours the icon; `danger` colours the title too. */
  tone?: ToneName;
  value?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
}

/** Below this width, divided by the font scale, `value` moves under the title. */
const MIN_INLINE_VALUE_WIDTH = 340;

export function ListRow({
  title,
  description,
  icon,
  tone = 'neutral',
  value,
  leading,
  trailing,
  onPress,
}: ListRowProps): ReactElement {
  const { colors } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const isValueInline = description !== undefined || width / fontScale >= MIN_INLINE_VALUE_WIDTH;
  const content = (
    <>
      {icon ? <IconCircle icon={icon} tone={tone} size={36} /> : leading}
      <RowLabel
        title={title}
        description={isValueInline ? description : value}
        tone={tone === 'danger' ? tone : undefined}
      />
      {value !== undefined && isValueInline && (
        <Text variant="callout" color="textSecondary" align="right" style={styles.value}>
          {value}
        </Text>
      )}
      {trailing}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
      <Icon name="chevron-forward" size={18} color={colors.control} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: 2,
  },
  value: { maxWidth: '40%' },
});
