import { NativeModules, Platform } from 'react-native';

const UNDETERMINED = { status: 'undetermined', granted: false, canAskAgain: true };
const BACKGROUND_TASKS_AVAILABLE = 2;

export const getCalendars = jest.fn(() => [{ timeZone: 'Europe/London', firstWeekday: 2 }]);

/** Returns app.config.ts as a build with the required settings embeds it. */
function loadAppConfig() {
  jest.replaceProperty(process, 'env', {
    ...process.env,
    API_URL: 'https://api.alongside.test',
    TERMS_URL: 'https://alongside.test/terms',
    PRIVACY_URL: 'https://alongside.test/privacy',
  });
  return jest.requireActual('../../app.config').default;
}

function createExpoModules(): Record<string, object> {
  return {
    ExponentConstants: { manifest: loadAppConfig(), executionEnvironment: 'bare' },
    ExpoBackgroundTask: {
      getStatusAsync: async () => BACKGROUND_TASKS_AVAILABLE,
      registerTaskAsync: jest.fn(),
    },
    ExpoLocalization: { getCalendars, getLocales: () => [{ measurementSystem: 'uk' }] },
    ExpoLocation: {
      getForegroundPermissionsAsync: async () => UNDETERMINED,
      hasStartedLocationUpdatesAsync: async () => false,
    },
    ExpoMaps: {},
    ExpoNetwork: { getNetworkStateAsync: async () => ({ type: 'WIFI', isConnected: true }) },
    ExpoNotificationPermissionsModule: { getPermissionsAsync: async () => UNDETERMINED },
    ExpoNotificationsEmitter: {
      getLastNotificationResponse: () => null,
      removeListeners: jest.fn(),
    },
    ExpoSecureStore: { getValueWithKeyAsync: async () => null, deleteValueWithKeyAsync: jest.fn() },
    StoreBilling: { getActiveTransactions: async () => [] },
    ...Platform.select({
      ios: { ExpoWidgets: { Widget: jest.fn(() => ({ updateTimeline: jest.fn() })) } },
      android: {
        ExpoLightSensor: {},
        ExpoNotificationChannelGroupManager: {},
        ExpoNotificationChannelManager: { setNotificationChannelAsync: jest.fn() },
        StepRecording: {},
      },
    }),
  };
}

function createReactNativeModules() {
  return Platform.select({
    ios: {
      AppleHealthKit: {},
      WatchConnectivity: {
        addListener: jest.fn(),
        removeListeners: jest.fn(),
        updateApplicationContext: jest.fn(),
      },
    },
    android: { AndroidWidget: { getWidgetInfo: async () => [] }, HealthConnect: {} },
  });
}

/**
 * Completes jest-expo's native modules with the replies of a fresh installation. A module exists
 * only on the platform that links it, so importing the other platform's library fails.
 */
export function installNativeModules() {
  Object.assign(NativeModules, createReactNativeModules());

  const expoModules = createExpoModules();
  const core = jest.requireMock('expo-modules-core');
  // jest-expo simulates Expo Go, in which several libraries disable themselves.
  delete core.NativeModulesProxy.ExpoGo;
  for (const methodName of ['requireNativeModule', 'requireOptionalNativeModule']) {
    const requireDefaultMock = core[methodName];
    core[methodName] = (name: string) =>
      name in expoModules
        ? Object.assign(new core.NativeModule(), expoModules[name])
        : requireDefaultMock(name);
  }
}
