import { createDays } from '../../test/createDays';
import {
  calculateChange,
  createInsightsPage,
  createLastSevenDaysPage,
  findFirstRecordedDate,
} from './insights';

/** Creates a history from Monday, 4 January 2027, whose last count is today's. */
function createHistory(stepCounts, firstDate = '2027-01-04') {
  const days = createDays(firstDate, stepCounts);
  return {
    days,
    todayDate: days.at(-1).date,
    dailyGoal: 6_000,
    weeklyGoal: 40_000,
    weekStartsOn: 1,
  };
}

function listBarSteps(page) {
  return page.bars.map((bar) => bar.steps);
}

describe('a daily page', () => {
  const history = createHistory([8_000, null, 0, 4_000, 9_000]);
  const page = createInsightsPage(history, 'daily', 0);

  it('has a bar for each day of the calendar week, and tells zero from no data', () => {
    expect(listBarSteps(page)).toEqual([8_000, null, 0, 4_000, 9_000, null, null]);
  });

  it('leaves today and days without data out of the average and the hit rate', () => {
    expect(page.stats).toMatchObject({ averageSteps: 4_000, goalHitRate: 1 / 3 });
  });

  it('includes today in the total and the best day', () => {
    expect(page.stats).toMatchObject({
      totalSteps: 21_000,
      bestDay: { date: '2027-01-08', steps: 9_000 },
    });
  });

  it('keeps the goal of each recorded day', () => {
    expect([page.bars[0].goal, page.bars[6].goal]).toEqual([5_000, 6_000]);
  });

  it('starts on the chosen weekday', () => {
    const { range } = createInsightsPage({ ...history, weekStartsOn: 0 }, 'daily', 1);

    expect(range).toEqual({ from: '2026-12-27', to: '2027-01-02' });
  });
});

it('totals each week against the weekly goal', () => {
  const page = createInsightsPage(createHistory(Array(9).fill(1_000)), 'weekly', 0);

  expect(page.bars.slice(-2)).toMatchObject([
    { steps: 7_000, goal: 40_000 },
    { steps: 2_000, goal: 40_000 },
  ]);
});

it('averages the finished days of each month', () => {
  const history = createHistory([2_000, 4_000, 9_000, 10], '2026-12-30');

  expect(listBarSteps(createInsightsPage(history, 'monthly', 0)).slice(-2)).toEqual([3_000, 9_000]);
});

it.each([
  ['weekly', { from: '2026-10-19', to: '2026-11-29' }],
  ['monthly', { from: '2026-02-01', to: '2026-07-31' }],
])('moves back six bars for the previous %s page', (granularity, expected) => {
  expect(createInsightsPage(createHistory([100]), granularity, 1).range).toEqual(expected);
});

it('ends the free page with today', () => {
  expect(createLastSevenDaysPage(createHistory([100])).range).toEqual({
    from: '2026-12-29',
    to: '2027-01-04',
  });
});

describe('calculateChange', () => {
  const history = createHistory([...Array(7).fill(4_000), 5_000, 10]);
  const getStats = (pageIndex) => createInsightsPage(history, 'daily', pageIndex).stats;

  it('compares an unfinished week by its daily average', () => {
    expect(calculateChange(getStats(0), getStats(1))).toBe(0.25);
  });

  it('is null when the previous period has no data', () => {
    expect(calculateChange(getStats(1), getStats(2))).toBeNull();
  });
});

it('finds no recorded date while only today has a count', () => {
  expect(findFirstRecordedDate(createHistory([null, null, 3_000]))).toBeNull();
});
