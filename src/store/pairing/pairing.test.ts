import { advanceTime, createTestStore } from '../../../test/createTestStore';
import { dropSliceWrites } from '../../../test/dropSliceWrites';
import {
  ACTIVE_PAIRING,
  delayResponse,
  openApp,
  pairWithPartner,
  receiveSocketMessage,
  signIn,
} from '../../../test/sessions';
import { selectPairing, selectPairingOutcome } from './selectors';
import { confirmPairing, createInvite, endPairing, fetchPairing } from './thunks';

const JOINED = {
  ...ACTIVE_PAIRING,
  status: 'pending',
  expiresInMs: 60_000,
  isConfirmedByPartner: false,
};
const INVITE = { ...JOINED, inviteCode: 'K7M2QX', partnerName: null };

let app;

beforeEach(async () => {
  app = await createTestStore();
  app.server.setResponse('POST /pairings', { body: INVITE });
  await signIn(app);
  await openApp(app);
});

async function changeServerPairing(pairing) {
  app.server.setResponse('GET /pairings/current', { body: { pairing } });
  await receiveSocketMessage(app, { type: 'changed', resource: 'pairing' });
}

it('asks for confirmation when somebody joins the invite', async () => {
  await app.dispatch(createInvite());

  await changeServerPairing(JOINED);

  expect(selectPairing(app.getState())).toMatchObject({
    status: 'confirming',
    partnerName: 'Jonah',
  });
});

it('refetches an invite when its time is up', async () => {
  await app.dispatch(createInvite());
  const pairing = { ...INVITE, status: 'expired', expiresInMs: null };
  app.server.setResponse('GET /pairings/current', { body: { pairing } });

  await advanceTime(70_000);

  expect(selectPairing(app.getState()).status).toBe('expired');
});

it('keeps a new invite when an older response arrives later', async () => {
  delayResponse(app, 'GET /pairings/current', { body: { pairing: null } });
  void app.dispatch(fetchPairing());
  await advanceTime();
  await app.dispatch(createInvite());

  await advanceTime(5_000);

  expect(selectPairing(app.getState()).inviteCode).toBe('K7M2QX');
});

it('stays active when the response to the confirmation arrives after the activation', async () => {
  await changeServerPairing(JOINED);
  delayResponse(app, 'POST /pairings/:id/confirm', { body: JOINED });
  void app.dispatch(confirmPairing());
  await changeServerPairing(ACTIVE_PAIRING);

  await advanceTime(5_000);

  expect(selectPairing(app.getState()).status).toBe('active');
});

it.each([
  ['declined', JOINED],
  ['ended', ACTIVE_PAIRING],
])('reports that the other person %s the pairing', async (reason, pairing) => {
  await changeServerPairing(pairing);

  await changeServerPairing(null);

  expect(selectPairingOutcome(app.getState())).toEqual({ reason, partnerName: 'Jonah' });
});

it('repeats a failed fetch of an announced change', async () => {
  await pairWithPartner(app);
  app.server.setResponse('GET /pairings/current', 'timeout');
  await receiveSocketMessage(app, { type: 'changed', resource: 'pairing' });
  app.server.setResponse('GET /pairings/current', { body: { pairing: null } });

  await advanceTime(10_000);

  expect(selectPairing(app.getState())).toBeNull();
});

it('stays ended while the server still reports the pairing', async () => {
  await pairWithPartner(app);
  await app.dispatch(endPairing());

  await changeServerPairing(ACTIVE_PAIRING);

  expect(selectPairing(app.getState())).toBeNull();
});

it('ends the pairing on the server when the queued request was not stored', async () => {
  await pairWithPartner(app);
  await dropSliceWrites(app, 'outbox');
  await app.dispatch(endPairing());
  app = await app.restartApp();
  app.server.setResponse('DELETE /pairings/:id', { status: 204 });
  app.server.requests.length = 0;

  await openApp(app);

  expect(app.server.listRequests('DELETE /pairings/pairing-1')).toHaveLength(1);
});

it('repeats a fetch that fails after a reconnect', async () => {
  await pairWithPartner(app);
  app.server.setResponse('GET /pairings/current', 'timeout');
  await receiveSocketMessage(app, { type: 'ready' });
  app.server.setResponse('GET /pairings/current', { body: { pairing: null } });

  await advanceTime(10_000);

  expect(selectPairing(app.getState())).toBeNull();
});

it('shows the pairing again if the server refuses to end it', async () => {
  await pairWithPartner(app);
  app.server.setResponse('DELETE /pairings/:id', {
    status: 400,
    body: { code: 'invalid_request' },
  });

  await app.dispatch(endPairing());
  await advanceTime();

  expect(selectPairing(app.getState()).status).toBe('active');
});

it("does not show the first account's pairing to a second account", async () => {
  await pairWithPartner(app);
  app.server.setResponse('GET /pairings/current', 'networkError');

  await signIn(app, { id: 'account-2' });

  expect(selectPairing(app.getState())).toBeNull();
});
