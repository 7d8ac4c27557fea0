import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { formatCount, formatNumber } from '../../domain/formatNumbers';
import { formatDate } from '../../domain/formatTimes';
import type { MonthReview, MonthReviewState } from '../../domain/monthReview';
import { radius, spacing, useTheme } from '../../theme';
import { Button, CoupleCard, Icon, ProgressRings, Row, StatRow, Text } from '../ui';

interface MonthReviewCardProps {
  title: string;
  state: MonthReviewState;
  onInvite: () => void;
  onRetry: () => void;
}

const MESSAGES: Record<Exclude<MonthReviewState['status'], 'ready'>, string> = {
  unpaired: 'Pair with someone to see what the two of you walk each month.',
  beforePairing: 'This month was before the two of you paired.',
  hidden: 'Your month together shows while you both share steps.',
  loading: 'Adding up your month together…',
  failed: 'Your month together couldn’t load. Check your connection.',
};

interface ReviewFiguresProps {
  review: MonthReview;
  partnerName: string;
}

function ReviewFigures({ review, partnerName }: ReviewFiguresProps): ReactElement {
  const { colors } = useTheme();
  const { totalSteps, sharedGoalDates, bestDay } = review;
  if (!bestDay) return <Text>{`Your steps with ${partnerName} add up here.`}</Text>;
  return (
    <>
      <View accessible>
        <Text variant="display" numberOfLines={1} adjustsFontSizeToFit>
          {formatNumber(totalSteps)}
        </Text>
        <Text variant="callout">{`steps together with ${partnerName}`}</Text>
      </View>
      <View style={[styles.stats, { backgroundColor: colors.surface }]}>
        <StatRow
          stats={[
            { label: 'both goals met', value: formatCount(sharedGoalDates.length, 'day') },
            {
              label: `best day, ${formatDate(bestDay.date, 'short')}`,
              value: formatNumber(bestDay.steps),
            },
          ]}
        />
      </View>
    </>
  );
}

export function MonthReviewCard({
  title,
  state,
  onInvite,
  onRetry,
}: MonthReviewCardProps): ReactElement {
  const { colors } = useTheme();
  return (
    <CoupleCard>
      <Row>
        <Text role="heading" variant="heading" style={styles.title}>
          {title}
        </Text>
        {state.status === 'loading' && (
          <ActivityIndicator accessibilityLabel="Loading" color={colors.primary} />
        )}
        <ProgressRings
          size={44}
          strokeWidth={5}
          partnerStrokeWidth={5}
          selfProgress={1}
          partnerProgress={1}
        >
          <Icon name="heart" size={12} tone="self" />
        </ProgressRings>
      </Row>
      {state.status === 'ready' ? (
        <ReviewFigures review={state.review} partnerName={state.partnerName} />
      ) : (
        <Text>{MESSAGES[state.status]}</Text>
      )}
      {state.status === 'unpaired' && <Button label="Invite a partner" onPress={onInvite} />}
      {state.status === 'failed' && <Button label="Try again" onPress={onRetry} />}
    </CoupleCard>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  stats: { paddingVertical: spacing.md, borderRadius: radius.row },
});
