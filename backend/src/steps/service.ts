import { addHours } from 'date-fns/addHours';
import type { PoolClient } from 'pg';
import { lockRequester } from '../account/queries.js';
import type { AppContext } from '../AppContext.js';
import { runTransaction } from '../database/transaction.js';
import { getEarlierDate } from '../dates.js';
import { hasPlus } from '../entitlements/entitlement.js';
import { MIN_DATE } from '../http/schemas.js';
import { lockPairing } from '../pairings/queries.js';
import { emitPartnerEvents } from '../partner/events.js';
import { findCouple, markGoalNotified, type Couple } from '../partner/queries.js';
import { updateCheckpoints } from '../streaks/service.js';
import { hasEnded, hasStarted, isGoalMet, mergeDay } from './days.js';
import { listDaysByDate, listDaysFrom, saveDays } from './queries.js';
import type { DayRecord, HistoryPage, HistoryQuery, UploadResult } from './schemas.js';

/** A phone whose clock is fast by up to this much may upload a day before it starts. */
const CLOCK_TOLERANCE_HOURS = 3;

/** Merges `uploads` into the stored days and returns the days that changed. */
async function mergeUploads(
  client: PoolClient,
  userId: string,
  uploads: DayRecord[],
): Promise<DayRecord[]> {
  const dates = uploads.map((upload) => upload.date);
  const storedDays = await listDaysByDate(client, userId, dates);
  const storedDayByDate = new Map(storedDays.map((day) => [day.date, day]));
  const changedDayByDate = new Map<string, DayRecord>();
  for (const upload of uploads) {
    const { date } = upload;
    const mergedDay = mergeDay(changedDayByDate.get(date) ?? storedDayByDate.get(date), upload);
    if (mergedDay) {
      changedDayByDate.set(date, mergedDay);
    }
  }
  return [...changedDayByDate.values()];
}

/** Returns true once per date, only for the day in progress, and only if the partner has Plus. */
async function claimGoalNotification(
  client: PoolClient,
  couple: Couple,
  changedDays: DayRecord[],
  now: Date,
): Promise<boolean> {
  const today = changedDays.find((day) => hasStarted(day, now) && !hasEnded(day, now));
  return (
    today !== undefined &&
    today.date >= couple.userStartDate &&
    isGoalMet(today) &&
    (await markGoalNotified(client, couple.userId, today.date)) &&
    (await hasPlus(client, couple.partnerId, now))
  );
}

export async function uploadDays(
  context: AppContext,
  userId: string,
  days: DayRecord[],
): Promise<UploadResult> {
  const now = context.clock.getDate();
  const latestStart = addHours(now, CLOCK_TOLERANCE_HOURS);
  const startedDays = days.filter((day) => hasStarted(day, latestStart));
  const futureDays = days.filter((day) => !hasStarted(day, latestStart));

  const notificationRecipientId = await runTransaction(context.pool, async (client) => {
    await lockRequester(client, userId);
    const changedDays = await mergeUploads(client, userId, startedDays);
    if (changedDays.length === 0) {
      return null;
    }
    await saveDays(client, userId, changedDays, now);

    const couple = await findCouple(client, userId);
    if (!couple) {
      return null;
    }
    // Without this lock, concurrent uploads by both partners would each miss the other's days.
    await lockPairing(client, couple.pairingId);
    const firstChangedDate = changedDays.map((day) => day.date).reduce(getEarlierDate);
    await updateCheckpoints(client, couple, firstChangedDate, now);
    // Even an unchanged view would tell the partner when hidden steps were taken.
    if (!couple.isUserSharingSteps) {
      return null;
    }
    await emitPartnerEvents(client, userId);
    return (await claimGoalNotification(client, couple, changedDays, now))
      ? couple.partnerId
      : null;
  });

  if (notificationRecipientId) {
    context.notifier.notify(notificationRecipientId, { kind: 'partnerGoalMet' });
  }
  return { skippedDates: futureDays.map((day) => day.date) };
}

export async function getHistoryPage(
  { pool }: AppContext,
  userId: string,
  { from = MIN_DATE, limit }: HistoryQuery,
): Promise<HistoryPage> {
  const days = await listDaysFrom(pool, userId, from, limit + 1);
  return { days: days.slice(0, limit), nextFrom: days[limit]?.date ?? null };
}
