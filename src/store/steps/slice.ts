import { createSlice } from '@reduxjs/toolkit';
import type { SlicePersistence } from '../persistence';

export type StepsState = object;

const initialState: StepsState = {};

const slice = createSlice({ name: 'steps', initialState, reducers: {} });

export const stepsReducer = slice.reducer;
export const stepsPersistence: SlicePersistence<StepsState> = { version: 1, migrations: {} };
