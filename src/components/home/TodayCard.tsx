import { millisecondsInMinute } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { isGoalMet, type DayProgress } from '../../domain/days';
import { formatCount, formatNumber, formatPercent } from '../../domain/formatNumbers';
import { formatDuration } from '../../domain/formatTimes';
import type { Streak } from '../../domain/streaks';
import { spacing } from '../../theme';
import { Badge, Card, Icon, ProgressBar, ProgressRings, Row, Text, useIsCompact } from '../ui';
import { GoalCelebration } from './GoalCelebration';

type StepProgress = Pick<DayProgress, 'steps' | 'goal'>;

interface TodayCardProps {
  today: StepProgress;
  week: { steps: number; goal: number };
  streak: Streak;
  partnerProgress?: number;
  isCelebrating: boolean;
  onCelebrationEnd: () => void;
}

const WALKING_STEPS_PER_MINUTE = 100;
/** A longer estimate discourages more than it helps. */
const MAX_ESTIMATE_MINUTES = 90;
const MIN_SIX_DIGIT_COUNT = 100_000;

function describeRemainingSteps({ steps, goal }: StepProgress): { title: string; detail?: string } {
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
  partnerProgress,
  isCelebrating,
  onCelebrationEnd,
}: TodayCardProps): ReactElement {
  const isCompact = useIsCompact();
  const { steps, goal } = today;
  const progress = (steps ?? 0) / goal;
  const ringSize = isCompact ? 204 : 228;
  const count = steps === null ? 'No data' : formatNumber(steps);
  const goalText =
    steps === null
      ? `Goal: ${formatNumber(goal)}`
      : `${formatPercent(progress)} of ${formatNumber(goal)}`;
  const isCountWide = steps === null || steps >= MIN_SIX_DIGIT_COUNT;
  const remaining = describeRemainingSteps(today);

  return (
    <Card>
      <View style={styles.rings}>
        <ProgressRings
          size={ringSize}
          strokeWidth={ringSize * 0.07}
          selfProgress={progress}
          partnerProgress={partnerProgress}
          label={`Steps today: ${count}. ${goalText}.`}
        >
          <Icon name={isGoalMet(today) ? 'checkmark-circle' : 'footsteps'} tone="self" />
          <Text
            variant={isCountWide ? 'title' : 'display'}
            allowFontScaling={false}
            style={isCompact && !isCountWide && styles.compactCount}
          >
            {count}
          </Text>
          <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.2}>
            {goalText}
          </Text>
        </ProgressRings>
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
            <Text variant="caption" weight="semibold">
              {formatNumber(week.steps)}
            </Text>
            {` of ${formatNumber(week.goal)}`}
          </Text>
        </Row>
        <ProgressBar label="Weekly goal" progress={week.steps / week.goal} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  rings: { alignSelf: 'center' },
  compactCount: { fontSize: 35, lineHeight: 42 },
  centered: { justifyContent: 'center' },
  remaining: { flexShrink: 1 },
  week: { gap: spacing.sm },
});
