import * as fc from 'fast-check';

import { areDaysContiguous, createDays } from '../../test/createDays';
import { createTimeZone, LOS_ANGELES, TOKYO, UTC } from '../../test/timeZones';
import { canReplaceCount, isEndingAtNextMidnight, listDaysToRead, rollOverDays } from './days';

const HOUR_MS = 3_600_000;
const KIRITIMATI = createTimeZone('Pacific/Kiritimati');
const PAGO_PAGO = createTimeZone('Pacific/Pago_Pago');

function rollOverAt(days, time, timeZone = UTC) {
  return rollOverDays(days, Date.parse(time), 5_000, timeZone);
}

function listDurationsInHours(days) {
  return days.map((day) => (day.endsAt - day.startsAt) / HOUR_MS);
}

describe('rollOverDays', () => {
  it('starts an empty history with the last 7 days', () => {
    const days = rollOverAt([], '2026-03-10T12:00Z');

    expect([days[0].date, days.at(-1).date]).toEqual(['2026-03-04', '2026-03-10']);
  });

  it('starts the next day at midnight, with the current goal and no count', () => {
    const days = rollOverDays(
      createDays('2026-03-02', [100]),
      Date.parse('2026-03-03'),
      7_000,
      UTC,
    );

    expect(days).toMatchObject([
      { date: '2026-03-02', goal: 5_000, steps: 100 },
      { date: '2026-03-03', goal: 7_000, steps: null },
    ]);
  });

  it('creates a 23-hour day when daylight saving time starts', () => {
    const days = createDays('2026-03-07', [100], { timeZone: LOS_ANGELES });

    expect(listDurationsInHours(rollOverAt(days, '2026-03-09T20:00Z', LOS_ANGELES))).toEqual([
      24, 23, 24,
    ]);
  });

  it('creates a 25-hour day when daylight saving time ends', () => {
    const days = createDays('2026-10-31', [100], { timeZone: LOS_ANGELES });

    expect(listDurationsInHours(rollOverAt(days, '2026-11-02T20:00Z', LOS_ANGELES))).toEqual([
      24, 25, 24,
    ]);
  });

  it('lets the current day finish in the zone in which it began', () => {
    const days = createDays('2026-01-10', [100], { timeZone: TOKYO });

    expect(rollOverAt(days, '2026-01-10T14:00Z', LOS_ANGELES)).toEqual(days);
  });

  it('creates a 41-hour day after flying from Tokyo to Los Angeles', () => {
    const days = createDays('2026-01-10', [100], { timeZone: TOKYO });

    expect(listDurationsInHours(rollOverAt(days, '2026-01-12T20:00Z', LOS_ANGELES))).toEqual([
      24, 41, 24,
    ]);
  });

  it('creates a day of zero length when its date is already over in the new zone', () => {
    const days = createDays('2026-01-10', [100], { timeZone: PAGO_PAGO });

    expect(listDurationsInHours(rollOverAt(days, '2026-01-11T12:00Z', KIRITIMATI))).toEqual([
      24, 0, 23,
    ]);
  });

  it('discards days that start in the future after the clock is corrected', () => {
    const days = createDays('2026-03-02', [100, 200]);
    const daysWithWrongClock = rollOverAt(days, '2027-03-03T12:00Z');

    expect(rollOverAt(daysWithWrongClock, '2026-03-03T12:00Z')).toEqual(days);
  });

  it('keeps counts that the pedometer could not restore when the clock is set back', () => {
    const days = createDays('2026-03-02', Array(20).fill(6_000));

    expect(rollOverAt(days, '2026-03-07T12:00Z')).toEqual(days);
  });

  it('keeps a short history when the clock is reset to 1970', () => {
    const days = createDays('2026-03-02', [6_000]);

    expect(rollOverAt(days, '1970-01-01T00:00Z')).toEqual(days);
  });

  it('keeps days contiguous and the last one current for any travel and clock change', () => {
    const changes = fc.array(
      fc.record({
        offsetHours: fc.integer({ min: -30, max: 80 }),
        timeZone: fc.constantFrom(UTC, TOKYO, LOS_ANGELES, KIRITIMATI, PAGO_PAGO),
      }),
    );

    fc.assert(
      fc.property(changes, (sequence) => {
        let now = Date.parse('2026-03-05T12:00Z');
        let days = [];
        for (const { offsetHours, timeZone } of sequence) {
          now += offsetHours * HOUR_MS;
          days = rollOverDays(days, now, 7_000, timeZone);

          expect(areDaysContiguous(days)).toBe(true);
          expect(days.at(-1).startsAt).toBeLessThanOrEqual(now);
          expect(days.at(-1).endsAt).toBeGreaterThan(now);
        }
      }),
      { seed: 1 },
    );
  });
});

describe('listDaysToRead', () => {
  const days = createDays('2026-01-01', Array(60).fill(100));

  it('returns the last 7 days after a recent read', () => {
    expect(listDaysToRead(days, days.at(-1).startsAt)).toEqual(days.slice(-7));
  });

  it('returns every day since the last read', () => {
    expect(listDaysToRead(days, days.at(-12).startsAt + HOUR_MS)).toEqual(days.slice(-12));
  });

  it('returns at most 30 days', () => {
    expect(listDaysToRead(days, days[0].startsAt)).toEqual(days.slice(-30));
  });
});

describe('canReplaceCount', () => {
  const [day] = createDays('2026-03-02', [8_000]);

  it.each([
    ['refuses an unknown count', { steps: null }, false],
    ['accepts a lower count from the same writer', { steps: 7_000 }, true],
    ['refuses a lower count from another source', { steps: 7_000, source: 'pedometer' }, false],
    ['refuses a lower count from another installation', { steps: 1, installationId: 'new' }, false],
    ['accepts a higher count from another source', { steps: 8_001, source: 'pedometer' }, true],
  ])('%s', (_name, candidate, expected) => {
    expect(canReplaceCount(day, { ...day, ...candidate })).toBe(expected);
  });

  it.each([0, 3_000])('refuses a lower count of %i from the same pedometer', (steps) => {
    const pedometerDay = { ...day, source: 'pedometer' };

    expect(canReplaceCount(pedometerDay, { ...pedometerDay, steps })).toBe(false);
  });
});

describe('isEndingAtNextMidnight', () => {
  const [day] = createDays('2026-01-10', [100], { timeZone: TOKYO });
  const now = Date.parse('2026-01-10T10:00Z');

  it('is true in the zone in which the day began', () => {
    expect(isEndingAtNextMidnight(day, now, TOKYO)).toBe(true);
  });

  it('is false after a zone change', () => {
    expect(isEndingAtNextMidnight(day, now, LOS_ANGELES)).toBe(false);
  });
});
