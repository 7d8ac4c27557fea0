import { useState, type ReactElement } from 'react';

import { ChartCard } from '../components/insights/ChartCard';
import { GoalCalendar } from '../components/insights/GoalCalendar';
import { InsightsEmptyState } from '../components/insights/InsightsEmptyState';
import { MonthReviewCard } from '../components/insights/MonthReviewCard';
import { Pager } from '../components/insights/Pager';
import { TrendSection } from '../components/insights/TrendSection';
import { UpgradeCard } from '../components/insights/UpgradeCard';
import { Screen } from '../components/ui';
import { getMonthRange, type IsoDate } from '../domain/dates';
import { formatDate } from '../domain/formatTimes';
import {
  createLastSevenDaysPage,
  findFirstRecordedDate,
  type StepHistory,
} from '../domain/insights';
import { useAppSelector } from '../hooks/useAppStore';
import { useMonthReview } from '../hooks/useMonthReview';
import { useOpenStride } from '../hooks/useOpenStride';
import { useRefreshProgress } from '../hooks/useRefreshProgress';
import type { TabScreenProps } from '../navigation/types';
import { selectHasPlus } from '../store/entitlement/selectors';
import {
  selectAreStepsUnavailable,
  selectStepHistory,
  selectToday,
} from '../store/steps/selectors';

interface MonthSectionProps {
  history: StepHistory;
  firstDate: IsoDate;
  onInvite: () => void;
}

function MonthSection({ history, firstDate, onInvite }: MonthSectionProps): ReactElement {
  const [pageIndex, setPageIndex] = useState(0);
  const month = getMonthRange(history.todayDate, -pageIndex);
  const { state, retryRequest } = useMonthReview(month);

  return (
    <>
      <GoalCalendar
        history={history}
        month={month}
        sharedGoalDates={state.status === 'ready' ? state.review.sharedGoalDates : []}
        pager={
          <Pager
            periodName="month"
            pageIndex={pageIndex}
            hasOlderPage={month.from > firstDate}
            onChange={setPageIndex}
          />
        }
      />
      <MonthReviewCard
        title={`${formatDate(month.from, 'month')} ${pageIndex === 0 ? 'so far' : 'in review'}`}

        state={state}
        onInvite={onInvite}
        onRetry={retryRequest}
      />
    </>
  );
}

export function InsightsScreen({ navigation }: TabScreenProps<'Insights'>): ReactElement {
  const history = useAppSelector(selectStepHistory);
  const today = useAppSelector(selectToday);
  const hasPlus = useAppSelector(selectHasPlus);
  const areStepsUnavailable = useAppSelector(selectAreStepsUnavailable);
  const refreshProgress = useRefreshProgress();
  const openStride = useOpenStride();
  const firstDate = findFirstRecordedDate(history);

  return (
    <Screen title="Insights" onRefresh={refreshProgress}>
      {firstDate === null && (
        <InsightsEmptyState
          todaySteps={today.steps}
          areStepsUnavailable={areStepsUnavailable}
          onChooseSource={() => navigation.navigate('StepSource')}
          onStartStride={openStride}
        />
      )}
      {firstDate !== null && hasPlus && (
        <>
          <TrendSection history={history} firstDate={firstDate} />
          <MonthSection
            history={history}
            firstDate={firstDate}
            onInvite={() => navigation.navigate('Pairing')}
          />
        </>
      )}
      {firstDate !== null && !hasPlus && (
        <>
          <ChartCard
            title="Last 7 days"
            page={createLastSevenDaysPage(history)}
            todayDate={history.todayDate}
          />
          <UpgradeCard onUpgrade={() => navigation.navigate('Plus')} />
        </>
      )}
    </Screen>
  );
}
