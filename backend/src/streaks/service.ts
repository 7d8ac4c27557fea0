import type { PoolClient } from 'pg';
import type { AppContext } from '../AppContext.js';
import type { Database } from '../database/query.js';
import { addDaysToDate, formatDate, getLaterDate } from '../dates.js';
import { MIN_DATE } from '../http/schemas.js';
import type { Couple } from '../partner/queries.js';
import { listProgress } from '../steps/queries.js';
import { countStreak, type Checkpoint } from './counting.js';
import {
  deleteCheckpoints,
  findLastCheckpoint,
  saveCheckpoints,
  type StreakOwner,
} from './queries.js';
import type { Streak } from './schemas.js';

/** A date this far behind the UTC date has ended in every time zone, and so has the next date. */
const FINAL_AFTER_DAYS = 3;

export function getPersonalOwner(userId: string): StreakOwner {
  return { kind: 'personal', id: userId, userIds: [userId], startDate: MIN_DATE };
}

export function getCoupleOwner(couple: Couple): StreakOwner {
  return {
    kind: 'couple',
    id: couple.pairingId,
    userIds: [couple.userId, couple.partnerId],
    startDate: getLaterDate(couple.userStartDate, couple.partnerStartDate),
  };
}

/** Counts the owner's days after `checkpoint`, or all of them if it is null. */
async function countDaysAfter(
  database: Database,
  { userIds, startDate }: StreakOwner,
  checkpoint: Checkpoint | null,
  now: Date,
): Promise<Checkpoint[]> {
  const start = checkpoint ?? { lastDate: addDaysToDate(startDate, -1), current: 0, best: 0 };
  const from = addDaysToDate(start.lastDate, 1);
  const days = await listProgress(database, userIds, { from }, now);
  const daysByUser = userIds.map((userId) => days.filter((day) => day.userId === userId));
  return countStreak(start, daysByUser, now);
}

export async function calculateStreak(
  database: Database,
  owner: StreakOwner,
  lastCheckpoint: Checkpoint | null,
  now: Date,
): Promise<Streak> {
  const checkpoints = await countDaysAfter(database, owner, lastCheckpoint, now);
  const { current = 0, best = 0 } = checkpoints.at(-1) ?? {};
  return { current, best };
}

export async function getPersonalStreak(
  { pool, clock }: AppContext,
  userId: string,
): Promise<Streak> {
  const lastCheckpoint = await findLastCheckpoint(pool, userId);
  return calculateStreak(pool, getPersonalOwner(userId), lastCheckpoint, clock.getDate());
}

/** Recalculates the checkpoints from `firstChangedDate` on. The caller holds the owner's lock. */
export async function updateCheckpoints(
  client: PoolClient,
  owner: StreakOwner,
  firstChangedDate: string,
  now: Date,
): Promise<void> {
  await deleteCheckpoints(client, owner.id, firstChangedDate);
  const lastFinalDate = addDaysToDate(formatDate(now), -FINAL_AFTER_DAYS);
  const lastCheckpoint = await findLastCheckpoint(client, owner.id);
  const checkpoints = await countDaysAfter(client, owner, lastCheckpoint, now);
  const finalCheckpoints = checkpoints.filter(({ lastDate }) => lastDate <= lastFinalDate);
  if (finalCheckpoints.length > 0) {
    await saveCheckpoints(client, owner, finalCheckpoints);
  }
}
