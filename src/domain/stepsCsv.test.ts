import { formatStepsCsv } from './stepsCsv';

const DAY = { date: '2027-01-14', startsAt: 0, endsAt: 1, goal: 7000 };

it('writes a header and one row per day', () => {
  expect(formatStepsCsv([{ ...DAY, steps: 7616 }])).toBe(
    'date,steps,goal,goalMet\r\n2027-01-14,7616,7000,true\r\n',
  );
});

it.each([
  [null, '2027-01-14,,7000,'],
  [0, '2027-01-14,0,7000,false'],
])('writes a count of %p as %s', (steps, expectedRow) => {
  expect(formatStepsCsv([{ ...DAY, steps }]).split('\r\n')[1]).toBe(expectedRow);
});
