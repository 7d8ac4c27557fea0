import { getCalendars, getLocales, Weekday } from 'expo-localization';
import { deviceLocale } from './deviceLocale';

jest.mock('expo-localization');

function readPreferences({ measurementSystem = null, firstWeekday = null }) {
  jest.mocked(getLocales).mockReturnValue([{ measurementSystem }]);
  jest.mocked(getCalendars).mockReturnValue([{ firstWeekday }]);
  return deviceLocale.getPreferences();
}

it.each([
  ['us', 'imperial'],
  ['uk', 'imperial'],
  ['metric', 'metric'],
  [null, 'metric'],
])('maps the measurement system %p to %s units', (measurementSystem, expected) => {
  expect(readPreferences({ measurementSystem }).units).toBe(expected);
});

it.each([
  [Weekday.SUNDAY, 0],
  [Weekday.MONDAY, 1],
  [Weekday.SATURDAY, 6],
  [null, 1],
])('maps the first weekday %p to the day index %i', (firstWeekday, expected) => {
  expect(readPreferences({ firstWeekday }).weekStartsOn).toBe(expected);
});
