import { createSlice } from '@reduxjs/toolkit';
import type { SlicePersistence } from '../persistence';

export type StrideState = object;

const initialState: StrideState = {};

const slice = createSlice({ name: 'stride', initialState, reducers: {} });

export const strideReducer = slice.reducer;
export const stridePersistence: SlicePersistence<StrideState> = { version: 1, migrations: {} };
