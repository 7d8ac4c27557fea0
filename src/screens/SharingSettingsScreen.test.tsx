import { act, fireEvent, screen } from '@testing-library/react-native';
import { createSharingWalker, createWalker } from '../../test/createWalker';
import { advanceUiTime, pressControl, renderScreen } from '../../test/renderScreen';
import { signOut } from '../store/session/thunks';

async function renderContinuousSheet() {
  const { app, backend } = await createWalker();
  const navigationRef = await renderScreen(app, 'SharingSettings');
  await pressControl(/^Continuous sharing/, 'switch');
  return { app, backend, navigationRef };
}

it('shares nothing while the continuous sheet is unconfirmed', async () => {
  const { backend } = await renderContinuousSheet();

  expect(screen.getByText('Share between walks too?')).toBeTruthy();
  expect(backend.getVisibleLevel()).toBe('off');
});

it('withdraws a continuous upgrade that is cancelled before its response', async () => {
  const { app, backend } = await renderContinuousSheet();
  app.services.transport.http.interceptors.response.use((response) =>
    response.config.method === 'put'
      ? new Promise((resolve) => setTimeout(resolve, 2000, response))
      : response,
  );
  await pressControl('Share continuously');
  expect(backend.getVisibleLevel()).toBe('approximate');

  await pressControl('Not now');
  await advanceUiTime(5000);

  expect(backend.getVisibleLevel()).toBe('off');
  expect(screen.getByRole('switch', { name: /^Continuous sharing/ })).not.toBeChecked();
});

it('keeps the continuous sheet open with the reason when offline', async () => {
  const { backend } = await renderContinuousSheet();
  backend.setFault('offline');

  await pressControl('Share continuously');

  expect(screen.getByText(/needs a connection/)).toBeTruthy();
});

it('reports steps as visible until the server confirms hiding them', async () => {
  const { app, backend } = await createWalker();
  await renderScreen(app, 'SharingSettings');
  backend.setFault('offline');

  await pressControl(/^Share step progress/, 'switch');

  expect(screen.getByText(/Right now Jonah sees your steps/)).toBeTruthy();
});

it('changes the level of the running stride', async () => {
  const { app, backend } = await createSharingWalker('precise');
  await renderScreen(app, 'SharingSettings');

  await pressControl(/^Approximate/, 'radio');

  expect(backend.getVisibleLevel()).toBe('approximate');
});

it('offers sign-in instead of an invite after signing out of a pairing', async () => {
  const { app } = await createWalker();
  await renderScreen(app, 'SharingSettings');

  await act(() => app.dispatch(signOut()));

  expect(screen.getByRole('button', { name: 'Sign in again' })).toBeVisible();
});

it('does not describe the Off level as unshared during continuous sharing', async () => {
  await renderContinuousSheet();

  await pressControl('Share continuously');

  expect(screen.getByRole('radio', { name: /^Off/ })).toHaveTextContent(
    /Continuous sharing stays on/,
  );
});

it('closes an open sheet when another screen opens', async () => {
  const { navigationRef } = await renderContinuousSheet();

  act(() => navigationRef.navigate('PartnerLive'));
  await advanceUiTime();

  expect(
    screen.queryByText('Share between walks too?', { includeHiddenElements: true }),
  ).toBeNull();
});

it('reports a pairing that was ended offline as not ended yet', async () => {
  const { app, backend } = await createWalker();
  await renderScreen(app, 'SharingSettings');
  backend.setFault('offline');
  await pressControl(/^End pairing/);

  fireEvent.press(screen.getAllByText('End pairing').at(-1));
  await advanceUiTime(1000);

  expect(screen.getByText(/hasn’t ended yet/)).toBeVisible();
});
