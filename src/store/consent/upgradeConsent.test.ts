import { advanceTime, createTestStore } from '../../../test/createTestStore';
import {
  createSharingWalker,
  createUnsharedWalker,
  createWalker,
  delayUpgradeResponses,
  getSharingStatus,
  listLocationRequests,
  listSentFixes,
  MINUTE_MS,
} from '../../../test/createWalker';
import { PREVIEW_DURATION_MS } from '../../domain/entitlement';
import { updateCurrentTime } from '../clock/thunks';
import { selectActiveStride } from '../stride/selectors';
import { finishStride, pauseStride, resumeStride, startStride } from '../stride/thunks';
import { selectPreferredLevel } from './selectors';
import {
  resumeSharing,
  revokeLocation,
  setContinuousLevel,
  setLiveRoute,
  setStrideLevel,
} from './thunks';

describe('opt-in', () => {
  it('starts the next stride Off after a shared one', async () => {
    const { app, backend } = await createSharingWalker('precise');
    await app.dispatch(setLiveRoute(true));
    await app.dispatch(finishStride('ended'));

    app.dispatch(startStride());
    await advanceTime();

    expect(getSharingStatus(app)).toMatchObject({ level: 'off', liveRoute: false });
    expect(backend.getVisibleLevel()).toBe('off');
  });

  it('shares nothing for a level chosen outside a stride', async () => {
    const { app } = await createWalker();
    app.server.requests.length = 0;

    await app.dispatch(setStrideLevel('precise'));
    app.dispatch(startStride());
    await advanceTime(MINUTE_MS);

    expect(selectPreferredLevel(app.getState())).toBe('precise');
    expect(listLocationRequests(app)).toEqual([]);
  });

  it('requires a pairing', async () => {
    const app = await createTestStore();
    app.dispatch(startStride());

    expect(await app.dispatch(setStrideLevel('approximate'))).toBe('pairingRequired');
  });

  it.each([
    ['Precise', setStrideLevel('precise')],
    ['continuous sharing', setContinuousLevel('approximate')],
  ])('requires Plus for %s', async (_name, thunk) => {
    const { app } = await createUnsharedWalker();
    app.services.clock.advanceTime(PREVIEW_DURATION_MS);
    app.dispatch(updateCurrentTime());

    expect(await app.dispatch(thunk)).toBe('plusRequired');
  });

  it.each([
    ['denied', setStrideLevel('approximate'), 'permissionRequired'],
    ['foreground', setContinuousLevel('approximate'), 'backgroundPermissionRequired'],
  ])('stays Off if the permission remains %s', async (status, thunk, expectedResult) => {
    const { app } = await createUnsharedWalker();
    app.services.location.setPermission({ status, canAskAgain: false });

    expect(await app.dispatch(thunk)).toBe(expectedResult);
    expect(getSharingStatus(app)).toMatchObject({ level: 'off', pendingUpgrade: null });
  });
});

describe('an upgrade without a prompt answer', () => {
  it('is shown as pending and publishes nothing', async () => {
    const { app } = await createUnsharedWalker();
    delayUpgradeResponses(app, 8000);

    void app.dispatch(setStrideLevel('precise'));
    await advanceTime(7000);

    expect(getSharingStatus(app).pendingUpgrade).toEqual({ strideLevel: 'precise' });
    expect(listSentFixes(app)).toEqual([]);
  });

  it('starts location updates at once, while the screen is still unlocked', async () => {
    const { app } = await createUnsharedWalker();
    delayUpgradeResponses(app, 8000);

    void app.dispatch(setStrideLevel('precise'));
    await advanceTime();

    expect(app.services.location.getTrackingMode()).toBe('stride');
  });

  it('is still applied if Resume is tapped meanwhile', async () => {
    const { app, backend } = await createUnsharedWalker();
    app.dispatch(pauseStride());
    delayUpgradeResponses(app, 2000);
    void app.dispatch(setStrideLevel('precise'));
    await advanceTime();

    void app.dispatch(resumeStride());
    await advanceTime(5000);

    expect(backend.consent.stride).toMatchObject({ level: 'precise', state: 'active' });
  });

  it('is not queued while offline', async () => {
    const { app, backend } = await createUnsharedWalker();
    backend.setFault('offline');

    expect(await app.dispatch(setStrideLevel('approximate'))).toBe('offline');
    backend.setFault(null);
    await advanceTime(MINUTE_MS);

    expect(app.server.listRequests('PUT /consent')).toEqual([]);
  });

  it.each(['responseLost', 'requestDelayed'])(
    'is rolled back after the fault %s',
    async (fault) => {
      const { app, backend } = await createSharingWalker('approximate');
      backend.setFault(fault, 'PUT /consent');

      expect(await app.dispatch(setStrideLevel('precise'))).toBe('offline');
      await advanceTime();
      backend.deliverDelayedRequests();

      expect(backend.getVisibleLevel()).toBe('approximate');
    },
  );

  it('is rolled back after a restart', async () => {
    const { app, backend } = await createUnsharedWalker();
    delayUpgradeResponses(app, 8000);
    void app.dispatch(setStrideLevel('precise'));
    await advanceTime();
    expect(backend.getVisibleLevel()).toBe('precise');

    const restartedApp = await app.restartApp();
    await advanceTime();

    expect(backend.getVisibleLevel()).toBe('off');
    expect(getSharingStatus(restartedApp)).toMatchObject({ level: 'off', pendingUpgrade: null });
  });

  it.each([
    ['Revoke', revokeLocation()],
    ['Off', setStrideLevel('off')],
    ['End', finishStride('ended')],
  ])('is superseded by %s', async (_name, thunk) => {
    const { app, backend } = await createUnsharedWalker();
    delayUpgradeResponses(app, 8000);
    const result = app.dispatch(setStrideLevel('precise'));
    await advanceTime();

    await app.dispatch(thunk);
    await advanceTime(MINUTE_MS);

    expect(await result).toBe('superseded');
    expect(backend.getVisibleLevel()).toBe('off');
    expect(listSentFixes(app)).toEqual([]);
  });

  it('is not sent while a downgrade is unconfirmed', async () => {
    const { app, backend } = await createSharingWalker();
    backend.setFault('offline', 'DELETE /location');
    app.dispatch(revokeLocation());

    expect(await app.dispatch(setStrideLevel('precise'))).toBe('offline');
    expect(app.server.listRequests('PUT /consent')).toHaveLength(1);
  });
});

describe('Resume while offline', () => {
  it('resumes the stride, and resumes sharing only on a later tap', async () => {
    const { app, backend } = await createSharingWalker();
    app.dispatch(pauseStride());
    await advanceTime();
    backend.setFault('offline');

    expect(await app.dispatch(resumeStride())).toBe('offline');
    backend.setFault(null);
    await advanceTime(MINUTE_MS);
    expect(selectActiveStride(app.getState()).state).toBe('active');
    expect(getSharingStatus(app).canResumeSharing).toBe(true);
    expect(backend.consent.stride.state).toBe('paused');

    await app.dispatch(resumeSharing());
    expect(backend.consent.stride.state).toBe('active');
  });
});
