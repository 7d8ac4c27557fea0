import { createDays } from '../../../test/createDays';
import { advanceTime, createTestStore, TEST_START_TIME } from '../../../test/createTestStore';
import { completeOnboarding, openApp, recordSteps, signIn } from '../../../test/sessions';
import { LOS_ANGELES, TOKYO } from '../../../test/timeZones';
import { sumSteps } from '../../domain/days';
import { deviceTimeZone } from '../../domain/timeZone';
import { appBackgrounded } from '../events';
import { weekStartChosen } from '../profile/slice';
import { chooseStepSource, saveGoals } from '../profile/thunks';
import {
  selectAreStepsUnavailable,
  selectDays,
  selectPersonalStreak,
  selectShiftedDayEnd,
  selectToday,
  selectWeekProgress,
} from './selectors';
import { refreshSteps } from './thunks';

const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;

async function createOnboardedApp(time = TEST_START_TIME) {
  const app = await createTestStore({ time });
  await completeOnboarding(app);
  return app;
}

function setTimeZone(timeZone) {
  Object.assign(deviceTimeZone, timeZone);
}

/** Records each count and then advances the time by `intervalMs`. */
async function recordSeries(app, stepCounts, intervalMs = DAY_MS) {
  for (const steps of stepCounts) {
    await recordSteps(app, steps);
    await advanceTime(intervalMs);
  }
  await app.dispatch(refreshSteps());
}

function listLatestCounts(app, dayCount) {
  return selectDays(app.getState())
    .slice(-dayCount)
    .map((day) => day.steps);
}

const originalTimeZone = { ...deviceTimeZone };
afterEach(() => setTimeZone(originalTimeZone));

describe('reading', () => {
  it('counts steps without an account or a request', async () => {
    const app = await createOnboardedApp();

    await recordSteps(app, 1_200);

    expect(selectToday(app.getState()).steps).toBe(1_200);
    expect(app.server.requests).toEqual([]);
  });

  it('keeps 8,000 steps when a read fails', async () => {
    const app = await createOnboardedApp();
    await recordSteps(app, 8_000);

    app.services.stepSources.health.setFailing(true);
    await app.dispatch(refreshSteps());

    expect(selectToday(app.getState()).steps).toBe(8_000);
  });

  it('keeps the count when a newly chosen source reports fewer steps', async () => {
    const app = await createOnboardedApp();
    await recordSteps(app, 8_000);
    app.services.stepSources.pedometer.addSamples([{ time: Date.now(), steps: 3_000 }]);

    await app.dispatch(chooseStepSource('pedometer'));

    expect(selectToday(app.getState()).steps).toBe(8_000);
  });

  it('backfills three unopened days', async () => {
    const app = await createOnboardedApp();
    const samples = [1, 2, 3].map((index) => ({
      time: Date.now() + index * DAY_MS,
      steps: 7_000 + index,
    }));
    app.services.stepSources.health.addSamples(samples);

    const reopenedApp = await app.restartApp(4 * DAY_MS);
    await openApp(reopenedApp);

    expect(listLatestCounts(reopenedApp, 4)).toEqual([7_001, 7_002, 7_003, null]);
  });

  it('backfills a gap of 20 days after its first read failed', async () => {
    const app = await createOnboardedApp();
    await recordSteps(app, 100);
    await advanceTime(20 * DAY_MS);
    app.services.stepSources.health.setFailing(true);
    await recordSteps(app, 9_000, TEST_START_TIME + DAY_MS);

    app.services.stepSources.health.setFailing(false);
    await app.dispatch(refreshSteps());

    expect(sumSteps(selectDays(app.getState()))).toBe(9_100);
  });

  it('follows the step source in the foreground', async () => {
    const app = await createOnboardedApp();
    await openApp(app);

    app.services.stepSources.health.addSamples([{ time: Date.now(), steps: 40 }]);
    await advanceTime();

    expect(selectToday(app.getState()).steps).toBe(40);
  });

  it('stops following the step source in the background', async () => {
    const app = await createOnboardedApp();
    await openApp(app);
    app.dispatch(appBackgrounded());
    await advanceTime();

    app.services.stepSources.health.addSamples([{ time: Date.now(), steps: 40 }]);
    await advanceTime();

    expect(selectToday(app.getState()).steps).toBeNull();
  });

  it.each([
    ['a denied permission', 'denied'],
    ['a granted permission that never gives a count', 'granted'],
  ])('reports steps as unavailable with %s', async (_name, permission) => {
    const app = await createTestStore();
    app.services.stepSources.health.setPermission(permission);

    await completeOnboarding(app);

    expect(selectAreStepsUnavailable(app.getState())).toBe(true);
  });

  it('reports steps as available with a permitted pedometer that has no count yet', async () => {
    const app = await createOnboardedApp();

    await app.dispatch(chooseStepSource('pedometer'));

    expect(selectAreStepsUnavailable(app.getState())).toBe(false);
  });

  it('reports steps as available once a count is found', async () => {
    const app = await createOnboardedApp();

    await recordSteps(app, 10);

    expect(selectAreStepsUnavailable(app.getState())).toBe(false);
  });
});

