import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { AppState } from 'react-native';
import { createTestStore } from '../test/createTestStore';
import { App } from './App';
import { createAppRuntime } from './store/createAppRuntime';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

/** Returns the retry button. Storage is readable again by then. */
async function renderAfterFailedRead() {
  const { services } = await createTestStore();
  jest.spyOn(services.crashReporter, 'reportError').mockImplementation();
  const multiGet = jest
    .spyOn(services.storage, 'multiGet')
    .mockRejectedValue(new Error('read failed'));
  render(<App runtime={createAppRuntime(services)} services={services} />);
  const retryButton = await screen.findByText('Back to Alongside');
  multiGet.mockRestore();
  return retryButton;
}

describe('a launch whose storage read fails', () => {
  it('hides the splash screen', async () => {
    await renderAfterFailedRead();

    expect(hideSplashScreen).toHaveBeenCalled();
  });

  it('opens the first screen on retry', async () => {
    fireEvent.press(await renderAfterFailedRead());

    expect(await screen.findByText('Continue')).toBeOnTheScreen();
  });

  it('retries when the app enters the foreground', async () => {
    await renderAfterFailedRead();
    const [, handleChange] = jest.mocked(AppState.addEventListener).mock.lastCall;

    await act(async () => handleChange('active'));

    expect(await screen.findByText('Continue')).toBeOnTheScreen();
  });
});
