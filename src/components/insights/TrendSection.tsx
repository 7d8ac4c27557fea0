import { useState, type ReactElement } from 'react';

import type { IsoDate } from '../../domain/dates';
import {
  BARS_PER_PAGE,
  createInsightsPage,
  type Granularity,
  type StepHistory,
} from '../../domain/insights';
import { SegmentedControl } from '../ui';
import { ChartCard } from './ChartCard';
import { Pager } from './Pager';
import { StatsCard } from './StatsCard';

const GRANULARITY_OPTIONS = [
  { value: 'daily', label: 'Daily' },
  { value: 'weekly', label: 'Weekly' },
  { value: 'monthly', label: 'Monthly' },
] as const;

const PERIOD_NAMES: Record<Granularity, string> = {
  daily: 'week',
  weekly: `${BARS_PER_PAGE.weekly} weeks`,
  monthly: `${BARS_PER_PAGE.monthly} months`,
};

interface TrendSectionProps {
  history: StepHistory;
  /** Paging stops at the page that contains this date. */
  firstDate: IsoDate;
}

export function TrendSection({ history, firstDate }: TrendSectionProps): ReactElement {
  const [granularity, setGranularity] = useState<Granularity>('daily');
  const [pageIndex, setPageIndex] = useState(0);
  const page = createInsightsPage(history, granularity, pageIndex);
  const previousPage = createInsightsPage(history, granularity, pageIndex + 1);
  const periodName = PERIOD_NAMES[granularity];

  function changeGranularity(nextGranularity: Granularity): void {
    setGranularity(nextGranularity);
    setPageIndex(0);
  }

  return (
    <>
      <SegmentedControl
        label="Chart period"
        options={GRANULARITY_OPTIONS}
        value={granularity}
        onChange={changeGranularity}
      />
      <ChartCard
        page={page}
        todayDate={history.todayDate}
        pager={
          <Pager
            periodName={periodName}
            pageIndex={pageIndex}
            hasOlderPage={page.range.from > firstDate}
            onChange={setPageIndex}
          />
        }
      />
      <StatsCard stats={page.stats} previousStats={previousPage.stats} periodName={periodName} />
    </>
  );
}
