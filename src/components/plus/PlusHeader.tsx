import { millisecondsInDay } from 'date-fns/constants';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Entitlement } from '../../domain/entitlement';
import { formatCount } from '../../domain/formatNumbers';
import { spacing, useTheme } from '../../theme';
import { Badge, RingIllustration, Text } from '../ui';

interface PlusHeaderProps {
  entitlement: Entitlement | null;
  currentTime: number;
  hasIllustration: boolean;
}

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
      const dayCount = Math.ceil((entitlement.expiresAt - currentTime) / millisecondsInDay);
      const label = `${formatCount(dayCount, 'day')} left in your free preview`;
      return { label, icon: 'sparkles', tone: 'plus' };
    }
    default:
      return { label: 'Your free preview has ended', icon: 'time-outline', tone: 'neutral' };
  }
}

export function PlusHeader({
  entitlement,
  currentTime,
  hasIllustration,
}: PlusHeaderProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.header}>
      {hasIllustration && (
        <View style={styles.illustration}>
          <RingIllustration icon="sparkles" tone="plus" size={76} trackColor={colors.surface} />
        </View>
      )}
      <Text role="heading" variant="title" align="center">
        Alongside Plus
      </Text>
      <Text color="textSecondary" align="center">
        One subscription covers you both.
      </Text>
      <View aria-live="polite" style={styles.status}>
        <Badge
          {...getBadgeProps(entitlement, currentTime)}
          style={{ backgroundColor: colors.surface }}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', marginBottom: spacing.xs },
  illustration: { marginBottom: spacing.sm },
  status: { maxWidth: '100%', marginTop: spacing.md },
});
