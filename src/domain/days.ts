import { daysInYear, millisecondsInDay } from 'date-fns/constants';

import { addDaysToDate, isDateInRange, type DateRange, type IsoDate } from './dates';
import type { TimeZone } from './timeZone';

/** Every refresh re-reads this many days, because a watch can deliver its steps late. */
export const REREAD_DAY_COUNT = 7;
/** Health Connect serves no older data, so a gap is backfilled up to this many days. */
export const MAX_READ_DAY_COUNT = 30;

/** A clock this far before the first day has been reset, for example to 1970. */
const CLOCK_RESET_THRESHOLD_MS = daysInYear * millisecondsInDay;

/** The server refuses a higher count. */
export const MAX_DAILY_STEPS = 1_000_000;

export type CountSource = 'health' | 'pedometer';

/** The part of a day that goals, streaks and insights depend on. */
export interface DayProgress {
  date: IsoDate;
  /** Inclusive, in epoch milliseconds. Equals the previous day's `endsAt`. */
  startsAt: number;
  /** Exclusive, in epoch milliseconds. */
  endsAt: number;
  goal: number;
  /** `null` is unknown, which is different from 0. */
  steps: number | null;
}

export interface DayRecord extends DayProgress {
  /** The installation that wrote `steps`, or `null` while `steps` is unknown. */
  installationId: string | null;
  source: CountSource | null;
  /** Orders uploads without a clock. 0 marks a change that has not been numbered yet. */
  revision: number;
}

export const UNKNOWN_COUNT = { steps: null, installationId: null, source: null };

export function isGoalMet({ steps, goal }: Pick<DayProgress, 'steps' | 'goal'>): boolean {
  return steps !== null && steps >= goal;
}

/** Returns the fraction of the goal reached, which can exceed 1. An unknown count gives 0. */
export function calculateProgress({ steps, goal }: Pick<DayProgress, 'steps' | 'goal'>): number {
  return (steps ?? 0) / goal;
}

export function sumSteps(days: readonly Pick<DayProgress, 'steps'>[]): number {
  return days.reduce((total, day) => total + (day.steps ?? 0), 0);
}

export function filterDaysInRange<Day extends { date: IsoDate }>(
  days: readonly Day[],
  range: DateRange,
): Day[] {
  return days.filter((day) => isDateInRange(day.date, range));
}

/** Creates a day without a count that ends at the closing midnight of `date` in `timeZone`. */
export function createDay(
  date: IsoDate,
  goal: number,
  timeZone: TimeZone,
  startsAt = timeZone.getStartOfDate(date),
): DayRecord {
  const endsAt = Math.max(startsAt, timeZone.getStartOfDate(addDaysToDate(date, 1)));
  return { date, startsAt, endsAt, goal, ...UNKNOWN_COUNT, revision: 0 };
}

/** Discards nothing if `now` is more likely to be wrong than the history. */
function discardFutureDays(days: readonly DayRecord[], now: number): DayRecord[] {
  const isClockReset = now < (days[0]?.startsAt ?? now) - CLOCK_RESET_THRESHOLD_MS;
  // The iOS pedometer retains 7 days, so it could not restore more counts than that.
  const canRestoreCounts =
    days.filter((day) => day.startsAt > now && day.steps).length <= REREAD_DAY_COUNT;
  return canRestoreCounts && !isClockReset ? days.filter((day) => day.startsAt <= now) : [...days];
}

/**
 * Returns contiguous days that end with the current day. That day and new days take `goal`. An
 * empty history starts `REREAD_DAY_COUNT` days back, so that the first read fills the current week.
 */
export function rollOverDays(
  days: readonly DayRecord[],
  now: number,
  goal: number,
  timeZone: TimeZone,
): DayRecord[] {
  const result = discardFutureDays(days, now);
  let day =
    result.pop() ??
    createDay(addDaysToDate(timeZone.getDate(now), 1 - REREAD_DAY_COUNT), goal, timeZone);
  while (day.endsAt <= now) {
    result.push(day);
    day = createDay(addDaysToDate(day.date, 1), goal, timeZone, day.endsAt);
  }
  result.push(day.goal === goal ? day : { ...day, goal, revision: 0 });
  return result;
}

/** Returns the last 7 days and every day that ended after `lastReadAt`, up to 30 days. */
export function listDaysToRead(days: readonly DayRecord[], lastReadAt: number | null): DayRecord[] {
  const readableDays = days.slice(-MAX_READ_DAY_COUNT);
  const rereadIndex = readableDays.length - REREAD_DAY_COUNT;
  return readableDays.filter(
    (day, index) => index >= rereadIndex || lastReadAt === null || day.endsAt > lastReadAt,
  );
}

type CountWriter = Pick<DayRecord, 'installationId' | 'source'>;

export function isSameWriter(first: CountWriter, second: CountWriter): boolean {
  return first.installationId === second.installationId && first.source === second.source;
}

/**
 * An unknown count replaces nothing, and only the writer of the stored count may lower it. A
 * pedometer may not, because its count falls only when the system has lost part of its recording.
 */
export function canReplaceCount(
  day: DayRecord,
  candidate: CountWriter & Pick<DayRecord, 'steps'>,
): boolean {
  if (candidate.steps === null || candidate.steps === day.steps) return false;
  if (day.steps === null || candidate.steps > day.steps) return true;
  return candidate.source === 'health' && isSameWriter(day, candidate);
}

/** After travel, a day ends at midnight in another zone, or at a later date's midnight. */
export function isEndingAtNextMidnight(day: DayProgress, now: number, timeZone: TimeZone): boolean {
  return day.endsAt === timeZone.getStartOfDate(addDaysToDate(timeZone.getDate(now), 1));
}
