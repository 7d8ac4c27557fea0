import { addDaysToDate, listDates } from './dates';
import { canReplaceCount, createDay, isSameWriter, type DayRecord } from './days';
import type { TimeZone } from './timeZone';

function mergeDay(localDay: DayRecord | undefined, accountDay: DayRecord): DayRecord {
  // A count for other boundaries overlaps a neighbouring day, so it is re-read instead of merged.
  if (localDay?.startsAt !== accountDay.startsAt || localDay.endsAt !== accountDay.endsAt) {
    return accountDay;
  }
  if (isSameWriter(localDay, accountDay) && localDay.steps !== null) {
    return localDay.revision > accountDay.revision ? { ...localDay, revision: 0 } : accountDay;
  }
  return canReplaceCount(accountDay, localDay)
    ? { ...localDay, goal: accountDay.goal, revision: 0 }
    : accountDay;
}

/**
 * Merges the phone's days with the account's into contiguous days. Both are sorted by date. The
 * account's boundaries and goals win. A day that differs from the account's has revision 0, and a
 * date that neither side has takes `goal`.
 */
export function mergeDays(
  localDays: readonly DayRecord[],
  accountDays: readonly DayRecord[],
  goal: number,
  timeZone: TimeZone,
): DayRecord[] {
  const localDayByDate = new Map(localDays.map((day) => [day.date, day]));
  const accountDayByDate = new Map(accountDays.map((day) => [day.date, day]));
  const dates = [...localDayByDate.keys(), ...accountDayByDate.keys()].sort();
  const from = dates.at(0);
  const to = dates.at(-1);
  if (!from || !to) {
    return [];
  }

  const mergedDays: DayRecord[] = [];
  for (const date of listDates({ from, to })) {
    const localDay = localDayByDate.get(date);
    const accountDay = accountDayByDate.get(date);
    if (accountDay) {
      mergedDays.push(mergeDay(localDay, accountDay));
    } else {
      const day = localDay ?? createDay(date, goal, timeZone);
      const endsAt = accountDayByDate.get(addDaysToDate(date, 1))?.startsAt ?? day.endsAt;
      const startsAt = mergedDays.at(-1)?.endsAt ?? Math.min(day.startsAt, endsAt);
      mergedDays.push({ ...day, startsAt, endsAt: Math.max(startsAt, endsAt), revision: 0 });
    }
  }
  return mergedDays;
}
