import { formatCount, formatDistance, formatNumber, formatPercent } from './formatNumbers';

it('rounds a fractional number to a whole one', () => {
  expect(formatNumber(834.6)).toBe('835');
});

it.each([
  [0, '0 days'],
  [1, '1 day'],
  [12, '12 days'],
])('formats a count of %d as %s', (count, expected) => {
  expect(formatCount(count, 'day')).toBe(expected);
});

it('stays at 99% one step short of the goal', () => {
  expect(formatPercent(6_999 / 7_000)).toBe('99%');
});

it('goes above 100% past the goal', () => {
  expect(formatPercent(8_400 / 7_000)).toBe('120%');
});

it('formats a distance in kilometres for metric units', () => {
  expect(formatDistance(1_920, 'metric')).toMatch(/^1[.,]92 km$/);
});

it('formats a distance in miles for imperial units', () => {
  expect(formatDistance(1_920, 'imperial')).toMatch(/^1[.,]19 mi$/);
});
