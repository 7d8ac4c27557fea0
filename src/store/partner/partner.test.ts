import { createDays } from '../../../test/createDays';
import { advanceTime, createTestStore } from '../../../test/createTestStore';
import {
  delayResponse,
  openApp,
  pairWithPartner,
  PARTNER_VIEW,
  receiveSocketMessage,
  signIn,
} from '../../../test/sessions';
import { serializeDay } from '../../api/days';
import { deviceTimeZone } from '../../domain/timeZone';
import { endPairing } from '../pairing/thunks';
import { selectPartner, selectPartnerDays, selectPartnerToday } from './selectors';
import { fetchPartner, fetchPartnerDays } from './thunks';

let app;

function createView(steps, date = '2027-01-14') {
  const days = createDays(date, [steps], { timeZone: deviceTimeZone }).map(serializeDay);
  return { ...PARTNER_VIEW, steps: { days, ageMs: 120_000 } };
}

async function readStoredText() {
  await app.runtime.runTask(() => {});
  const { storage } = app.services;
  return JSON.stringify(await storage.multiGet(await storage.getAllKeys()));
}

beforeEach(async () => {
  app = await createTestStore();
  await signIn(app);
  await pairWithPartner(app, createView(4_960));
  await openApp(app);
});

it('takes new steps from the socket', async () => {
  await receiveSocketMessage(app, { type: 'partner', partner: createView(5_100) });

  expect(selectPartnerToday(app.getState()).steps).toBe(5_100);
});

it('refetches when the socket reconnects', async () => {
  app.server.setResponse('GET /partner', { body: createView(6_000) });

  await receiveSocketMessage(app, { type: 'ready' });

  expect(selectPartnerToday(app.getState()).steps).toBe(6_000);
});

it('repeats a fetch that fails after a reconnect', async () => {
  app.server.setResponse('GET /partner', 'timeout');
  await receiveSocketMessage(app, { type: 'ready' });
  app.server.setResponse('GET /partner', { body: { ...PARTNER_VIEW, steps: null } });

  await advanceTime(10_000);

  expect(selectPartner(app.getState()).areStepsHidden).toBe(true);
});

it('discards a response that a socket message has overtaken', async () => {
  delayResponse(app, 'GET /partner', { body: createView(4_960) });
  void app.dispatch(fetchPartner());
  await advanceTime();
  await receiveSocketMessage(app, { type: 'partner', partner: { ...PARTNER_VIEW, steps: null } });

  await advanceTime(5_000);

  expect(selectPartner(app.getState()).areStepsHidden).toBe(true);
});

it("does not show yesterday's count as today's", async () => {
  app = await app.restartApp(86_400_000);

  expect(selectPartnerToday(app.getState())).toBeNull();
});

it.each([
  { clock: 'fast', phoneHour: 24, serverHour: 23, expectedSteps: 5_100 },
  { clock: 'slow', phoneHour: 23, serverHour: 24, expectedSteps: undefined },
])(
  "ends the partner's day by the server's time when the phone's clock is an hour $clock",
  async ({ phoneHour, serverHour, expectedSteps }) => {
    const serverTime = new Date(2027, 0, 14, serverHour, 30).toISOString();
    app.server.setResponse('GET /partner', { body: { ...createView(5_100), serverTime } });
    app.services.clock.setTime(new Date(2027, 0, 14, phoneHour, 30).getTime());

    await openApp(app);

    expect(selectPartnerToday(app.getState())?.steps).toBe(expectedSteps);
  },
);

it('forgets loaded days when the partner hides steps', async () => {
  app.server.setResponse('GET /partner/steps', { body: createView(9_000, '2027-01-02') });
  await app.dispatch(fetchPartnerDays({ from: '2027-01-01', to: '2027-01-31' }));
  expect(selectPartnerDays(app.getState(), '2027-01-01')).toHaveLength(2);

  await receiveSocketMessage(app, { type: 'partner', partner: { ...PARTNER_VIEW, steps: null } });

  expect(selectPartnerDays(app.getState(), '2027-01-01')).toBeNull();
});

it("never stores the partner's coordinates", async () => {
  const point = {
    latitude: 51.50722,
    longitude: -0.1275,
    accuracyM: 5,
    level: 'precise',
    ageMs: 0,
  };
  const location = { ...PARTNER_VIEW.location, state: 'precise', point };

  await receiveSocketMessage(app, { type: 'partner', partner: { ...PARTNER_VIEW, location } });

  expect(await readStoredText()).not.toContain('51.50722');
});

it('stores nothing about the partner after the pairing ends, even if a view still arrives', async () => {
  await app.dispatch(endPairing());

  await receiveSocketMessage(app, { type: 'partner', partner: createView(5_100) });

  expect(await readStoredText()).not.toContain('Jonah');
});

it('drops the partner when the server answers that there is no pairing', async () => {
  app.server.setResponse('GET /partner', { status: 403, body: { code: 'not_paired' } });
  app.server.setResponse('GET /pairings/current', { body: { pairing: null } });

  await app.dispatch(fetchPartner());

  expect(selectPartner(app.getState())).toBeNull();
});
