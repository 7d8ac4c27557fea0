import {
  formatAge,
  formatDate,
  formatDuration,
  formatElapsedTime,
  formatRelativeDay,
} from './formatTimes';

it('formats a calendar date without shifting it by the time zone', () => {
  expect(formatDate('2027-01-14', 'full')).toBe('Thursday, 14 January');
});

it.each([
  ['2027-01-14T00:01', 'Today'],
  ['2027-01-13T23:59', 'Yesterday'],
  ['2027-01-08T12:00', 'Friday'],
  ['2027-01-07T12:00', '7 January'],
  ['2026-12-31T12:00', '31 December 2026'],
])('formats %s as %s on 14 January 2027', (localTime, expected) => {
  expect(formatRelativeDay(Date.parse(localTime), Date.parse('2027-01-14T00:30'))).toBe(expected);
});

it.each([
  [-5_000, 'just now'],
  [59_999, 'just now'],
  [120_000, '2 min ago'],
  [3_600_000, '1 hr ago'],
  [86_400_000, '1 day ago'],
])('formats an age of %d ms as %s', (ageMs, expected) => {
  expect(formatAge(ageMs)).toBe(expected);
});

it.each([
  [45_000, '45 sec'],
  [1_458_000, '24 min'],
  [3_900_000, '1 hr 5 min'],
  [7_200_000, '2 hr'],
])('formats a duration of %d ms as %s', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});

it.each([
  [-1_000, '00:00'],
  [512_900, '08:32'],
  [4_112_000, '1:08:32'],
])('formats an elapsed time of %d ms as %s', (durationMs, expected) => {
  expect(formatElapsedTime(durationMs)).toBe(expected);
});
