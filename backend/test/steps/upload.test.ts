import { describe, expect, it } from 'vitest';
import { MAX_BATCH_DAY_COUNT } from '../../src/steps/schemas.js';
import { expectError } from '../support/errors.js';
import {
  createDay,
  createDays,
  listDays,
  START_DATE,
  uploadDay,
  uploadDays,
} from '../support/steps.js';
import { createUser } from '../support/users.js';
import { useTestServer } from '../support/useTestServer.js';

const OTHER_INSTALLATION = { installationId: 'second-installation' };
const server = useTestServer();

/** Uploads `days` one at a time for a new user, and returns the stored history. */
async function uploadDaysInOrder(...days) {
  const user = await createUser(server);
  for (const day of days) {
    await uploadDay(user, day);
  }
  return listDays(user);
}

describe('merging', () => {
  it.each([
    ['keeps 8,000 after a failed read', null, {}, 8000],
    ['lets the same installation and source lower the count', 6000, {}, 6000],
    ['does not let another source lower the count', 6000, { source: 'pedometer' }, 8000],
    ['does not let another installation lower the count', 0, OTHER_INSTALLATION, 8000],
    ['lets another installation raise the count', 9000, OTHER_INSTALLATION, 9000],
    [
      'lets another installation raise the count with a lower revision',
      9000,
      { ...OTHER_INSTALLATION, revision: 0 },
      9000,
    ],
  ])('%s', async (_name, steps, overrides, expectedSteps) => {
    const days = await uploadDaysInOrder(
      createDay(START_DATE, 8000),
      createDay(START_DATE, steps, overrides),
    );

    expect(days).toMatchObject([{ steps: expectedSteps }]);
  });

  it('ignores a delayed upload that follows a newer one', async () => {
    const olderDay = createDay(START_DATE, 9000, { goal: 5000 });
    const newerDay = createDay(START_DATE, 8000);

    expect(await uploadDaysInOrder(newerDay, olderDay)).toEqual([newerDay]);
  });

  it('accepts later counts from an installation that took over with a lower revision', async () => {
    const days = await uploadDaysInOrder(
      createDay(START_DATE, 1000, { revision: 500 }),
      createDay(START_DATE, 2000, { ...OTHER_INSTALLATION, revision: 1 }),
      createDay(START_DATE, 8000, { ...OTHER_INSTALLATION, revision: 2 }),
    );

    expect(days).toMatchObject([{ steps: 8000 }]);
  });

  it('changes the goal with an upload that has no count', async () => {
    const days = await uploadDaysInOrder(
      createDay(START_DATE, 8000),
      createDay(START_DATE, null, { goal: 9000 }),
    );

    expect(days).toMatchObject([{ steps: 8000, goal: 9000 }]);
  });

  it("keeps the account's boundaries when another installation uploads the date", async () => {
    const storedDay = createDay(START_DATE, 8000);
    const losAngelesDay = createDay(START_DATE, 100, {
      ...OTHER_INSTALLATION,
      startsAt: '2026-03-10T00:00:00-07:00',
      endsAt: '2026-03-11T00:00:00-07:00',
    });

    const days = await uploadDaysInOrder(storedDay, losAngelesDay);

    expect(days).toMatchObject([{ startsAt: storedDay.startsAt, endsAt: storedDay.endsAt }]);
  });

  it('replaces the boundaries of a day that has no count', async () => {
    const emptyDay = createDay(START_DATE, null, { installationId: null, source: null });
    const correctedDay = createDay(START_DATE, 100, { endsAt: '2026-03-11T07:00:00.000Z' });

    expect(await uploadDaysInOrder(emptyDay, correctedDay)).toEqual([correctedDay]);
  });

  it('stores 0 and unknown as different values', async () => {
    const days = await uploadDaysInOrder(...createDays('2026-03-09', [0, null]));

    expect(days.map((day) => day.steps)).toEqual([0, null]);
  });

  it('keeps the newest revision of concurrent uploads', async () => {
    const user = await createUser(server);
    const uploads = [900, 800, 700, 600, 500].map((steps) => createDay(START_DATE, steps));

    await Promise.all(uploads.toReversed().map((day) => uploadDay(user, day)));

    expect(await listDays(user)).toMatchObject([{ steps: 500 }]);
  });

  it('keeps the newest revision of a date that a batch repeats', async () => {
    const user = await createUser(server);

    await uploadDays(user, [createDay(START_DATE, 200), createDay(START_DATE, 100)].toReversed());

    expect(await listDays(user)).toMatchObject([{ steps: 100 }]);
  });
});

