import type { DayRecord } from '../domain/days';
import type { ApiSchemas } from './types';

interface Boundaries<Instant> {
  startsAt: Instant;
  endsAt: Instant;
}

export function parseDay<Day extends Boundaries<string>>(
  day: Day,
): Omit<Day, keyof Boundaries<string>> & Boundaries<number> {
  return { ...day, startsAt: Date.parse(day.startsAt), endsAt: Date.parse(day.endsAt) };
}

export function serializeDay(day: DayRecord): ApiSchemas['DayRecord'] {
  return {
    ...day,
    startsAt: new Date(day.startsAt).toISOString(),
    endsAt: new Date(day.endsAt).toISOString(),
  };
}
