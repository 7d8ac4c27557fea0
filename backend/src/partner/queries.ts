import { defineQuery, type Database } from '../database/query.js';
import type { Checkpoint } from '../streaks/counting.js';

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
  lastCheckpoint: Checkpoint | null;
}

const selectCouple = defineQuery<Couple>(
  'selectCouple',
  `SELECT own.pairing_id AS "pairingId", own.user_id AS "userId", own.start_date AS "userStartDate",
          users.share_steps AS "isUserSharingSteps", partners.id AS "partnerId",
          partners.display_name AS "partnerName", other.start_date AS "partnerStartDate",
          partners.share_steps AS "isPartnerSharingSteps",
          (SELECT json_build_object('lastDate', last_date, 'current', current, 'best', best)
           FROM streaks WHERE owner_id = own.pairing_id
           ORDER BY last_date DESC LIMIT 1) AS "lastCheckpoint"
   FROM pairing_members own
   JOIN pairing_members other ON other.user_id = own.partner_id
   JOIN users ON users.id = own.user_id
   JOIN users partners ON partners.id = own.partner_id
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

/** Returns false if the user's goal was already marked for `date`. */
export async function markGoalNotified(
  database: Database,
  userId: string,
  date: string,
): Promise<boolean> {
  const rows = await updateGoalNotifiedDate(database, [userId, date]);
  return rows.length > 0;
}
