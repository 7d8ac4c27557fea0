import type { ReactElement } from 'react';

import { formatCount } from '../../domain/formatNumbers';
import { EmptyState } from '../ui';

interface InsightsEmptyStateProps {
  todaySteps: number | null;
  areStepsUnavailable: boolean;
  onChooseSource: () => void;
  onStartStride: () => void;
}

export function InsightsEmptyState({
  todaySteps,
  areStepsUnavailable,
  onChooseSource,
  onStartStride,
}: InsightsEmptyStateProps): ReactElement {
  if (areStepsUnavailable) {
    return (
      <EmptyState
        icon="footsteps"
        title="No steps to chart yet"
        message="Once Alongside can read your steps, your days, weeks and months fill in here."
        action={{ label: 'Check step source', onPress: onChooseSource }}
      />
    );
  }
  const progressSentence = todaySteps ? `${formatCount(todaySteps, 'step')} so far today. ` : '';
  return (
    <EmptyState
      icon="stats-chart"
      title="Your first day is under way"
      message={`${progressSentence}Come back tomorrow for your first chart.`}
      action={{ label: 'Go for a walk', onPress: onStartStride }}
    />
  );
}
