import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createNotifications } from './createNotifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { TIME_INTERVAL: 'timeInterval' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = jest.mocked(ExpoNotifications);
const REMINDER = { kind: 'continuousReminder', title: 'Title', body: 'Body' } as const;

function createResponse(kind: string) {
  return { notification: { request: { content: { data: { kind } } } } };
}

beforeEach(() => jest.resetAllMocks());
afterEach(() => jest.restoreAllMocks());

it.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
])('converts the permission %j to %s', async (response, expected) => {
  library.getPermissionsAsync.mockResolvedValue(response);

  expect(await createNotifications().getPermission()).toBe(expected);
});

it('creates the Android channel before it requests permission', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  library.requestPermissionsAsync.mockImplementation(async () => ({
    granted: library.setNotificationChannelAsync.mock.calls.length > 0,
  }));

  expect(await createNotifications().requestPermission()).toBe('granted');
});

it.each([
  [90_000, 90],
  [0, 1],
])('schedules a delay of %d ms as %d s', async (delayMs, seconds) => {
  await createNotifications().scheduleNotification({
    ...REMINDER,
    trigger: { delayMs, repeats: false },
  });

  expect(library.scheduleNotificationAsync.mock.calls[0][0]).toMatchObject({
    identifier: 'continuousReminder',
    trigger: { type: 'timeInterval', seconds },
  });
});

it('cancels both the pending and the shown notification of a kind', async () => {
  await createNotifications().cancelNotification('strideIdle');

  expect(library.cancelScheduledNotificationAsync).toHaveBeenCalledWith('strideIdle');
  expect(library.dismissNotificationAsync).toHaveBeenCalledWith('strideIdle');
});

it('reports the tap that launched the app', () => {
  library.getLastNotificationResponse.mockReturnValue(createResponse('partnerArrived'));
  const listener = jest.fn();

  createNotifications().onTap(listener);

  expect(listener.mock.calls).toEqual([['partnerArrived']]);
});

it('ignores a tap on an unknown kind', () => {
  const listener = jest.fn();
  createNotifications().onTap(listener);

  library.addNotificationResponseReceivedListener.mock.calls[0][0](createResponse('futureKind'));

  expect(listener).not.toHaveBeenCalled();
});
