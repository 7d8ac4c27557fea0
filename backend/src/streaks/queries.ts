import { defineQuery, type Database } from '../database/query.js';
import type { Checkpoint } from './counting.js';

export interface StreakOwner {
  kind: 'personal' | 'couple';
  /** A user id or a pairing id. */
  id: string;
  userIds: string[];
  /** The first date that counts. */
  startDate: string;
}

const selectLastCheckpoint = defineQuery<Checkpoint>(
  'selectLastCheckpoint',
  `SELECT last_date AS "lastDate", current, best FROM streaks
   WHERE owner_id = $1 ORDER BY last_date DESC LIMIT 1`,
);

const insertCheckpoints = defineQuery(
  'insertCheckpoints',
  `INSERT INTO streaks (user_id, pairing_id, last_date, current, best)
   SELECT $1, $2, * FROM json_to_recordset($3)
     AS checkpoint ("lastDate" date, current integer, best integer)`,
);

const deleteCheckpointsFromDate = defineQuery(
  'deleteCheckpointsFromDate',
  'DELETE FROM streaks WHERE owner_id = $1 AND last_date >= $2',
);

const deleteOldCheckpoints = defineQuery(
  'deleteOldCheckpoints',
  'DELETE FROM streaks WHERE owner_id = $1 AND last_date < $2 AND extract(day FROM last_date) <> 1',
);

export async function findLastCheckpoint(
  database: Database,
  ownerId: string,
): Promise<Checkpoint | null> {
  const [checkpoint] = await selectLastCheckpoint(database, [ownerId]);
  return checkpoint ?? null;
}

export async function saveCheckpoints(
  database: Database,
  { kind, id }: StreakOwner,
  checkpoints: Checkpoint[],
): Promise<void> {
  const [userId, pairingId] = kind === 'personal' ? [id, null] : [null, id];
  await insertCheckpoints(database, [userId, pairingId, JSON.stringify(checkpoints)]);
}

/** Deletes the checkpoints before `date`, except the one on the first day of each month. */
export async function pruneCheckpointsBefore(
  database: Database,
  ownerId: string,
  date: string,
): Promise<void> {
  await deleteOldCheckpoints(database, [ownerId, date]);
}

export async function deleteCheckpoints(
  database: Database,
  ownerId: string,
  fromDate = '-infinity',
): Promise<void> {
  await deleteCheckpointsFromDate(database, [ownerId, fromDate]);
}
