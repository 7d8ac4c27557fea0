import { createRoute } from '../../../test/createRoute';
import { advanceTime, createTestStore, type TestStore } from '../../../test/createTestStore';
import {
  ACCOUNT,
  completeOnboarding,
  delayResponse,
  openApp,
  pairWithPartner,
  recordSteps,
  signIn,
} from '../../../test/sessions';
import { sessionEnded } from '../events';
import { endPairing, fetchPairing } from '../pairing/thunks';
import { selectIsOnboarded } from '../profile/selectors';
import { storeRoute } from '../routes/thunks';
import { deleteAccount, eraseLocalData } from './deletion';

const UNAUTHORIZED = { status: 401, body: { code: 'unauthorized' } };
const INTACT = { isOnboarded: true, hasRoute: true };
const ERASED = { isOnboarded: false, hasRoute: false };
const ROUTE = createRoute();

async function createAppWithRoute({ isSignedIn = true, routeOwnerId = ACCOUNT.id } = {}) {
  const app = await createTestStore();
  await completeOnboarding(app);
  if (isSignedIn) await signIn(app);
  await app.dispatch(storeRoute(ROUTE, routeOwnerId));
  return app;
}

async function readLocalData({ getState, services }: TestStore) {
  await advanceTime();
  const keys = await services.storage.getAllKeys();
  return {
    isOnboarded: selectIsOnboarded(getState()),
    hasRoute: keys.some((key) => key.includes(ROUTE.summary.id)),
  };
}

function setAccountStatus(app: TestStore, body: { isDeleted: boolean }) {
  app.server.setResponse('GET /accounts/:accountId/status', { body });
}

async function loseDeletionResponse(app: TestStore) {
  app.server.setResponse('DELETE /account', 'timeout');
  await expect(app.dispatch(deleteAccount())).rejects.toThrow();
}

describe('deleteAccount', () => {
  it('erases the phone after the server confirms', async () => {
    const app = await createAppWithRoute();
    app.server.setResponse('DELETE /account', { status: 204 });

    await app.dispatch(deleteAccount());

    expect(await readLocalData(app)).toEqual(ERASED);
  });

  it('erases the phone when the socket closes before the response arrives', async () => {
    const app = await createAppWithRoute();
    app.server.setResponse('DELETE /account', () => {
      app.dispatch(sessionEnded({ reason: 'unauthorized' }));
      return { status: 204 };
    });

    await app.dispatch(deleteAccount());

    expect(await readLocalData(app)).toEqual(ERASED);
  });

  it('keeps the routes of another account', async () => {
    const app = await createAppWithRoute({ routeOwnerId: 'account-2' });
    app.server.setResponse('DELETE /account', { status: 204 });

    await app.dispatch(deleteAccount());

    expect((await readLocalData(app)).hasRoute).toBe(true);
  });

  it('erases nothing while offline', async () => {
    const app = await createAppWithRoute();
    app.services.network.setConnected(false);

    await expect(app.dispatch(deleteAccount())).rejects.toThrow('requires a connection');

    expect(await readLocalData(app)).toEqual(INTACT);
  });

  it('erases nothing when the first attempt gets a 401', async () => {
    const app = await createAppWithRoute();
    app.server.setResponse('DELETE /account', UNAUTHORIZED);

    await expect(app.dispatch(deleteAccount())).rejects.toThrow();

    expect(await readLocalData(app)).toEqual(INTACT);
  });

  it('erases the phone when the retry of a lost response gets a 401', async () => {
    const app = await createAppWithRoute();
    await loseDeletionResponse(app);
    setAccountStatus(app, { isDeleted: true });
    app.server.setResponse('DELETE /account', UNAUTHORIZED);

    await app.dispatch(deleteAccount());

    expect(await readLocalData(app)).toEqual(ERASED);
  });

  it('erases the phone when the launch after a lost response gets a 401', async () => {
    const app = await createAppWithRoute();
    await loseDeletionResponse(app);
    setAccountStatus(app, { isDeleted: true });
    app.server.setResponse('GET /pairings/current', UNAUTHORIZED);
    const restartedApp = await app.restartApp();

    await restartedApp.dispatch(fetchPairing());

    expect(await readLocalData(restartedApp)).toEqual(ERASED);
  });

  it('erases the phone at launch when the process ended between the 401 and the erasure', async () => {
    const app = await createAppWithRoute();
    delayResponse(app, 'DELETE /account', { status: 204 });
    void app.dispatch(deleteAccount());
    await advanceTime();
    app.dispatch(sessionEnded({ reason: 'unauthorized' }));
    await advanceTime();
    setAccountStatus(app, { isDeleted: true });

    const restartedApp = await app.restartApp();
    await openApp(restartedApp);

    expect(await readLocalData(restartedApp)).toEqual(ERASED);
  });

  it('erases the phone when the first removal of its routes fails', async () => {
    const app = await createAppWithRoute();
    app.server.setResponse('DELETE /account', { status: 204 });
    jest.spyOn(app.services.crashReporter, 'reportError').mockImplementation();
    jest.spyOn(app.services.storage, 'multiRemove').mockRejectedValueOnce(new Error('I/O error'));

    await app.dispatch(deleteAccount());

    expect(await readLocalData(app)).toEqual(ERASED);
  });

  it('erases nothing when the session ends after a lost request but the account exists', async () => {
    const app = await createAppWithRoute();
    await loseDeletionResponse(app);
    setAccountStatus(app, { isDeleted: false });

    app.dispatch(sessionEnded({ reason: 'unauthorized' }));

    expect(await readLocalData(app)).toEqual(INTACT);
  });
});

describe('eraseLocalData', () => {
  it('erases the data of every account without a session', async () => {
    const app = await createAppWithRoute({ isSignedIn: false, routeOwnerId: 'account-2' });

    await app.dispatch(eraseLocalData());

    expect(await readLocalData(app)).toEqual(ERASED);
  });

  it('ends the session on the server', async () => {
    const app = await createAppWithRoute();

    await app.dispatch(eraseLocalData());

    expect(app.server.listRequests('DELETE /auth/session')).toHaveLength(1);
  });

  it('erases the phone when the server has already ended the session', async () => {
    const app = await createAppWithRoute();
    app.server.setResponse('DELETE /auth/session', UNAUTHORIZED);

    await app.dispatch(eraseLocalData());

    expect(await readLocalData(app)).toEqual(ERASED);
  });

  it('leaves no account, partner or step data in storage', async () => {
    const app = await createAppWithRoute();
    await pairWithPartner(app);
    await recordSteps(app, 4321);
    const { storage } = app.services;

    await app.runtime.runTask(eraseLocalData());

    const storedText = JSON.stringify(await storage.multiGet(await storage.getAllKeys()));
    expect(storedText).not.toMatch(/account-1|pairing-1|maya|jonah|4321|2027-01-14/i);
  });

  it('erases nothing when the session cannot be ended', async () => {
    const app = await createAppWithRoute();
    app.services.network.setConnected(false);

    await expect(app.dispatch(eraseLocalData())).rejects.toThrow();

    expect(await readLocalData(app)).toEqual(INTACT);
  });

  it('erases nothing while a downgrade is undelivered', async () => {
    const app = await createAppWithRoute();
    await pairWithPartner(app);
    await app.dispatch(endPairing());

    await expect(app.dispatch(eraseLocalData())).rejects.toThrow('is pending');

    expect(await readLocalData(app)).toEqual(INTACT);
  });
});
