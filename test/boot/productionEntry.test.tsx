import { captureException } from '@sentry/react-native';
import { render, screen } from '@testing-library/react-native';
import { AppRegistry, Platform } from 'react-native';
import { installNativeModules } from './installNativeModules';

jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

/** React Native loads its components lazily, so the first render includes their compilation. */
const FIRST_RENDER_TIMEOUT_MS = 120_000;

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');

jest.useFakeTimers();
installNativeModules();
jest.requireActual('../../index');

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

  it(
    'reaches Welcome without an error on a fresh installation',
    async () => {
      const Root = registerComponent.mock.lastCall[1]();

      render(<Root />);

      expect(await screen.findByText('Walk together, even when apart.')).toBeOnTheScreen();
      expect(captureException).not.toHaveBeenCalled();
    },
    FIRST_RENDER_TIMEOUT_MS,
  );
});
