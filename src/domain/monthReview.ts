import { listDates, type DateRange, type IsoDate } from './dates';
import { filterDaysInRange, isGoalMet, sumSteps, type DayProgress } from './days';
import { findBestDay, type BestDay } from './insights';

/** Holds combined figures only, because partners are never ranked. */
export interface MonthReview {
  totalSteps: number;
  /** The dates on which both people met their own goal. */
  sharedGoalDates: IsoDate[];
  bestDay: BestDay | null;
}

export type MonthReviewState =
  | { status: 'unpaired' | 'beforePairing' | 'hidden' | 'loading' | 'failed' }
  | { status: 'ready'; review: MonthReview; partnerName: string };

/** Combines the two people's days in `month`, from `pairingDate` on. */
export function createMonthReview(
  selfDays: readonly DayProgress[],
  partnerDays: readonly DayProgress[],
  month: DateRange,
  pairingDate: IsoDate,
): MonthReview {
  const days = [...filterDaysInRange(selfDays, month), ...filterDaysInRange(partnerDays, month)];
  const combinedDays = listDates(month)
    .filter((date) => date >= pairingDate)
    .map((date) => {
      const daysOfDate = days.filter((day) => day.date === date);
      return {
        date,
        steps: sumSteps(daysOfDate),
        isMetByBoth: daysOfDate.filter(isGoalMet).length === 2,
      };
    });
  return {
    totalSteps: sumSteps(combinedDays),
    sharedGoalDates: combinedDays.filter((day) => day.isMetByBoth).map((day) => day.date),
    bestDay: findBestDay(combinedDays),
  };
}
