import { calculateElapsedMs } from '../src/domain/stride';
import { selectActiveStride } from '../src/store/stride/selectors';
import { setMapEnabled, startStride } from '../src/store/stride/thunks';
import { advanceTime, type TestStore } from './createTestStore';
import { createWalker } from './createWalker';
import { openApp } from './sessions';

/** Returns an app in the foreground with an unshared stride in progress. */
export async function startTestStride({ isMapEnabled = false } = {}) {
  const { app } = await createWalker();
  await openApp(app);
  await app.dispatch(setMapEnabled(isMapEnabled));
  app.dispatch(startStride());
  await advanceTime();
  return app;
}

export async function addSteps(app: TestStore, steps: number) {
  app.services.stepSources.health.addSamples([{ time: app.services.clock.getTime(), steps }]);
  await advanceTime(3000);
}

export function getStride(app: TestStore) {
  return selectActiveStride(app.getState());
}

export function getElapsedMs(app: TestStore) {
  return calculateElapsedMs(getStride(app).timer, app.services.clock.getTime());
}