describe('boundaries', () => {
  it.each([
    ['23-hour', '2026-03-08', '2026-03-08T08:00:00.000Z', '2026-03-09T07:00:00.000Z'],
    ['25-hour', '2025-11-02', '2025-11-02T07:00:00.000Z', '2025-11-03T08:00:00.000Z'],
    ['41-hour', '2026-01-11', '2026-01-10T15:00:00.000Z', '2026-01-12T08:00:00.000Z'],
    ['7-hour', '2026-01-20', '2026-01-20T08:00:00.000Z', '2026-01-20T15:00:00.000Z'],
    ['0-hour', '2026-01-20', '2026-01-20T11:00:00.000Z', '2026-01-20T11:00:00.000Z'],
  ])('stores a %s day as sent', async (_duration, date, startsAt, endsAt) => {
    const day = createDay(date, 100, { startsAt, endsAt });

    expect(await uploadDaysInOrder(day)).toEqual([day]);
  });

  it.each([
    ['startsAt', { startsAt: '2026-03-09T00:00:00Z' }],
    ['endsAt', { endsAt: '2026-03-12T00:00:00Z' }],
    ['endsAt', { startsAt: '2026-03-10T12:00:00Z', endsAt: '2026-03-10T11:00:00Z' }],
  ])('refuses the whole batch and names %s for %j', async (field, overrides) => {
    const user = await createUser(server);
    const days = [createDay('2026-03-09', 100), createDay(START_DATE, 100, overrides)];

    const request = user.client.put('/steps').send({ days });

    await expectError(request, 400, 'invalid_request', `days.1.${field}`);
    expect(await listDays(user)).toEqual([]);
  });

  it('skips a day that starts in the future and stores the rest', async () => {
    const user = await createUser(server);

    const { body } = await uploadDays(user, createDays(START_DATE, [100, 200]));

    expect(body).toEqual({ skippedDates: ['2026-03-11'] });
    expect(await listDays(user)).toMatchObject([{ date: START_DATE }]);
  });

  it('stores the next day from a phone whose clock is an hour fast', async () => {
    server.clock.setDate('2026-03-10T23:00:00Z');

    expect(await uploadDaysInOrder(createDay('2026-03-11', 10))).toHaveLength(1);
  });
});

describe('history', () => {
  it('returns a batch of the maximum size across pages, oldest first', async () => {
    const user = await createUser(server);
    const days = createDays('2025-01-01', Array(MAX_BATCH_DAY_COUNT).fill(100_000), {
      installationId: 'a'.repeat(64),
    });
    await uploadDays(user, days);

    const { body: first } = await user.client.get('/steps').query({ limit: 200 });
    const { body: second } = await user.client
      .get('/steps')
      .query({ limit: 200, from: first.nextFrom });

    expect([...first.days, ...second.days]).toEqual(days);
    expect(second.nextFrom).toBeNull();
  });

  it('refuses a batch above the maximum size', async () => {
    const user = await createUser(server);
    const days = createDays('2025-01-01', Array(MAX_BATCH_DAY_COUNT + 1).fill(100));

    await expectError(user.client.put('/steps').send({ days }), 400, 'invalid_request', 'days');
  });

  it("returns none of another user's days", async () => {
    await uploadDaysInOrder(createDay(START_DATE, 8000));

    expect(await listDays(await createUser(server))).toEqual([]);
  });
});
