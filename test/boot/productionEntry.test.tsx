import { render, screen } from '@testing-library/react-native';
import { AppRegistry, AppState, Linking, Platform, View } from 'react-native';
import { widgetResources } from '../../src/widgets/widgetResources';
import { getCalendars, installNativeModules } from './installNativeModules';

const mockCaptureException = jest.fn();
jest.mock('@sentry/react-native', () => ({
  ...jest.requireActual('@sentry/react-native'),
  captureException: mockCaptureException,
}));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// react-native-toast-notifications renders this deprecated native view, whose getter logs a warning.
jest.spyOn(jest.requireActual('react-native'), 'SafeAreaView', 'get').mockReturnValue(View);

const WELCOME_TEXT = 'Walk together, even when apart.';

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');

jest.useFakeTimers();
installNativeModules();
jest.requireActual('../../index');

function renderApp(initialUrl: string | null = null) {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(initialUrl);
  const Root = registerComponent.mock.lastCall[1]();
  render(<Root />);
}

function emitAppState(status: string) {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  return Promise.all(calls.map(([, listener]) => listener(status)));
}

describe(`the production entry on ${Platform.OS}`, () => {
  it.each(['background-sync', 'alongside-location'])(
    'defines the task %s before rendering',
    (taskName) => {
      expect(jest.requireActual('expo-task-manager').isTaskDefined(taskName)).toBe(true);
    },
  );

  it('registers the headless widget task only on Android', () => {
    const taskNames = registerHeadlessTask.mock.calls.map(([taskName]) => taskName);

    expect(taskNames.includes('RNWidgetBackgroundTask')).toBe(Platform.OS === 'android');
  });

  it('reloads on a return to the foreground in another time zone', async () => {
    globalThis.expo.reloadAppAsync = jest.fn();
    getCalendars.mockReturnValueOnce([{ timeZone: 'Asia/Tokyo' }]);

    await emitAppState('active');

    expect(globalThis.expo.reloadAppAsync).toHaveBeenCalledTimes(1);
  });

  it('reaches Welcome without an error on a fresh installation', async () => {
    renderApp();

    expect(await screen.findByText(WELCOME_TEXT)).toBeOnTheScreen();
    expect(mockCaptureException).not.toHaveBeenCalled();
  });

  it('opens Welcome for a widget tap before onboarding', async () => {
    renderApp(widgetResources.homeUrl);

    expect(await screen.findByText(WELCOME_TEXT)).toBeOnTheScreen();
  });

  it('opens Privacy for Health Connect’s rationale link before onboarding', async () => {
    renderApp('alongside://privacy');

    expect(await screen.findByText('What we keep')).toBeOnTheScreen();
  });
});
