import type { DateRange, IsoDate } from '../../domain/dates';
import { isGoalMet } from '../../domain/days';
import { formatCount } from '../../domain/formatNumbers';
import { formatDate } from '../../domain/formatTimes';
import type { ChartBar, Granularity } from '../../domain/insights';

/** Returns "4–10 January" or "28 Dec – 3 Jan", with the year unless it is the current one. */
function formatDayRange({ from, to }: DateRange, todayDate: IsoDate): string {
  const year = to.slice(0, 4);
  const yearSuffix = todayDate.startsWith(year) ? '' : ` ${year}`;
  if (from === to) return formatDate(to, 'full') + yearSuffix;
  return from.slice(0, 7) === to.slice(0, 7)
    ? `${formatDate(from, 'dayOfMonth')}–${formatDate(to, 'dayMonth')}${yearSuffix}`
    : `${formatDate(from, 'short')} – ${formatDate(to, 'short')}${yearSuffix}`;
}

function formatMonthRange({ from, to }: DateRange): string {
  return from.slice(0, 7) === to.slice(0, 7)
    ? formatDate(to, 'monthYear')
    : `${formatDate(from, 'shortMonthYear')} – ${formatDate(to, 'shortMonthYear')}`;
}

export function formatPeriod(
  range: DateRange,
  granularity: Granularity,
  todayDate: IsoDate,
): string {
  return granularity === 'monthly' ? formatMonthRange(range) : formatDayRange(range, todayDate);
}

export function formatAxisLabel({ range }: ChartBar, granularity: Granularity): string {
  if (granularity === 'monthly') return formatDate(range.from, 'shortMonth');
  return formatDate(range.from, granularity === 'daily' ? 'weekdayInitial' : 'short');
}

/** Returns the spoken value of a bar or a calendar day. */
export function describeSteps(progress: Pick<ChartBar, 'steps' | 'goal'> | undefined): string {
  if (!progress || progress.steps === null) return 'no data';
  return formatCount(progress.steps, 'step') + (isGoalMet(progress) ? ', goal met' : '');
}
