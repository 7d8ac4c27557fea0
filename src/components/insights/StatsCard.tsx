import type { ReactElement } from 'react';

import { formatNumber, formatPercent } from '../../domain/formatNumbers';
import { calculateChange, type PeriodStats } from '../../domain/insights';
import { Card, Divider, IconCircle, Row, RowLabel, StatRow, type IconName } from '../ui';

const NO_VALUE = '–';
/** A smaller change rounds to 0%. */
const MIN_VISIBLE_CHANGE = 0.005;

interface StatsCardProps {
  stats: PeriodStats;
  previousStats: PeriodStats;
  /** For example "week" or "6 months". */
  periodName: string;
}

function describeChange({ stats, previousStats, periodName }: StatsCardProps): {
  icon: IconName;
  title: string;
  description: string;
} {
  const change = calculateChange(stats, previousStats);
  if (change === null) {
    return {
      icon: 'hourglass-outline',
      title: 'Nothing to compare yet',
      description:
        stats.averageSteps === null
          ? 'Averages need a finished day with steps.'
          : `There are no steps from the ${periodName} before.`,
    };
  }
  const description = `You averaged ${formatNumber(previousStats.averageSteps ?? 0)} steps a day then.`;
  if (Math.abs(change) < MIN_VISIBLE_CHANGE) {
    return { icon: 'remove', title: `Level with the ${periodName} before`, description };
  }
  return {
    icon: change > 0 ? 'trending-up' : 'trending-down',
    title: `${change > 0 ? 'Up' : 'Down'} ${formatPercent(Math.abs(change))} on the ${periodName} before`,
    description,
  };
}

export function StatsCard(props: StatsCardProps): ReactElement {
  const { averageSteps, bestDay, goalHitRate } = props.stats;
  const { icon, title, description } = describeChange(props);
  return (
    <Card>
      <StatRow
        stats={[
          {
            label: 'average',
            value: averageSteps === null ? NO_VALUE : formatNumber(averageSteps),
          },
          { label: 'best day', value: bestDay ? formatNumber(bestDay.steps) : NO_VALUE },
          {
            label: 'goal hit rate',
            value: goalHitRate === null ? NO_VALUE : formatPercent(goalHitRate),
          },
        ]}
      />
      <Divider />
      <Row accessible>
        <IconCircle icon={icon} tone={icon === 'trending-up' ? 'success' : 'neutral'} />
        <RowLabel title={title} description={description} />
      </Row>
    </Card>
  );
}
