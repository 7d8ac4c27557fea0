import { createDays } from '../../test/createDays';
import { createMonthReview } from './monthReview';

const JANUARY = { from: '2027-01-01', to: '2027-01-31' };
const selfDays = createDays('2026-12-31', [20_000, 6_000, 9_000, 5_000]);
const partnerDays = createDays('2026-12-31', [20_000, 3_000, 2_000], { goal: 3_000 });

it('combines the days of both people in the month', () => {
  expect(createMonthReview(selfDays, partnerDays, JANUARY, '2026-12-01')).toEqual({
    totalSteps: 25_000,
    sharedGoalDates: ['2027-01-01'],
    bestDay: { date: '2027-01-02', steps: 11_000 },
  });
});

it('leaves out the days before the pairing', () => {
  expect(createMonthReview(selfDays, partnerDays, JANUARY, '2027-01-03').totalSteps).toBe(5_000);
});
