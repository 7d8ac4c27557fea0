import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ENCOURAGEMENT_KINDS, type EncouragementKind } from '../../domain/encouragements';
import { radius, spacing, useTheme } from '../../theme';
import { Icon, Text, Touchable, useIsLargeText } from '../ui';
import { ENCOURAGEMENT_LABELS } from './encouragementLabels';

interface EncouragementTilesProps {
  /** `grid` is two rows of tinted tiles, for use on a sheet. */
  layout: 'row' | 'grid';
  onSend: (kind: EncouragementKind) => void;
}

export function EncouragementTiles({ layout, onSend }: EncouragementTilesProps): ReactElement {
  const { colors, shadows, tones } = useTheme();
  const isLargeText = useIsLargeText();
  const isGrid = layout === 'grid';
  const surfaceStyle = isGrid
    ? { backgroundColor: tones.self.tint, paddingVertical: spacing.xl }
    : { backgroundColor: colors.surface, boxShadow: shadows.card };

  return (
    <View style={styles.tiles}>
      {ENCOURAGEMENT_KINDS.map((kind) => (
        <Touchable
          key={kind}
          haptic="light"
          onPress={() => onSend(kind)}
          style={[styles.tile, surfaceStyle, (isGrid || isLargeText) && styles.halfWidth]}
        >
          <Icon name={ENCOURAGEMENT_LABELS[kind].icon} size={isGrid ? 28 : 24} tone="self" />
          <Text variant={isGrid ? 'label' : 'micro'} weight="semibold" align="center">
            {ENCOURAGEMENT_LABELS[kind].buttonLabel}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '20%',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.button,
  },
  halfWidth: { flexBasis: '40%' },
});
