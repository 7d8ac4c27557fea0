import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

/** Returns the `YYYY-MM-DD` date of `instant` in a zone `utcOffsetMinutes` ahead of UTC. */
export function formatDate(instant: Date, utcOffsetMinutes = 0): string {
  const localTime = new Date(instant.getTime() + utcOffsetMinutes * millisecondsInMinute);
  return localTime.toISOString().slice(0, 10);
}

export function addDaysToDate(date: string, dayCount: number): string {
  return formatDate(new Date(Date.parse(date) + dayCount * millisecondsInDay));
}

export function getLaterDate(first: string, second: string): string {
  return first > second ? first : second;
}

export function getEarlierDate(first: string, second: string): string {
  return first < second ? first : second;
}
