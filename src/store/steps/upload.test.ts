import { createDays } from '../../../test/createDays';
import { advanceTime, createTestStore } from '../../../test/createTestStore';
import { ACCOUNT, completeOnboarding, openApp, recordSteps, signIn } from '../../../test/sessions';
import { serializeDay } from '../../api/days';
import { deviceTimeZone } from '../../domain/timeZone';
import { selectProfile } from '../profile/selectors';
import { completeSignIn, signOut } from '../session/thunks';
import { syncSteps } from './history';
import { selectDays, selectPersonalStreak, selectToday } from './selectors';
import { refreshSteps } from './thunks';

const DAY_MS = 86_400_000;
const OLD_PHONE = { installationId: 'old-installation', timeZone: deviceTimeZone };

let app;

beforeEach(async () => {
  app = await createTestStore();
  await completeOnboarding(app);
});

function listUploadedDays(accountId = ACCOUNT.id) {
  return app.server
    .listRequests('PUT /steps')
    .filter((request) => request.authorization === `Bearer token-${accountId}`)
    .flatMap((request) => request.body.days);
}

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

    expect(listUploadedDays()).toEqual(selectDays(app.getState()).map(serializeDay));
  });

  it('uploads steps counted offline in a background task after a restart', async () => {
    await signIn(app);
    app.services.network.setConnected(false);
    await recordSteps(app, 1_000);
    app = await app.restartApp();
    app.services.stepSources.health.addSamples([{ time: Date.now(), steps: 500 }]);
    app.services.network.setConnected(true);

    await app.runtime.runTask(syncSteps());

    expect(listUploadedDays().at(-1).steps).toBe(1_500);
  });

  it('uploads later changes after a batch is refused', async () => {
    await signIn(app);
    app.server.setResponse('PUT /steps', { status: 400, body: { code: 'invalid_request' } });
    await recordSteps(app, 1_000, Date.now() - DAY_MS);

    await recordSteps(app, 500);

    expect(app.server.listRequests('PUT /steps').at(-1).body.days).toMatchObject([{ steps: 500 }]);
  });
});

describe('a new phone', () => {
  it("takes the account's goals", async () => {
    await signIn(app, { dailyGoal: 9_000, weeklyGoal: 60_000 });

    expect(selectProfile(app.getState())).toMatchObject({ dailyGoal: 9_000, weeklyGoal: 60_000 });
    expect(selectToday(app.getState()).goal).toBe(9_000);
  });

  it('uploads nothing before the history is downloaded', async () => {
    await app.dispatch(completeSignIn({ token: `token-${ACCOUNT.id}`, account: ACCOUNT }));

    await recordSteps(app, 100);

    expect(listUploadedDays()).toEqual([]);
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

    const days = [...selectDays(app.getState()), ...listUploadedDays('account-2')];
    expect(days.filter((day) => day.steps !== null)).toEqual([]);
  });

  it('adds the steps since the switch to its own count for today', async () => {
    await switchAccount({ id: 'account-2', days: createDays('2027-01-14', [2_000], OLD_PHONE) });

    await recordSteps(app, 300);

    expect(selectToday(app.getState()).steps).toBe(2_300);
  });

  it("leaves the first account's unsynced steps for its next sign-in", async () => {
    await switchAccount({ id: 'account-2' });
    await recordSteps(app, 300);
    app = await app.restartApp();
    app.server.requests.length = 0;

    await switchAccount({ id: ACCOUNT.id });

    expect(listUploadedDays().flatMap((day) => day.steps ?? [])).toEqual([9_000, 4_000]);
  });
});
