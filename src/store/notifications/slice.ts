import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ApiSchemas } from '../../api/types';
import type { IsoDate } from '../../domain/dates';
import type { NotificationPermission } from '../../services/notifications/Notifications';
import { localDataErased, signedIn } from '../events';
import type { SlicePersistence } from '../persistence';

export type NotificationPreferences = ApiSchemas['NotificationPreferences'];
export type NotificationGroup = keyof NotificationPreferences;

interface GoalMilestone {
  /** Null before the phone's first sign-in, whose account takes over the steps. */
  accountId: string | null;
  date: IsoDate;
  percent: number;
}

export interface NotificationsState {
  preferences: NotificationPreferences;
  /** `null` until it is first read after launch. */
  permission: NotificationPermission | null;
  hasRequestedPermission: boolean;
  /** Whether the push token and the preferences were exchanged with the server since launch. */
  isSynced: boolean;
  lastGoalMilestone: GoalMilestone | null;
}

const initialState: NotificationsState = {
  preferences: {
    encouragements: true,
    pairing: true,
    arrivals: true,
    plus: true,
    goalProgress: true,
  },
  permission: null,
  hasRequestedPermission: false,
  isSynced: false,
  lastGoalMilestone: null,
};

const slice = createSlice({
  name: 'notifications',
  initialState,
  reducers: {
    preferencesChanged(state, action: PayloadAction<Partial<NotificationPreferences>>) {
      Object.assign(state.preferences, action.payload);
    },
    permissionRequested(state) {
      state.hasRequestedPermission = true;
    },
    permissionRead(state, action: PayloadAction<NotificationPermission>) {
      if (state.permission !== action.payload) state.isSynced = false;
      state.permission = action.payload;
    },
    settingsSynced(state, { payload: syncedPermission }: PayloadAction<NotificationPermission>) {
      state.isSynced = state.permission === syncedPermission;
    },
    goalMilestoneReached(state, action: PayloadAction<GoalMilestone>) {
      state.lastGoalMilestone = action.payload;
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(signedIn, (state) => {
        state.isSynced = false;
      })
      .addCase(localDataErased, ({ permission }) => ({ ...initialState, permission }));
  },
});

export const {
  preferencesChanged,
  permissionRequested,
  permissionRead,
  settingsSynced,
  goalMilestoneReached,
} = slice.actions;
export const notificationsReducer = slice.reducer;
export const notificationsPersistence: SlicePersistence<NotificationsState> = {
  version: 1,
  migrations: {},
  excludedFields: ['permission', 'isSynced'],
};
