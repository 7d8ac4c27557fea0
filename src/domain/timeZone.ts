import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

import type { IsoDate } from './dates';

export interface TimeZone {
  getDate(time: number): IsoDate;
  /** Returns the first instant of `date`, in epoch milliseconds. */
  getStartOfDate(date: IsoDate): number;
}

/** The phone's current zone. It uses the local `Date` because Hermes rejects some IANA names. */
export const deviceTimeZone: TimeZone = {
  getDate: (time) => formatISO(time, { representation: 'date' }),
  getStartOfDate: (date) => parseISO(date).getTime(),
};

export function getUtcOffsetMinutes(time: number): number {
  return -new Date(time).getTimezoneOffset();
}
