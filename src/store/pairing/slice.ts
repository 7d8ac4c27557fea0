import { createSlice } from '@reduxjs/toolkit';
import type { SlicePersistence } from '../persistence';

export type PairingState = object;

const initialState: PairingState = {};

const slice = createSlice({ name: 'pairing', initialState, reducers: {} });

export const pairingReducer = slice.reducer;
export const pairingPersistence: SlicePersistence<PairingState> = { version: 1, migrations: {} };
