import { createSlice } from '@reduxjs/toolkit';
import type { SlicePersistence } from '../persistence';

export type PartnerState = object;

const initialState: PartnerState = {};

const slice = createSlice({ name: 'partner', initialState, reducers: {} });

export const partnerReducer = slice.reducer;
export const partnerPersistence: SlicePersistence<PartnerState> = { version: 1, migrations: {} };
