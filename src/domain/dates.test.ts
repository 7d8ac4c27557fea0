import { getMonthRange, getWeekRange, listDates } from './dates';

it.each([
  [0, { from: '2026-03-08', to: '2026-03-14' }],
  [1, { from: '2026-03-02', to: '2026-03-08' }],
  [6, { from: '2026-03-07', to: '2026-03-13' }],
])('returns the week of a Sunday when weeks start on weekday %i', (weekStartsOn, expected) => {
  expect(getWeekRange('2026-03-08', weekStartsOn)).toEqual(expected);
});

it('returns a leap February as the month before 31 March', () => {
  expect(getMonthRange('2028-03-31', -1)).toEqual({ from: '2028-02-01', to: '2028-02-29' });
});

it('lists the dates of a range across a new year', () => {
  expect(listDates({ from: '2026-12-31', to: '2027-01-01' })).toEqual(['2026-12-31', '2027-01-01']);
});
