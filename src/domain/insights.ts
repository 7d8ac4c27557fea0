import { daysInWeek } from 'date-fns/constants';

import {
  addDaysToDate,
  countDaysBetween,
  getMonthRange,
  getWeekRange,
  type DateRange,
  type IsoDate,
  type Weekday,
} from './dates';
import { filterDaysInRange, isGoalMet, sumSteps, type DayProgress } from './days';
import type { Goals } from './goals';

export type Granularity = 'daily' | 'weekly' | 'monthly';

export const BARS_PER_PAGE: Record<Granularity, number> = { daily: 7, weekly: 6, monthly: 6 };

export interface StepHistory extends Goals {
  days: readonly DayProgress[];
  todayDate: IsoDate;
  weekStartsOn: Weekday;
}

export interface ChartBar {
  range: DateRange;
  /** The total of a day or a week, or the daily average of a month. `null` without data. */
  steps: number | null;
  goal: number;
}

export interface BestDay {
  date: IsoDate;
  steps: number;
}

export interface PeriodStats {
  totalSteps: number | null;
  /** Leaves out today and days without data, as `goalHitRate` does. */
  averageSteps: number | null;
  goalHitRate: number | null;
  bestDay: BestDay | null;
}

export interface InsightsPage {
  granularity: Granularity;
  range: DateRange;
  bars: ChartBar[];
  stats: PeriodStats;
}

export function findBestDay(days: readonly Pick<DayProgress, 'date' | 'steps'>[]): BestDay | null {
  return days.reduce<BestDay | null>(
    (bestDay, { date, steps }) =>
      steps !== null && steps > (bestDay?.steps ?? 0) ? { date, steps } : bestDay,
    null,
  );
}

function calculateStats(days: readonly DayProgress[], todayDate: IsoDate): PeriodStats {
  const knownDays = days.filter((day) => day.steps !== null);
  const finishedDays = knownDays.filter((day) => day.date < todayDate);
  const dayCount = finishedDays.length;
  return {
    totalSteps: knownDays.length > 0 ? sumSteps(knownDays) : null,
    averageSteps: dayCount > 0 ? Math.round(sumSteps(finishedDays) / dayCount) : null,
    goalHitRate: dayCount > 0 ? finishedDays.filter(isGoalMet).length / dayCount : null,
    bestDay: findBestDay(knownDays),
  };
}

/** Returns the day, week or month `offset` units after the current one. */
function getBarRange(history: StepHistory, granularity: Granularity, offset: number): DateRange {
  const { todayDate, weekStartsOn } = history;
  if (granularity === 'monthly') return getMonthRange(todayDate, offset);
  if (granularity === 'weekly')
    return getWeekRange(addDaysToDate(todayDate, offset * daysInWeek), weekStartsOn);
  const date = addDaysToDate(todayDate, offset);
  return { from: date, to: date };
}

function createPage(
  history: StepHistory,
  granularity: Granularity,
  lastOffset: number,
): InsightsPage {
  const barCount = BARS_PER_PAGE[granularity];
  const firstOffset = lastOffset - barCount + 1;
  const pageRange = {
    from: getBarRange(history, granularity, firstOffset).from,
    to: getBarRange(history, granularity, lastOffset).to,
  };
  const pageDays = filterDaysInRange(history.days, pageRange);

  const bars = Array.from({ length: barCount }, (_, index): ChartBar => {
    const range = getBarRange(history, granularity, firstOffset + index);
    const days = filterDaysInRange(pageDays, range);
    const { totalSteps, averageSteps } = calculateStats(days, history.todayDate);
    const dailyGoal = days.at(-1)?.goal ?? history.dailyGoal;
    return {
      range,
      steps: granularity === 'monthly' ? averageSteps : totalSteps,
      goal: granularity === 'weekly' ? history.weeklyGoal : dailyGoal,
    };
  });
  return {
    granularity,
    range: pageRange,
    bars,
    stats: calculateStats(pageDays, history.todayDate),
  };
}

/** Page 0 contains today, and higher indexes are older. A daily page is a calendar week. */
export function createInsightsPage(
  history: StepHistory,
  granularity: Granularity,
  pageIndex: number,
): InsightsPage {
  const weekEndDate = getWeekRange(history.todayDate, history.weekStartsOn).to;
  const newestOffset =
    granularity === 'daily' ? countDaysBetween(history.todayDate, weekEndDate) : 0;
  return createPage(history, granularity, newestOffset - pageIndex * BARS_PER_PAGE[granularity]);
}

export function createLastSevenDaysPage(history: StepHistory): InsightsPage {
  return createPage(history, 'daily', 0);
}

/** Returns the first finished day's date that has a count, or `null` for a first-day user. */
export function findFirstRecordedDate({ days, todayDate }: StepHistory): IsoDate | null {
  return days.find((day) => day.steps !== null && day.date < todayDate)?.date ?? null;
}

/** Compares daily averages, so that an unfinished period does not look like a drop. 0.09 is +9%. */
export function calculateChange(stats: PeriodStats, previousStats: PeriodStats): number | null {
  if (stats.averageSteps === null || !previousStats.averageSteps) return null;
  return stats.averageSteps / previousStats.averageSteps - 1;
}
