import { millisecondsInDay } from 'date-fns/constants';
import { createTestStore, type TestStore } from '../../../test/createTestStore';
import { completeOnboarding, recordSteps, signIn } from '../../../test/sessions';
import { startPreview } from '../entitlement/thunks';
import { syncInBackground } from '../lifecycle';
import { signOut } from '../session/thunks';
import { setNotificationPreference } from './thunks';

/** Returns a function that lists the titles of the goal alerts shown from now on. */
function spyOnAlerts({ services }: TestStore) {
  const spy = jest.spyOn(services.notifications, 'scheduleNotification');
  return () =>
    spy.mock.calls.filter(([{ kind }]) => kind === 'goalProgress').map(([{ title }]) => title);
}

async function createApp({ hasPlus = true } = {}) {
  const app = await createTestStore();
  app.services.notifications.setPermission('granted');
  if (hasPlus) app.dispatch(startPreview());
  await completeOnboarding(app, 10_000);
  return { app, listAlerts: spyOnAlerts(app) };
}

it('shows no alert below 80% of the goal', async () => {
  const { app, listAlerts } = await createApp();

  await recordSteps(app, 7999);

  expect(listAlerts()).toEqual([]);
});

it('shows one alert at 80% and one at 100%', async () => {
  const { app, listAlerts } = await createApp();

  for (const steps of [8000, 500, 1500, 500]) await recordSteps(app, steps);

  expect(listAlerts()).toEqual(['Almost there', 'You reached today’s goal']);
});

it('shows only the 100% alert when one read passes both milestones', async () => {
  const { app, listAlerts } = await createApp();

  await recordSteps(app, 12_000);

  expect(listAlerts()).toEqual(['You reached today’s goal']);
});

it('does not repeat an alert after a restart', async () => {
  const { app } = await createApp();
  await recordSteps(app, 8000);
  const restartedApp = await app.restartApp();
  const listAlerts = spyOnAlerts(restartedApp);

  await recordSteps(restartedApp, 100);

  expect(listAlerts()).toEqual([]);
});

it('shows the alert again on the next day', async () => {
  const { app, listAlerts } = await createApp();
  await recordSteps(app, 8000);

  jest.setSystemTime(Date.now() + millisecondsInDay);
  await recordSteps(app, 8000);

  expect(listAlerts()).toEqual(['Almost there', 'Almost there']);
});

it('shows the alert again for another account on the same day', async () => {
  const { app, listAlerts } = await createApp();
  await signIn(app);
  await recordSteps(app, 8000, Date.now() - 1);
  await app.dispatch(signOut());
  await signIn(app, { id: 'account-2', dailyGoal: 10_000, weeklyGoal: 70_000 });

  await recordSteps(app, 8000);

  expect(listAlerts()).toEqual(['Almost there', 'Almost there']);
});

it('shows no alert for a backfilled date', async () => {
  const { app, listAlerts } = await createApp();

  await recordSteps(app, 12_000, Date.now() - millisecondsInDay);

  expect(listAlerts()).toEqual([]);
});

it('shows no alert without Plus', async () => {
  const { app, listAlerts } = await createApp({ hasPlus: false });

  await recordSteps(app, 12_000);

  expect(listAlerts()).toEqual([]);
});

it('shows no alert when goal progress is switched off', async () => {
  const { app, listAlerts } = await createApp();
  await app.dispatch(setNotificationPreference('goalProgress', false));

  await recordSteps(app, 12_000);

  expect(listAlerts()).toEqual([]);
});

it('shows the alert before the background sync finishes', async () => {
  const { app, listAlerts } = await createApp();
  app.services.stepSources.health.addSamples([{ time: Date.now(), steps: 8000 }]);

  await app.runtime.runTask(syncInBackground());

  expect(listAlerts()).toEqual(['Almost there']);
});
