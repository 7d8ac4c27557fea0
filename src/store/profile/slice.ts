import { createSlice } from '@reduxjs/toolkit';
import type { SlicePersistence } from '../persistence';

export interface ProfileState {
  isOnboarded: boolean;
}

const initialState: ProfileState = { isOnboarded: false };

const slice = createSlice({ name: 'profile', initialState, reducers: {} });

export const profileReducer = slice.reducer;
export const profilePersistence: SlicePersistence<ProfileState> = { version: 1, migrations: {} };
