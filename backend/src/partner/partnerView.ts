import type { AppContext } from '../AppContext.js';
import { addDaysToDate, formatDate } from '../dates.js';
import { getPartnerLocation } from '../location/partnerLocation.js';
import { hasStarted } from '../steps/days.js';
import { calculateCoupleStreak, getCoupleStartDate } from '../streaks/service.js';
import { findCoupleSnapshot, type CoupleSnapshot } from './queries.js';
import type { DateRange, PartnerSteps, PartnerView } from './schemas.js';

/** Covers the viewer's calendar week, whatever the time zones of the two users. */
function getRecentRange(now: Date): DateRange {
  const utcDate = formatDate(now);
  return { from: addDaysToDate(utcDate, -7), to: addDaysToDate(utcDate, 1) };
}

function getPartnerSteps(couple: CoupleSnapshot, now: Date): PartnerSteps {
  const days = couple.partnerDaysInRange.filter(
    (day) => day.date >= couple.partnerStartDate && hasStarted(day, now),
  );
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
  const couple = await findCoupleSnapshot(context.pool, viewerId, range);
  if (!couple) {
    return null;
  }
  const now = context.clock.getDate();
  // The couple streak reveals whether each user met their goal.
  const isStreakVisible = couple.isPartnerSharingSteps && couple.isUserSharingSteps;
  return {
    pairingId: couple.pairingId,
    displayName: couple.partnerName,
    startDate: getCoupleStartDate(couple),
    steps: couple.isPartnerSharingSteps ? getPartnerSteps(couple, now) : null,
    coupleStreak: isStreakVisible ? calculateCoupleStreak(couple, now) : null,
    location: await getPartnerLocation(context, viewerId),
    serverTime: now.toISOString(),
  };
}
