import fc from 'fast-check';
import { expect, it } from 'vitest';
import { addDaysToDate } from '../../src/dates.js';
import { countStreak } from '../../src/streaks/counting.js';
import {
  createDay,
  createDays,
  getPartnerView,
  listDays,
  START_DATE,
  uploadDay,
  uploadDays,
} from '../support/steps.js';
import { createPairedUsers, pairUsers } from '../support/users.js';
import { START_TIME, useTestServer } from '../support/useTestServer.js';

const server = useTestServer();

async function getCoupleStreak(user) {
  return (await getPartnerView(user)).coupleStreak;
}

/** Returns a couple who both met the goal for `dayCount` days. It is then 09:00 on the next day. */
async function createCoupleWithStreak(dayCount) {
  server.clock.setDate(START_TIME);
  const couple = await createPairedUsers(server);
  server.clock.setDate(`${addDaysToDate(START_DATE, dayCount)}T09:00:00Z`);
  const days = createDays(START_DATE, Array(dayCount).fill(8000));
  await Promise.all([uploadDays(couple.walker, days), uploadDays(couple.partner, days)]);
  return couple;
}

it('repairs the couple streak when 7,616 steps arrive at 09:00 after 4,793 at midnight', async () => {
  const { walker, partner } = await createCoupleWithStreak(2);
  server.clock.setDate('2026-03-13T00:00:00Z');
  await uploadDay(partner, createDay('2026-03-12', 8000));
  await uploadDay(walker, createDay('2026-03-12', 4793));
  expect(await getCoupleStreak(walker)).toEqual({ current: 0, best: 2 });

  server.clock.setDate('2026-03-13T09:00:00Z');
  await uploadDay(walker, createDay('2026-03-12', 7616));

  expect(await getCoupleStreak(walker)).toEqual({ current: 3, best: 3 });
});

it('keeps a 10-day streak when the goal is raised', async () => {
  const { walker } = await createCoupleWithStreak(10);

  await walker.client.patch('/account').send({ dailyGoal: 12_000 }).expect(200);
  await uploadDay(walker, createDay('2026-03-20', 100, { goal: 12_000 }));

  expect(await getCoupleStreak(walker)).toEqual({ current: 10, best: 10 });
});

it('restores the couple streak when three unopened days are backfilled', async () => {
  const { walker, partner } = await createCoupleWithStreak(2);
  server.clock.setDate('2026-03-15T09:00:00Z');
  const backfilledDays = createDays('2026-03-12', [8000, 8000, 8000]);
  await uploadDays(partner, backfilledDays);
  expect(await getCoupleStreak(walker)).toEqual({ current: 0, best: 2 });

  await uploadDays(walker, backfilledDays);

  expect(await getCoupleStreak(walker)).toEqual({ current: 5, best: 5 });
});

it('splits the couple streak when a count from 40 days ago is lowered', async () => {
  const { walker } = await createCoupleWithStreak(100);

  await uploadDay(walker, createDay(addDaysToDate(START_DATE, 60), 100));

  expect(await getCoupleStreak(walker)).toEqual({ current: 39, best: 60 });
});

it('resets the couple streak when the same two users pair again', async () => {
  const { walker, partner, pairingId } = await createCoupleWithStreak(10);
  await walker.client.delete(`/pairings/${pairingId}`).expect(204);

  await pairUsers(walker, partner);

  expect(await getCoupleStreak(walker)).toEqual({ current: 0, best: 0 });
});

it('continues a 300-day streak without reading days older than a week', async () => {
  const { walker, partner } = await createCoupleWithStreak(300);
  const today = addDaysToDate(START_DATE, 300);
  await server.pool.query('DELETE FROM daily_steps WHERE date < $1', [addDaysToDate(today, -7)]);

  await uploadDay(walker, createDay(today, 8000));
  await uploadDay(partner, createDay(today, 8000));

  expect(await getCoupleStreak(walker)).toEqual({ current: 301, best: 301 });
});

it('matches a count of the whole history after any sequence of uploads', async () => {
  const uploadArbitrary = fc.record({
    userIndex: fc.nat(1),
    elapsedHours: fc.nat(36),
    daysAgo: fc.nat(9),
    stepCounts: fc.array(fc.constantFrom(8000, 8000, 8000, 8000, 100, null), { maxLength: 10 }),
  });
  const start = { lastDate: addDaysToDate(START_DATE, -1), current: 0, best: 0 };

  await fc.assert(
    fc.asyncProperty(
      fc.array(uploadArbitrary, { minLength: 10, maxLength: 14 }),
      async (uploads) => {
        const { walker, partner } = await createCoupleWithStreak(0);
        for (const { userIndex, elapsedHours, daysAgo, stepCounts } of uploads) {
          server.clock.advance(elapsedHours * 3_600_000);
          const now = server.clock.getDate();
          const firstDate = addDaysToDate(now.toISOString().slice(0, 10), -daysAgo);

          await uploadDays([walker, partner][userIndex], createDays(firstDate, stepCounts));

          const histories = [await listDays(walker), await listDays(partner)];
          const { current, best } = countStreak(start, histories, now).at(-1);
          expect(await getCoupleStreak(walker)).toEqual({ current, best });
        }
      },
    ),
    { seed: 20_260_310, numRuns: 20 },
  );
});
