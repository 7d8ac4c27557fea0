import { describe, expect, it } from 'vitest';
import vectors from '../../../test-vectors/streaks.json';
import { addDaysToDate } from '../../src/dates.js';
import { MIN_DATE } from '../../src/http/schemas.js';
import { countStreak } from '../../src/streaks/counting.js';

function countStreakFromDate(startDate, daysByUser, now) {
  const start = { lastDate: addDaysToDate(startDate, -1), current: 0, best: 0 };
  return countStreak(start, daysByUser, new Date(now)).at(-1);
}

describe('personal streak', () => {
  it.each(vectors.personal)('$name', ({ now, days, expected }) => {
    expect(countStreakFromDate(MIN_DATE, [days], now)).toMatchObject(expected);
  });
});

describe('couple streak', () => {
  it.each(vectors.couple)('$name', ({ now, pairingDate, daysA, daysB, expected }) => {
    expect(countStreakFromDate(pairingDate, [daysA, daysB], now)).toMatchObject(expected);
  });
});
