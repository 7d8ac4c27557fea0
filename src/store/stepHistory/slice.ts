import { createSlice } from '@reduxjs/toolkit';
import type { SlicePersistence } from '../persistence';

export type StepHistoryState = object;

const initialState: StepHistoryState = {};

const slice = createSlice({ name: 'stepHistory', initialState, reducers: {} });

export const stepHistoryReducer = slice.reducer;
export const stepHistoryPersistence: SlicePersistence<StepHistoryState> = {
  version: 1,
  migrations: {},
};
