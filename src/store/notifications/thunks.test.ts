import { advanceTime, createTestStore, type TestStore } from '../../../test/createTestStore';
import { ACCOUNT, openApp, signIn } from '../../../test/sessions';
import { socketConnected } from '../events';
import { signOut } from '../session/thunks';
import { selectNotificationPreferences } from './selectors';
import { requestNotificationPermission, setNotificationPreference } from './thunks';

async function createSignedInApp() {
  const app = await createTestStore();
  const notificationPreferences = { ...ACCOUNT.notificationPreferences, arrivals: false };
  app.server.setResponse('GET /account', { body: { ...ACCOUNT, notificationPreferences } });
  app.server.setResponse('PUT /push-token', { status: 204 });
  await signIn(app);
  return app;
}

async function grantPermission(app: TestStore) {
  await app.dispatch(requestNotificationPermission());
  await advanceTime();
}

async function connectSocket(app: TestStore) {
  app.dispatch(socketConnected());
  await advanceTime();
}

it('requests no permission at launch', async () => {
  const app = await createSignedInApp();

  await openApp(app);

  expect(await app.services.notifications.getPermission()).toBe('undetermined');
});

it('uploads the push token once after permission is granted', async () => {
  const app = await createSignedInApp();
  await openApp(app);

  await grantPermission(app);
  await connectSocket(app);

  expect(app.server.listRequests('PUT /push-token')).toMatchObject([
    { body: { token: app.services.push.token } },
  ]);
});

it('retries a failed push registration on reconnection', async () => {
  const app = await createSignedInApp();
  jest
    .spyOn(app.services.push, 'register')
    .mockRejectedValueOnce(new Error('SERVICE_NOT_AVAILABLE'));
  await grantPermission(app);

  await connectSocket(app);

  expect(app.server.listRequests('PUT /push-token')).toHaveLength(1);
});

it('uploads the push token again for a new session', async () => {
  const app = await createSignedInApp();
  await grantPermission(app);
  await app.dispatch(signOut());

  await signIn(app);

  expect(app.server.listRequests('PUT /push-token')).toHaveLength(2);
});

it('takes the preferences of the account on a new phone', async () => {
  const app = await createSignedInApp();

  await openApp(app);

  expect(selectNotificationPreferences(app.getState()).arrivals).toBe(false);
});

it('keeps a preference change that has not reached the server', async () => {
  const app = await createSignedInApp();
  app.server.setResponse('PATCH /account', 'timeout');
  await app.dispatch(setNotificationPreference('pairing', false));

  await openApp(app);

  expect(selectNotificationPreferences(app.getState()).pairing).toBe(false);
});

it("takes the account's other preferences while a change is pending", async () => {
  const app = await createSignedInApp();
  app.server.setResponse('PATCH /account', 'timeout');
  await app.dispatch(setNotificationPreference('pairing', false));

  await openApp(app);

  expect(selectNotificationPreferences(app.getState()).arrivals).toBe(false);
});
