import { createSlice } from '@reduxjs/toolkit';
import type { SlicePersistence } from '../persistence';

export type OutboxState = object;

const initialState: OutboxState = {};

const slice = createSlice({ name: 'outbox', initialState, reducers: {} });

export const outboxReducer = slice.reducer;
export const outboxPersistence: SlicePersistence<OutboxState> = { version: 1, migrations: {} };
