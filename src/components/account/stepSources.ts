import { Platform } from 'react-native';

import type { CountSource } from '../../domain/days';

export const STEP_SOURCE_NAMES: Record<CountSource | 'none', string> = {
  health: Platform.OS === 'android' ? 'Health Connect' : 'Apple Health',
  pedometer: 'Phone pedometer',
  none: 'Not chosen',
};
