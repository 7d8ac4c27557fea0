import { createRoute } from '../../../test/createRoute';
import { advanceTime, createTestStore } from '../../../test/createTestStore';
import { createWalker, listRouteKeys, MINUTE_MS, moveWalker } from '../../../test/createWalker';
import { splitSegments } from '../../domain/route';
import { localDataErased, signedIn } from '../events';
import { selectAccountId } from '../session/selectors';
import { selectActiveStride, selectStridePoints } from '../stride/selectors';
import { setMapEnabled, startStride } from '../stride/thunks';
import { UNDO_TIMEOUT_MS } from './listeners';
import { writeRoute } from './routeStorage';
import { selectHasMoreRoutes, selectRouteSummaries } from './selectors';
import {
  deleteAllRoutes,
  deleteRoute,
  exportRoute,
  loadAllRoutes,
  loadMoreRoutes,
  loadRoutePoints,
  loadRoutes,
  ROUTE_PAGE_SIZE,
  storeRoute,
  undoRouteDeletion,
} from './thunks';

async function addRoute(app, options = {}) {
  const route = createRoute(options);
  await app.dispatch(storeRoute(route, selectAccountId(app.getState())));
  return route.summary.id;
}

async function switchAccount(app, accountId) {
  app.dispatch(signedIn({ accountId, previousAccountId: selectAccountId(app.getState()) }));
  await advanceTime();
}

async function listRouteIds(app) {
  await app.dispatch(loadRoutes());
  return selectRouteSummaries(app.getState()).map(({ id }) => id);
}

async function corruptKey(app, pattern, value) {
  const key = (await listRouteKeys(app)).find((routeKey) => pattern.test(routeKey));
  await app.services.storage.setItem(key, value);
}

describe('the route list', () => {
  it('loads one page at a time, newest first', async () => {
    const firstApp = await createTestStore();
    const ids = [];
    for (let index = 0; index <= ROUTE_PAGE_SIZE; index += 1) {
      ids.unshift(await addRoute(firstApp, { startedAt: Date.UTC(2026, 0, index) }));
    }
    const app = await firstApp.restartApp();

    expect(await listRouteIds(app)).toEqual(ids.slice(0, ROUTE_PAGE_SIZE));

    await app.dispatch(loadMoreRoutes());
    expect(await listRouteIds(app)).toEqual(ids);
    expect(selectHasMoreRoutes(app.getState())).toBe(false);
  });

  it('reads no points', async () => {
    const app = await createTestStore();
    await addRoute(app);
    const multiGet = jest.spyOn(app.services.storage, 'multiGet');

    await app.dispatch(loadRoutes());

    expect(multiGet.mock.calls.flat(2)).toEqual([expect.stringContaining('route/summary/')]);
  });

  it('skips a corrupt summary and keeps the others', async () => {
    const app = await createTestStore();
    const [corruptId, intactId] = [await addRoute(app), await addRoute(app)];
    await corruptKey(app, new RegExp(`summary.*${corruptId}`), '{"id":');

    expect(await listRouteIds(await app.restartApp())).toEqual([intactId]);
  });
});

describe('route points', () => {
  it.each(['[[5150', '{}', '[[1,2]]'])('loses only the chunk that holds %s', async (value) => {
    const app = await createTestStore();
    const id = await addRoute(app, { pointCount: 1200 });
    await corruptKey(app, /points.*\/1$/, value);

    const { points, isComplete } = await app.dispatch(loadRoutePoints(id));

    expect(splitSegments(points).map(({ length }) => length)).toEqual([500, 200]);
    expect(isComplete).toBe(false);
  });

  it('leaves no partial route when storage fills during a write', async () => {
    const app = await createTestStore();
    const { storage } = app.services;
    await addRoute(app);
    const expectedKeys = await listRouteKeys(app);

    const write = writeRoute(storage, null, createRoute({ pointCount: 1200 }));
    storage.setFull(true);

    await expect(write).rejects.toThrow('full');
    expect(await listRouteKeys(app)).toEqual(expectedKeys);
  });

  it('exports a route as GPX', async () => {
    const app = await createTestStore();

    await app.dispatch(exportRoute(await addRoute(app, { pointCount: 4 })));

    expect(app.services.fileSharing.sharedFiles[0].content.match(/<trkpt /g)).toHaveLength(4);
  });
});

describe('deletion', () => {
  it('removes the route from storage at once', async () => {
    const app = await createTestStore();

    await app.dispatch(deleteRoute(await addRoute(app, { pointCount: 1200 })));

    expect(await listRouteKeys(app)).toEqual([]);
  });

  it('restores the same route on undo', async () => {
    const app = await createTestStore();
    const id = await addRoute(app, { pointCount: 1200 });
    const expectedRoutes = await app.dispatch(loadAllRoutes());
    await app.dispatch(deleteRoute(id));

    await app.dispatch(undoRouteDeletion(id));

    expect(await app.dispatch(loadAllRoutes())).toEqual(expectedRoutes);
  });

  it('cannot be undone after the undo timeout', async () => {
    const app = await createTestStore();
    const id = await addRoute(app);
    await app.dispatch(deleteRoute(id));

    await advanceTime(UNDO_TIMEOUT_MS);

    expect(await app.dispatch(undoRouteDeletion(id))).toBe(false);
  });
});

describe('ownership', () => {
  it('gives routes recorded before any sign-in to the first account', async () => {
    const app = await createTestStore();
    const id = await addRoute(app);

    await switchAccount(app, 'first');

    expect(await listRouteIds(app)).toEqual([id]);
  });

  it('hides routes from another account, and keeps them for their owner', async () => {
    const app = await createTestStore();
    const id = await addRoute(app);
    await switchAccount(app, 'first');

    await switchAccount(app, 'second');
    expect(await listRouteIds(app)).toEqual([]);
    await expect(app.dispatch(loadRoutePoints(id))).rejects.toThrow(id);

    await switchAccount(app, 'first');
    expect(await listRouteIds(app)).toEqual([id]);
  });

  it('saves a stride in progress for the previous account', async () => {
    const { app } = await createWalker();
    const firstAccountId = selectAccountId(app.getState());
    await app.dispatch(setMapEnabled(true));
    app.dispatch(startStride());
    await moveWalker(app, MINUTE_MS);
    const { id } = selectActiveStride(app.getState());

    await switchAccount(app, 'second');
    expect(selectStridePoints(app.getState())).toEqual([]);
    expect(await listRouteIds(app)).toEqual([]);

    await switchAccount(app, firstAccountId);
    expect(await listRouteIds(app)).toEqual([id]);
  });

  it.each([
    ['deleting all routes', deleteAllRoutes()],
    ['erasing local data', localDataErased()],
  ])('removes only the current account’s routes when %s', async (_name, action) => {
    const app = await createTestStore();
    await switchAccount(app, 'first');
    await addRoute(app);
    const expectedKeys = await listRouteKeys(app);
    await switchAccount(app, 'second');
    await addRoute(app);

    await app.dispatch(action);
    await advanceTime();

    expect(await listRouteKeys(app)).toEqual(expectedKeys);
  });
});
