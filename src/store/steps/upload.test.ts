import { createDays } from '../../../test/createDays';
import { advanceTime, createTestStore } from '../../../test/createTestStore';
import {
  ACCOUNT,
  completeOnboarding,
  listUploadedDays,
  openApp,
  recordSteps,
  signIn,
} from '../../../test/sessions';
import { serializeDay } from '../../api/days';
import { deviceTimeZone } from '../../domain/timeZone';
import { selectProfile } from '../profile/selectors';
import { completeSignIn, signOut } from '../session/thunks';
import { syncSteps } from './history';
import { selectDays, selectPersonalStreak, selectToday } from './selectors';
import { refreshSteps } from './thunks';

const DAY_MS = 86_400_000;
const REFUSED = { status: 400, body: { code: 'invalid_request' } };
const OLD_PHONE = { installationId: 'old-installation', timeZone: deviceTimeZone };

let app;

beforeEach(async () => {
  app = await createTestStore();
  await completeOnboarding(app);
});

async function switchAccount(account) {
  await app.dispatch(signOut());
  await advanceTime(60_000);
  await signIn(app, account);
}

describe('uploads', () => {
  it('uploads only the day that changed', async () => {
    await signIn(app);

    await recordSteps(app, 7_616, Date.now() - DAY_MS);

    expect(app.server.listRequests('PUT /steps').at(-1).body.days).toMatchObject([
      { date: '2027-01-13', steps: 7_616, goal: 7_000 },
    ]);
  });

  it('uploads each day of a long local history once, in batches', async () => {
    app.services.clock.advanceTime(393 * DAY_MS);
    await app.dispatch(refreshSteps());

    await signIn(app);

    expect(listUploadedDays(app)).toEqual(selectDays(app.getState()).map(serializeDay));
  });

  it('uploads steps counted offline in a background task after a restart', async () => {
    await signIn(app);
    app.services.network.setConnected(false);
    await recordSteps(app, 1_000);
    app = await app.restartApp();
    app.services.stepSources.health.addSamples([{ time: Date.now(), steps: 500 }]);
    app.services.network.setConnected(true);

    await app.runtime.runTask(syncSteps());

    expect(listUploadedDays(app).at(-1).steps).toBe(1_500);
  });

  it('uploads later changes after a batch is refused', async () => {
    await signIn(app);
    app.server.setResponse('PUT /steps', REFUSED);
    await recordSteps(app, 1_000, Date.now() - DAY_MS);

    await recordSteps(app, 500);

    expect(app.server.listRequests('PUT /steps').at(-1).body.days).toMatchObject([{ steps: 500 }]);
  });

  it('uploads the rest of a batch that holds one refused day', async () => {
    await signIn(app);
    const acceptedDays = [];
    app.server.setResponse('PUT /steps', ({ body }) => {
      if (body.days.some((day) => day.steps === 2)) return REFUSED;
      acceptedDays.push(...body.days);
      return { body: { skippedDates: [] } };
    });
    app.services.stepSources.health.addSamples(
      [4, 3, 2].map((steps) => ({ time: Date.now() - steps * DAY_MS, steps })),
    );

    await recordSteps(app, 1);

    expect(acceptedDays.map((day) => day.steps)).toEqual([4, 3, 1]);
  });

  describe('of a day that the server skips as not started', () => {
    beforeEach(async () => {
      await signIn(app);
      app.server.setResponse('PUT /steps', { body: { skippedDates: ['2027-01-14'] } });
      await recordSteps(app, 8_000);
      app.server.requests.length = 0;
    });

    it('are repeated when the next day starts', async () => {
      await advanceTime(DAY_MS);

      await app.runtime.runTask(syncSteps());

      expect(listUploadedDays(app)[0]).toMatchObject({ date: '2027-01-14', steps: 8_000 });
    });

    it('are not repeated by a read that changes nothing', async () => {
      await app.runtime.runTask(syncSteps());

      expect(listUploadedDays(app)).toEqual([]);
    });
  });
});

