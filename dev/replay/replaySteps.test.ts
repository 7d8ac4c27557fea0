import { replaySteps } from './replaySteps';

const TWO_MET_DAYS = { totalSteps: 19_000, currentStreak: 2, bestStreak: 2 };

it('judges the last date as finished', () => {
  const result = replaySteps('date,steps\n2026-03-12,8000\n2026-03-13,100\n', 7_000);

  expect(result).toEqual({ totalSteps: 8_100, currentStreak: 0, bestStreak: 1 });
});

it('resets the streak on a date that the file leaves out', () => {
  expect(replaySteps('date,steps\n2026-03-12,8000\n2026-03-14,8000', 7_000).bestStreak).toBe(1);
});

it.each([
  ['a byte order mark and CRLF', '\ufeffdate,steps\r\n2026-03-12,8000\r\n2026-03-13,11000\r\n'],
  ['a title and empty rows', 'My "steps"\n\ndate,steps\n2026-03-12,8000\n,\n2026-03-13,11000'],
  ['semicolons and grouped digits', 'date;steps\n2026-03-12;8.000\n2026-03-13;11 000'],
  ['reordered rows and columns', 'Steps,Note,Date\n11000.0,x,2026-03-13\n8E+3,y,2026-03-12'],
  ['month names', 'date\tsteps\n12 Mar 2026\t8000\nMarch 13, 2026\t11000'],
  ['dates that only fit month first', 'date,steps\n3/12/2026,8000\n3/13/2026,11000'],
])('reads a file with %s', (_name, csvText) => {
  expect(replaySteps(csvText, 7_000)).toEqual(TWO_MET_DAYS);
});

it.each([
  ['an ambiguous date', 'date,steps\n01/02/2026,8000', 'line 2: date must be YYYY-MM-DD'],
  ['a repeated date', 'date,steps\n2026-03-12,1\n2026-03-12,2', 'line 3: date must be unique'],
  ['a fractional count', 'date,steps\n2026-03-12,7.5', 'line 2: steps must be empty or an integer'],
  ['an unquoted comma in a count', 'date,steps\n2026-03-12,8,000', 'got 3 on line 2'],
  ['a missing column', 'date\n2026-03-12', 'no header row with the columns date, steps'],
])('refuses a file with %s', (_name, csvText, expectedMessage) => {
  expect(() => replaySteps(csvText, 7_000)).toThrow(expectedMessage);
});
