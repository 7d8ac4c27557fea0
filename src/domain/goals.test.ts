import { parseGoal } from './goals';

it.each([
  '7000',
  '7,000',
  '7.000',
  '7 000',
  '7\u202f000',
  '7’000',
  ' 7000 ',
  '٧٠٠٠',
  '٧٬٠٠٠',
  '۷۰۰۰',
  '७०००',
  '７０００',
])('reads %p as 7,000', (text) => {
  expect(parseGoal(text, 'daily')).toEqual({ isValid: true, goal: 7_000 });
});

it('reads Indian digit groups', () => {
  expect(parseGoal('1,00,000', 'weekly')).toEqual({ isValid: true, goal: 100_000 });
});

it.each(['', '7.5', '7000.5', '700.00', '7000.000', '7,000.000', '0.700', '-7000', '7e3', '7k'])(
  'asks for a whole number when the text is %p',
  (text) => {
    expect(parseGoal(text, 'daily').message).toMatch(/^Enter a whole number of steps/);
  },
);

it.each([
  ['daily', '500'],
  ['daily', '100000'],
  ['weekly', '3500'],
  ['weekly', '700000'],
])('accepts a %s goal at the limit %s', (kind, text) => {
  expect(parseGoal(text, kind).isValid).toBe(true);
});

it.each([
  ['daily', '499'],
  ['daily', '100001'],
  ['weekly', '3499'],
  ['weekly', '700001'],
])('names the range when a %s goal is %s', (kind, text) => {
  expect(parseGoal(text, kind).message).toContain(`Choose a ${kind} goal between`);
});
