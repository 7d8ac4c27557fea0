import type { ReactElement } from 'react';

import { calculateProgress, isGoalMet, type DayProgress } from '../../domain/days';
import { formatNumber, formatPercent } from '../../domain/formatNumbers';
import { Icon, ProgressRings, Text } from '../ui';

interface TodayRingsProps {
  size: number;
  today: DayProgress;
  partnerProgress?: number;
}

/** The share of the rings' diameter that the count may take, in width and in height. */
const COUNT_BOUNDS = { width: 0.58, height: 0.19 };
/** The average advance of a bold Inter digit or separator, in ems. */
const CHARACTER_WIDTH_EM = 0.56;

export function TodayRings({ size, today, partnerProgress }: TodayRingsProps): ReactElement {
  const { steps, goal } = today;
  const progress = calculateProgress(today);
  const countText = steps === null ? 'No data' : formatNumber(steps);
  const goalText = `${steps === null ? 'Goal:' : `${formatPercent(progress)} of`} ${formatNumber(goal)}`;
  const fontSize =
    size *
    Math.min(COUNT_BOUNDS.height, COUNT_BOUNDS.width / (countText.length * CHARACTER_WIDTH_EM));

  return (
    <ProgressRings
      size={size}
      strokeWidth={size * 0.07}
      selfProgress={progress}
      partnerProgress={partnerProgress}
      label={`Steps today: ${countText}. ${goalText}.`}
    >
      <Icon
        name={isGoalMet(today) ? 'checkmark-circle' : 'footsteps'}
        size={Math.round(size / 11)}
        tone={steps === null ? 'neutral' : 'self'}
      />
      <Text
        variant="display"
        color={steps === null ? 'textSecondary' : 'text'}
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * 1.2 }}
      >
        {countText}
      </Text>
      <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.2}>
        {goalText}
      </Text>
    </ProgressRings>
  );
}
