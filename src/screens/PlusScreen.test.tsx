import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createTestStore } from '../../test/createTestStore';
import {
  mockEntitlements,
  OWN_SUBSCRIPTION,
  PARTNER_SUBSCRIPTION,
} from '../../test/mockEntitlements';
import { advanceUiTime, pressControl, renderScreen } from '../../test/renderScreen';
import { completeOnboarding, signIn } from '../../test/sessions';

async function createSignedOutApp() {
  const app = await createTestStore();
  await completeOnboarding(app);
  jest.spyOn(app.services.billing, 'purchase');
  return app;
}

async function createSignedInApp(entitlements = {}) {
  const app = await createSignedOutApp();
  mockEntitlements(app.server, entitlements);
  await signIn(app);
  return app;
}

it('states the renewal terms of the selected plan', async () => {
  await renderScreen(await createSignedOutApp(), 'Plus');

  await pressControl(/^Monthly/, 'radio');

  expect(screen.getByText(/renews automatically at \$3\.99 a month/)).toBeOnTheScreen();
});

it.each([
  ['Terms', 'termsUrl'],
  ['Privacy', 'privacyUrl'],
])('opens the %s link at the configured %s', async (label, configKey) => {
  const app = await createSignedOutApp();
  jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderScreen(app, 'Plus');

  await pressControl(label, 'link');

  expect(Linking.openURL).toHaveBeenLastCalledWith(app.services.config[configKey]);
});

it('loads unavailable offers again on request', async () => {
  const app = await createSignedOutApp();
  app.services.billing.setOffersBehavior('unavailable');
  await renderScreen(app, 'Plus');
  app.services.billing.setOffersBehavior('available');

  await pressControl('Try again');

  expect(screen.getByRole('button', { name: 'Subscribe' })).toBeEnabled();
});

it('does not charge a user who leaves Sign In without signing in', async () => {
  const app = await createSignedOutApp();
  const navigationRef = await renderScreen(app, 'Plus');
  await pressControl('Subscribe');

  act(() => navigationRef.goBack());
  await advanceUiTime();

  expect(app.services.billing.purchase).not.toHaveBeenCalled();
});

it('disables Subscribe while a paid purchase is unrecorded', async () => {
  await renderScreen(await createSignedInApp(), 'Plus');

  await pressControl('Subscribe');

  expect(screen.getByText('Your purchase isn’t confirmed yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Subscribe' })).toBeDisabled();
});

it.each([
  [0, 'Not now'],
  [1, 'Subscribe anyway'],
])(
  'makes %i purchases when a user whom the partner covers taps "%s"',
  async (expectedCount, label) => {
    const app = await createSignedInApp({ partner: PARTNER_SUBSCRIPTION });
    await renderScreen(app, 'Plus');
    await pressControl('See plans anyway');
    await pressControl('Subscribe');

    await pressControl(label);

    expect(app.services.billing.purchase).toHaveBeenCalledTimes(expectedCount);
  },
);

it("opens the store's settings from Manage", async () => {
  const app = await createSignedInApp({ own: OWN_SUBSCRIPTION });
  jest.spyOn(app.services.billing, 'showSubscriptionSettings').mockResolvedValue();
  await renderScreen(app, 'Plus');

  await pressControl('Manage subscription');

  expect(app.services.billing.showSubscriptionSettings).toHaveBeenCalled();
});

it('names the other store instead of offering Manage for its subscription', async () => {
  const app = await createSignedInApp({ own: { ...OWN_SUBSCRIPTION, store: 'playStore' } });

  await renderScreen(app, 'Plus');

  expect(screen.getByText(/You subscribed through Google Play/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Manage subscription' })).toBeNull();
});
