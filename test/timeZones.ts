import { millisecondsInHour } from 'date-fns/constants';

import type { TimeZone } from '../src/domain/timeZone';

const MAX_UTC_OFFSET_MS = 14 * millisecondsInHour;

/** Creates a zone from an IANA name with a whole-hour offset. Jest cannot change the process's. */
export function createTimeZone(name: string): TimeZone {
  const formatter = new Intl.DateTimeFormat('sv-SE', { timeZone: name });
  return {
    getDate: (time) => formatter.format(time),
    getStartOfDate(date) {
      let time = Date.parse(date) - MAX_UTC_OFFSET_MS;
      while (formatter.format(time) < date) {
        time += millisecondsInHour;
      }
      return time;
    },
  };
}

export const UTC = createTimeZone('UTC');
export const TOKYO = createTimeZone('Asia/Tokyo');
export const LOS_ANGELES = createTimeZone('America/Los_Angeles');
