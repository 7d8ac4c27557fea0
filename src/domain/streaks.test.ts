import { createDays } from '../../test/createDays';
import vectors from '../../test-vectors/streaks.json';
import { calculateStreak } from './streaks';

it.each(vectors.personal)('$name', ({ days, now, expected }) => {
  const parsedDays = days.map((day) => ({
    ...day,
    startsAt: Date.parse(day.startsAt),
    endsAt: Date.parse(day.endsAt),
  }));

  expect(calculateStreak(parsedDays, Date.parse(now))).toEqual(expected);
});

it('continues from the streak of earlier days', () => {
  const days = createDays('2026-03-02', [5_200, 5_200]);

  const streak = calculateStreak(days, days[1].startsAt, { current: 9, best: 10 });

  expect(streak).toEqual({ current: 11, best: 11 });
});
