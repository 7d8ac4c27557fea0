import { DAY_MS } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { findRouteRows, listRouteKeys, seedRoutes, swipeFirstRoute } from '../support/routes';
import { captureScreenshots } from '../support/screenshots';

test('Routes without a route', async ({ environment }) => {
  const phone = await environment.createOnboardedPhone();
  await phone.tapTab('Routes');
  await expect(phone.findText('No routes yet')).toBeVisible();
  await captureScreenshots(phone, 'routes-empty');

  await environment.advanceClock(8 * DAY_MS);
  await captureScreenshots(phone, 'routes-locked');
});

test('Routes with stored routes', async ({ environment }) => {
  const phone = await environment.createOnboardedPhone();
  await seedRoutes(phone, 9);
  await phone.tapTab('Routes');
  await expect(findRouteRows(phone).first()).toBeVisible();
  await captureScreenshots(phone, 'routes', 'small');
  await captureScreenshots(phone, 'routes');

  await findRouteRows(phone).first().click();
  await captureScreenshots(phone, 'route-detail', 'small');
  await captureScreenshots(phone, 'route-detail');
  await phone.tapButton('Delete');
  await captureScreenshots(phone, 'route-detail-delete');
  await phone.tapButton('Delete route');

  await environment.advanceClock(8 * DAY_MS);
  await captureScreenshots(phone, 'routes-without-plus');

  await swipeFirstRoute(phone);
  await expect(phone.findButton('Undo')).toBeVisible();
  await captureScreenshots(phone, 'routes-undo');
});

test('route with unreadable points', async ({ environment }) => {
  const phone = await environment.createOnboardedPhone();
  await seedRoutes(phone, 1);
  const chunkKey = (await listRouteKeys(phone)).find((key) => key.includes('/points/'))!;
  await phone.page.evaluate((key) => devPhone.services.storage.setItem(key, '[['), chunkKey);
  await phone.tapTab('Routes');
  await findRouteRows(phone).click();
  await expect(phone.findText(/couldn’t be read/)).toBeVisible();
  await captureScreenshots(phone, 'route-detail-unreadable');
});

test('Routes when storage fails', async ({ environment }) => {
  const phone = await environment.createOnboardedPhone();
  await phone.page.evaluate(() => {
    devPhone.services.storage.getAllKeys = () => Promise.reject(new Error('disk I/O error'));
  });
  await phone.tapTab('Routes');
  await expect(phone.findButton('Try again')).toBeVisible();
  await captureScreenshots(phone, 'routes-error');
  expect(phone.errors.splice(0)).toEqual([expect.stringContaining('disk I/O error')]);
});
