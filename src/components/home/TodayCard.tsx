import { millisecondsInMinute } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { DayProgress } from '../../domain/days';
import { formatCount, formatNumber } from '../../domain/formatNumbers';
import { formatDuration } from '../../domain/formatTimes';
import type { Streak } from '../../domain/streaks';
import { spacing } from '../../theme';
import { Badge, Card, ProgressBar, Row, Text, useIsCompact } from '../ui';
import { GoalCelebration } from './GoalCelebration';
import { TodayRings } from './TodayRings';

interface TodayCardProps {
  today: DayProgress;
  week: { days: DayProgress[]; steps: number; goal: number };
  streak: Streak;
  isPaired: boolean;
  partnerProgress?: number;
  isCelebrating: boolean;
  onCelebrationEnd: () => void;
}

const WALKING_STEPS_PER_MINUTE = 100;
/** A longer estimate discourages more than it helps. */
const MAX_ESTIMATE_MINUTES = 90;
const RING_SIZE_LIMITS = { min: 192, max: 272 };
/** The height of everything on Home except the rings, the tab bar included. */
const RESERVED_HEIGHTS = { paired: 535, unpaired: 502 };

/** Returns the largest ring size at which Home fits the screen without scrolling. */
function useRingSize(isPaired: boolean): number {
  const { height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const freeHeight = height - top - bottom - RESERVED_HEIGHTS[isPaired ? 'paired' : 'unpaired'];
  return Math.min(Math.max(freeHeight, RING_SIZE_LIMITS.min), RING_SIZE_LIMITS.max);
}

function describeRemainingSteps({ steps, goal }: DayProgress): { title: string; detail?: string } {
  if (steps === null) return { title: 'Waiting for steps' };
  if (steps >= goal) return { title: 'Goal met', detail: 'nicely done' };

  const minutes = Math.max(1, Math.round((goal - steps) / WALKING_STEPS_PER_MINUTE));
  const estimate = `about ${formatDuration(minutes * millisecondsInMinute)}`;
  return {
    title: `${formatNumber(goal - steps)} to go`,
    detail: minutes <= MAX_ESTIMATE_MINUTES ? estimate : undefined,
  };
}

function StreakBadge({ current, best }: Streak): ReactElement | null {
  if (best === 0) return null;
  return (
    <View
      accessible
      role="img"
      aria-label={`Streak: ${formatCount(current, 'day')}. Best: ${formatCount(best, 'day')}.`}
    >
      {current > 0 ? (
        <Badge icon="flame" tone="self" label={formatCount(current, 'day')} />
      ) : (
        <Badge icon="flame-outline" tone="neutral" label={`Best ${formatNumber(best)}`} />
      )}
    </View>
  );
}

export function TodayCard({
  today,
  week,
  streak,
  isPaired,
  partnerProgress,
  isCelebrating,
  onCelebrationEnd,
}: TodayCardProps): ReactElement {
  const isCompact = useIsCompact();
  const ringSize = useRingSize(isPaired);
  const remaining = describeRemainingSteps(today);

  return (
    <Card>
      <View style={[styles.rings, !isPaired && styles.unpairedRings]}>
        <TodayRings size={ringSize} today={today} partnerProgress={partnerProgress} />
        {isCelebrating && <GoalCelebration ringSize={ringSize} onEnd={onCelebrationEnd} />}
      </View>
      <Row isSpread gap="sm" style={streak.best === 0 && styles.centered}>
        <Text variant="label" style={styles.remaining}>
          {remaining.title}
          {remaining.detail !== undefined && !isCompact && (
            <Text variant="callout" color="textSecondary">{` · ${remaining.detail}`}</Text>
          )}
        </Text>
        <StreakBadge {...streak} />
      </Row>
      <View style={styles.week}>
        <Row isSpread>
          <Text variant="caption" color="textSecondary">
            This week
          </Text>
          <Text variant="caption" color="textSecondary">
            {week.days.some(({ steps }) => steps !== null) ? (
              <>
                <Text variant="caption" weight="semibold">
                  {formatNumber(week.steps)}
                </Text>
                {` of ${formatNumber(week.goal)}`}
              </>
            ) : (
              `Goal: ${formatNumber(week.goal)}`
            )}
          </Text>
        </Row>
        <ProgressBar label="Weekly goal" progress={week.steps / week.goal} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  rings: { alignSelf: 'center' },
  unpairedRings: { marginVertical: spacing.sm },
  centered: { justifyContent: 'center' },
  remaining: { flexShrink: 1 },
  week: { gap: spacing.sm },
});
