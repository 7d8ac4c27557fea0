import { AxeBuilder } from '@axe-core/playwright';
import { openAccountRow } from './support/account';
import { DAY_MS, MINUTE_MS } from './support/environment';
import { expect, test } from './support/fixtures';
import { createInvite, createUnpairedUsers, joinInvite } from './support/pairing';
import type { Phone } from './support/phone';
import { findRouteRows, seedRoutes } from './support/routes';
import { findField, openSignIn, requestEmailCode } from './support/signIn';
import {
  chooseLevel,
  findSwitch,
  openPartnerLive,
  openSharingSettings,
  simulateMovement,
  startStride,
} from './support/strides';

/** Asserts that axe has no serious or critical finding on the visible screen, in light and dark. */
async function expectNoViolations(phone: Phone) {
  for (const colorScheme of ['dark', 'light'] as const) {
    await phone.setColorScheme(colorScheme);
    // Legacy mode analyses in the page itself instead of opening a second one.
    const { violations } = await new AxeBuilder({ page: phone.page }).setLegacyMode().analyze();
    const findings = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) =>
        nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`),
      );
    expect.soft(findings, colorScheme).toEqual([]);
  }
}

test('Welcome, Step Source and Goals are accessible', async ({ environment }) => {
  const phone = await environment.createPhone();
  await expectNoViolations(phone);
  await phone.tapButton('Continue');
  await expectNoViolations(phone);
  await phone.tapButton('Continue');
  await findField(phone, 'Daily goal').waitFor();
  await expectNoViolations(phone);
});

test('each step of Sign In is accessible', async ({ environment, backend }) => {
  const phone = await environment.createOnboardedPhone();
  await openSignIn(phone);
  await expectNoViolations(phone);
  const { code } = await requestEmailCode(phone, backend, 'maya@example.com');
  await expectNoViolations(phone);
  await findField(phone, 'Sign-in code').fill(code);
  await findField(phone, 'Your name').waitFor();
  await expectNoViolations(phone);
});

test('each step of Pairing is accessible', async ({ environment }) => {
  const { maya, jonah } = await createUnpairedUsers(environment);
  const inviteCode = await createInvite(maya);
  await expectNoViolations(maya);
  await joinInvite(jonah, inviteCode);
  await expect(findField(jonah, 'Invite code')).toBeHidden();
  await expectNoViolations(jonah);
});

test('the tabs are accessible without a partner or Plus', async ({ environment }) => {
  const phone = await environment.createOnboardedPhone();
  await environment.advanceClock(8 * DAY_MS);
  for (const tab of ['Home', 'Together', 'Insights', 'Routes']) {
    await phone.tapTab(tab);
    await expectNoViolations(phone);
  }
});

test('the tabs are accessible with a partner and history', async ({ environment }) => {
  const { maya, jonah } = await environment.createCouple({ historyDays: 60 });
  await jonah.tapButton('Encourage');
  await expectNoViolations(jonah);
  await jonah.tapButton('Let’s walk');
  for (const tab of ['Home', 'Together', 'Insights']) {
    await maya.tapTab(tab);
    await expectNoViolations(maya);
  }
});

test('Routes and a route’s detail are accessible', async ({ environment }) => {
  const phone = await environment.createOnboardedPhone();
  await seedRoutes(phone, 3);
  await phone.tapTab('Routes');
  await findRouteRows(phone).first().waitFor();
  await expectNoViolations(phone);
  await findRouteRows(phone).first().click();
  await expectNoViolations(phone);
});

test('Stride, Partner Live and the summary are accessible', async ({ environment }) => {
  const { maya, jonah } = await environment.createCouple();
  await startStride(maya);
  await expectNoViolations(maya);
  await chooseLevel(maya, 'Precise');
  await expect(jonah.findText('Precise')).toBeVisible();
  await simulateMovement(environment, maya, 2 * MINUTE_MS);
  await expectNoViolations(maya);
  await openPartnerLive(jonah);
  await expectNoViolations(jonah);
  await maya.tapButton('Arrive');
  await expectNoViolations(maya);
});

test('Sharing Settings and its confirmation sheet are accessible', async ({ environment }) => {
  const { maya } = await environment.createCouple();
  await openSharingSettings(maya);
  await expectNoViolations(maya);
  await findSwitch(maya, 'Continuous sharing').click();
  await expectNoViolations(maya);
});

test('Account is accessible', async ({ environment }) => {
  const phone = await environment.createSignedInPhone('maya@example.com', 'Maya');
  await phone.tapButton('Account');
  await expectNoViolations(phone);
});

for (const title of ['Alongside Plus', 'Notifications', 'Your data', 'Privacy', 'Delete account']) {
  test(`${title} is accessible`, async ({ environment }) => {
    const phone = await environment.createSignedInPhone('maya@example.com', 'Maya');
    await openAccountRow(phone, title);
    await expectNoViolations(phone);
  });
}
