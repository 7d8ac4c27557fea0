import { createSlice } from '@reduxjs/toolkit';
import type { SlicePersistence } from '../persistence';

export type SessionState = object;

const initialState: SessionState = {};

const slice = createSlice({ name: 'session', initialState, reducers: {} });

export const sessionReducer = slice.reducer;
export const sessionPersistence: SlicePersistence<SessionState> = { version: 1, migrations: {} };
