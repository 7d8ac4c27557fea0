import { addDaysToDate, listDates } from './dates';
import { createDay, isSameWriter, REREAD_DAY_COUNT, type DayRecord } from './days';
import type { TimeZone } from './timeZone';

interface MergeOptions {
  /** The account's daily goal. */
  goal: number;
  installationId: string | null;
  timeZone: TimeZone;
}

function mergeDay(
  localDay: DayRecord | undefined,
  accountDay: DayRecord,
  installationId: string | null,
): DayRecord {
  // A count for other boundaries overlaps a neighbouring day, so it is re-read instead of merged.
  if (localDay?.startsAt !== accountDay.startsAt || localDay.endsAt !== accountDay.endsAt) {
    return accountDay;
  }
  const isOwnCount = localDay.steps !== null && localDay.installationId === installationId;
  if (isOwnCount && isSameWriter(localDay, accountDay)) {
    return localDay.revision > accountDay.revision ? { ...localDay, revision: 0 } : accountDay;
  }
  const isLocalCountHigher = (localDay.steps ?? -1) > (accountDay.steps ?? -1);
  return isLocalCountHigher ? { ...localDay, goal: accountDay.goal, revision: 0 } : accountDay;
}

/**
 * Merges the phone's days with the account's into contiguous days. Both are sorted by date. The
 * account's boundaries and goals win. A day that differs from the account's has revision 0, and a
 * date that neither side has takes `goal`.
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
  if (!from || !to) {
    return [];
  }

  // An installation backfills its first days under the onboarding goal, not the one then in force.
  const backfilledDates = localDays
    .slice(0, REREAD_DAY_COUNT - 1)
    .map((day) => day.date)
    .filter((date) => accountDays.some((accountDay) => accountDay.date < date));

  const mergedDays: DayRecord[] = [];
  for (const date of listDates({ from, to })) {
    const localDay = localDayByDate.get(date);
    const accountDay = accountDayByDate.get(date);
    if (accountDay) {
      mergedDays.push(mergeDay(localDay, accountDay, installationId));
    } else {
      const day = localDay ?? createDay(date, goal, timeZone);
      const endsAt = accountDayByDate.get(addDaysToDate(date, 1))?.startsAt ?? day.endsAt;
      const startsAt = mergedDays.at(-1)?.endsAt ?? Math.min(day.startsAt, endsAt);
      mergedDays.push({
        ...day,
        startsAt,
        endsAt: Math.max(startsAt, endsAt),
        goal: backfilledDates.includes(date) ? goal : day.goal,
        revision: 0,
      });
    }
  }
  return mergedDays;
}
