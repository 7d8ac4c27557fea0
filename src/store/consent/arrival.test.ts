import { advanceTime } from '../../../test/createTestStore';
import {
  createSharingWalker,
  getSharingStatus,
  listSentFixes,
  MINUTE_MS,
  moveWalker,
  readAllStorage,
} from '../../../test/createWalker';
import { updateCurrentTime } from '../clock/thunks';
import { finishStride, pauseStride, startStride } from '../stride/thunks';
import { removeArrivalPoint, setContinuousLevel } from './thunks';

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

it('sends the current position, not the frozen point, as the destination after a pause', async () => {
  const { app } = await createSharingWalker('precise');
  app.dispatch(pauseStride());
  await moveWalker(app, 5 * MINUTE_MS);
  const { lat, lng } = await app.services.location.getCurrentFix();

  await app.dispatch(finishStride('arrived'));
  await advanceTime();

  const { body } = app.server.listRequests('PUT /strides/:id/state').at(-1);
  expect(body).toMatchObject({ state: 'arrived', fix: { latitude: lat, longitude: lng } });
});

it('shows the level of a continuous point that may have replaced the arrival', async () => {
  const { app, backend } = await createSharingWalker('approximate');
  await app.dispatch(setContinuousLevel('precise'));
  await app.dispatch(finishStride('arrived'));
  await advanceTime(4 * MINUTE_MS);

  backend.setFault('responseLost');
  await advanceTime(MINUTE_MS);

  expect(backend.getStoredFix().level).toBe('precise');
  expect(getSharingStatus(app).level).toBe('precise');
});

it('still shows the held point after the clock is set an hour ahead', async () => {
  const { app } = await createArrivedWalker();

  app.services.clock.advanceTime(60 * MINUTE_MS);
  app.dispatch(updateCurrentTime());
  await advanceTime();

  expect(getSharingStatus(app).mode).toBe('arrival');
});
