import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { calculateProgress, isGoalMet, type DayProgress } from '../../domain/days';
import { formatNumber, formatPercent } from '../../domain/formatNumbers';
import { formatAge } from '../../domain/formatTimes';
import type { Streak } from '../../domain/streaks';
import { spacing } from '../../theme';
import type { DisplayedLocation } from '../location/displayedLocation';
import { LocationBadge } from '../location/LocationBadge';
import { Avatar, Card, Divider, Icon, Row, StatValue, Text, Touchable } from '../ui';

interface PartnerCardProps {
  displayName: string;
  today: DayProgress | null;
  areStepsHidden: boolean;
  stepsAgeMs: number | null;
  /** Null while either person hides steps. */
  coupleStreak: Streak | null;
  location: DisplayedLocation;
  encourageButton: ReactNode;
  onOpenLocation: () => void;
}

function describeStepsStatus(areStepsHidden: boolean, stepsAgeMs: number | null): string {
  if (areStepsHidden) return 'Steps not shared';
  return stepsAgeMs === null ? 'Waiting for steps' : `Updated ${formatAge(stepsAgeMs)}`;
}

function describeCoupleStreak(streak: Streak | null): string {
  if (streak === null) return 'Streak hidden';
  return streak.current > 0
    ? `${formatNumber(streak.current)}-day couple streak`
    : 'Start a streak';
}

function getLocationLinkLabel({ point, mode, state }: DisplayedLocation): string {
  if (!point) return 'Location';
  return mode === 'stride' && state !== 'arrived' ? 'See their walk' : 'See location';
}

function StepCount({ today }: Pick<PartnerCardProps, 'today'>): ReactElement {
  if (today === null || today.steps === null) {
    return (
      <Text variant="label" color="textSecondary">
        No data
      </Text>
    );
  }
  return (
    <View accessible style={styles.stepCount}>
      <StatValue tone="partner">{formatNumber(today.steps)}</StatValue>
      <Row gap="xs">
        {isGoalMet(today) && <Icon name="checkmark-circle" size={14} tone="partner" />}
        <Text variant="caption" color="textSecondary">
          {isGoalMet(today)
            ? 'Goal met'
            : `${formatPercent(calculateProgress(today))} of ${formatNumber(today.goal)}`}
        </Text>
      </Row>
    </View>
  );
}

export function PartnerCard({
  displayName,
  today,
  areStepsHidden,
  stepsAgeMs,
  coupleStreak,
  location,
  encourageButton,
  onOpenLocation,
}: PartnerCardProps): ReactElement {
  return (
    <Card role="group" aria-label="Partner">
      <Row isSpread gap="sm">
        <Row style={styles.identity}>
          <Avatar name={displayName} tone="partner" />
          <View style={styles.text}>
            <Text variant="label" numberOfLines={1}>
              {displayName}
            </Text>
            <Text variant="caption" color="textSecondary">
              {describeStepsStatus(areStepsHidden, today?.steps === null ? null : stepsAgeMs)}
            </Text>
          </View>
        </Row>
        {areStepsHidden ? (
          <Icon name="eye-off-outline" size={24} tone="neutral" />
        ) : (
          <StepCount today={today} />
        )}
      </Row>
      <Touchable onPress={onOpenLocation} style={styles.location}>
        <Row isSpread gap="sm">
          <LocationBadge state={location.state} />
          <Row gap="xs">
            <Text variant="callout" weight="semibold" tone={location.point ? 'partner' : 'neutral'}>
              {getLocationLinkLabel(location)}
            </Text>
            <Icon name="chevron-forward" size={14} tone={location.point ? 'partner' : 'neutral'} />
          </Row>
        </Row>
      </Touchable>
      <Divider />
      <Row isSpread gap="sm">
        <Row gap="sm" style={styles.identity}>
          <Icon name={coupleStreak?.current ? 'heart' : 'heart-outline'} tone="self" />
          <Text variant="callout" weight="semibold" style={styles.text}>
            {describeCoupleStreak(coupleStreak)}
          </Text>
        </Row>
        {encourageButton}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  // The row wraps once large text leaves less than this basis.
  identity: { flexGrow: 1, flexBasis: '50%' },
  text: { flex: 1 },
  stepCount: { alignItems: 'flex-end', marginLeft: 'auto' },
  location: { justifyContent: 'center', marginVertical: -spacing.sm },
});
