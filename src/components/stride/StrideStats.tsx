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
  units: Units;
  size?: 'regular' | 'large';
}

export function StrideStats({ timeStat, totals, units, size }: StrideStatsProps): ReactElement {
  const unit = getDistanceUnit(units);
  const stats: Stat[] = [
    { label: 'steps', value: formatNumber(totals.steps) },
    {
      label: totals.isDistanceEstimated ? `${unit}, estimated` : unit,
      value: formatDistanceValue(totals.distanceM, units),
    },
  ];
  return <StatRow size={size} stats={timeStat ? [timeStat, ...stats] : stats} />;
}
