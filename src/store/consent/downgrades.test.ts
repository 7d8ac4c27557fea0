import { advanceTime } from '../../../test/createTestStore';
import {
  createSharingWalker,
  createWalker,
  getSharingStatus,
  listSentFixes,
  MINUTE_MS,
  storeOnlySlice,
} from '../../../test/createWalker';
import { syncInBackground } from '../lifecycle';
import { endPairing } from '../pairing/thunks';
import { signOut } from '../session/thunks';
import { selectActiveStride } from '../stride/selectors';
import { finishStride } from '../stride/thunks';
import { selectConsent, selectIsHidingStepsPending } from './selectors';
import {
  revokeLocation,
  setContinuousLevel,
  setLiveRoute,
  setShareSteps,
  setStrideLevel,
} from './thunks';

describe('a downgrade while offline', () => {
  it.each([
    ['Revoke', revokeLocation()],
    ['Off', setStrideLevel('off')],
    ['Stop', finishStride('stopped')],
    ['sign-out', signOut()],
    ['ending the pairing', endPairing()],
  ])('%s stops publishing at once and is shown as unconfirmed', async (_name, thunk) => {
    const { app, backend } = await createSharingWalker();
    backend.setFault('offline');
    app.server.setResponse('DELETE /auth/session', 'networkError');

    await app.dispatch(thunk);
    await advanceTime(MINUTE_MS);

    expect(listSentFixes(app)).toHaveLength(1);
    expect(app.services.location.getTrackingMode()).toBeNull();
    expect(getSharingStatus(app)).toMatchObject({ level: 'off', hasPendingDowngrade: true });
  });

  it('is delivered by the location task after a restart', async () => {
    const { app, backend } = await createSharingWalker();
    backend.setFault('offline');
    app.dispatch(revokeLocation());
    await advanceTime();
    const restartedApp = await app.restartApp();

    backend.setFault(null);
    await restartedApp.services.location.deliverFixes([]);

    expect(backend.getStoredFix()).toBeNull();
    expect(getSharingStatus(restartedApp).hasPendingDowngrade).toBe(false);
  });

  it('hides steps at once without claiming that a location is still visible', async () => {
    const { app, backend } = await createWalker();
    backend.setFault('offline');

    await app.dispatch(setShareSteps(false));

    expect(selectConsent(app.getState()).shareSteps).toBe(false);
    expect(selectIsHidingStepsPending(app.getState())).toBe(true);
    expect(getSharingStatus(app).hasPendingDowngrade).toBe(false);
  });
});

it('ends location sharing on the server if it refuses to end the pairing', async () => {
  const { app, backend } = await createSharingWalker();
  app.server.setResponse('DELETE /pairings/:id', { status: 403, body: { code: 'forbidden' } });

  await app.dispatch(endPairing());
  await advanceTime();

  expect(backend.getVisibleLevel()).toBe('off');
});

describe('Revoke', () => {
  it('clears both consents and the live route, and keeps the stride running', async () => {
    const { app, backend } = await createSharingWalker('precise');
    await app.dispatch(setLiveRoute(true));
    await app.dispatch(setContinuousLevel('approximate'));

    app.dispatch(revokeLocation());
    await advanceTime();

    expect(backend.getVisibleLevel()).toBe('off');
    expect(getSharingStatus(app)).toMatchObject({ mode: 'off', liveRoute: false });
    expect(selectActiveStride(app.getState()).state).toBe('active');
  });

  it('stays unconfirmed after a refusal, until consent is lowered another way', async () => {
    const { app, backend } = await createSharingWalker();
    backend.setFault({ status: 403, body: { code: 'forbidden' } }, 'DELETE /location');

    app.dispatch(revokeLocation());
    await advanceTime();
    expect(getSharingStatus(app)).toMatchObject({ level: 'off', hasPendingDowngrade: true });

    await advanceTime(5000);
    expect(backend.getVisibleLevel()).toBe('off');
    expect(getSharingStatus(app)).toMatchObject({ level: 'off', hasPendingDowngrade: false });
  });
});

describe('an offline Revoke whose request was not stored', () => {
  async function restartWithoutOutbox() {
    const { app, backend } = await createSharingWalker('precise');
    await storeOnlySlice(app, 'consent');
    backend.setFault('offline');
    app.dispatch(revokeLocation());
    await advanceTime();
    return { app: await app.restartApp(), backend };
  }

  it('is still shown as unconfirmed after a restart', async () => {
    const { app } = await restartWithoutOutbox();

    expect(getSharingStatus(app)).toMatchObject({ level: 'off', hasPendingDowngrade: true });
  });

  it('takes effect on the server without the app being opened', async () => {
    const { app, backend } = await restartWithoutOutbox();

    backend.setFault(null);
    await app.runtime.runTask(syncInBackground());

    expect(backend.getVisibleLevel()).toBe('off');
  });
});
