import { advanceTime } from '../../../test/createTestStore';
import { createWalker, MINUTE_MS, readAllStorage } from '../../../test/createWalker';
import { updateCurrentTime } from '../clock/thunks';
import { realtimeMessageReceived } from '../connection/slice';
import { endPairing } from '../pairing/thunks';
import { signOut } from '../session/thunks';
import { selectIsPartnerLocationLoaded, selectPartnerLocation } from './selectors';

const POSITION = { latitude: 48.858372, longitude: 2.294481 };

const PRECISE_MESSAGE = realtimeMessageReceived({
  type: 'partnerLocation',
  location: {
    state: 'precise',
    mode: 'stride',
    point: { ...POSITION, accuracyM: 5, level: 'precise', ageMs: MINUTE_MS },
    liveRoutePoints: [POSITION],
    eventAgeMs: null,
    staleInMs: 9 * MINUTE_MS,
    expiresInMs: 119 * MINUTE_MS,
    stateAfterExpiry: 'unavailable',
  },
});

async function createViewer() {
  const { app } = await createWalker();
  app.dispatch(PRECISE_MESSAGE);
  return app;
}

function getLocationAfter(app, durationMs) {
  app.services.clock.advanceTime(durationMs);
  app.dispatch(updateCurrentTime());
  return selectPartnerLocation(app.getState());
}

it('converts the age of the point to this phone’s clock', async () => {
  expect(getLocationAfter(await createViewer(), 0)).toMatchObject({
    state: 'precise',
    point: { lat: POSITION.latitude, lng: POSITION.longitude },
    updatedAt: Date.now() - MINUTE_MS,
  });
});

it('turns stale without a message from the server', async () => {
  expect(getLocationAfter(await createViewer(), 10 * MINUTE_MS).state).toBe('stale');
});

it('turns stale on time after the clock is set back an hour', async () => {
  const app = await createViewer();
  getLocationAfter(app, -60 * MINUTE_MS);

  expect(getLocationAfter(app, 10 * MINUTE_MS).state).toBe('stale');
});

it('drops the point and the live route when they expire', async () => {
  expect(getLocationAfter(await createViewer(), 119 * MINUTE_MS)).toMatchObject({
    state: 'unavailable',
    point: null,
    liveRoutePoints: [],
  });
});

it.each([
  ['the pairing ends', endPairing()],
  ['sign-out', signOut()],
])('shows nothing after %s, even if a late message arrives', async (_name, thunk) => {
  const app = await createViewer();

  await app.dispatch(thunk);
  app.dispatch(PRECISE_MESSAGE);

  expect(getLocationAfter(app, 0)).toMatchObject({ state: 'notSharing', point: null });
});

it('never stores the partner’s coordinates', async () => {
  const app = await createViewer();

  await advanceTime(1000);

  expect(await readAllStorage(app)).not.toContain(String(POSITION.latitude));
});

it('is not loaded after a restart until the server answers', async () => {
  const app = await (await createViewer()).restartApp();
  expect(selectIsPartnerLocationLoaded(app.getState())).toBe(false);

  app.dispatch(PRECISE_MESSAGE);

  expect(selectIsPartnerLocationLoaded(app.getState())).toBe(true);
});
