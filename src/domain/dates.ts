import { daysInWeek, millisecondsInDay } from 'date-fns/constants';

/** A calendar date in the form YYYY-MM-DD. String order equals chronological order. */
export type IsoDate = string;

/** 0 is Sunday, as in `Date.getDay()` and date-fns. */
export type Weekday = 0 | 1 | 2 | 3 | 4 | 5 | 6;

/** Both ends are inclusive. */
export interface DateRange {
  from: IsoDate;
  to: IsoDate;
}

// Calendar arithmetic runs in UTC, where no date is skipped and every day lasts 24 hours.
function formatUtcDate(date: Date): IsoDate {
  return date.toISOString().slice(0, 10);
}

export function addDaysToDate(date: IsoDate, dayCount: number): IsoDate {
  return formatUtcDate(new Date(Date.parse(date) + dayCount * millisecondsInDay));
}

export function countDaysBetween(earlierDate: IsoDate, laterDate: IsoDate): number {
  return (Date.parse(laterDate) - Date.parse(earlierDate)) / millisecondsInDay;
}

export function listDates({ from, to }: DateRange): IsoDate[] {
  const dateCount = countDaysBetween(from, to) + 1;
  return Array.from({ length: dateCount }, (_, index) => addDaysToDate(from, index));
}

export function isDateInRange(date: IsoDate, { from, to }: DateRange): boolean {
  return date >= from && date <= to;
}

/** Returns the calendar week that contains `date`. */
export function getWeekRange(date: IsoDate, weekStartsOn: Weekday): DateRange {
  const weekdayIndex = (new Date(date).getUTCDay() - weekStartsOn + daysInWeek) % daysInWeek;
  const from = addDaysToDate(date, -weekdayIndex);
  return { from, to: addDaysToDate(from, daysInWeek - 1) };
}

/** Returns every calendar week that overlaps `range`. */
export function listWeeks(range: DateRange, weekStartsOn: Weekday): DateRange[] {
  const { from } = getWeekRange(range.from, weekStartsOn);
  return listDates({ from, to: range.to })
    .filter((_date, index) => index % daysInWeek === 0)
    .map((date) => getWeekRange(date, weekStartsOn));
}

/** Returns the calendar month `monthOffset` months after the one that contains `date`. */
export function getMonthRange(date: IsoDate, monthOffset = 0): DateRange {
  const utcDate = new Date(date);
  const year = utcDate.getUTCFullYear();
  const monthIndex = utcDate.getUTCMonth() + monthOffset;
  return {
    from: formatUtcDate(new Date(Date.UTC(year, monthIndex, 1))),
    to: formatUtcDate(new Date(Date.UTC(year, monthIndex + 1, 0))),
  };
}
