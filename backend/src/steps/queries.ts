import { defineQuery, getOnlyRow, type Database } from '../database/query.js';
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

/** Builds a subquery for the `StoredProgress[]` that matches the constant SQL `condition`. */
export function buildProgressSubquery(condition: string): string {
  return `(SELECT coalesce(json_agg(day ORDER BY date), '[]')
           FROM (SELECT user_id AS "userId", ${PROGRESS_COLUMNS},
                        ${formatInstantColumn('updated_at')} AS "updatedAt"
                 FROM daily_steps WHERE ${condition}) AS day)`;
}

const selectDaysByDate = defineQuery<DayRecord>(
  'selectDaysByDate',
  `SELECT ${RECORD_COLUMNS} FROM daily_steps WHERE user_id = $1 AND date = ANY($2)`,
);

const selectDayPage = defineQuery<DayRecord>(
  'selectDayPage',
  `SELECT ${RECORD_COLUMNS} FROM daily_steps
   WHERE user_id = $1 AND date >= $2 ORDER BY date LIMIT $3`,
);

const selectProgress = defineQuery<{ days: StoredProgress[] }>(
  'selectProgress',
  `SELECT ${buildProgressSubquery('user_id IN ($1, $2) AND date > $3')} AS days`,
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

/** Returns the days of two users that follow `date`, sorted by date. */
export async function listProgressAfter(
  database: Database,
  [firstUserId, secondUserId]: [string, string],
  date: string,
): Promise<StoredProgress[]> {
  return getOnlyRow(await selectProgress(database, [firstUserId, secondUserId, date])).days;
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
