import type { ReactElement } from 'react';
import { isGoalMet } from '../../domain/days';
import { formatNumber } from '../../domain/formatNumbers';
import { Card, ProgressBar, Row, Strong, Text } from '../ui';

interface GoalProgressCardProps {
  steps: number;
  goal: number;
}

export function GoalProgressCard({ steps, goal }: GoalProgressCardProps): ReactElement {
  return (
    <Card>
      <Row isSpread>
        <Text variant="label">
          {isGoalMet({ steps, goal })
            ? 'Today’s goal is met'
            : `${formatNumber(goal - steps)} to go today`}
        </Text>
        <Text variant="callout" color="textSecondary">
          <Strong>{formatNumber(steps)}</Strong> of {formatNumber(goal)}
        </Text>
      </Row>
      <ProgressBar label="Today’s goal" progress={steps / goal} />
    </Card>
  );
}
