import { createTrack } from '../../../test/createFixes';
import { advanceTime } from '../../../test/createTestStore';
import { listDeliveredKinds, MINUTE_MS, moveWalker, skipTime } from '../../../test/createWalker';
import { addSteps, getElapsedMs, getStride, startTestStride } from '../../../test/strides';
import { appBackgrounded } from '../events';
import { selectFinishedStride, selectStridePrompt } from './selectors';
import {
  dismissStridePrompt,
  finishStride,
  pauseStride,
  resumeStride,
  startStride,
} from './thunks';

describe('a stride without location', () => {
  it('counts steps and estimates the distance', async () => {
    const app = await startTestStride();

    await addSteps(app, 1000);

    expect(getStride(app)).toMatchObject({
      steps: 1000,
      distanceM: 720,
      isDistanceEstimated: true,
    });
    expect(app.services.location.getTrackingMode()).toBeNull();
  });

  it('keeps its count when a step read fails', async () => {
    const app = await startTestStride();
    await addSteps(app, 500);

    app.services.stepSources.health.setFailing(true);
    await advanceTime(10_000);

    expect(getStride(app).steps).toBe(500);
  });

  it('leaves out the time and the steps of a pause', async () => {
    const app = await startTestStride();
    await addSteps(app, 100);

    app.dispatch(pauseStride());
    await addSteps(app, 5000);
    await app.dispatch(resumeStride());
    await addSteps(app, 20);
    await app.dispatch(finishStride('ended'));

    expect(selectFinishedStride(app.getState())).toMatchObject({ steps: 120, durationMs: 6000 });
  });

  it('ends at the time of the pause if it is finished while paused', async () => {
    const app = await startTestStride();
    app.dispatch(pauseStride());
    const pausedAt = Date.now();
    await skipTime(app, 60 * MINUTE_MS);

    await app.dispatch(finishStride('ended'));

    expect(selectFinishedStride(app.getState()).endedAt).toBe(pausedAt);
  });

  it('keeps counting after the clock is set back an hour', async () => {
    const app = await startTestStride();
    await addSteps(app, 100);

    await skipTime(app, -60 * MINUTE_MS);
    await addSteps(app, 50);

    expect(getStride(app).steps).toBe(150);
    expect(getElapsedMs(app)).toBe(6000);
  });

  it('reads steps only four times a minute in the background', async () => {
    const app = await startTestStride();
    app.dispatch(appBackgrounded());
    await advanceTime(3000);
    const readSteps = jest.spyOn(app.services.stepSources.pedometer, 'readSteps');

    await advanceTime(MINUTE_MS);

    expect(readSteps).toHaveBeenCalledTimes(4);
  });

  it('is not replaced by a second start', async () => {
    const app = await startTestStride();
    const { id } = getStride(app);

    app.dispatch(startStride());

    expect(getStride(app).id).toBe(id);
  });
});

describe('a stride with location', () => {
  it('measures the distance and does not add an estimate for the same steps', async () => {
    const app = await startTestStride({ isMapEnabled: true });

    await moveWalker(app, 90_000);
    await addSteps(app, 175);

    expect(getStride(app).distanceM).toBeGreaterThan(105);
    expect(getStride(app).distanceM).toBeLessThan(126);
    expect(getStride(app).isDistanceEstimated).toBe(false);
  });

  it('adds nothing for a bus ride during Pause, even if its fixes arrive after Resume', async () => {
    const app = await startTestStride({ isMapEnabled: true });
    await moveWalker(app, MINUTE_MS);
    const { distanceM } = getStride(app);
    app.services.location.setSignal(false);
    app.dispatch(pauseStride());
    const busFixes = createTrack({ startTime: Date.now(), durationS: 600, speedMps: 6 });

    await advanceTime(5 * MINUTE_MS);
    await app.services.location.deliverFixes(busFixes.slice(0, 300));
    await advanceTime(5 * MINUTE_MS);
    await app.dispatch(resumeStride());
    await app.services.location.deliverFixes(busFixes.slice(300));

    expect(getStride(app).distanceM).toBe(distanceM);
  });

  it('stops location updates while an unshared stride is paused', async () => {
    const app = await startTestStride({ isMapEnabled: true });

    app.dispatch(pauseStride());
    await advanceTime();

    expect(app.services.location.getTrackingMode()).toBeNull();
  });
});

describe('inactivity', () => {
  it('prompts and notifies after 45 minutes without movement', async () => {
    const app = await startTestStride();

    await skipTime(app, 45 * MINUTE_MS);

    expect(selectStridePrompt(app.getState())).toBe('inactive');
    expect(listDeliveredKinds(app)).toContain('strideIdle');
  });

  it('notifies on time although the system relaunched the app meanwhile', async () => {
    const app = await (await startTestStride()).restartApp(20 * MINUTE_MS);

    await skipTime(app, 25 * MINUTE_MS);

    expect(listDeliveredKinds(app)).toContain('strideIdle');
  });

  it.each([
    ['steps', (app) => addSteps(app, 50)],
    ['a dismissal', (app) => app.dispatch(dismissStridePrompt())],
    ['the finish', (app) => app.dispatch(finishStride('stopped'))],
  ])('does not prompt within 45 minutes of %s', async (_name, applyEvent) => {
    const app = await startTestStride();
    await skipTime(app, 40 * MINUTE_MS);

    await applyEvent(app);
    await skipTime(app, 40 * MINUTE_MS);

    expect(selectStridePrompt(app.getState())).toBeNull();
    expect(listDeliveredKinds(app)).not.toContain('strideIdle');
  });
});
