import type { AppContext } from '../AppContext.js';
import { addDaysToDate, formatDate, getLaterDate } from '../dates.js';
import { getPartnerLocation } from '../location/partnerLocation.js';
import { listProgress } from '../steps/queries.js';
import { calculateStreak, getCoupleOwner } from '../streaks/service.js';
import { findCouple, type Couple } from './queries.js';
import type { DateRange, PartnerSteps, PartnerView } from './schemas.js';

/** Covers the viewer's calendar week, whatever the time zones of the two users. */
function getRecentRange(now: Date): DateRange {
  const utcDate = formatDate(now);
  return { from: addDaysToDate(utcDate, -7), to: addDaysToDate(utcDate, 1) };
}

async function getPartnerSteps(
  { pool, clock }: AppContext,
  { partnerId, partnerStartDate }: Couple,
  { from, to }: DateRange,
): Promise<PartnerSteps> {
  const now = clock.getDate();
  const sharedRange = { from: getLaterDate(from, partnerStartDate), to };
  const days = await listProgress(pool, [partnerId], sharedRange, now);
  const lastUploadMs = Math.max(...days.map((day) => Date.parse(day.updatedAt)));
  return {
    days: days.map(({ date, startsAt, endsAt, goal, steps }) => ({
      date,
      startsAt,
      endsAt,
      goal,
      steps,
    })),
    ageMs: days.length === 0 ? null : Math.max(0, now.getTime() - lastUploadMs),
  };
}

/**
 * Decides what `viewerId` may see of their partner, and returns null without an active pairing.
 * Every read of a partner's steps, over HTTP or the socket, goes through this function.
 */
export async function findPartnerView(
  context: AppContext,
  viewerId: string,
  range = getRecentRange(context.clock.getDate()),
): Promise<PartnerView | null> {
  const { pool, clock } = context;
  const couple = await findCouple(pool, viewerId);
  if (!couple) {
    return null;
  }
  // The couple streak reveals whether each user met their goal.
  const isStreakVisible = couple.isPartnerSharingSteps && couple.isUserSharingSteps;
  return {
    pairingId: couple.pairingId,
    displayName: couple.partnerName,
    startDate: couple.partnerStartDate,
    steps: couple.isPartnerSharingSteps ? await getPartnerSteps(context, couple, range) : null,
    coupleStreak: isStreakVisible
      ? await calculateStreak(pool, getCoupleOwner(couple), couple.lastCheckpoint, clock.getDate())
      : null,
    location: await getPartnerLocation(context, viewerId),
  };
}
