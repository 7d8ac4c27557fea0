import { createSlice } from '@reduxjs/toolkit';
import type { SlicePersistence } from '../persistence';

export type EncouragementsState = object;

const initialState: EncouragementsState = {};

const slice = createSlice({ name: 'encouragements', initialState, reducers: {} });

export const encouragementsReducer = slice.reducer;
export const encouragementsPersistence: SlicePersistence<EncouragementsState> = {
  version: 1,
  migrations: {},
};
