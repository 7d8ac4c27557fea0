import { addDaysToDate, type IsoDate } from '../src/domain/dates';
import { createDay, type DayRecord } from '../src/domain/days';
import type { TimeZone } from '../src/domain/timeZone';
import { UTC } from './timeZones';

/** Creates one day per element of `stepCounts`, with a goal of 5,000. */
export function createDays(
  firstDate: IsoDate,
  stepCounts: (number | null)[],
  { timeZone = UTC, ...overrides }: Partial<DayRecord> & { timeZone?: TimeZone } = {},
): DayRecord[] {
  return stepCounts.map((steps, index) => ({
    ...createDay(addDaysToDate(firstDate, index), 5_000, timeZone),
    ...(steps !== null && { steps, installationId: 'installation-1', source: 'health' }),
    revision: index + 1,
    ...overrides,
  }));
}

export function areDaysContiguous(days: DayRecord[]): boolean {
  return days.slice(1).every((day, index) => day.startsAt === days[index]?.endsAt);
}