describe('a new phone', () => {
  it("judges the days that it backfilled by the account's goal", async () => {
    await recordSteps(app, 6_000, Date.now() - DAY_MS);
    const days = createDays('2027-01-10', [6_000, 6_000, 6_000], OLD_PHONE);

    await signIn(app, { dailyGoal: 5_000, weeklyGoal: 35_000, days });

    expect(selectPersonalStreak(app.getState()).current).toBe(4);
  });

  it("backfills a gap in the account's history when a read overlaps the merge", async () => {
    const { health } = app.services.stepSources;
    health.addSamples([{ time: Date.now() - 10 * DAY_MS, steps: 9_000 }]);
    jest
      .spyOn(health, 'readSteps')
      .mockImplementationOnce(() => new Promise((resolve) => setTimeout(resolve, 5_000, 100)));
    void app.dispatch(refreshSteps());
    await advanceTime();

    void signIn(app, { days: createDays('2027-01-01', [8_000], OLD_PHONE) });
    await advanceTime(5_000);

    expect(selectDays(app.getState())[3]).toMatchObject({ date: '2027-01-04', steps: 9_000 });
  });

  it("takes the account's goals", async () => {
    await signIn(app, { dailyGoal: 9_000, weeklyGoal: 60_000 });

    expect(selectProfile(app.getState())).toMatchObject({ dailyGoal: 9_000, weeklyGoal: 60_000 });
    expect(selectToday(app.getState()).goal).toBe(9_000);
  });

  it('uploads nothing before the history is downloaded', async () => {
    await app.dispatch(completeSignIn({ token: `token-${ACCOUNT.id}`, account: ACCOUNT }));

    await recordSteps(app, 100);

    expect(listUploadedDays(app)).toEqual([]);
  });

  it('restores the streak from every page of a download that failed at first', async () => {
    await app.dispatch(completeSignIn({ token: 'token', account: ACCOUNT }));
    const days = createDays('2026-12-05', Array(40).fill(8_000), OLD_PHONE).map(serializeDay);
    app.server.setResponse('GET /steps', ({ query }) => ({
      body: query.from
        ? { days: days.slice(25), nextFrom: null }
        : { days: days.slice(0, 25), nextFrom: days[25].date },
    }));

    await openApp(app);

    expect(selectPersonalStreak(app.getState()).current).toBe(40);
  });
});

describe('a second account on the phone', () => {
  beforeEach(async () => {
    await signIn(app);
    app.server.setResponse('PUT /steps', { status: 500, body: { code: 'internal_error' } });
    await recordSteps(app, 9_000, Date.now() - DAY_MS);
    await recordSteps(app, 4_000);
  });

  it("sees and uploads none of the first account's steps", async () => {
    await switchAccount({ id: 'account-2' });

    const days = [...selectDays(app.getState()), ...listUploadedDays(app, 'account-2')];
    expect(days.filter((day) => day.steps !== null)).toEqual([]);
  });

  it('adds the steps since the switch to its own count for today', async () => {
    await switchAccount({ id: 'account-2', days: createDays('2027-01-14', [2_000], OLD_PHONE) });

    await recordSteps(app, 300);

    expect(selectToday(app.getState()).steps).toBe(2_300);
  });

  it('does not add its steps to a count that another phone uploaded after the switch', async () => {
    await switchAccount({ id: 'account-2' });
    await recordSteps(app, 300);

    await switchAccount({ id: 'account-2', days: createDays('2027-01-14', [2_000], OLD_PHONE) });

    expect(selectToday(app.getState()).steps).toBe(2_000);
  });

  it("leaves the first account's unsynced steps for its next sign-in", async () => {
    await switchAccount({ id: 'account-2' });
    await recordSteps(app, 300);
    app = await app.restartApp();
    app.server.requests.length = 0;

    await switchAccount({ id: ACCOUNT.id });

    expect(listUploadedDays(app).flatMap((day) => day.steps ?? [])).toEqual([9_000, 4_000]);
  });
});
