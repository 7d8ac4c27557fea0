import { selectSharingStatus } from '../src/store/consent/selectors';
import { setStrideLevel } from '../src/store/consent/thunks';
import { startPreview } from '../src/store/entitlement/thunks';
import { selectActivePairingId } from '../src/store/pairing/selectors';
import { startStride } from '../src/store/stride/thunks';
import { advanceTime, createTestStore, type TestStore } from './createTestStore';
import { mockConsentServer } from './mockConsentServer';
import { completeOnboarding, pairWithPartner, signIn } from './sessions';

export const MINUTE_MS = 60_000;

/** Returns a paired app with Plus, and the server that holds its consent. */
export async function createWalker() {
  const app = await createTestStore();
  await app.dispatch(startPreview());
  await completeOnboarding(app);
  await signIn(app);
  await pairWithPartner(app);
  const backend = mockConsentServer(app.server, selectActivePairingId(app.getState()));
  await advanceTime();
  return { app, backend };
}

export async function createUnsharedWalker() {
  const walker = await createWalker();
  walker.app.dispatch(startStride());
  return walker;
}

export async function createSharingWalker(level = 'approximate') {
  const { app, backend } = await createUnsharedWalker();
  await app.dispatch(setStrideLevel(level));
  await advanceTime();
  return { app, backend };
}

export async function moveWalker(app: TestStore, durationMs: number) {
  app.services.location.setMoving(true);
  await advanceTime(durationMs);
  app.services.location.setMoving(false);
  await advanceTime();
}

/** Moves the clock without running the timers in between, and then delivers one location update. */
export async function skipTime(app: TestStore, durationMs: number) {
  app.services.clock.advanceTime(durationMs);
  await app.services.location.flushFixes();
  await advanceTime(3000);
}

/** Lets the server apply each upgrade, and delays its response by `delayMs`. */
export function delayUpgradeResponses(app: TestStore, delayMs: number) {
  app.services.transport.http.interceptors.response.use(async (response) => {
    const { method, url } = response.config;
    if (method === 'put' && url === '/consent') {
      await new Promise((resolve) => setTimeout(resolve, delayMs));
    }
    return response;
  });
}

/** Drops every other write until the next launch, as when the process ends between two writes. */
export async function storeOnlySlice({ services: { storage } }: TestStore, sliceName: string) {
  await advanceTime(1000);
  const { setItem } = storage;
  storage.setItem = async (key, value) =>
    key === `persist:${sliceName}` ? setItem(key, value) : undefined;
}

export function getSharingStatus(app: TestStore) {
  return selectSharingStatus(app.getState());
}

/** Returns every fix that the app has sent, on any route. */
export function listSentFixes(app: TestStore) {
  return app.server.requests.flatMap(({ body }) => body?.fix ?? []);
}

export function listLocationRequests(app: TestStore) {
  return app.server.requests.filter(({ route }) => /consent|location|strides/.test(route));
}

export function listDeliveredKinds(app: TestStore) {
  return app.services.notifications.listDelivered().map(({ kind }) => kind);
}

export async function readAllStorage({ services: { storage } }: TestStore) {
  return JSON.stringify(await storage.multiGet(await storage.getAllKeys()));
}

export async function listRouteKeys({ services: { storage } }: TestStore) {
  return (await storage.getAllKeys()).filter((key) => key.startsWith('route/'));
}
