import { advanceTime, createTestStore } from '../../../test/createTestStore';
import {
  ACCOUNT,
  completeOnboarding,
  delayResponse,
  pairWithPartner,
  recordSteps,
  signIn,
} from '../../../test/sessions';
import { callApi } from '../connection/callApi';
import { flushOutbox } from '../outbox/thunks';
import { endPairing } from '../pairing/thunks';
import { selectProfile } from '../profile/selectors';
import { saveGoals } from '../profile/thunks';
import { selectToday } from '../steps/selectors';
import {
  selectAccountId,
  selectHasSessionExpired,
  selectIsSignedIn,
  selectIsSignOutPending,
} from './selectors';
import { signOut, verifySignIn } from './thunks';
import { readToken } from './token';

const UNAUTHORIZED = { status: 401, body: { code: 'unauthorized' } };
const LINK = { method: 'link', token: 'link-token' };

let app;

beforeEach(async () => {
  app = await createTestStore();
  app.server.setResponse('POST /auth/verify', { body: { token: 'new-token', account: ACCOUNT } });
  await completeOnboarding(app, 6_000);
});

function fetchAccount() {
  return app.dispatch(callApi({ route: 'GET /account' })).catch((error) => error);
}

it.each([{ method: 'email', email: ACCOUNT.email, code: '123456' }, LINK])(
  'uses the token of a sign-in by $method after a restart',
  async (credentials) => {
    await app.dispatch(verifySignIn(credentials));
    app = await app.restartApp();

    await fetchAccount();

    expect(app.server.listRequests('GET /account').at(-1).authorization).toBe('Bearer new-token');
  },
);

describe('while signed in', () => {
  beforeEach(() => signIn(app));

  it("has given the phone's goals to an account without goals", () => {
    const bodies = app.server.listRequests('PATCH /account').map((request) => request.body);

    expect(bodies).toContainEqual({ dailyGoal: 6_000, weeklyGoal: 42_000 });
  });

  it("never uses a second account's token for the first after a switch that storage refused", async () => {
    await advanceTime(1_000);
    const logError = jest.spyOn(console, 'error').mockImplementation();
    app.services.storage.setFull(true);
    await app.dispatch(signOut());
    await signIn(app, { id: 'account-2' });

    app = await app.restartApp();
    logError.mockRestore();

    expect(selectAccountId(app.getState())).toBe(ACCOUNT.id);
    expect(await app.dispatch(readToken())).toBeNull();
  });

  it('ignores a sign-in link', async () => {
    await app.dispatch(verifySignIn(LINK));

    expect(app.server.listRequests('POST /auth/verify')).toEqual([]);
  });

  it('sends the sign-out while a step upload is in flight', async () => {
    delayResponse(app, 'PUT /steps', { body: { skippedDates: [] } });
    await recordSteps(app, 4_000);

    await app.dispatch(signOut());

    expect(selectIsSignOutPending(app.getState())).toBe(false);
  });

  it('ends the session on a 401 and keeps the steps', async () => {
    app.server.setResponse('PUT /steps', UNAUTHORIZED);

    await recordSteps(app, 4_000);

    expect(selectHasSessionExpired(app.getState())).toBe(true);
    expect(selectToday(app.getState()).steps).toBe(4_000);
  });

  it("prefers goals that were never delivered to the account's at the next sign-in", async () => {
    app.server.setResponse('PATCH /account', UNAUTHORIZED);
    await app.dispatch(saveGoals({ dailyGoal: 12_000, weeklyGoal: 80_000 }));
    await advanceTime();

    await signIn(app, { dailyGoal: 6_000, weeklyGoal: 42_000 });

    expect(selectProfile(app.getState()).dailyGoal).toBe(12_000);
  });

  it('stays signed in while the token is unreadable, and uploads afterwards', async () => {
    app.services.secureStorage.setLocked(true);
    await recordSteps(app, 4_000);

    app.services.secureStorage.setLocked(false);
    await app.dispatch(flushOutbox());

    expect(app.server.listRequests('PUT /steps').at(-1).body.days).toMatchObject([
      { steps: 4_000 },
    ]);
  });

  it("ignores a late 401 for the previous session's token", async () => {
    delayResponse(app, 'GET /account', UNAUTHORIZED);
    void fetchAccount();
    await app.dispatch(signOut());
    await signIn(app, { id: 'account-2' });

    await advanceTime(5_000);

    expect(selectIsSignedIn(app.getState())).toBe(true);
  });

  it('rejects a response that arrives after another account signed in', async () => {
    delayResponse(app, 'GET /account', { body: ACCOUNT });
    const result = fetchAccount();
    await app.dispatch(signOut());
    await signIn(app, { id: 'account-2' });

    await advanceTime(5_000);

    expect(await result).toMatchObject({ code: 'signed_out' });
  });
});

describe('after an offline sign-out', () => {
  beforeEach(async () => {
    await signIn(app);
    await pairWithPartner(app);
    app.server.setResponse('DELETE /pairings/:id', { status: 204 });
    app.services.network.setConnected(false);
    await recordSteps(app, 4_000);
    await app.dispatch(endPairing());
    await app.dispatch(signOut());
    app = await app.restartApp();
    app.server.requests.length = 0;
  });

  it('is signed out and reports the sign-out as unconfirmed', () => {
    expect(selectIsSignedIn(app.getState())).toBe(false);
    expect(selectIsSignOutPending(app.getState())).toBe(true);
  });

  it('sends only the downgrades and then the sign-out', async () => {
    app.services.network.setConnected(true);
    await advanceTime();

    expect(app.server.requests.map((request) => request.route)).toEqual([
      'DELETE /pairings/pairing-1',
      'DELETE /auth/session',
    ]);
  });

  it.each([{ status: 204 }, UNAUTHORIZED])('deletes the token on a $status', async (response) => {
    app.server.setResponse('DELETE /auth/session', response);

    app.services.network.setConnected(true);
    await advanceTime();

    expect(selectIsSignOutPending(app.getState())).toBe(false);
    expect(await app.dispatch(readToken())).toBeNull();
  });

  it('refuses a new sign-in until the downgrades are delivered', async () => {
    app.server.setResponse('DELETE /pairings/:id', 'timeout');
    app.services.network.setConnected(true);

    await expect(app.dispatch(verifySignIn(LINK))).rejects.toMatchObject({ code: 'no_response' });
  });
});
