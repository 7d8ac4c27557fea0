import type { ReactElement } from 'react';
import {
  formatDistanceValue,
  formatNumber,
  getDistanceUnit,
  type Units,
} from '../../domain/formatNumbers';
import { StatRow, type Stat } from '../ui';

interface StrideStatsProps {
  /** Left out where the time is shown elsewhere on the screen. */
  timeStat?: Stat;
  totals: { steps: number; distanceM: number; isDistanceEstimated?: boolean };
  /** True when no step source reports, so that a count of 0 means unknown. */
  areStepsUnavailable?: boolean;
  units: Units;
  size?: 'regular' | 'large';
}

export function StrideStats({
  timeStat,
  totals,
  areStepsUnavailable = false,
  units,
  size,
}: StrideStatsProps): ReactElement {
  const unit = getDistanceUnit(units);
  const stats: Stat[] = [
    areStepsUnavailable && totals.steps === 0
      ? { label: 'no step data', value: '–' }
      : { label: 'steps', value: formatNumber(totals.steps) },
    {
      label: totals.isDistanceEstimated ? `${unit}, estimated` : unit,
      value: formatDistanceValue(totals.distanceM, units),
    },
  ];
  return <StatRow size={size} stats={timeStat ? [timeStat, ...stats] : stats} />;
}
