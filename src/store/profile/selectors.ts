import { createSelector } from '@reduxjs/toolkit';
import type { LocalePreferences } from '../../services/locale/Locale';
import type { RootState } from '../types';
import type { SyncedProfile } from './slice';

type Profile = SyncedProfile & LocalePreferences;

export function selectIsOnboarded(state: RootState): boolean {
  return state.profile.isOnboarded;
}

export const selectProfile = createSelector(
  [(state: RootState) => state.profile],
  (profile): Profile => ({
    displayName: profile.displayName,
    dailyGoal: profile.dailyGoal,
    weeklyGoal: profile.weeklyGoal,
    stepSource: profile.stepSource,
    ...profile.localePreferences,
    ...profile.preferenceOverrides,
  }),
);
