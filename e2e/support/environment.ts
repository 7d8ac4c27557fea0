import { randomUUID } from 'node:crypto';
import { expect, type Browser } from '@playwright/test';
import type { Backend } from './backend';
import { openPhone, type Phone } from './phone';

/** Thursday evening in the tests' time zone. */
export const START_TIME = '2027-01-14T18:00:00Z';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

interface EnvironmentSetup {
  browser: Browser;
  backend: Backend;
  previewUrl: string;
  timeZone: string;
}

/** Resets the backend, and returns factories for phones that share its clock. */
export async function createEnvironment({
  browser,
  backend,
  previewUrl,
  timeZone,
}: EnvironmentSetup) {
  const phones: Phone[] = [];
  await backend.http.post('/dev/reset');
  let clockOffsetMs = (await backend.http.post('/dev/clock', { time: START_TIME })).data.offsetMs;

  /** Returns a fresh installation on the Welcome screen. */
  async function createPhone() {
    const settings = {
      apiUrl: backend.url,
      phoneId: randomUUID(),
      isPanelHidden: true,
      hasInitialStepSample: false,
    };
    const phone = await openPhone(browser, { previewUrl, settings, clockOffsetMs });
    phones.push(phone);
    return phone;
  }

  /** Returns a phone on Home, with the default goals, the health store and a running preview. */
  async function createOnboardedPhone() {
    const phone = await createPhone();
    await phone.page.evaluate(() => devPhone.controls.completeOnboarding());
    return phone;
  }

  async function createSignedInPhone(email: string, displayName?: string) {
    const phone = await createOnboardedPhone();
    await phone.page.evaluate((user) => devPhone.controls.signIn(user.email, user.displayName), {
      email,
      displayName,
    });
    return { ...phone, email };
  }

  /** Returns two paired phones on Home, each with `historyDays` of step history. */
  async function createCouple({ names = ['Maya', 'Jonah'], historyDays = 0 } = {}) {
    const { data: users } = await backend.http.post('/dev/couples', {
      names,
      historyDays,
      timeZone,
    });
    const [maya, jonah] = await Promise.all([
      createSignedInPhone(users[0].email),
      createSignedInPhone(users[1].email),
    ]);
    await expect(maya.findText(names[1])).toBeVisible();
    await expect(jonah.findText(names[0])).toBeVisible();
    return { maya, jonah };
  }

  /** Advances the clocks of the backend and of every open phone. */
  async function advanceClock(advanceMs: number) {
    clockOffsetMs = (await backend.http.post('/dev/clock', { advanceMs })).data.offsetMs;
    const openPages = phones.map(({ page }) => page).filter((page) => !page.isClosed());
    await Promise.all(
      openPages.map((page) =>
        page.evaluate((durationMs) => devPhone.controls.advanceClock(durationMs), advanceMs),
      ),
    );
  }

  return {
    phones,
    createPhone,
    createOnboardedPhone,
    createSignedInPhone,
    createCouple,
    advanceClock,
  };
}

export type Environment = Awaited<ReturnType<typeof createEnvironment>>;
