import { defineQuery, type Database } from '../database/query.js';
import type { DayProgress } from './days.js';
import type { DayRecord } from './schemas.js';

export interface StoredProgress extends DayProgress {
  userId: string;
  updatedAt: string;
}

/** Formats a timestamptz column like `Date.prototype.toISOString`. */
function formatInstantColumn(column: string): string {
  return `to_char(${column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

const PROGRESS_COLUMNS = `date, ${formatInstantColumn('starts_at')} AS "startsAt",
  ${formatInstantColumn('ends_at')} AS "endsAt", goal, steps`;

const RECORD_COLUMNS = `${PROGRESS_COLUMNS}, installation_id AS "installationId", source, revision`;

const selectDaysByDate = defineQuery<DayRecord>(
  'selectDaysByDate',
  `SELECT ${RECORD_COLUMNS} FROM daily_steps WHERE user_id = $1 AND date = ANY($2)`,
);

const selectDayPage = defineQuery<DayRecord>(
  'selectDayPage',
  `SELECT ${RECORD_COLUMNS} FROM daily_steps
   WHERE user_id = $1 AND date >= $2 ORDER BY date LIMIT $3`,
);

const selectProgress = defineQuery<StoredProgress>(
  'selectProgress',
  `SELECT user_id AS "userId", ${PROGRESS_COLUMNS}, ${formatInstantColumn('updated_at')} AS "updatedAt"
   FROM daily_steps WHERE user_id = ANY($1) AND date BETWEEN $2 AND $3 AND starts_at <= $4
   ORDER BY date`,
);

const upsertDays = defineQuery(
  'upsertDays',
  `INSERT INTO daily_steps
     (user_id, updated_at, date, starts_at, ends_at, goal, steps, installation_id, source, revision)
   SELECT $1, $2, * FROM json_to_recordset($3) AS day (
     date date, "startsAt" timestamptz, "endsAt" timestamptz, goal integer, steps integer,
     "installationId" text, source text, revision integer)
   ON CONFLICT (user_id, date) DO UPDATE
   SET updated_at = excluded.updated_at, starts_at = excluded.starts_at, ends_at = excluded.ends_at,
       goal = excluded.goal, steps = excluded.steps, installation_id = excluded.installation_id,
       source = excluded.source, revision = excluded.revision`,
);

export function listDaysByDate(
  database: Database,
  userId: string,
  dates: string[],
): Promise<DayRecord[]> {
  return selectDaysByDate(database, [userId, dates]);
}

export function listDaysFrom(
  database: Database,
  userId: string,
  from: string,
  limit: number,
): Promise<DayRecord[]> {
  return selectDayPage(database, [userId, from, limit]);
}

/** Returns the days of `userIds` in the inclusive range that have started, sorted by date. */
export function listProgress(
  database: Database,
  userIds: string[],
  { from, to = 'infinity' }: { from: string; to?: string },
  now: Date,
): Promise<StoredProgress[]> {
  return selectProgress(database, [userIds, from, to, now]);
}

export async function saveDays(
  database: Database,
  userId: string,
  days: DayRecord[],
  now: Date,
): Promise<void> {
  // ISO 8601 admits offsets and fractions that PostgreSQL refuses.
  const rows = days.map((day) => ({
    ...day,
    startsAt: new Date(day.startsAt),
    endsAt: new Date(day.endsAt),
  }));
  await upsertDays(database, [userId, now, JSON.stringify(rows)]);
}
