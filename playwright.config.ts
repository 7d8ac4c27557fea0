import { defineConfig } from '@playwright/test';
import { sync as findExecutable } from 'which';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];
/** Replaces Playwright's own --disable-features list. */
const DISABLED_FEATURES = [
  // The browser's own web UI costs a second of CPU per context.
  'InitialWebUI',
  'PreloadTopChromeWebUI',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
  // Background network requests.
  'AimEnabled',
  'AutofillServerCommunication',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PreconnectToSearch',
  // Playwright requires these to be off.
  'DestroyProfileOnBrowserClose',
  'HttpsUpgrades',
  'PaintHolding',
];

function findChromium(): string {
  const path = CHROMIUM_COMMANDS.map((name) => findExecutable(name, { nothrow: true })).find(
    Boolean,
  );
  if (!path) throw new Error(`PATH must contain one of: ${CHROMIUM_COMMANDS.join(', ')}`);
  return path;
}

export default defineConfig({
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    actionTimeout: 15_000,
    viewport: { width: 390, height: 844 },
    // Metric units, a 12-hour clock and weeks that start on Monday.
    locale: 'en-AU',
    timezoneId: 'Europe/London',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: {
      executablePath: findChromium(),
      args: [`--disable-features=${DISABLED_FEATURES.join(',')}`],
    },
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      testMatch: '*.screenshots.ts',
      use: { deviceScaleFactor: 2 },
    },
  ],
});
