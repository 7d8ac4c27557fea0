import { createSlice } from '@reduxjs/toolkit';
import type { SlicePersistence } from '../persistence';

export type CompanionState = object;

const initialState: CompanionState = {};

const slice = createSlice({ name: 'companion', initialState, reducers: {} });

export const companionReducer = slice.reducer;
export const companionPersistence: SlicePersistence<CompanionState> = {
  version: 1,
  migrations: {},
};
