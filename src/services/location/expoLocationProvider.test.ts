import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { AppState, Platform } from 'react-native';
import { expoLocationProvider as provider, LOCATION_TASK_NAME } from './expoLocationProvider';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: jest.fn(),
  getBackgroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  requestBackgroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

function createResponse(status, details = {}) {
  return { status, granted: status === 'granted', canAskAgain: status !== 'denied', ...details };
}

function mockPermissions(foreground, background = createResponse('undetermined')) {
  Location.getForegroundPermissionsAsync.mockResolvedValue(foreground);
  Location.requestForegroundPermissionsAsync.mockResolvedValue(foreground);
  Location.getBackgroundPermissionsAsync.mockResolvedValue(background);
}

async function runLocationTask(taskBody) {
  const handler = jest.fn();
  provider.setFixHandler(handler);
  await defineTask.mock.calls[0][1](taskBody);
  return handler.mock.calls[0][0];
}

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
  jest.resetAllMocks();
});

describe('permissions', () => {
  it.each([
    [{ ios: { scope: 'whenInUse', accuracy: 'full' } }, true],
    [{ ios: { scope: 'whenInUse', accuracy: 'reduced' } }, false],
    [{ android: { accuracy: 'fine' } }, true],
    [{ android: { accuracy: 'coarse' } }, false],
  ])('maps %j to isPrecise %s', async (details, isPrecise) => {
    mockPermissions(createResponse('granted', details));

    expect(await provider.getPermission()).toEqual({
      status: 'foreground',
      canAskAgain: true,
      isPrecise,
    });
  });

  it('reports always when background access is granted', async () => {
    mockPermissions(createResponse('granted'), createResponse('granted'));

    expect((await provider.getPermission()).status).toBe('always');
  });

  it.each([
    ['foreground', 'granted', 0],
    ['always', 'denied', 0],
    ['always', 'granted', 1],
  ])(
    'for scope %s with foreground access %s, makes %d background requests',
    async (scope, status, expectedCount) => {
      mockPermissions(createResponse(status));

      await provider.requestPermission(scope);

      expect(Location.requestBackgroundPermissionsAsync).toHaveBeenCalledTimes(expectedCount);
    },
  );
});

describe('the location task', () => {
  it('converts the reported locations to fixes', async () => {
    const locations = [
      { coords: { latitude: 51.5, longitude: -0.1, accuracy: 4.7 }, timestamp: 1000.4 },
    ];

    expect(await runLocationTask({ data: { locations }, error: null })).toEqual([
      { lat: 51.5, lng: -0.1, accuracyM: 4.7, time: 1000 },
    ]);
  });

  it.each([
    ['shifts them if the device clock is fast', 2000, [3_600_000, 3_602_000]],
    ['keeps their times if the system delayed them', 3_602_000, [0, 2000]],
  ])('given Android fixes an hour old, %s', async (_name, currentFixTime, expectedTimes) => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(Date, 'now').mockReturnValue(3_602_000);
    Location.getCurrentPositionAsync.mockResolvedValue({ coords: {}, timestamp: currentFixTime });
    const locations = [0, 2000].map((timestamp) => ({ coords: {}, timestamp }));

    const fixes = await runLocationTask({ data: { locations }, error: null });

    expect(fixes.map(({ time }) => time)).toEqual(expectedTimes);
  });

  it('delivers an empty batch for an iOS location error', async () => {
    const error = { code: 0, message: 'Error Domain=kCLErrorDomain Code=0' };

    expect(await runLocationTask({ data: null, error })).toEqual([]);
  });
});

describe('updates', () => {
  it.each(['stride', 'continuous'])(
    'are visible and do not stop at rest in %s mode',
    async (mode) => {
      Location.hasServicesEnabledAsync.mockResolvedValue(true);

      await provider.startUpdates(mode);

      expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith(
        LOCATION_TASK_NAME,
        expect.objectContaining({
          distanceInterval: 0,
          pausesUpdatesAutomatically: false,
          showsBackgroundLocationIndicator: true,
          foregroundService: expect.any(Object),
        }),
      );
    },
  );

  it('are not started on iOS while Location Services are off', async () => {
    Location.hasServicesEnabledAsync.mockResolvedValue(false);

    await provider.startUpdates('stride');

    expect(Location.startLocationUpdatesAsync).not.toHaveBeenCalled();
  });

  it.each([
    ['background', 0],
    ['active', 1],
  ])('on Android in app state %s are started %d times', async (appState, expectedCount) => {
    jest.replaceProperty(Platform, 'OS', 'android');
    AppState.currentState = appState;

    await provider.startUpdates('stride');

    expect(Location.startLocationUpdatesAsync).toHaveBeenCalledTimes(expectedCount);
  });

  it('are not stopped if the task is not registered', async () => {
    Location.hasStartedLocationUpdatesAsync.mockResolvedValue(false);

    await provider.stopUpdates();

    expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
  });
});

it('resolves getCurrentFix to null when the position is unavailable', async () => {
  Location.getCurrentPositionAsync.mockRejectedValue(new Error('Current location is unavailable'));

  expect(await provider.getCurrentFix()).toBeNull();
});

it('resolves getCurrentFix to null when the system does not answer for 10 seconds', async () => {
  jest.useFakeTimers();
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
  const handleFix = jest.fn();

  void provider.getCurrentFix().then(handleFix);
  await jest.advanceTimersByTimeAsync(10_000);

  expect(handleFix).toHaveBeenCalledWith(null);
});
