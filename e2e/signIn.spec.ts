import { signOut } from './support/account';
import { MINUTE_MS } from './support/environment';
import { expect, test } from './support/fixtures';
import { findPartnerCard } from './support/pairing';
import {
  findField,
  openSignIn,
  requestEmailCode,
  saveName,
  signInWithEmail,
} from './support/signIn';

const EMAIL = 'maya@example.com';

test('signs in with an email address typed with capitals and spaces', async ({
  environment,
  backend,
}) => {
  const phone = await environment.createOnboardedPhone();
  await openSignIn(phone);

  await signInWithEmail(phone, backend, ' Maya@Example.com ', 'Maya');

  await expect(phone.findButton(`Maya ${EMAIL}`)).toBeVisible();
});

test('signs in with the code from a text message', async ({ environment, backend }) => {
  const phone = await environment.createOnboardedPhone();
  await openSignIn(phone);

  await phone.tapButton('Use a phone number instead');
  await findField(phone, 'Phone number').fill('+1 (202) 555-0142');
  await phone.tapButton('Send code');
  const { code } = await backend.readLatestMessage('+12025550142');
  await findField(phone, 'Sign-in code').fill(code);
  await saveName(phone, 'Maya');

  await expect(phone.findButton('Maya +12025550142')).toBeVisible();
});

test('signs in from the emailed link after a confirmation', async ({ environment, backend }) => {
  const phone = await environment.createOnboardedPhone();
  await openSignIn(phone);
  const { link } = await requestEmailCode(phone, backend, EMAIL);

  await phone.openLink(`sign-in${new URL(link).search}`);
  await phone.tapButton('Sign in');
  await saveName(phone, 'Maya');

  await expect(phone.findText('Good evening, Maya')).toBeVisible();
});

test('continues to Welcome when the link opens a fresh installation', async ({
  environment,
  backend,
}) => {
  const phone = await environment.createPhone();
  await backend.http.post('/auth/email', { email: EMAIL });
  const { link } = await backend.readLatestMessage(EMAIL);

  await phone.openLink(`sign-in${new URL(link).search}`);
  await phone.tapButton('Sign in');
  await saveName(phone, 'Maya');

  await expect(phone.findText('Walk together, even when apart.')).toBeVisible();
});

test('replaces an expired code with a new one', async ({ environment, backend }) => {
  const phone = await environment.createOnboardedPhone();
  await openSignIn(phone);
  const expiredMessage = await requestEmailCode(phone, backend, EMAIL);
  await environment.advanceClock(11 * MINUTE_MS);
  await findField(phone, 'Sign-in code').fill(expiredMessage.code);
  await expect(phone.findText(/has expired or was already used/)).toBeVisible();

  await phone.tapButton('Send a new code');
  await expect(phone.findText('A new code is on its way.')).toBeVisible();
  await findField(phone, 'Sign-in code').fill((await backend.readLatestMessage(EMAIL)).code);

  await expect(findField(phone, 'Your name')).toBeVisible();
});

test('keeps the typed address when the server is unreachable', async ({ environment }) => {
  const phone = await environment.createOnboardedPhone();
  await phone.setOnline(false);
  await openSignIn(phone);

  await findField(phone, 'Email').fill(EMAIL);
  await phone.tapButton('Send code');

  await expect(phone.findText(/Check your connection/)).toBeVisible();
  await expect(findField(phone, 'Email')).toHaveValue(EMAIL);
});

test('restores the history and the pairing on a new phone', async ({ environment, backend }) => {
  const { maya } = await environment.createCouple({ historyDays: 30 });
  const newPhone = await environment.createOnboardedPhone();

  await openSignIn(newPhone);
  await signInWithEmail(newPhone, backend, maya.email);
  await expect(newPhone.findButton('Sign out')).toBeVisible();
  await newPhone.tapButton('Back');

  await expect(newPhone.findText('12 days')).toBeVisible();
  await expect(findPartnerCard(newPhone)).toContainText('6-day couple streak');
});

test('signs out the previous phone after a sign-in on another', async ({ environment }) => {
  const previousPhone = await environment.createSignedInPhone(EMAIL, 'Maya');

  await environment.createSignedInPhone(EMAIL);

  await expect(previousPhone.findButton('Sign in again')).toBeVisible();
});

test('replaces the partner card and keeps the steps on sign-out', async ({ environment }) => {
  const { maya } = await environment.createCouple();
  await maya.addSteps(3_500);

  await signOut(maya);
  await maya.tapButton('Back');

  await expect(maya.findText('50% of 7,000')).toBeVisible();
  await expect(findPartnerCard(maya)).toBeHidden();
  await expect(maya.findButton('Sign in again')).toBeVisible();
});
