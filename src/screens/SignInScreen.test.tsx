import { act, fireEvent, screen } from '@testing-library/react-native';

import { createTestStore } from '../../test/createTestStore';
import { advanceUiTime, pressControl, renderScreen } from '../../test/renderScreen';
import { ACCOUNT, ACTIVE_PAIRING, completeOnboarding, delayResponse } from '../../test/sessions';

const VERIFY_RESPONSE = { body: { token: 'session-token', account: ACCOUNT } };

/** Opens Sign In through the "Create an invite" button on Pairing. */
async function renderSignIn() {
  const app = await createTestStore();
  await completeOnboarding(app);
  app.server.setResponse('GET /auth/methods', { body: { email: true, phone: false } });
  app.server.setResponse('POST /auth/email', { status: 204 });
  app.server.setResponse('POST /auth/verify', VERIFY_RESPONSE);
  const navigationRef = await renderScreen(app, 'Pairing');
  await pressControl('Create an invite');
  return { app, navigationRef };
}

async function requestCode() {
  fireEvent.changeText(screen.getByLabelText('Email'), ACCOUNT.email);
  await advanceUiTime();
  await pressControl('Send code');
}

async function enterCode() {
  fireEvent.changeText(screen.getByLabelText('Sign-in code'), '123 456');
  await advanceUiTime();
}

async function openSignInLink(navigationRef) {
  act(() => navigationRef.navigate('SignIn', { token: 'link-token' }));
  await advanceUiTime();
}

it('offers no phone sign-in when the server has no SMS sender', async () => {
  await renderSignIn();

  expect(screen.getByLabelText('Email')).toBeVisible();
  expect(screen.queryByText('Use a phone number instead')).toBeNull();
});

it('verifies a link at once when this screen requested it', async () => {
  const { app, navigationRef } = await renderSignIn();
  await requestCode();

  await openSignInLink(navigationRef);

  expect(app.server.listRequests('POST /auth/verify')).toMatchObject([
    { body: { method: 'link', token: 'link-token' } },
  ]);
});

it('waits for a confirmation before verifying an unrequested link', async () => {
  const { app, navigationRef } = await renderSignIn();

  await openSignInLink(navigationRef);

  expect(screen.getByText('Finish signing in')).toBeVisible();
  expect(app.server.listRequests('POST /auth/verify')).toEqual([]);
});

it('sends a code once when it is submitted again during verification', async () => {
  const { app } = await renderSignIn();
  delayResponse(app, 'POST /auth/verify', VERIFY_RESPONSE);
  await requestCode();
  await enterCode();

  fireEvent(screen.getByLabelText('Sign-in code'), 'submitEditing');
  await advanceUiTime();

  expect(app.server.listRequests('POST /auth/verify')).toMatchObject([
    { body: { code: '123456' } },
  ]);
});

it('creates the requested invite after sign-in', async () => {
  const { app } = await renderSignIn();

  await requestCode();
  await enterCode();

  expect(app.server.listRequests('POST /pairings')).toHaveLength(1);
});

it('creates no invite when sign-in restores an active pairing', async () => {
  const { app } = await renderSignIn();
  app.server.setResponse('GET /pairings/current', { body: { pairing: ACTIVE_PAIRING } });

  await requestCode();
  await enterCode();

  expect(screen.getByText('You’re paired with Jonah')).toBeVisible();
  expect(app.server.listRequests('POST /pairings')).toEqual([]);
});

it('returns from the code to the typed address on the system back action', async () => {
  const { navigationRef } = await renderSignIn();
  await requestCode();

  act(() => navigationRef.goBack());
  await advanceUiTime();

  expect(screen.getByLabelText('Email')).toHaveDisplayValue(ACCOUNT.email);
});
