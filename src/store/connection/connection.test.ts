import { advanceTime, createTestStore } from '../../../test/createTestStore';
import { openApp, receiveSocketMessage, signIn } from '../../../test/sessions';
import { appBackgrounded } from '../events';
import { saveDisplayName } from '../profile/thunks';
import { selectHasSessionExpired } from '../session/selectors';
import { signOut } from '../session/thunks';
import { selectIsOffline } from './selectors';
import { networkChanged } from './slice';

let app;

beforeEach(async () => {
  app = await createTestStore();
  await signIn(app);
  await openApp(app);
});

function listClosedStates() {
  return app.sockets.map((socket) => socket.isClosed);
}

it('authenticates with the first message', () => {
  app.sockets[0].acceptConnection();

  expect(app.sockets[0].sentMessages).toEqual([{ type: 'authenticate', token: 'token-account-1' }]);
});

it('reconnects within a second after the server closes the socket', async () => {
  app.sockets[0].close(1001);

  await advanceTime(1_000);

  expect(listClosedStates()).toEqual([true, false]);
});

it('keeps a socket that receives heartbeats', async () => {
  for (const type of ['ready', 'heartbeat', 'heartbeat']) {
    await receiveSocketMessage(app, { type });
    await advanceTime(25_000);
  }

  expect(listClosedStates()).toEqual([false]);
});

it('replaces a socket that is silent for 45 seconds', async () => {
  await receiveSocketMessage(app, { type: 'ready' });

  await advanceTime(46_000);

  expect(listClosedStates()).toEqual([true, false]);
});

it('reconnects without a delay when the network returns', async () => {
  app.services.network.setConnected(false);
  app.services.network.setConnected(true);

  await advanceTime();

  expect(listClosedStates()).toEqual([true, false]);
});

it('reconnects when the server answers although the system reported no network', async () => {
  app.dispatch(networkChanged(false));

  await app.dispatch(saveDisplayName('Maya'));
  await advanceTime();

  expect(listClosedStates()).toEqual([true, false]);
});

it.each([
  ['in the background', appBackgrounded],
  ['after sign-out', signOut],
])('keeps no socket %s', async (_name, createAction) => {
  await app.dispatch(createAction());

  await advanceTime(60_000);

  expect(listClosedStates()).toEqual([true]);
});

it('ends the session on close code 4401', async () => {
  app.sockets[0].close(4401);

  await advanceTime();

  expect(selectHasSessionExpired(app.getState())).toBe(true);
});

it('is offline only once a reconnect has failed', async () => {
  await receiveSocketMessage(app, { type: 'heartbeat' });
  app.sockets[0].close(1006);
  expect(selectIsOffline(app.getState())).toBe(false);
  await advanceTime(1_000);

  app.sockets[1].close(1006);

  expect(selectIsOffline(app.getState())).toBe(true);
});
