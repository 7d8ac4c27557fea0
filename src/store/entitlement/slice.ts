import { createSlice } from '@reduxjs/toolkit';
import type { SlicePersistence } from '../persistence';

export type EntitlementState = object;

const initialState: EntitlementState = {};

const slice = createSlice({ name: 'entitlement', initialState, reducers: {} });

export const entitlementReducer = slice.reducer;
export const entitlementPersistence: SlicePersistence<EntitlementState> = {
  version: 1,
  migrations: {},
};
