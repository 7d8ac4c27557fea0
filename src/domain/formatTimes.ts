import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';

import { formatCount } from './formatNumbers';

const DATE_PATTERNS = {
  full: 'EEEE, d MMMM',
  long: 'd MMMM yyyy',
  dayMonth: 'd MMMM',
  short: 'd MMM',
  dayOfMonth: 'd',
  weekday: 'EEEE',
  weekdayInitial: 'EEEEE',
  month: 'MMMM',
  monthYear: 'MMMM yyyy',
  shortMonth: 'MMM',
  shortMonthYear: 'MMM yyyy',
} as const;

/** Formats a YYYY-MM-DD date, or an instant in the local time zone. */
export function formatDate(date: string | number, style: keyof typeof DATE_PATTERNS): string {
  return format(typeof date === 'string' ? parseISO(date) : date, DATE_PATTERNS[style]);
}

/** Returns "6:42 pm" or "18:42", as the locale prefers. */
export function formatTime(time: number): string {
  return new Date(time)
    .toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' })
    .toLowerCase();
}

/** Returns "Today", "Yesterday", a weekday within the last week, or else the date. */
export function formatRelativeDay(time: number, currentTime: number): string {
  const dayCount = differenceInCalendarDays(currentTime, time);
  if (dayCount <= 0) return 'Today';
  if (dayCount === 1) return 'Yesterday';
  if (dayCount < 7) return formatDate(time, 'weekday');
  return formatDate(time, isSameYear(time, currentTime) ? 'dayMonth' : 'long');
}

/** Returns "just now", "2 min ago", "3 hr ago" or "2 days ago". */
export function formatAge(ageMs: number): string {
  if (ageMs < millisecondsInMinute) return 'just now';
  if (ageMs < millisecondsInHour) return `${Math.floor(ageMs / millisecondsInMinute)} min ago`;
  if (ageMs < millisecondsInDay) return `${Math.floor(ageMs / millisecondsInHour)} hr ago`;
  return `${formatCount(Math.floor(ageMs / millisecondsInDay), 'day')} ago`;
}

function splitDuration(durationMs: number): { hours: number; minutes: number; seconds: number } {
  const totalSeconds = Math.max(0, Math.floor(durationMs / 1000));
  return {
    hours: Math.floor(totalSeconds / 3600),
    minutes: Math.floor(totalSeconds / 60) % 60,
    seconds: totalSeconds % 60,
  };
}

/** Returns "45 sec", "24 min", "2 hr" or "1 hr 5 min". */
export function formatDuration(durationMs: number): string {
  const { hours, minutes, seconds } = splitDuration(durationMs);
  if (hours > 0) return minutes > 0 ? `${hours} hr ${minutes} min` : `${hours} hr`;
  return minutes > 0 ? `${minutes} min` : `${seconds} sec`;
}

/** Returns a timer reading: "08:32" or "1:08:32". */
export function formatElapsedTime(durationMs: number): string {
  const { hours, minutes, seconds } = splitDuration(durationMs);
  const reading = [minutes, seconds].map((value) => String(value).padStart(2, '0')).join(':');
  return hours > 0 ? `${hours}:${reading}` : reading;
}
