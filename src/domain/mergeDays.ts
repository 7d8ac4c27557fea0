import { addDaysToDate, listDates, type IsoDate } from './dates';
import { createDay, isSameWriter, REREAD_DAY_COUNT, UNKNOWN_COUNT, type DayRecord } from './days';
import type { TimeZone } from './timeZone';

interface MergeOptions {
  /** The account's daily goal. */
  goal: number;
  installationId: string | null;
  timeZone: TimeZone;
}

/** A count that reaches into a neighbouring day is cleared, if the next read can replace it. */
function moveBoundaries(
  day: DayRecord,
  { startsAt, endsAt }: Pick<DayRecord, 'startsAt' | 'endsAt'>,
  canReread: boolean,
): DayRecord {
  const isOverlapping = day.startsAt < startsAt || day.endsAt > endsAt;
  return { ...day, ...(isOverlapping && canReread && UNKNOWN_COUNT), startsAt, endsAt };
}

/** Both days have the same boundaries. */
function mergeDay(
  localDay: DayRecord,
  accountDay: DayRecord,
  installationId: string | null,
): DayRecord {
  if (localDay.steps === null) return accountDay;
  if (localDay.installationId === installationId && isSameWriter(localDay, accountDay)) {
    return localDay.revision > accountDay.revision ? { ...localDay, revision: 0 } : accountDay;
  }
  return accountDay.steps === null || localDay.steps > accountDay.steps
    ? { ...localDay, goal: accountDay.goal, revision: 0 }
    : accountDay;
}

/** Returns the dates that the installation backfilled although the account already had a goal. */
function listBackfilledDates(
  localDays: readonly DayRecord[],
  accountDays: readonly DayRecord[],
): IsoDate[] {
  return localDays
    .slice(0, REREAD_DAY_COUNT - 1)
    .map((day) => day.date)
    .filter((date) => accountDays.some((accountDay) => accountDay.date < date));
}

/**
 * Merges the phone's days with the account's into contiguous days. Both are sorted by date. The
 * account's boundaries and goals win. A day that differs from the account's has revision 0. A date
 * that neither side has, or that the phone backfilled under its onboarding goal, takes `goal`.
 */
export function mergeDays(
  localDays: readonly DayRecord[],
  accountDays: readonly DayRecord[],
  { goal, installationId, timeZone }: MergeOptions,
): DayRecord[] {
  const localDayByDate = new Map(localDays.map((day) => [day.date, day]));
  const accountDayByDate = new Map(accountDays.map((day) => [day.date, day]));
  const dates = [...localDayByDate.keys(), ...accountDayByDate.keys()].sort();
  const from = dates.at(0);
  const to = dates.at(-1);
  if (!from || !to) return [];
  const backfilledDates = listBackfilledDates(localDays, accountDays);
  const firstRereadDate = addDaysToDate(to, 1 - REREAD_DAY_COUNT);

  const mergedDays: DayRecord[] = [];
  for (const date of listDates({ from, to })) {
    const localDay = localDayByDate.get(date) ?? createDay(date, goal, timeZone);
    const accountDay = accountDayByDate.get(date);
    const canReread = date >= firstRereadDate;
    if (accountDay) {
      const movedDay = moveBoundaries(localDay, accountDay, canReread);
      mergedDays.push(mergeDay(movedDay, accountDay, installationId));
    } else {
      const endsAt = accountDayByDate.get(addDaysToDate(date, 1))?.startsAt ?? localDay.endsAt;
      const startsAt = mergedDays.at(-1)?.endsAt ?? Math.min(localDay.startsAt, endsAt);
      mergedDays.push({
        ...moveBoundaries(localDay, { startsAt, endsAt: Math.max(startsAt, endsAt) }, canReread),
        goal: backfilledDates.includes(date) ? goal : localDay.goal,
        revision: 0,
      });
    }
  }
  return mergedDays;
}
