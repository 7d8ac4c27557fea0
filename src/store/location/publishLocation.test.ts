import { getRoutePosition } from '../../../dev/fakes/fakeRoute';
import { advanceTime } from '../../../test/createTestStore';
import {
  createSharingWalker,
  createWalker,
  getSharingStatus,
  listLocationRequests,
  listSentFixes,
  MINUTE_MS,
  moveWalker,
  storeOnlySlice,
} from '../../../test/createWalker';
import { openApp } from '../../../test/sessions';
import { offsetCoordinates } from '../../domain/coordinates';
import { setContinuousLevel } from '../consent/thunks';
import {
  finishStride,
  pauseStride,
  resumeStride,
  setMapEnabled,
  startStride,
} from '../stride/thunks';
import { selectCurrentFix } from './selectors';

function createCurrentFix(position = getRoutePosition(0)) {
  return { ...position, time: Date.now(), accuracyM: 5 };
}

describe('the location task', () => {
  it('makes no request for an unshared stride', async () => {
    const { app } = await createWalker();
    app.server.requests.length = 0;

    app.dispatch(startStride());
    await app.dispatch(setMapEnabled(true));
    await moveWalker(app, MINUTE_MS);
    app.dispatch(pauseStride());
    await app.dispatch(resumeStride());
    await app.dispatch(finishStride('arrived'));
    await advanceTime(MINUTE_MS);

    expect(listLocationRequests(app)).toEqual([]);
  });

  it('sends nothing for a callback that arrives after End', async () => {
    const { app } = await createSharingWalker('precise');
    await app.dispatch(finishStride('ended'));
    await advanceTime(MINUTE_MS);
    app.server.requests.length = 0;

    await app.services.location.deliverFixes([createCurrentFix()]);

    expect(app.server.requests).toEqual([]);
    expect(app.services.location.getTrackingMode()).toBeNull();
  });

  it('publishes from the background task of a process that has no React tree', async () => {
    const { app, backend } = await createSharingWalker('precise');
    const backgroundApp = await app.restartApp(MINUTE_MS);
    const position = getRoutePosition(80);

    await backgroundApp.services.location.deliverFixes([createCurrentFix(position)]);

    expect(backend.getStoredFix()).toMatchObject({
      latitude: position.lat,
      longitude: position.lng,
    });
  });

  it.each([
    ['a (0, 0) fix', { lat: 0, lng: 0 }],
    ['a 5 km jump', offsetCoordinates(getRoutePosition(0), 5000, 0)],
  ])('keeps the current position after %s', async (_name, position) => {
    const { app } = await createSharingWalker('precise');

    await app.services.location.deliverFixes([createCurrentFix(position)]);

    expect(selectCurrentFix(app.getState())).toMatchObject(getRoutePosition(0));
  });
});

describe('publish rate', () => {
  it('publishes every 30 seconds during a stride, also while standing still', async () => {
    const { app } = await createSharingWalker();

    await advanceTime(2 * MINUTE_MS);

    expect(listSentFixes(app)).toHaveLength(5);
    expect(listSentFixes(app).at(-1).ageMs).toBeLessThanOrEqual(1000);
  });

  it('publishes every 5 minutes under continuous sharing', async () => {
    const { app } = await createWalker();
    await app.dispatch(setContinuousLevel('approximate'));

    await advanceTime(9 * MINUTE_MS);

    expect(listSentFixes(app)).toHaveLength(2);
    expect(app.services.location.getTrackingMode()).toBe('continuous');
  });

  it('keeps publishing after the clock is set back an hour', async () => {
    const { app } = await createSharingWalker();

    app.services.clock.advanceTime(-60 * MINUTE_MS);
    await advanceTime(MINUTE_MS);

    expect(listSentFixes(app).length).toBeGreaterThanOrEqual(3);
  });

  it('holds an arrival for one continuous interval before replacing it', async () => {
    const { app } = await createSharingWalker('precise');
    await app.dispatch(setContinuousLevel('approximate'));
    await app.dispatch(finishStride('arrived'));

    await advanceTime(4 * MINUTE_MS);
    expect(getSharingStatus(app)).toMatchObject({ mode: 'arrival', level: 'precise' });

    await advanceTime(MINUTE_MS);
    expect(getSharingStatus(app)).toMatchObject({ mode: 'continuous', level: 'approximate' });
  });
});

describe('failures', () => {
  it('reports no fix when the signal is lost, and recovers at the next fix', async () => {
    const { app, backend } = await createSharingWalker();

    app.services.location.setSignal(false);
    await advanceTime(3 * MINUTE_MS);
    expect(backend.getStoredFix()).toBeNull();
    expect(getSharingStatus(app).failure).toBe('noFix');

    app.services.location.setSignal(true);
    await advanceTime(1000);
    expect(getSharingStatus(app).failure).toBeNull();
  });

  it('reports no fix when the permission is withdrawn', async () => {
    const { app, backend } = await createSharingWalker();

    app.services.location.setPermission({ status: 'denied' });
    await advanceTime(30_000);

    expect(backend.getStoredFix()).toBeNull();
    expect(getSharingStatus(app).failure).toBe('noPermission');
  });

  it('replaces a precise continuous point within seconds when the system reduces accuracy', async () => {
    const { app, backend } = await createWalker();
    await app.dispatch(setContinuousLevel('precise'));
    await advanceTime();

    app.services.location.setPermission({ isPrecise: false });
    await openApp(app);
    await advanceTime(5000);

    expect(backend.getStoredFix().level).toBe('approximate');
  });

  it('keeps the sequence increasing after a restart that lost the latest writes', async () => {
    const { app } = await createSharingWalker();
    await storeOnlySlice(app, 'stride');
    await advanceTime(3 * MINUTE_MS);

    await app.restartApp(MINUTE_MS);
    await advanceTime(1000);

    const [previous, latest] = app.server.listRequests('PUT /location').slice(-2);
    expect(latest.body.sequence).toBeGreaterThan(previous.body.sequence);
  });

  it('asks a silent provider for the position instead of reporting no fix', async () => {
    const { app, backend } = await createSharingWalker();

    await app.services.location.stopUpdates();
    await advanceTime(11 * MINUTE_MS);

    expect(backend.getStoredFix().ageMs).toBeLessThanOrEqual(30_000);
  });

  it('restarts updates in the foreground if none arrives', async () => {
    const { app } = await createSharingWalker();
    await openApp(app);

    await app.services.location.stopUpdates();
    await advanceTime(20_000);

    expect(app.services.location.getTrackingMode()).toBe('stride');
  });

  it('queues no point while offline', async () => {
    const { app, backend } = await createSharingWalker();
    backend.setFault('offline');
    await advanceTime(3 * MINUTE_MS);
    expect(getSharingStatus(app).failure).toBe('network');
    app.server.requests.length = 0;

    backend.setFault(null);
    await advanceTime(30_000);

    expect(listSentFixes(app)).toHaveLength(1);
  });
});