describe('streaks and goals', () => {
  it('repairs the streak when 7,616 steps for yesterday arrive at 09:00 after 4,793', async () => {
    const app = await createOnboardedApp();
    await recordSeries(app, [8_000, 8_000]);
    await recordSeries(app, [4_793], 21 * HOUR_MS);
    expect(selectPersonalStreak(app.getState()).current).toBe(0);

    await recordSteps(app, 7_616 - 4_793, Date.now() - 12 * HOUR_MS);

    expect(selectPersonalStreak(app.getState())).toEqual({ current: 3, best: 3 });
  });

  it('keeps a 10-day streak when the goal is raised', async () => {
    const app = await createOnboardedApp();
    await recordSeries(app, Array(10).fill(7_200));

    await app.dispatch(saveGoals({ dailyGoal: 10_000, weeklyGoal: 70_000 }));

    expect(selectToday(app.getState()).goal).toBe(10_000);
    expect(selectPersonalStreak(app.getState()).current).toBe(10);
  });

  it('keeps a streak longer than the recent days across a restart', async () => {
    const app = await createOnboardedApp();
    await recordSeries(app, Array(45).fill(7_200));

    const restartedApp = await app.restartApp();

    expect(selectPersonalStreak(restartedApp.getState())).toEqual({ current: 45, best: 45 });
  });

  it('sums the week from the chosen first weekday', async () => {
    const app = await createOnboardedApp();
    await recordSteps(app, 3_000, TEST_START_TIME - 4 * DAY_MS);
    await recordSteps(app, 500);
    expect(selectWeekProgress(app.getState()).steps).toBe(500);

    app.dispatch(weekStartChosen(0));

    expect(selectWeekProgress(app.getState()).steps).toBe(3_500);
  });
});

describe('day boundaries', () => {
  it('starts a new day at midnight while the app is open', async () => {
    const app = await createOnboardedApp(new Date(2027, 0, 14, 23, 59, 55).getTime());
    await openApp(app);

    await advanceTime(10_000);

    expect(selectToday(app.getState()).date).toBe('2027-01-15');
  });

  it.each([
    [23, '2027-03-14T00:00-08:00'],
    [25, '2027-11-07T00:00-07:00'],
  ])('counts every hour of a %i-hour day', async (hourCount, midnight) => {
    setTimeZone(LOS_ANGELES);
    const app = await createOnboardedApp(Date.parse(midnight));

    await recordSeries(app, Array(30).fill(1), HOUR_MS);

    expect(listLatestCounts(app, 2)).toEqual([hourCount, 30 - hourCount]);
  });

  it('counts each step once from Tokyo to Los Angeles and back', async () => {
    setTimeZone(TOKYO);
    const app = await createOnboardedApp(Date.parse('2027-01-10T00:00+09:00'));

    await recordSeries(app, Array(20).fill(1), HOUR_MS);
    setTimeZone(LOS_ANGELES);
    await recordSeries(app, Array(60).fill(1), HOUR_MS);
    setTimeZone(TOKYO);
    await recordSeries(app, Array(20).fill(1), HOUR_MS);

    expect(listLatestCounts(app, 5)).toEqual([24, 41, 24, 7, 4]);
  });

  it('reports the end of a day that began in another zone', async () => {
    setTimeZone(TOKYO);
    const app = await createOnboardedApp(Date.parse('2027-01-10T20:00+09:00'));

    setTimeZone(LOS_ANGELES);

    expect(selectShiftedDayEnd(app.getState())).toBe(Date.parse('2027-01-11T00:00+09:00'));
  });

  it('restores discarded days after a clock that was a year slow is corrected', async () => {
    const app = await createOnboardedApp();
    await recordSeries(app, Array(20).fill(7_200));
    app.services.clock.advanceTime(-365 * DAY_MS);
    await app.dispatch(refreshSteps());

    app.services.clock.advanceTime(365 * DAY_MS);
    await app.dispatch(refreshSteps());

    expect(selectPersonalStreak(app.getState()).current).toBe(20);
  });

  it('returns to the right day after a clock that was a year fast is corrected', async () => {
    const app = await createOnboardedApp();
    await recordSteps(app, 8_000);
    app.services.clock.advanceTime(365 * DAY_MS);
    await app.dispatch(refreshSteps());

    app.services.clock.setTime(TEST_START_TIME);
    await app.dispatch(refreshSteps());

    expect(selectToday(app.getState())).toMatchObject({ date: '2027-01-14', steps: 8_000 });
  });
});

it('writes under 10 kB at a time for a step update with five years of days', async () => {
  const app = await createOnboardedApp();
  await signIn(app, { days: createDays('2022-01-01', Array(1_826).fill(8_000)) });
  await advanceTime(1_000);
  const setItem = jest.spyOn(app.services.storage, 'setItem');

  await recordSteps(app, 100);
  await advanceTime(1_000);

  expect(setItem).toHaveBeenCalled();
  expect(setItem.mock.calls.filter(([, value]) => value.length >= 10_000)).toEqual([]);
});
