import { createRoute } from '../../../test/createRoute';
import { createTestStore } from '../../../test/createTestStore';
import { ACCOUNT, signIn } from '../../../test/sessions';
import { deleteAllRoutes, deleteRoute, storeRoute } from '../routes/thunks';
import { exportAllRoutes } from './exports';

const ROUTE = createRoute();

async function exportRoutesOf(ownerId: string) {
  const app = await createTestStore();
  await signIn(app);
  await app.dispatch(storeRoute(ROUTE, ownerId));
  await app.dispatch(exportAllRoutes());
  return app;
}

it("exports the account's routes without Plus", async () => {
  const { services } = await exportRoutesOf(ACCOUNT.id);

  expect(services.fileSharing.sharedFiles).toMatchObject([
    { format: 'gpx', content: expect.stringContaining('<trkpt') },
  ]);
});

it('exports no route of another account', async () => {
  const { services } = await exportRoutesOf('account-2');

  expect(services.fileSharing.sharedFiles).toEqual([]);
});

it.each([
  ['one route', deleteRoute(ROUTE.summary.id)],
  ['all routes', deleteAllRoutes()],
])('deletes the cached export on the deletion of %s', async (_description, deletionThunk) => {
  const { dispatch, services } = await exportRoutesOf(ACCOUNT.id);

  await dispatch(deletionThunk);

  expect(services.fileSharing.sharedFiles).toEqual([]);
});
