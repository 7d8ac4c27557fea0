import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Weekday } from '../../domain/dates';
import type { CountSource } from '../../domain/days';
import type { Units } from '../../domain/formatNumbers';
import { DEFAULT_GOALS, type Goals } from '../../domain/goals';
import type { LocalePreferences } from '../../services/locale/Locale';
import { localDataErased, signedIn } from '../events';
import type { SlicePersistence } from '../persistence';

/** The settings that are also stored in the account. */
export interface SyncedProfile extends Goals {
  displayName: string | null;
  stepSource: CountSource | 'none';
}

export interface ProfileState extends SyncedProfile {
  isOnboarded: boolean;
  localePreferences: LocalePreferences;
  /** The user's choices. A missing one follows the locale. */
  preferenceOverrides: Partial<LocalePreferences>;
}

const initialState: ProfileState = {
  ...DEFAULT_GOALS,
  displayName: null,
  stepSource: 'none',
  isOnboarded: false,
  localePreferences: { units: 'metric', weekStartsOn: 1 },
  preferenceOverrides: {},
};

const slice = createSlice({
  name: 'profile',
  initialState,
  reducers: {
    profileChanged(state, action: PayloadAction<Partial<SyncedProfile>>) {
      Object.assign(state, action.payload);
    },
    onboardingCompleted(state) {
      state.isOnboarded = true;
    },
    localeRead(state, action: PayloadAction<LocalePreferences>) {
      Object.assign(state.localePreferences, action.payload);
    },
    unitsChosen(state, action: PayloadAction<Units>) {
      state.preferenceOverrides.units = action.payload;
    },
    weekStartChosen(state, action: PayloadAction<Weekday>) {
      state.preferenceOverrides.weekStartsOn = action.payload;
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(signedIn, (state, { payload: { accountId, previousAccountId } }) => {
        if (previousAccountId !== null && previousAccountId !== accountId) {
          Object.assign(state, DEFAULT_GOALS, { displayName: null });
        }
      })
      .addCase(localDataErased, ({ localePreferences }) => ({
        ...initialState,
        localePreferences,
      }));
  },
});

export const { profileChanged, onboardingCompleted, localeRead, unitsChosen, weekStartChosen } =
  slice.actions;
export const profileReducer = slice.reducer;
export const profilePersistence: SlicePersistence<ProfileState> = { version: 1, migrations: {} };
