import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

import { countDaysBetween } from './dates';
import { isGoalMet, type DayProgress } from './days';

/** An unmet day that travel cut below this duration breaks no streak. */
const MIN_FULL_DAY_MS = 20 * millisecondsInHour;

export interface Streak {
  current: number;
  best: number;
}

const EMPTY_STREAK: Streak = { current: 0, best: 0 };

function isGoalMissed(day: DayProgress, now: number): boolean {
  return !isGoalMet(day) && day.endsAt <= now && day.endsAt - day.startsAt >= MIN_FULL_DAY_MS;
}

/** The date after `day` is missed if it has no record and is over, assuming 24 hours. */
function isNextDateMissed(
  day: DayProgress,
  nextDay: DayProgress | undefined,
  now: number,
): boolean {
  return nextDay
    ? countDaysBetween(day.date, nextDay.date) > 1
    : now >= day.endsAt + millisecondsInDay;
}

/**
 * Counts the streak in `days`, which are sorted by date. `initialStreak` is the streak at the start
 * of the first day, so that a caller can cache the result for older days.
 */
export function calculateStreak(
  days: readonly DayProgress[],
  now: number,
  initialStreak = EMPTY_STREAK,
): Streak {
  let { current, best } = initialStreak;
  days.forEach((day, index) => {
    if (isGoalMet(day)) {
      current += 1;
      best = Math.max(best, current);
    }
    if (isGoalMissed(day, now) || isNextDateMissed(day, days[index + 1], now)) {
      current = 0;
    }
  });
  return { current, best };
}
