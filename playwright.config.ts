import { defineConfig } from '@playwright/test';
import { sync as findExecutable } from 'which';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];
/** The first four cost a second of CPU per browser context. The rest contact the network. */
const DISABLED_FEATURES = [
  'InitialWebUI',
  'PreloadTopChromeWebUI',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
  'AutofillServerCommunication',
  'DialMediaRouteProvider',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'Translate',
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
