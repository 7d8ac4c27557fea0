import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { ApiError } from '../http/ApiError.js';
import type { DayRecord } from './schemas.js';

/** No time zone is further from UTC. */
const MAX_UTC_OFFSET_HOURS = 14;

export type DayProgress = Pick<DayRecord, 'date' | 'startsAt' | 'endsAt' | 'goal' | 'steps'>;

export function isGoalMet({ steps, goal }: DayProgress): boolean {
  return steps !== null && steps >= goal;
}

export function hasStarted(day: DayProgress, now: Date): boolean {
  return Date.parse(day.startsAt) <= now.getTime();
}

export function hasEnded(day: DayProgress, now: Date): boolean {
  return Date.parse(day.endsAt) <= now.getTime();
}

/** Throws a 400 unless each boundary of `day` could be a midnight of its date in some zone. */
export function assertValidBoundaries(day: DayProgress, fieldPrefix = ''): void {
  const createError = (name: string, reason: string): ApiError => {
    const field = fieldPrefix + name;
    return new ApiError(400, 'invalid_request', `${field}: ${reason}`, { field });
  };
  const utcMidnights = [
    ['startsAt', Date.parse(day.date)],
    ['endsAt', Date.parse(day.date) + millisecondsInDay],
  ] as const;

  for (const [name, midnightMs] of utcMidnights) {
    if (Math.abs(Date.parse(day[name]) - midnightMs) > MAX_UTC_OFFSET_HOURS * millisecondsInHour) {
      const midnight = new Date(midnightMs).toISOString();
      throw createError(name, `must be within ${MAX_UTC_OFFSET_HOURS} hours of ${midnight}`);
    }
  }
  if (Date.parse(day.endsAt) < Date.parse(day.startsAt)) {
    throw createError('endsAt', 'must not be before startsAt');
  }
}

/** An unknown count replaces nothing, and only the writer of the stored count may lower it. */
function canReplaceCount(stored: DayRecord, upload: DayRecord): boolean {
  if (upload.steps === null || stored.steps === null) {
    return upload.steps !== null;
  }
  const isSameWriter =
    upload.installationId === stored.installationId && upload.source === stored.source;
  return isSameWriter || upload.steps > stored.steps;
}

/** Returns the record to store for `upload`, or null if the stored record stays as it is. */
export function mergeDay(stored: DayRecord | undefined, upload: DayRecord): DayRecord | null {
  if (!stored) {
    return upload;
  }
  const isNewer = upload.revision > stored.revision;
  const isSameInstallation = upload.installationId === stored.installationId;
  const isCountReplaced = canReplaceCount(stored, upload);
  // Another installation may number its revisions lower, and can still raise the count.
  if (!isNewer && (isSameInstallation || !isCountReplaced)) {
    return null;
  }
  // A day without a count has no installation, so its revision alone decides its boundaries.
  const { startsAt, endsAt } =
    isSameInstallation || (isNewer && stored.steps === null) ? upload : stored;
  const { goal } = isNewer ? upload : stored;
  const { steps, installationId, source } = isCountReplaced ? upload : stored;
  return { ...upload, startsAt, endsAt, goal, steps, installationId, source };
}
