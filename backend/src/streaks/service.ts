import type { PoolClient } from 'pg';
import { addDaysToDate, formatDate, getLaterDate } from '../dates.js';
import type { Couple, CoupleSnapshot } from '../partner/queries.js';
import { hasStarted } from '../steps/days.js';
import { listProgressAfter, type StoredProgress } from '../steps/queries.js';
import { countStreak, type Checkpoint } from './counting.js';
import {
  deleteCheckpoints,
  findLastCheckpoint,
  pruneCheckpointsBefore,
  saveCheckpoints,
} from './queries.js';
import type { Streak } from './schemas.js';

/** A date this far behind the UTC date has ended in every time zone, and so has the next date. */
const FINAL_AFTER_DAYS = 3;
/** The phone re-reads this many days, so each of them keeps a checkpoint to resume from. */
const DAILY_CHECKPOINT_COUNT = 7;

/** The two users' local dates at activation differ if their time zones do. */
export function getCoupleStartDate(couple: Couple): string {
  return getLaterDate(couple.userStartDate, couple.partnerStartDate);
}

function createInitialCheckpoint(couple: Couple): Checkpoint {
  return { lastDate: addDaysToDate(getCoupleStartDate(couple), -1), current: 0, best: 0 };
}

function groupStartedDays(couple: Couple, days: StoredProgress[], now: Date): StoredProgress[][] {
  return [couple.userId, couple.partnerId].map((userId) =>
    days.filter((day) => day.userId === userId && hasStarted(day, now)),
  );
}

export function calculateCoupleStreak(snapshot: CoupleSnapshot, now: Date): Streak {
  const start = snapshot.lastCheckpoint ?? createInitialCheckpoint(snapshot);
  const daysByUser = groupStartedDays(snapshot, snapshot.daysAfterCheckpoint, now);
  const { current, best } = countStreak(start, daysByUser, now).at(-1) ?? start;
  return { current, best };
}

/** Recalculates the checkpoints from `firstChangedDate` on. The caller holds the pairing's lock. */
export async function updateCheckpoints(
  client: PoolClient,
  couple: Couple,
  firstChangedDate: string,
  now: Date,
): Promise<void> {
  const { pairingId, userId, partnerId } = couple;
  await deleteCheckpoints(client, pairingId, firstChangedDate);
  const start = (await findLastCheckpoint(client, pairingId)) ?? createInitialCheckpoint(couple);
  const days = await listProgressAfter(client, [userId, partnerId], start.lastDate);
  const checkpoints = countStreak(start, groupStartedDays(couple, days, now), now);

  const lastFinalDate = addDaysToDate(formatDate(now), -FINAL_AFTER_DAYS);
  const finalCheckpoints = checkpoints.filter(({ lastDate }) => lastDate <= lastFinalDate);
  const lastDate = finalCheckpoints.at(-1)?.lastDate;
  if (lastDate) {
    await saveCheckpoints(client, pairingId, finalCheckpoints);
    await pruneCheckpointsBefore(
      client,
      pairingId,
      addDaysToDate(lastDate, -DAILY_CHECKPOINT_COUNT),
    );
  }
}
