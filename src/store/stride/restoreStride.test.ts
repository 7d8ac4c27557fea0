import { advanceTime } from '../../../test/createTestStore';
import {
  createSharingWalker,
  getSharingStatus,
  listSentFixes,
  MINUTE_MS,
  moveWalker,
  storeOnlySlice,
} from '../../../test/createWalker';
import { openApp } from '../../../test/sessions';
import { getElapsedMs, getStride, startTestStride } from '../../../test/strides';
import { splitSegments } from '../../domain/route';
import { selectStridePoints, selectStridePrompt } from './selectors';
import { finishStride } from './thunks';

it('keeps the notice of an automatic pause across a second launch', async () => {
  const app = await (await startTestStride()).restartApp(30 * MINUTE_MS);

  const restartedApp = await app.restartApp();

  expect(selectStridePrompt(restartedApp.getState())).toBe('restoredPaused');
});

it('ends sharing if the stored consent is older than the stored finish', async () => {
  const { app, backend } = await createSharingWalker();
  await storeOnlySlice(app, 'stride');
  backend.setFault('offline');
  await app.dispatch(finishStride('ended'));
  await advanceTime();
  backend.setFault(null);

  const restartedApp = await app.restartApp();
  await advanceTime();

  expect(getSharingStatus(restartedApp).level).toBe('off');
  expect(backend.getVisibleLevel()).toBe('off');
});

it('continues the stride with its route, distance and time', async () => {
  const app = await startTestStride({ isMapEnabled: true });
  await moveWalker(app, MINUTE_MS);
  const { distanceM } = getStride(app);

  const restartedApp = await app.restartApp(MINUTE_MS);
  await moveWalker(restartedApp, MINUTE_MS);

  expect(selectStridePrompt(restartedApp.getState())).toBe('restored');
  expect(getElapsedMs(restartedApp)).toBe(3 * MINUTE_MS);
  expect(getStride(restartedApp).distanceM).toBeGreaterThan(distanceM);
  expect(splitSegments(selectStridePoints(restartedApp.getState()))).toHaveLength(2);
});

it('pauses the stride and its sharing after 30 minutes without running', async () => {
  const { app, backend } = await createSharingWalker();
  await advanceTime(MINUTE_MS);

  const restartedApp = await app.restartApp(30 * MINUTE_MS);
  await advanceTime();

  expect(selectStridePrompt(restartedApp.getState())).toBe('restoredPaused');
  expect(getElapsedMs(restartedApp)).toBe(MINUTE_MS);
  expect(getSharingStatus(restartedApp)).toMatchObject({ level: 'approximate', isPaused: true });
  expect(backend.consent.stride.state).toBe('paused');
});

describe('a stride that continued for 40 of 60 minutes without the process', () => {
  function restartAfterSteps(app) {
    const samples = Array.from({ length: 40 }, (_, minute) => ({
      time: Date.now() + minute * MINUTE_MS,
      steps: 100,
    }));
    app.services.stepSources.health.addSamples(samples);
    return app.restartApp(60 * MINUTE_MS);
  }

  it('is paused at the end of its steps', async () => {
    const restartedApp = await restartAfterSteps(await startTestStride());

    expect(getStride(restartedApp)).toMatchObject({ state: 'paused', steps: 4000 });
    expect(getElapsedMs(restartedApp)).toBe(40 * MINUTE_MS);
  });

  it('adds the estimated distance of those steps to the measured distance', async () => {
    const app = await startTestStride({ isMapEnabled: true });
    await moveWalker(app, MINUTE_MS);
    const { distanceM } = getStride(app);

    const restartedApp = await restartAfterSteps(app);

    expect(getStride(restartedApp).distanceM).toBeCloseTo(distanceM + 2880);
  });
});

describe('the last point of a stride that a background launch paused', () => {
  async function restartInBackground() {
    const { app } = await createSharingWalker();
    const restartedApp = await app.restartApp(30 * MINUTE_MS);
    await advanceTime(MINUTE_MS);
    return restartedApp;
  }

  it('is not sent again as if it were current', async () => {
    expect(listSentFixes(await restartInBackground())).toHaveLength(1);
  });

  it('becomes the heartbeat once the walker sees the pause', async () => {
    const app = await restartInBackground();

    await openApp(app);

    expect(listSentFixes(app)).toHaveLength(2);
  });
});
