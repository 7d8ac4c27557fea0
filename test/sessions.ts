import type { RealtimeMessage } from '../src/api/connectRealtime';
import { serializeDay } from '../src/api/days';
import type { ApiSchemas } from '../src/api/types';
import type { DayRecord } from '../src/domain/days';
import { appForegrounded } from '../src/store/events';
import { fetchPairing } from '../src/store/pairing/thunks';
import { chooseStepSource, saveGoals } from '../src/store/profile/thunks';
import { completeSignIn } from '../src/store/session/thunks';
import { refreshSteps } from '../src/store/steps/thunks';
import { advanceTime, TEST_START_TIME, type TestStore } from './createTestStore';

export const ACCOUNT: ApiSchemas['Account'] = {
  id: 'account-1',
  email: 'maya@example.com',
  phoneNumber: null,
  displayName: 'Maya',
  stepSource: null,
  dailyGoal: null,
  weeklyGoal: null,
  notificationPreferences: {
    encouragements: true,
    pairing: true,
    arrivals: true,
    plus: true,
    goalProgress: true,
  },
};

export const ACTIVE_PAIRING: ApiSchemas['Pairing'] = {
  id: 'pairing-1',
  status: 'active',
  inviteCode: null,
  expiresInMs: null,
  partnerName: 'Jonah',
  isConfirmedBySelf: true,
  isConfirmedByPartner: true,
};

export const PARTNER_VIEW: ApiSchemas['Partner'] = {
  pairingId: ACTIVE_PAIRING.id,
  displayName: 'Jonah',
  startDate: '2027-01-01',
  serverTime: new Date(TEST_START_TIME).toISOString(),
  steps: { days: [], ageMs: null },
  coupleStreak: { current: 5, best: 9 },
  location: {
    state: 'notSharing',
    mode: null,
    point: null,
    liveRoutePoints: [],
    eventAgeMs: null,
    staleInMs: null,
    expiresInMs: null,
    stateAfterExpiry: 'notSharing',
  },
};

export async function completeOnboarding(app: TestStore, dailyGoal = 7_000) {
  await app.dispatch(chooseStepSource('health'));
  await app.dispatch(saveGoals({ dailyGoal, weeklyGoal: dailyGoal * 7 }));
}

/** Adds a sample to the health store, reads it and lets the upload settle. */
export async function recordSteps(app: TestStore, steps: number, time = Date.now()) {
  app.services.stepSources.health.addSamples([{ time, steps }]);
  await app.dispatch(refreshSteps());
  await advanceTime();
}

/** Signs in with the token `token-<account id>`. `days` is the account's history. */
export async function signIn(
  app: TestStore,
  { days = [], ...overrides }: Partial<ApiSchemas['Account']> & { days?: DayRecord[] } = {},
) {
  const account = { ...ACCOUNT, ...overrides };
  app.server.setResponse('GET /steps', { body: { days: days.map(serializeDay), nextFrom: null } });
  app.server.setResponse('PUT /steps', { body: { skippedDates: [] } });
  app.server.setResponse('PATCH /account', ({ body }) => ({ body: { ...account, ...body } }));
  app.server.setResponse('DELETE /auth/session', { status: 204 });
  await app.dispatch(completeSignIn({ token: `token-${account.id}`, account }));
  await advanceTime();
}

export function listUploadedDays(app: TestStore, accountId = ACCOUNT.id) {
  return app.server
    .listRequests('PUT /steps')
    .filter((request) => request.authorization === `Bearer token-${accountId}`)
    .flatMap((request) => request.body?.days);
}

export async function pairWithPartner(app: TestStore, view: Partial<ApiSchemas['Partner']> = {}) {
  app.server.setResponse('GET /pairings/current', { body: { pairing: ACTIVE_PAIRING } });
  app.server.setResponse('GET /partner', () => ({
    body: { ...PARTNER_VIEW, serverTime: new Date().toISOString(), ...view },
  }));
  await app.dispatch(fetchPairing());
  await advanceTime();
}

/** Moves the app to the foreground, which opens the socket of a signed-in user. */
export async function openApp(app: TestStore) {
  app.dispatch(appForegrounded());
  await advanceTime();
}

export async function receiveSocketMessage(app: TestStore, message: RealtimeMessage) {
  app.sockets.at(-1)?.receiveMessage(message);
  await advanceTime();
}

/** Answers `route` with `response` 5 seconds after each request. */
export function delayResponse(
  app: TestStore,
  route: string,
  response: { status?: number; body?: unknown },
) {
  app.server.setResponse(
    route,
    () => new Promise((resolve) => setTimeout(() => resolve(response), 5_000)),
  );
}
