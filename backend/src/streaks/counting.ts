import { millisecondsInHour } from 'date-fns/constants';
import { addDaysToDate } from '../dates.js';
import { hasEnded, isGoalMet, type DayProgress } from '../steps/days.js';
import type { Streak } from './schemas.js';

/** An unmet day that travel cut below this duration breaks no streak. */
const MIN_FULL_DAY_MS = 20 * millisecondsInHour;

/** A streak as it stands after `lastDate`. */
export interface Checkpoint extends Streak {
  lastDate: string;
}

interface DateResult {
  isMet: boolean;
  isEnded: boolean;
  isFullDay: boolean;
}

/** Returns a function that evaluates any date for one user. `days` is sorted by date. */
function createDateEvaluator(days: DayProgress[], now: Date): (date: string) => DateResult {
  const dayByDate = new Map(days.map((day) => [day.date, day]));
  const lastDay = days.at(-1);

  return (date) => {
    const day = dayByDate.get(date);
    if (day) {
      const isFullDay = Date.parse(day.endsAt) - Date.parse(day.startsAt) >= MIN_FULL_DAY_MS;
      return { isMet: isGoalMet(day), isEnded: hasEnded(day, now), isFullDay };
    }
    // Each date after the last record is assumed to last 24 hours.
    const isEnded =
      !lastDay ||
      date < lastDay.date ||
      Date.parse(lastDay.endsAt) + Date.parse(date) - Date.parse(lastDay.date) <= now.getTime();
    return { isMet: false, isEnded, isFullDay: true };
  };
}

/**
 * Continues a streak from `start`, and returns a checkpoint for each later date that can change it.
 * `daysByUser` has one list for a personal streak and two for a couple streak. A date counts if
 * every user met their goal, and breaks the streak only once it has ended for every user.
 */
export function countStreak(
  start: Checkpoint,
  daysByUser: DayProgress[][],
  now: Date,
): Checkpoint[] {
  const evaluators = daysByUser.map((days) => createDateEvaluator(days, now));
  const recordedDates = new Set(
    daysByUser
      .flatMap((days) => days.map((day) => day.date))
      .filter((date) => date > start.lastDate),
  );
  // The first date of a gap decides for the whole gap.
  const followingDates = [start.lastDate, ...recordedDates].map((date) => addDaysToDate(date, 1));
  const dates = [...new Set([...recordedDates, ...followingDates])].sort();

  let { current, best } = start;
  return dates.map((date) => {
    const results = evaluators.map((evaluateDate) => evaluateDate(date));
    const isMissed = results.some(({ isMet, isFullDay }) => !isMet && isFullDay);
    if (results.every(({ isMet }) => isMet)) {
      current += 1;
      best = Math.max(best, current);
    } else if (isMissed && results.every(({ isEnded }) => isEnded)) {
      current = 0;
    }
    return { lastDate: date, current, best };
  });
}
