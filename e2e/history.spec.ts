import { expect, test } from './support/fixtures';
import { PREVIEW_MS } from './support/plus';
import {
  findRouteRows,
  listRouteKeys,
  recordRoute,
  seedRoutes,
  swipeFirstRoute,
} from './support/routes';

test.describe('Insights', () => {
  test('with Plus, pages back to an earlier week', async ({ environment }) => {
    const { maya } = await environment.createCouple({ historyDays: 40 });
    await maya.tapTab('Insights');

    await maya.tapButton('Previous week');

    await expect(maya.findText('4–10 January')).toBeVisible();
    await expect(maya.findButton(/^Monday, 4 January: /)).toBeVisible();
    await expect(maya.findText('goal hit rate')).toBeVisible();
  });

  test('with Plus, charts months', async ({ environment }) => {
    const { maya } = await environment.createCouple({ historyDays: 40 });
    await maya.tapTab('Insights');

    await maya.page.getByRole('radio', { name: 'Monthly' }).click();

    await expect(maya.findButton(/^December 2026: /)).toBeVisible();
  });

  test('without Plus, shows the last 7 days and leads to Plus', async ({ environment }) => {
    const { maya } = await environment.createCouple({ historyDays: 40 });
    await environment.advanceClock(PREVIEW_MS);

    await maya.tapTab('Insights');

    await expect(maya.findText('Last 7 days')).toBeVisible();
    await expect(maya.page.getByRole('radio')).toHaveCount(0);
    await maya.tapButton('See Plus');
    await expect(maya.findText('Alongside Plus')).toBeVisible();
  });
});

test.describe('Routes', () => {
  test('a recorded stride is listed and opens on a map', async ({ environment }) => {
    const phone = await environment.createOnboardedPhone();
    await recordRoute(environment, phone);
    await expect(findRouteRows(phone)).toContainText(/0\.8\d km/);

    await findRouteRows(phone).click();

    await expect(phone.page.getByTestId('map-polyline')).toBeVisible();
  });

  test('a swipe deletes the route from storage', async ({ environment }) => {
    const phone = await environment.createOnboardedPhone();
    await recordRoute(environment, phone);
    await expect.poll(() => listRouteKeys(phone)).not.toEqual([]);

    await swipeFirstRoute(phone);

    await expect(phone.findText('No routes yet')).toBeVisible();
    await expect.poll(() => listRouteKeys(phone)).toEqual([]);
  });

  test('Undo stores a deleted route again', async ({ environment }) => {
    const phone = await environment.createOnboardedPhone();
    await seedRoutes(phone, 2);
    const expectedKeys = await listRouteKeys(phone);
    await phone.tapTab('Routes');
    await swipeFirstRoute(phone);
    await expect(findRouteRows(phone)).toHaveCount(1);

    await phone.tapButton('Undo');

    await expect(findRouteRows(phone)).toHaveCount(2);
    await expect.poll(() => listRouteKeys(phone)).toEqual(expectedKeys);
  });

  test('scrolling loads routes beyond the first page', async ({ environment }) => {
    const phone = await environment.createOnboardedPhone();
    await seedRoutes(phone, 45);
    await phone.tapTab('Routes');
    await findRouteRows(phone).first().hover();

    await expect(async () => {
      await phone.page.mouse.wheel(0, 600);
      await expect(phone.findText('September 2026')).toBeVisible({ timeout: 200 });
    }).toPass({ intervals: [0] });
  });

  test('without Plus, a stored route is kept and a new one is not stored', async ({
    environment,
  }) => {
    const phone = await environment.createOnboardedPhone();
    await seedRoutes(phone, 1);
    const expectedKeys = await listRouteKeys(phone);
    await environment.advanceClock(PREVIEW_MS);

    await recordRoute(environment, phone);

    await expect(findRouteRows(phone)).toHaveCount(1);
    await expect.poll(() => listRouteKeys(phone)).toEqual(expectedKeys);
  });

  test('without Plus, a stored route exports as GPX', async ({ environment }) => {
    const phone = await environment.createOnboardedPhone();
    await seedRoutes(phone, 1);
    await environment.advanceClock(PREVIEW_MS);
    await phone.tapTab('Routes');
    await findRouteRows(phone).click();

    await phone.tapButton('Export GPX');

    await expect
      .poll(() => phone.page.evaluate(() => devPhone.services.fileSharing.sharedFiles))
      .toMatchObject([{ format: 'gpx', content: expect.stringContaining('<trkpt ') }]);
  });
});
