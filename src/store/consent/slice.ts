import { createSlice } from '@reduxjs/toolkit';
import type { SlicePersistence } from '../persistence';

export type ConsentState = object;

const initialState: ConsentState = {};

const slice = createSlice({ name: 'consent', initialState, reducers: {} });

export const consentReducer = slice.reducer;
export const consentPersistence: SlicePersistence<ConsentState> = { version: 1, migrations: {} };
