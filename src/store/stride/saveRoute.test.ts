import { advanceTime } from '../../../test/createTestStore';
import {
  createWalker,
  listRouteKeys,
  MINUTE_MS,
  moveWalker,
  skipTime,
} from '../../../test/createWalker';
import { PREVIEW_DURATION_MS } from '../../domain/entitlement';
import { deleteAllRoutes, loadAllRoutes } from '../routes/thunks';
import { selectActiveStride, selectFinishedStride, selectStridePoints } from './selectors';
import { finishStride, setMapEnabled, startStride } from './thunks';

async function recordStride(app) {
  await app.dispatch(setMapEnabled(true));
  app.dispatch(startStride());
  await moveWalker(app, MINUTE_MS);
}

async function countBytesWrittenPerMinute(app) {
  const setItem = jest.spyOn(app.services.storage, 'setItem');
  await moveWalker(app, MINUTE_MS);
  const byteCount = setItem.mock.calls.reduce((total, [, value]) => total + value.length, 0);
  setItem.mockRestore();
  return byteCount;
}

it('saves the route and removes its draft at the finish', async () => {
  const { app } = await createWalker();
  await recordStride(app);

  await app.dispatch(finishStride('ended'));

  const [route] = await app.dispatch(loadAllRoutes());
  expect(route.points).toHaveLength(selectStridePoints(app.getState()).length);
  expect(selectFinishedStride(app.getState()).routeStatus).toBe('saved');
  expect(await listRouteKeys(app)).toHaveLength(2);
});

it('saves every point of a long stride, and draws at most 200', async () => {
  const { app } = await createWalker();
  await recordStride(app);
  app.services.location.setMoving(true);
  await skipTime(app, 60 * MINUTE_MS);

  await app.dispatch(finishStride('ended'));

  const [route] = await app.dispatch(loadAllRoutes());
  expect(route.points.length).toBeGreaterThan(400);
  expect(selectStridePoints(app.getState())).toHaveLength(200);
});

it('stores no point without Plus, and still shows the route in the summary', async () => {
  const { app } = await createWalker();
  await skipTime(app, PREVIEW_DURATION_MS);
  await recordStride(app);
  expect(await listRouteKeys(app)).toEqual([]);

  await app.dispatch(finishStride('ended'));

  expect(await listRouteKeys(app)).toEqual([]);
  expect(selectFinishedStride(app.getState()).routeStatus).toBe('plusRequired');
  expect(selectStridePoints(app.getState())).not.toEqual([]);
});

it('saves the route if the next stride starts during the save', async () => {
  const { app } = await createWalker();
  await recordStride(app);

  const routeSave = app.dispatch(finishStride('stopped'));
  app.dispatch(startStride());
  await routeSave;

  expect(await app.dispatch(loadAllRoutes())).toHaveLength(1);
});

describe('a route that storage refuses', () => {
  async function recordUntilStorageIsFull() {
    const { app } = await createWalker();
    jest.spyOn(app.services.crashReporter, 'reportError').mockImplementation();
    await recordStride(app);
    app.services.storage.setFull(true);
    return app;
  }

  it('is reported, and saved from its draft at the next launch', async () => {
    const app = await recordUntilStorageIsFull();

    await app.dispatch(finishStride('ended'));
    expect(selectFinishedStride(app.getState()).routeStatus).toBe('failed');

    app.services.storage.setFull(false);
    const restartedApp = await app.restartApp();
    expect(await restartedApp.dispatch(loadAllRoutes())).toHaveLength(1);
  });

  it('leaves no coordinates once all routes are deleted', async () => {
    const app = await recordUntilStorageIsFull();
    await app.dispatch(finishStride('ended'));

    await app.dispatch(deleteAllRoutes());
    await advanceTime();

    expect(await listRouteKeys(app)).toEqual([]);
  });

  it('leaves no coordinates if the next stride started during its save', async () => {
    const app = await recordUntilStorageIsFull();
    const routeSave = app.dispatch(finishStride('stopped'));
    app.dispatch(startStride());

    await routeSave;
    await advanceTime();

    expect(await listRouteKeys(app)).toEqual([]);
  });
});

it('writes no more per minute in hour 8 than at the start', async () => {
  const { app } = await createWalker();
  await recordStride(app);
  const earlyByteCount = await countBytesWrittenPerMinute(app);
  app.services.location.setMoving(true);
  for (let hour = 0; hour < 7; hour += 1) await skipTime(app, 60 * MINUTE_MS);

  const lateByteCount = await countBytesWrittenPerMinute(app);

  expect(selectActiveStride(app.getState()).distanceM).toBeGreaterThan(30_000);
  expect(lateByteCount).toBeLessThan(1.2 * earlyByteCount);
});
