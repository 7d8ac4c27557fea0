import { getCalendars, getLocales, Weekday as CalendarWeekday } from 'expo-localization';
import type { Weekday } from '../../domain/dates';
import type { Locale } from './Locale';

export const deviceLocale: Locale = {
  getPreferences() {
    const [{ measurementSystem }] = getLocales();
    const [{ firstWeekday }] = getCalendars();
    return {
      units: measurementSystem === 'us' || measurementSystem === 'uk' ? 'imperial' : 'metric',
      weekStartsOn: ((firstWeekday ?? CalendarWeekday.MONDAY) - CalendarWeekday.SUNDAY) as Weekday,
    };
  },
};
