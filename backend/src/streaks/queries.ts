import { defineQuery, type Database } from '../database/query.js';
import type { Checkpoint } from './counting.js';

const selectLastCheckpoint = defineQuery<Checkpoint>(
  'selectLastCheckpoint',
  `SELECT last_date AS "lastDate", current, best FROM streaks
   WHERE pairing_id = $1 ORDER BY last_date DESC LIMIT 1`,
);

const insertCheckpoints = defineQuery(
  'insertCheckpoints',
  `INSERT INTO streaks (pairing_id, last_date, current, best)
   SELECT $1, * FROM json_to_recordset($2)
     AS checkpoint ("lastDate" date, current integer, best integer)`,
);

const deleteCheckpointsFromDate = defineQuery(
  'deleteCheckpointsFromDate',
  'DELETE FROM streaks WHERE pairing_id = $1 AND last_date >= $2',
);

const deleteOldCheckpoints = defineQuery(
  'deleteOldCheckpoints',
  'DELETE FROM streaks WHERE pairing_id = $1 AND last_date < $2 AND extract(day FROM last_date) <> 1',
);

export async function findLastCheckpoint(
  database: Database,
  pairingId: string,
): Promise<Checkpoint | null> {
  const [checkpoint] = await selectLastCheckpoint(database, [pairingId]);
  return checkpoint ?? null;
}

export async function saveCheckpoints(
  database: Database,
  pairingId: string,
  checkpoints: Checkpoint[],
): Promise<void> {
  await insertCheckpoints(database, [pairingId, JSON.stringify(checkpoints)]);
}

/** Deletes the checkpoints before `date`, except the one on the first day of each month. */
export async function pruneCheckpointsBefore(
  database: Database,
  pairingId: string,
  date: string,
): Promise<void> {
  await deleteOldCheckpoints(database, [pairingId, date]);
}

export async function deleteCheckpoints(
  database: Database,
  pairingId: string,
  fromDate = '-infinity',
): Promise<void> {
  await deleteCheckpointsFromDate(database, [pairingId, fromDate]);
}
