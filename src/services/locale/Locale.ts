import type { Weekday } from '../../domain/dates';
import type { Units } from '../../domain/formatNumbers';

export interface LocalePreferences {
  units: Units;
  weekStartsOn: Weekday;
}

export interface Locale {
  getPreferences(): LocalePreferences;
}
