import { reloadAppAsync } from 'expo';
import { AppState } from 'react-native';
import { reloadAppOnTimeZoneChange } from './reloadAppOnTimeZoneChange';

let mockTimeZone;
jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));
jest.mock('expo-localization', () => ({ getCalendars: () => [{ timeZone: mockTimeZone }] }));

const flushState = jest.fn();

function emitAppState(status) {
  return jest.mocked(AppState.addEventListener).mock.lastCall[1](status);
}

beforeEach(() => {
  jest.clearAllMocks();
  mockTimeZone = 'Asia/Tokyo';
  reloadAppOnTimeZoneChange(flushState);
});

it('reloads when the app returns to the foreground in another time zone', async () => {
  mockTimeZone = 'America/Los_Angeles';

  await emitAppState('active');

  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

it('does not reload before the state is stored', async () => {
  flushState.mockReturnValueOnce(new Promise(() => {}));
  mockTimeZone = 'America/Los_Angeles';

  emitAppState('active');
  await new Promise(setImmediate);

  expect(reloadAppAsync).not.toHaveBeenCalled();
});

it('does not reload in the same time zone', async () => {
  await emitAppState('active');

  expect(reloadAppAsync).not.toHaveBeenCalled();
});

it('does not reload in the background', async () => {
  mockTimeZone = 'America/Los_Angeles';

  await emitAppState('background');

  expect(reloadAppAsync).not.toHaveBeenCalled();
});
