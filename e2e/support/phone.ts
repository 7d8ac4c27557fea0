import type { Browser } from '@playwright/test';
import { DEV_SETTINGS_KEY, type DevSettings } from '../../dev/DevPhone';
import { DEVICE_STATE_KEY } from '../../dev/fakes/DeviceState';

interface PhoneSetup {
  previewUrl: string;
  settings: DevSettings;
  clockOffsetMs: number;
}

/** Opens a fresh installation in its own browser context. `devPhone` is a global of its page. */
export async function openPhone(
  browser: Browser,
  { previewUrl, settings, clockOffsetMs }: PhoneSetup,
) {
  const localStorage = [
    { name: DEV_SETTINGS_KEY, value: JSON.stringify(settings) },
    { name: DEVICE_STATE_KEY, value: JSON.stringify({ clockOffsetMs }) },
  ];
  const context = await browser.newContext({
    storageState: { cookies: [], origins: [{ origin: previewUrl, localStorage }] },
  });
  await context.addInitScript(() => {
    // Lets setColorScheme reach the MediaQueryList that the app listens to.
    const createQuery = window.matchMedia.bind(window);
    const queries: Record<string, MediaQueryList> = {};
    window.matchMedia = (query) => (queries[query] ??= createQuery(query));
  });
  const page = await context.newPage();

  const errors: string[] = [];
  page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
  page.on('console', (message) => {
    // Messages without arguments come from the browser itself, such as a failed request.
    if (message.type() === 'error' && message.args().length > 0) errors.push(message.text());
  });

  /** Starts the app from the deep link `alongside://<path>`. */
  async function openLink(path: string) {
    await page.goto(`${previewUrl}/${path}`);
    await page.getByRole('button').first().waitFor();
  }
  await openLink('');

  return {
    page,
    /** Uncaught and reported errors. A test fails unless this is empty when it ends. */
    errors,
    openLink,
    async restartApp() {
      // A test reloads within milliseconds of its last tap, while that tap is still being stored.
      await page.evaluate(() => devPhone.controls.flushStorage());
      await openLink('');
    },
    /** Finds visible text only, because screens below the top one stay mounted. */
    findText: (text: string | RegExp) =>
      page.getByText(text, { exact: true }).filter({ visible: true }),
    findButton: (name: string | RegExp) => page.getByRole('button', { name, exact: true }),
    tapButton: (name: string | RegExp) => page.getByRole('button', { name, exact: true }).click(),
    tapSheetButton: (name: string) =>
      page.getByRole('dialog').getByRole('button', { name, exact: true }).click(),
    tapTab: (name: string) => page.getByRole('tab', { name }).click(),
    addSteps: (steps: number) => page.evaluate((count) => devPhone.controls.addSteps(count), steps),
    setOnline: (isOnline: boolean) =>
      page.evaluate((value) => devPhone.services.network.setConnected(value), isOnline),
    async setColorScheme(colorScheme: 'light' | 'dark') {
      await page.emulateMedia({ colorScheme });
      // Chromium omits the change event if a render reads `matches` before the next frame.
      await page.evaluate(() => {
        const query = window.matchMedia('(prefers-color-scheme: dark)');
        query.dispatchEvent(new MediaQueryListEvent('change', { matches: query.matches }));
      });
    },
    listNotifications: () =>
      page.evaluate(async () => {
        await devPhone.controls.deliverPushMessages();
        return devPhone.services.notifications.listDelivered();
      }),
  };
}

export type Phone = Awaited<ReturnType<typeof openPhone>>;
