import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createSharingWalker, createWalker, getSharingStatus } from '../../test/createWalker';
import { advanceUiTime, pressControl, renderScreen } from '../../test/renderScreen';
import { playHaptic, Text } from '../components/ui';
import { PREVIEW_DURATION_MS } from '../domain/entitlement';
import { updateCurrentTime } from '../store/clock/thunks';
import { setStrideLevel } from '../store/consent/thunks';
import { finishStride, startStride } from '../store/stride/thunks';

jest.mock('../components/ui/haptics');
jest.mock('../components/ui/Text', () => {
  const actualModule = jest.requireActual('../components/ui/Text');
  return { ...actualModule, Text: jest.fn(actualModule.Text) };
});

async function renderUnsharedStride() {
  const { app } = await createWalker();
  app.dispatch(startStride());
  return { app, navigationRef: await renderScreen(app, 'Stride') };
}

async function renderSharedStride() {
  const { app, backend } = await createSharingWalker();
  await renderScreen(app, 'Stride');
  return { app, backend };
}

beforeEach(() => jest.clearAllMocks());

it('re-renders only the timer when time passes', async () => {
  const { app } = await renderUnsharedStride();
  jest.mocked(Text).mockClear();

  await advanceUiTime(1000);
  await advanceUiTime(1000);
  await act(async () => app.dispatch(updateCurrentTime()));

  const renderedTexts = jest.mocked(Text).mock.calls.map(([{ children }]) => children);
  expect(renderedTexts).toEqual(['00:01', '00:02']);
});

it('holds the timer while the stride is paused', async () => {
  await renderUnsharedStride();
  await advanceUiTime(5000);

  await pressControl('Pause');
  await advanceUiTime(5000);

  expect(screen.getByRole('timer')).toHaveTextContent('00:05');
});

it.each(['Pause', 'Stop', 'Arrive', 'End'])('plays a haptic on %s', async (label) => {
  await renderUnsharedStride();

  await pressControl(label);

  expect(playHaptic).toHaveBeenCalledTimes(1);
});

it.each([
  ['Stop', 'Home'],
  ['Arrive', 'StrideSummary'],
  ['End', 'StrideSummary'],
])('leads from %s to %s', async (label, expectedRouteName) => {
  const { navigationRef } = await renderUnsharedStride();

  await pressControl(label);

  expect(navigationRef.getCurrentRoute().name).toBe(expectedRouteName);
});

it('opens the summary when the stride is ended outside the screen', async () => {
  const { app, navigationRef } = await renderUnsharedStride();

  await act(() => app.dispatch(finishStride('ended')));

  expect(navigationRef.getCurrentRoute().name).toBe('StrideSummary');
});

it('opens Plus and shares nothing when Precise is locked', async () => {
  const { app } = await createWalker();
  app.services.clock.advanceTime(PREVIEW_DURATION_MS);
  app.dispatch(updateCurrentTime());
  app.dispatch(startStride());
  const navigationRef = await renderScreen(app, 'Stride');

  await pressControl('Sharing: Off');
  await pressControl(/^Precise/, 'radio');

  expect(navigationRef.getCurrentRoute().name).toBe('Plus');
  expect(getSharingStatus(app).level).toBe('off');
});

it.each([
  ['Show my map', 'switch'],
  ['Sharing: Off', 'button'],
  ['Share approximate location', 'button'],
])('explains the permission before "%s" requests it', async (label, role) => {
  const { app } = await createWalker();
  await app.dispatch(setStrideLevel('approximate'));
  app.dispatch(startStride());
  await renderScreen(app, 'Stride');

  await pressControl(label, role);

  expect(screen.getByText(/your phone will ask/i)).toBeTruthy();
  expect((await app.services.location.getPermission()).status).toBe('undetermined');
});

it('offers the pedometer after a minute without steps', async () => {
  const { app } = await renderUnsharedStride();
  await advanceUiTime(60_000);

  await pressControl('Count steps live');

  expect(await app.services.stepSources.pedometer.getPermission()).toBe('granted');
});

it('warns about the last location while a Revoke is unconfirmed', async () => {
  const { backend } = await renderSharedStride();
  backend.setFault('offline');

  await pressControl('Revoke');
  await advanceUiTime(1000);

  expect(screen.getByText('Jonah may still see your last location')).toBeTruthy();
});

it.each([
  ['android', 1],
  ['ios', 0],
])('on %s shows %i battery tips while location is in use', async (os, expectedCount) => {
  const platform = jest.replaceProperty(Platform, 'OS', os);

  await renderSharedStride();

  platform.restore();
  expect(screen.queryAllByText('Keep your walk running')).toHaveLength(expectedCount);
});

it('does not label the chip Off before the server confirms a revoke', async () => {
  const { backend } = await renderSharedStride();
  backend.setFault('offline');

  await pressControl('Revoke');

  expect(screen.getByRole('button', { name: 'Sharing: Turning off…' })).toBeVisible();
});
