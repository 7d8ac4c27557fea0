import type { PoolClient } from 'pg';
import type { AppContext } from '../AppContext.js';
import type { Database } from '../database/query.js';
import { addDaysToDate, formatDate, getLaterDate } from '../dates.js';
import { MIN_DATE } from '../http/schemas.js';
import type { Couple, CoupleSnapshot } from '../partner/queries.js';
import { hasStarted } from '../steps/days.js';
import { listProgressAfter, type StoredProgress } from '../steps/queries.js';
import { countStreak, type Checkpoint } from './counting.js';
import {
  deleteCheckpoints,
  findLastCheckpoint,
  pruneCheckpointsBefore,
  saveCheckpoints,
  type StreakOwner,
} from './queries.js';
import type { Streak } from './schemas.js';

/** A date this far behind the UTC date has ended in every time zone, and so has the next date. */
const FINAL_AFTER_DAYS = 3;
/** The phone re-reads this many days, so each of them keeps a checkpoint to resume from. */
const DAILY_CHECKPOINT_COUNT = 7;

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

function createInitialCheckpoint({ startDate }: StreakOwner): Checkpoint {
  return { lastDate: addDaysToDate(startDate, -1), current: 0, best: 0 };
}

function groupStartedDays(
  { userIds }: StreakOwner,
  days: StoredProgress[],
  now: Date,
): StoredProgress[][] {
  return userIds.map((userId) =>
    days.filter((day) => day.userId === userId && hasStarted(day, now)),
  );
}

function getLastStreak(checkpoints: Checkpoint[]): Streak {
  const { current = 0, best = 0 } = checkpoints.at(-1) ?? {};
  return { current, best };
}

/** Returns the checkpoints that follow the owner's last stored one. */
async function calculateCheckpoints(
  database: Database,
  owner: StreakOwner,
  now: Date,
): Promise<Checkpoint[]> {
  const start = (await findLastCheckpoint(database, owner.id)) ?? createInitialCheckpoint(owner);
  const days = await listProgressAfter(database, owner.userIds, start.lastDate);
  return countStreak(start, groupStartedDays(owner, days, now), now);
}

export async function getPersonalStreak(
  { pool, clock }: AppContext,
  userId: string,
): Promise<Streak> {
  return getLastStreak(await calculateCheckpoints(pool, getPersonalOwner(userId), clock.getDate()));
}

export function calculateCoupleStreak(snapshot: CoupleSnapshot, now: Date): Streak {
  const owner = getCoupleOwner(snapshot);
  const start = snapshot.lastCheckpoint ?? createInitialCheckpoint(owner);
  const daysByUser = groupStartedDays(owner, snapshot.daysAfterCheckpoint, now);
  return getLastStreak(countStreak(start, daysByUser, now));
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
  const checkpoints = await calculateCheckpoints(client, owner, now);
  const finalCheckpoints = checkpoints.filter(({ lastDate }) => lastDate <= lastFinalDate);
  const lastDate = finalCheckpoints.at(-1)?.lastDate;
  if (lastDate) {
    await saveCheckpoints(client, owner, finalCheckpoints);
    await pruneCheckpointsBefore(
      client,
      owner.id,
      addDaysToDate(lastDate, -DAILY_CHECKPOINT_COUNT),
    );
  }
}
