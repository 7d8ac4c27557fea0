import { millisecondsInDay } from 'date-fns/constants';
import { advanceTime, createTestStore, TEST_START_TIME } from '../../../test/createTestStore';
import { mockEntitlements } from '../../../test/mockEntitlements';
import { signIn } from '../../../test/sessions';
import { startPreview } from '../entitlement/thunks';
import { syncInBackground } from '../lifecycle';
import { requestNotificationPermission, setNotificationPreference } from './thunks';

async function createAppInPreview({ elapsedDays = 0 } = {}) {
  const app = await createTestStore();
  app.dispatch(startPreview());
  app.services.clock.advanceTime(elapsedDays * millisecondsInDay);
  await app.dispatch(requestNotificationPermission());
  await advanceTime();
  return app;
}

it('schedules the reminder one day before the preview ends', async () => {
  const { services } = await createAppInPreview({ elapsedDays: 2 });

  expect(services.notifications.listPending()).toMatchObject([
    { kind: 'previewEnding', deliveryTime: TEST_START_TIME + 6 * millisecondsInDay },
  ]);
});

it('shows no reminder when permission is granted on the last day', async () => {
  const { services } = await createAppInPreview({ elapsedDays: 6.5 });

  services.clock.advanceTime(millisecondsInDay);

  expect(services.notifications.listDelivered()).toEqual([]);
});

it('cancels the reminder when Plus updates are switched off', async () => {
  const { dispatch, services } = await createAppInPreview();

  await dispatch(setNotificationPreference('plus', false));
  await advanceTime();

  expect(services.notifications.listPending()).toEqual([]);
});

it("cancels the reminder when a sign-in shows that the account's preview is on its last day", async () => {
  const app = await createAppInPreview();
  mockEntitlements(app.server, { preview: { remainingMs: millisecondsInDay / 2 } });

  await signIn(app);

  expect(app.services.notifications.listPending()).toEqual([]);
});

it('keeps the delivered reminder when a background sync reloads the preview', async () => {
  const app = await createAppInPreview();
  mockEntitlements(app.server, { preview: { remainingMs: 7 * millisecondsInDay } });
  await signIn(app);
  mockEntitlements(app.server, { preview: { remainingMs: millisecondsInDay / 2 - 1000 } });
  const { runtime, services } = await app.restartApp(6.5 * millisecondsInDay);

  await runtime.runTask(syncInBackground());

  expect(services.notifications.listDelivered()).toMatchObject([{ kind: 'previewEnding' }]);
});
