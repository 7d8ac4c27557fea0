import { advanceTime } from '../../../test/createTestStore';
import {
  createSharingWalker,
  createWalker,
  getSharingStatus,
  listSentFixes,
  MINUTE_MS,
  readAllStorage,
} from '../../../test/createWalker';
import { updateCurrentTime } from '../clock/thunks';
import { endPairing } from '../pairing/thunks';
import { signOut } from '../session/thunks';
import { selectActiveStride } from '../stride/selectors';
import { finishStride, startStride } from '../stride/thunks';
import { selectConsent, selectIsHidingStepsPending } from './selectors';
import {
  removeArrivalPoint,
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

describe('Arrive', () => {
  async function createArrivedWalker() {
    const walker = await createSharingWalker('precise');
    await walker.app.dispatch(finishStride('arrived'));
    await advanceTime();
    return walker;
  }

  it('sends one final point and then stops publishing', async () => {
    const { app } = await createArrivedWalker();

    await advanceTime(10 * MINUTE_MS);

    expect(app.server.listRequests('PUT /strides/:id/state')[0].body.fix.level).toBe('precise');
    expect(listSentFixes(app)).toHaveLength(2);
  });

  it('shows the held point for one hour', async () => {
    const { app } = await createArrivedWalker();
    expect(getSharingStatus(app)).toMatchObject({ mode: 'arrival', level: 'precise' });

    app.services.clock.advanceTime(60 * MINUTE_MS);
    app.dispatch(updateCurrentTime());

    expect(getSharingStatus(app).mode).toBe('off');
  });

  it.each([
    ['on request', removeArrivalPoint()],
    ['when a new stride starts', startStride()],
  ])('removes the held point %s', async (_name, thunk) => {
    const { app, backend } = await createArrivedWalker();

    app.dispatch(thunk);
    await advanceTime();

    expect(backend.getVisibleLevel()).toBe('off');
    expect(getSharingStatus(app).mode).toBe('off');
  });

  it('is retried with the age of the tap and without coordinates', async () => {
    const { app, backend } = await createSharingWalker('precise');
    const [{ latitude }] = listSentFixes(app);
    backend.setFault('offline');

    await app.dispatch(finishStride('arrived'));
    await advanceTime(MINUTE_MS);

    const { body } = app.server.listRequests('PUT /strides/:id/state').at(-1);
    expect(body.fix).toBeUndefined();
    expect(body.ageMs).toBeGreaterThan(50_000);
    expect(await readAllStorage(app)).not.toContain(String(latitude));
  });
});
