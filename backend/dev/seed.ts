import { millisecondsInMinute } from 'date-fns/constants';
import { findOrCreateAccount, updateAccount } from '../src/account/queries.js';
import type { AppContext } from '../src/AppContext.js';
import { addDaysToDate, formatDate } from '../src/dates.js';
import { createInvite, joinPairing } from '../src/pairings/invites.js';
import { confirmPairing } from '../src/pairings/service.js';
import type { DayRecord } from '../src/steps/schemas.js';
import { uploadDays } from '../src/steps/service.js';

const DAILY_GOAL = 7000;
const PATTERN_DAYS = 53;
const DEMO_NAMES: [string, string] = ['Maya', 'Jonah'];
const DEMO_HISTORY_DAYS = 120;

interface CoupleOptions {
  names: [string, string];
  /** The number of days before today. With 0, the users have no day records. */
  historyDays: number;
  timeZone: string;
}

interface ActivityPattern {
  todaySteps: number;
  /** The days before today on which the goal is missed. They repeat every `PATTERN_DAYS`. */
  missedDayIndexes: number[];
}

const INVITER_PATTERN: ActivityPattern = {
  todaySteps: 5240,
  missedDayIndexes: [13, 16, 20, 21, 40, 44, 47],
};
const INVITEE_PATTERN: ActivityPattern = {
  todaySteps: 6180,
  missedDayIndexes: [7, 16, 24, 39, 45, 50],
};

function getEmail(name: string): string {
  const localPart = name.toLowerCase().replace(/[^a-z0-9]/g, '');
  return `${localPart}@example.com`;
}

function getUtcOffsetMinutes(instant: Date, timeZone: string): number {
  const text = instant.toLocaleString('en-US', { timeZone, timeZoneName: 'longOffset' });
  const [, sign, hours = 0, minutes = 0] = text.match(/GMT([+-])(\d+):(\d+)/) ?? [];
  return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
}

function getStartOfDate(date: string, timeZone: string): Date {
  const refineEstimate = (estimate: Date): Date =>
    new Date(Date.parse(date) - getUtcOffsetMinutes(estimate, timeZone) * millisecondsInMinute);
  // The second pass corrects an estimate that fell on the other side of an offset change.
  return refineEstimate(refineEstimate(new Date(date)));
}

function generateSteps({ todaySteps, missedDayIndexes }: ActivityPattern, daysAgo: number): number {
  if (daysAgo === 0) {
    return todaySteps;
  }
  const variation = Math.round(4200 * Math.sin(daysAgo * daysAgo + todaySteps) ** 2);
  const isMissed = missedDayIndexes.includes(daysAgo % PATTERN_DAYS);
  return isMissed ? DAILY_GOAL - 350 - variation : DAILY_GOAL + 120 + variation;
}

function generateDays(
  pattern: ActivityPattern,
  options: CoupleOptions,
  today: string,
): DayRecord[] {
  const { historyDays, timeZone } = options;
  return Array.from({ length: historyDays === 0 ? 0 : historyDays + 1 }, (_, daysAgo) => {
    const date = addDaysToDate(today, -daysAgo);
    return {
      date,
      startsAt: getStartOfDate(date, timeZone).toISOString(),
      endsAt: getStartOfDate(addDaysToDate(date, 1), timeZone).toISOString(),
      goal: DAILY_GOAL,
      steps: generateSteps(pattern, daysAgo),
      installationId: 'seed',
      source: 'health',
      revision: 1,
    };
  });
}

async function seedUser(context: AppContext, name: string): Promise<string> {
  const { pool, clock } = context;
  const { id } = await findOrCreateAccount(pool, getEmail(name), clock.getDate());
  await updateAccount(pool, id, {
    displayName: name,
    stepSource: 'health',
    dailyGoal: DAILY_GOAL,
    weeklyGoal: 7 * DAILY_GOAL,
  });
  return id;
}

/** Creates two users who paired `historyDays` ago, and returns their email addresses. */
export async function seedCouple(context: AppContext, options: CoupleOptions): Promise<string[]> {
  const { names, historyDays, timeZone } = options;
  const now = context.clock.getDate();
  const today = formatDate(now, getUtcOffsetMinutes(now, timeZone));
  const pairedAt = getStartOfDate(addDaysToDate(today, -historyDays), timeZone);
  const pastContext = { ...context, clock: { getDate: () => pairedAt } };

  const inviterId = await seedUser(pastContext, names[0]);
  const inviteeId = await seedUser(pastContext, names[1]);
  const invite = await createInvite(pastContext, inviterId);
  await joinPairing(pastContext, inviteeId, invite.inviteCode ?? '');
  for (const userId of [inviterId, inviteeId]) {
    await confirmPairing(pastContext, userId, invite.id, getUtcOffsetMinutes(pairedAt, timeZone));
  }
  await uploadDays(context, inviterId, generateDays(INVITER_PATTERN, options, today));
  await uploadDays(context, inviteeId, generateDays(INVITEE_PATTERN, options, today));
  return names.map(getEmail);
}

/** Seeds the demo couple unless either of their accounts exists. */
export async function seedDemoCouple(context: AppContext): Promise<void> {
  const { rowCount } = await context.pool.query('SELECT FROM users WHERE email = ANY($1)', [
    DEMO_NAMES.map(getEmail),
  ]);
  if (rowCount === 0) {
    const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
    await seedCouple(context, { names: DEMO_NAMES, historyDays: DEMO_HISTORY_DAYS, timeZone });
  }
}
