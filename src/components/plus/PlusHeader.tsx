import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Entitlement } from '../../domain/entitlement';
import { spacing, useTheme } from '../../theme';
import { Badge, RingIllustration, Text } from '../ui';
import { formatDaysLeft } from './labels';

interface PlusHeaderProps {
  entitlement: Entitlement | null;
  currentTime: number;
  /** Leaves out the illustration and the note, to make room for the plans. */
  isCondensed: boolean;
}

const NOTES = {
  own: null,
  partner: null,
  preview: 'The preview never charges you or renews.',
  none: 'Steps, streaks and approximate sharing stay free.',
};

function getBadgeProps(
  entitlement: Entitlement | null,
  currentTime: number,
): ComponentProps<typeof Badge> {
  switch (entitlement?.source) {
    case 'own':
      return { label: 'You’re subscribed', icon: 'checkmark-circle', tone: 'success' };
    case 'partner':
      return { label: 'Unlocked by partner', icon: 'heart', tone: 'partner' };
    case 'preview': {
      const label = `${formatDaysLeft(entitlement.expiresAt - currentTime)} in your free preview`;
      return { label, icon: 'sparkles', tone: 'plus' };
    }
    default:
      return { label: 'Your free preview has ended', icon: 'time-outline', tone: 'neutral' };
  }
}

export function PlusHeader({
  entitlement,
  currentTime,
  isCondensed,
}: PlusHeaderProps): ReactElement {
  const { colors } = useTheme();
  const note = NOTES[entitlement?.source ?? 'none'];
  return (
    <View style={styles.header}>
      {!isCondensed && (
        <RingIllustration
          icon="sparkles"
          tone="plus"
          size={note === null ? 104 : 68}
          trackColor={colors.surface}
        />
      )}
      <View>
        <Text role="heading" variant="title" align="center">
          Alongside Plus
        </Text>
        <Text color="textSecondary" align="center">
          One subscription covers you both.
        </Text>
      </View>
      <Badge
        {...getBadgeProps(entitlement, currentTime)}
        style={[styles.badge, { backgroundColor: colors.surface, borderColor: colors.border }]}
      />
      {!isCondensed && note !== null && (
        <Text variant="caption" color="textSecondary" align="center" style={styles.note}>
          {note}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  badge: { borderWidth: 1 },
  note: { marginBottom: spacing.xs },
});
