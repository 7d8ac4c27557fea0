import { createSlice } from '@reduxjs/toolkit';
import type { SlicePersistence } from '../persistence';

export type NotificationsState = object;

const initialState: NotificationsState = {};

const slice = createSlice({ name: 'notifications', initialState, reducers: {} });

export const notificationsReducer = slice.reducer;
export const notificationsPersistence: SlicePersistence<NotificationsState> = {
  version: 1,
  migrations: {},
};
