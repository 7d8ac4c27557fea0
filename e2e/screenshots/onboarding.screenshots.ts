import { test } from '../support/fixtures';
import { captureScreenshots } from '../support/screenshots';
import { findField, requestEmailCode } from '../support/signIn';

test('onboarding', async ({ environment }) => {
  const phone = await environment.createPhone();
  await captureScreenshots(phone, 'welcome');
  await captureScreenshots(phone, 'welcome', 'small');

  await phone.tapButton('Continue');
  await captureScreenshots(phone, 'step-source');
  await phone.page.evaluate(() => devPhone.services.stepSources.health.setPermission('denied'));
  await phone.tapButton('Continue');
  await captureScreenshots(phone, 'step-source-denied');
  await captureScreenshots(phone, 'step-source-denied', 'small');

  await phone.tapButton('Continue anyway');
  await captureScreenshots(phone, 'goals');
  await captureScreenshots(phone, 'goals', 'small');
  await findField(phone, 'Daily goal').fill('250');
  await findField(phone, 'Weekly goal').fill('7.5');
  await phone.tapButton('Save');
  await captureScreenshots(phone, 'goals-invalid');
  await phone.tapButton('Back');
  await captureScreenshots(phone, 'goals-discard');
});

test('sign-in', async ({ environment, backend }) => {
  const phone = await environment.createOnboardedPhone();
  await phone.tapButton('Invite a partner');
  await phone.tapButton('Create an invite');
  await captureScreenshots(phone, 'sign-in');

  await phone.tapButton('Use a phone number instead');
  await findField(phone, 'Phone number').fill('555 0142');
  await phone.tapButton('Send code');
  await phone.page.getByRole('alert').waitFor();
  await captureScreenshots(phone, 'sign-in-phone-invalid');

  await phone.tapButton('Use email instead');
  const { code, link } = await requestEmailCode(phone, backend, 'maya@example.com');
  await findField(phone, 'Sign-in code').fill(code.slice(0, 4));
  await captureScreenshots(phone, 'sign-in-code');
  await captureScreenshots(phone, 'sign-in-code', 'small');
  await findField(phone, 'Sign-in code').fill(code.slice(0, 5) + ((Number(code[5]) + 1) % 10));
  await phone.page.getByRole('alert').waitFor();
  await captureScreenshots(phone, 'sign-in-code-incorrect');

  await phone.openLink(`sign-in${new URL(link).search}`);
  await captureScreenshots(phone, 'sign-in-link');
  await phone.tapButton('Sign in');
  await findField(phone, 'Your name').fill('Maya');
  await captureScreenshots(phone, 'display-name');
});
