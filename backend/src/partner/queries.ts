import { defineQuery, type Database } from '../database/query.js';
import { buildProgressSubquery, type StoredProgress } from '../steps/queries.js';
import type { Checkpoint } from '../streaks/counting.js';
import type { DateRange } from './schemas.js';

/** Both sides of an active pairing, from the side of `userId`. */
export interface Couple {
  pairingId: string;
  userId: string;
  userStartDate: string;
  isUserSharingSteps: boolean;
  partnerId: string;
  partnerName: string;
  partnerStartDate: string;
  isPartnerSharingSteps: boolean;
}

/** A couple and their days, read by one statement so that they are consistent. */
export interface CoupleSnapshot extends Couple {
  partnerDaysInRange: StoredProgress[];
  lastCheckpoint: Checkpoint | null;
  daysAfterCheckpoint: StoredProgress[];
}

const COUPLE_COLUMNS = `own.pairing_id AS "pairingId", own.user_id AS "userId",
  own.start_date AS "userStartDate", users.share_steps AS "isUserSharingSteps",
  partners.id AS "partnerId", partners.display_name AS "partnerName",
  other.start_date AS "partnerStartDate", partners.share_steps AS "isPartnerSharingSteps"`;

const COUPLE_TABLES = `pairing_members own
  JOIN pairing_members other ON other.user_id = own.partner_id
  JOIN users ON users.id = own.user_id
  JOIN users partners ON partners.id = own.partner_id`;

const PARTNER_DAYS_SUBQUERY = buildProgressSubquery(
  'user_id = own.partner_id AND date BETWEEN $2 AND $3',
);

const STREAK_DAYS_SUBQUERY = buildProgressSubquery(
  `user_id = ANY(ARRAY[own.user_id, own.partner_id])
   AND date > coalesce(checkpoint."lastDate", own.start_date - 1)`,
);

const selectCouple = defineQuery<Couple>(
  'selectCouple',
  `SELECT ${COUPLE_COLUMNS} FROM ${COUPLE_TABLES} WHERE own.user_id = $1`,
);

const selectCoupleSnapshot = defineQuery<CoupleSnapshot>(
  'selectCoupleSnapshot',
  `SELECT ${COUPLE_COLUMNS}, ${PARTNER_DAYS_SUBQUERY} AS "partnerDaysInRange",
          to_json(checkpoint) AS "lastCheckpoint", ${STREAK_DAYS_SUBQUERY} AS "daysAfterCheckpoint"
   FROM ${COUPLE_TABLES}
   LEFT JOIN LATERAL (
     SELECT last_date AS "lastDate", current, best FROM streaks
     WHERE pairing_id = own.pairing_id ORDER BY last_date DESC LIMIT 1
   ) AS checkpoint ON true
   WHERE own.user_id = $1`,
);

const updateGoalNotifiedDate = defineQuery<{ userId: string }>(
  'updateGoalNotifiedDate',
  `UPDATE pairing_members SET goal_notified_date = $2
   WHERE user_id = $1 AND (goal_notified_date IS NULL OR goal_notified_date < $2)
   RETURNING user_id AS "userId"`,
);

export async function findCouple(database: Database, userId: string): Promise<Couple | null> {
  const [couple] = await selectCouple(database, [userId]);
  return couple ?? null;
}

export async function findCoupleSnapshot(
  database: Database,
  userId: string,
  { from, to }: DateRange,
): Promise<CoupleSnapshot | null> {
  const [snapshot] = await selectCoupleSnapshot(database, [userId, from, to]);
  return snapshot ?? null;
}

/** Returns false if the user's goal was already marked for `date`. */
export async function markGoalNotified(
  database: Database,
  userId: string,
  date: string,
): Promise<boolean> {
  const rows = await updateGoalNotifiedDate(database, [userId, date]);
  return rows.length > 0;
}
